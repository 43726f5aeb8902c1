import type { RiskLevel } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { selectRiskLevelChoices } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import type { FieldProps } from '../ui/Field';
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
      <WrapRow role="radiogroup" aria-label={fieldProps.label}>
        {riskLevels.map((riskLevel) => (
          <Chip
            key={riskLevel.id}
            label={riskLevel.label}
            tone={getRiskTone(riskLevel.score)}
            isSelected={riskLevel.id === riskLevelId}
            onPress={() => onSelect(riskLevel)}
          />
        ))}
      </WrapRow>
    </Field>
  );
}
