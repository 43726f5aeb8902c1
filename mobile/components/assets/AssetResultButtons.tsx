import { ASSET_RESULT_LABELS, assetResultSchema } from '@fieldvouch/domain';
import type { AssetResult } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, targetSizes, tones } from '@/constants/theme';
import { ASSET_RESULT_APPEARANCES } from '../jobs/ResultPills';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WrapRow } from '../ui/WrapRow';

interface Props {
  /** Read by screen readers. */
  label: string;
  value: AssetResult | null;
  onSelect: (result: AssetResult) => void;
}

export function AssetResultButtons({ label, value, onSelect }: Props): ReactNode {
  return (
    <WrapRow role="radiogroup" aria-label={label}>
      {assetResultSchema.options.map((result) => {
        const { tone, icon } = ASSET_RESULT_APPEARANCES[result];
        const { foreground } = tones[tone];
        const isSelected = result === value;
        const color = isSelected ? colors.onPrimary : foreground;
        return (
          <Touchable
            key={result}
            role="radio"
            aria-label={ASSET_RESULT_LABELS[result]}
            aria-checked={isSelected}
            onPress={() => onSelect(result)}
            style={[
              styles.button,
              isSelected && { backgroundColor: foreground, borderColor: foreground },
            ]}
          >
            <Icon name={icon} size="control" color={color} />
            <Text variant="label" color={color}>
              {ASSET_RESULT_LABELS[result]}
            </Text>
          </Touchable>
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '30%',
    minHeight: targetSizes.large,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
  },
});
