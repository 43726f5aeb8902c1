import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon name={icon} size="illustration" color={colors.primary} />
      <Text variant="title" role="heading" style={styles.centred}>
        {title}
      </Text>
      <Text color={colors.secondaryText} style={styles.centred}>
        {message}
      </Text>
      {action && <Button variant="secondary" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text color={colors.secondaryText}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  centred: { textAlign: 'center' },
});
