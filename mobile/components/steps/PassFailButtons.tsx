import { STEP_RESULT_LABELS } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, targetSizes, tones } from '@/constants/theme';
import { STEP_RESULT_APPEARANCES } from '../jobs/ResultPills';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PASS_FAIL_VALUES = ['pass', 'fail', 'na'] as const;
type PassFailValue = (typeof PASS_FAIL_VALUES)[number];

interface Props {
  value: string;
  /** Also called for the value that is already selected. */
  onSelect: (value: PassFailValue) => void;
}

export function PassFailButtons({ value: selectedValue, onSelect }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Answer" style={styles.row}>
      {PASS_FAIL_VALUES.map((value) => {
        const { tone, icon } = STEP_RESULT_APPEARANCES[value];
        const { foreground, background } = tones[tone];
        const isSelected = value === selectedValue;
        const color = isSelected ? colors.onPrimary : foreground;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={STEP_RESULT_LABELS[value]}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.button, { backgroundColor: isSelected ? foreground : background }]}
          >
            <Icon name={icon} size="control" color={color} />
            <Text variant="title" color={color}>
              {STEP_RESULT_LABELS[value]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '30%',
    minHeight: targetSizes.large,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
});
