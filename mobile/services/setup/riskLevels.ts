import { isSameName, STANDARD_RISK_LEVELS } from '@fieldvouch/domain';
import type { RiskLevelRow } from '@fieldvouch/domain';
import { selectRiskLevelChoices } from '@/database/queries/setup';
import { findRecord } from '@/database/records';
import type { ServiceContext } from '../context';
import { FieldError } from '../fieldError';
import { recordSetupChanges } from './setupChanges';

/** A changed score archives the level and adds a new one, so past ratings keep their meaning. */
export function saveRiskLevel(context: ServiceContext, row: RiskLevelRow): void {
  const { database, adapters } = context;
  const isDuplicate = selectRiskLevelChoices(database).some(
    (riskLevel) => riskLevel.id !== row.id && isSameName(riskLevel.label, row.label),
  );
  if (isDuplicate) throw new FieldError('label', 'Another risk level has this name');

  const savedLevel = findRecord(database, 'risk_levels', row.id);
  if (savedLevel && savedLevel.score !== row.score) {
    recordSetupChanges(context, [
      { table: 'risk_levels', op: 'delete', row: { id: row.id } },
      { table: 'risk_levels', op: 'upsert', row: { ...row, id: adapters.createId() } },
    ]);
  } else {
    recordSetupChanges(context, [{ table: 'risk_levels', op: 'upsert', row }]);
  }
}

/** Does nothing when an active level exists, so a double tap adds one set. */
export function addStandardRiskLevels(context: ServiceContext): void {
  if (selectRiskLevelChoices(context.database).length > 0) return;
  recordSetupChanges(
    context,
    STANDARD_RISK_LEVELS.map((riskLevel) => ({
      table: 'risk_levels',
      op: 'upsert',
      row: { ...riskLevel, id: context.adapters.createId() },
    })),
  );
}
