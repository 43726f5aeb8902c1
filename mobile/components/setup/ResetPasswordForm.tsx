import { MIN_PASSWORD_LENGTH, resetPasswordRequestSchema } from '@fieldvouch/domain';
import type { User } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useSession';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import { resetPassword } from '@/services/setup/passwords';
import { FormCard } from '../forms/FormCard';
import { FormPasswordField } from '../forms/FormTextField';
import { SubmitFooter } from '../forms/SubmitFooter';
import { closeScreen } from '../layout/navigation';
import { ScrollScreen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { ConnectionNotice } from './ConnectionNotice';

export function ResetPasswordForm({ user }: { user: User }): ReactNode {
  const context = useServiceContext();
  const [isReset, setIsReset] = useState(false);
  const form = useForm({
    resolver: zodResolver(resetPasswordRequestSchema),
    defaultValues: { newPassword: '' },
  });
  useDiscardGuard(form.formState.isDirty && !isReset);
  const resetCommand = useSubmitCommand(form, async (request) => {
    await resetPassword(context, user.id, request);
    setIsReset(true);
  });

  if (isReset) {
    return (
      <ScrollScreen title="Reset password" footer={<Button label="Done" onPress={closeScreen} />}>
        <EmptyState
          icon="checkmark-circle-outline"
          title="Password reset"
          message={`Give ${user.displayName} the new password yourself: no email is sent.`}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title="Reset password"
      footer={<SubmitFooter label="Reset password" command={resetCommand} />}
    >
      <ConnectionNotice title="Connect to reset a password" />
      <FormCard>
        <Text>
          {user.displayName} will be signed out on every phone. Their unsynced work is kept, and is
          sent when they sign in again.
        </Text>
        <FormPasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          autoComplete="off"
        />
      </FormCard>
    </ScrollScreen>
  );
}
