import { userRowSchema } from '@fieldvouch/domain';
import type { User } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { getRecord } from '@/database/records';
import { useCommand } from '@/hooks/useCommand';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServiceContext } from '@/hooks/useSession';
import type { ServiceContext } from '@/services/context';
import { describeDependants } from '@/services/setup/dependants';
import { requireDeactivationAllowed, saveUser, setUserActive } from '@/services/setup/users';
import { FormCard } from '../forms/FormCard';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import type { Removal } from '../forms/RemovalButton';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { UserAccessFields } from './UserAccessFields';

const userFormSchema = userRowSchema.omit({ active: true });

function createDeactivation(context: ServiceContext, { id, displayName }: User): Removal {
  return {
    label: 'Deactivate user',
    createConfirmation() {
      requireDeactivationAllowed(context, id);
      return {
        title: `Deactivate ${displayName}?`,
        message: `They will be signed out, and work that is still on their phone cannot be sent until you reactivate them.\n\n${describeDependants(context, 'users', id)}`,
        confirmLabel: 'Deactivate',
      };
    },
    removeRecord: () => setUserActive(context, id, false),
  };
}

export function UserForm({ user }: { user: User }): ReactNode {
  const { id, displayName, role, teamIds } = user;
  const context = useServiceContext();
  const { active: isActive } = useLiveQuery(getRecord<'users'>, 'users', id);
  const reactivateCommand = useCommand(() => setUserActive(context, id, true));
  const form = useForm({
    resolver: zodResolver(userFormSchema),
    defaultValues: { id, displayName, role, teamIds },
  });
  const chosenRole = useWatch({ control: form.control, name: 'role' });
  const isOwnAccount = id === context.userId;

  return (
    <FormScreen
      title="Edit user"
      form={form}
      onSubmit={(profile) => saveUser(context, profile)}
      removal={isActive ? createDeactivation(context, user) : null}
    >
      {!isActive && (
        <Banner
          tone="warning"
          title="Deactivated"
          message="This person cannot sign in."
          action={{ label: 'Reactivate user', onPress: reactivateCommand.run }}
        />
      )}
      <ErrorBanner message={reactivateCommand.errorMessage} />
      <FormCard>
        <FormTextField
          control={form.control}
          name="displayName"
          label="Full name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Field label="Email">
          <Text selectable>{user.email}</Text>
        </Field>
        <FormProvider {...form}>
          <UserAccessFields />
        </FormProvider>
        {isOwnAccount && chosenRole !== 'admin' && (
          <Banner
            tone="warning"
            message="This is your own account. With this role you can no longer open Setup."
          />
        )}
      </FormCard>
      {!isOwnAccount && (
        <Button
          variant="secondary"
          label="Reset password"
          onPress={() => router.navigate(`/setup/users/${id}/password`)}
        />
      )}
    </FormScreen>
  );
}
