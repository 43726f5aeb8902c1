import type { RiskLevel } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, targetSizes } from '@/constants/theme';
import { selectRiskLevelChoices } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { ChoiceTile } from '../ui/ChoiceTile';
import { Field } from '../ui/Field';
import type { FieldProps } from '../ui/Field';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';
import { getRiskTone } from './RiskPill';

interface Props extends FieldProps {
  riskLevelId: string | null;
  /** Also called for the level that is already selected. */
  onSelect: (riskLevel: RiskLevel) => void;
}

/** Renders nothing in an organisation that has no risk levels. */
export function RiskField({ riskLevelId, onSelect, ...fieldProps }: Props): ReactNode {
  const riskLevels = useLiveQuery(selectRiskLevelChoices, riskLevelId);
  if (riskLevels.length === 0) return null;

  return (
    <Field {...fieldProps}>
      <WrapRow role="radiogroup" aria-label={fieldProps.label} style={styles.scale}>
        {riskLevels.map((riskLevel) => (
          <ChoiceTile
            key={riskLevel.id}
            label={riskLevel.label}
            tone={getRiskTone(riskLevel.score)}
            isSelected={riskLevel.id === riskLevelId}
            onPress={() => onSelect(riskLevel)}
            style={styles.tile}
          >
            {(color) => (
              <>
                <Text variant="strong" color={color}>
                  {riskLevel.score}
                </Text>
                <Text variant="pill" color={color} style={styles.label}>
                  {riskLevel.label}
                </Text>
              </>
            )}
          </ChoiceTile>
        ))}
      </WrapRow>
    </Field>
  );
}

// The narrow gap and padding fit the five standard levels in one row at 320 pt.
const styles = StyleSheet.create({
  scale: { gap: spacing.xxs },
  tile: { paddingHorizontal: spacing.xxs, borderRadius: radii.input },
  label: { minWidth: targetSizes.standard - 2 * spacing.xxs, textAlign: 'center' },
});
