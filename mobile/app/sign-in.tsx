import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollScreen } from '@/components/layout/Screen';
import { SignInForm } from '@/components/session/SignInForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useSessionState } from '@/hooks/useRuntime';

export default function SignInScreen(): ReactNode {
  const isExpired = useSessionState((state) => state.status === 'expired');
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (isFormOpen) return <SignInForm />;

  return (
    <ScrollScreen
      title={null}
      footer={<Button label="Sign in" onPress={() => setIsFormOpen(true)} />}
    >
      <View style={styles.content}>
        <Card style={styles.logoCard}>
          <Logo size={96} />
          <Text variant="prompt" role="heading" color={colors.primaryText}>
            Fieldvouch
          </Text>
          <Text color={colors.secondaryText} style={styles.tagline}>
            Health and safety inspections, with or without a signal.
          </Text>
        </Card>
        {isExpired && (
          <Banner
            tone="warning"
            title="Please sign in again"
            message="Your work is saved on this phone, and is sent once you sign in."
          />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.md },
  logoCard: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  tagline: { textAlign: 'center' },
});
