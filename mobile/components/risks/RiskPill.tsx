import type { RiskLevel } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { Pill } from '../ui/Pill';

export function getRiskTone(score: number): Tone {
  if (score >= 4) return 'fail';
  return score === 3 ? 'warning' : 'pass';
}

export function RiskPill({
  riskLevel,
}: {
  riskLevel: Pick<RiskLevel, 'label' | 'score'>;
}): ReactNode {
  return (
    <Pill
      label={`Risk: ${riskLevel.label}`}
      tone={getRiskTone(riskLevel.score)}
      icon="warning-outline"
    />
  );
}
