import type { RiskLevelRow } from '../schemas/setupRows';

export function getDefaultTriggersAction(score: number): boolean {
  return score >= 4;
}

export const STANDARD_RISK_LEVELS: Omit<RiskLevelRow, 'id'>[] = [
  'Very low',
  'Low',
  'Medium',
  'High',
  'Critical',
].map((label, index) => ({
  label,
  score: index + 1,
  triggersAction: getDefaultTriggersAction(index + 1),
}));
