import { createUserRequestSchema, MIN_PASSWORD_LENGTH } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useSession } from '@/hooks/useSession';
import { createUser } from '@/services/setup/users';
import { FormCard } from '../forms/FormCard';
import { FormScreen } from '../forms/FormScreen';
import { FormPasswordField, FormTextField } from '../forms/FormTextField';
import { ConnectionNotice } from './ConnectionNotice';
import { UserAccessFields } from './UserAccessFields';

export function NewUserForm(): ReactNode {
  const { context, syncEngine } = useSession();
  const form = useForm({
    resolver: zodResolver(createUserRequestSchema),
    defaultValues: { displayName: '', email: '', password: '', role: 'engineer', teamIds: [] },
  });
  const { control } = form;

  return (
    <FormScreen
      title="New user"
      form={form}
      onSubmit={(request) => createUser(context, syncEngine, request)}
    >
      <ConnectionNotice title="Connect to add a user" />
      <FormCard>
        <FormTextField
          control={control}
          name="displayName"
          label="Full name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="email"
          label="Email"
          hint="They sign in with this. It cannot be changed later."
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormPasswordField
          control={control}
          name="password"
          label="First password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. Give it to them yourself: no email is sent.`}
          autoComplete="off"
        />
        <FormProvider {...form}>
          <UserAccessFields />
        </FormProvider>
      </FormCard>
    </FormScreen>
  );
}
