import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';

interface Props {
  /** Read by screen readers. */
  label: string;
  value: number;
  maximum: number;
  color?: string;
}

export function ProgressBar({ label, value, maximum, color = colors.primary }: Props): ReactNode {
  const percentage = maximum === 0 ? 0 : (value * 100) / maximum;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.progressTrack,
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
