import { MIN_PASSWORD_LENGTH } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useServiceContext } from '@/hooks/useSession';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import { changePasswordFormSchema } from '@/services/setup/formSchemas';
import { changeOwnPassword } from '@/services/setup/passwords';
import { FormCard } from '../forms/FormCard';
import { FormPasswordField } from '../forms/FormTextField';
import { SubmitFooter } from '../forms/SubmitFooter';
import { ScrollScreen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ConnectionNotice } from './ConnectionNotice';

export function ChangePasswordForm(): ReactNode {
  const context = useServiceContext();
  const [isChanged, setIsChanged] = useState(false);
  const form = useForm({
    resolver: zodResolver(changePasswordFormSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const { control } = form;
  const changeCommand = useSubmitCommand(form, async (request) => {
    await changeOwnPassword(context, request);
    setIsChanged(true);
  });

  if (isChanged) {
    return (
      <ScrollScreen
        title="Change password"
        footer={<Button label="Go to My Jobs" onPress={() => router.navigate('/')} />}
      >
        <EmptyState
          icon="checkmark-circle-outline"
          title="Password changed"
          message="You stay signed in here. Any other phone asks for the new password."
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title="Change password"
      footer={<SubmitFooter label="Change password" command={changeCommand} />}
    >
      <ConnectionNotice title="Connect to change your password" />
      <FormCard>
        <FormPasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
        />
        <FormPasswordField
          control={control}
          name="newPassword"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          autoComplete="new-password"
        />
        <FormPasswordField
          control={control}
          name="repeatedPassword"
          label="New password again"
          autoComplete="new-password"
        />
      </FormCard>
    </ScrollScreen>
  );
}
