import { signInRequestSchema } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useCommand } from '@/hooks/useCommand';
import { useSessionState } from '@/hooks/useRuntime';
import { ApiError } from '@/services/api/apiError';
import { FormPasswordField, FormTextField } from '../forms/FormTextField';
import { ScrollScreen } from '../layout/Screen';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { SignInFailureBanner } from './SignInFailureBanner';

export function SignInForm(): ReactNode {
  const signIn = useSessionState((state) => state.signIn);
  const [apiError, setApiError] = useState<ApiError | null>(null);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: '', password: '' },
  });
  const signInCommand = useCommand(
    handleSubmit(async (credentials) => {
      setApiError(null);
      try {
        await signIn(credentials);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        setApiError(error);
      }
    }),
  );
  const isUnreachable = apiError !== null && apiError.kind !== 'rejected';

  return (
    <ScrollScreen
      title={null}
      footer={
        <>
          {apiError && <SignInFailureBanner error={apiError} />}
          <ErrorBanner message={signInCommand.errorMessage} />
          <Button
            label={isUnreachable ? 'Retry' : 'Sign in'}
            isPending={signInCommand.isPending}
            onPress={signInCommand.run}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <Logo size={64} />
        <Text variant="prompt" role="heading">
          Sign in to Fieldvouch
        </Text>
      </View>
      <Card style={styles.form}>
        <FormTextField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormPasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={() => signInCommand.run()}
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  form: { gap: spacing.lg },
});
