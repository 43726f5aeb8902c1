import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '@/constants/theme';
import type { Tone } from '@/constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface Appearance {
  tone: Tone;
  icon: IconName;
}

/** Shows a state by word, icon and colour. */
export function Pill({ label, tone, icon }: Appearance & { label: string }): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      <Icon name={icon} size="pill" color={foreground} />
      <Text variant="pill" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
