import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '@/constants/theme';
import type { Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_COLORS = { foreground: colors.primaryText, background: colors.surface };

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  tone?: Tone;
}

export function Chip({ label, isSelected, onPress, role = 'radio', tone }: Props): ReactNode {
  const { foreground, background } = tone ? tones[tone] : DEFAULT_COLORS;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? foreground : background }]}
    >
      {isSelected && <Icon name="checkmark" size="pill" color={colors.onPrimary} />}
      <Text variant="label" color={isSelected ? colors.onPrimary : foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
