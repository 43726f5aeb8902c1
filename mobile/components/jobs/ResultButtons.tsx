import { ASSET_RESULT_LABELS, STEP_RESULT_LABELS } from '@fieldvouch/domain';
import type { AssetResult, StepResult } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, targetSizes } from '@/constants/theme';
import { ChoiceTile } from '../ui/ChoiceTile';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';
import { ASSET_RESULT_APPEARANCES, STEP_RESULT_APPEARANCES } from './ResultPills';

const LABELS = { ...STEP_RESULT_LABELS, ...ASSET_RESULT_LABELS };
const APPEARANCES = { ...STEP_RESULT_APPEARANCES, ...ASSET_RESULT_APPEARANCES };
/** Fits the longest label at a font scale of 1. */
const MIN_BUTTON_WIDTH = 78;

interface Props<Result> {
  /** Read by screen readers. */
  label: string;
  results: Result[];
  value: string | null;
  /** Also called for the result that is already selected. */
  onSelect: (result: Result) => void;
  isCompact?: boolean;
}

/** Buttons of equal width for the result of a step or an asset. They wrap at large text sizes. */
export function ResultButtons<Result extends StepResult | AssetResult>({
  label,
  results,
  value,
  onSelect,
  isCompact = false,
}: Props<Result>): ReactNode {
  const minWidth = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <WrapRow role="radiogroup" aria-label={label}>
      {results.map((result) => (
        <ChoiceTile
          key={result}
          label={LABELS[result]}
          tone={APPEARANCES[result].tone}
          isSelected={result === value}
          onPress={() => onSelect(result)}
          style={[styles.button, !isCompact && styles.largeButton, { minWidth }]}
        >
          {(color) => (
            <>
              <Icon name={APPEARANCES[result].icon} size="control" color={color} />
              <Text variant={isCompact ? 'label' : 'title'} color={color}>
                {LABELS[result]}
              </Text>
            </>
          )}
        </ChoiceTile>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  button: { flexBasis: 0, minHeight: targetSizes.large },
  largeButton: { paddingVertical: spacing.xl },
});
