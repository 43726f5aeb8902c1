import { RecordIds } from '@fieldvouch/domain';
import type { PushItem, StoredTable } from '@fieldvouch/domain';

const TABLES_BY_REFERENCE_FIELD = Object.entries<StoredTable>({
  jobId: 'jobs',
  siteId: 'sites',
  taskTypeId: 'task_types',
  templateId: 'asset_templates',
  assetId: 'assets',
  riskLevelId: 'risk_levels',
  actionId: 'remedial_actions',
  ownerUserId: 'users',
  assigneeUserId: 'users',
  assigneeTeamId: 'teams',
});

/** Returns the ids of the records that `items` insert, replace or delete. */
export function collectTargetIds(items: PushItem[]): RecordIds {
  const ids = new RecordIds();
  for (const { table, op, row } of items) {
    ids.add(table, row.id);
    if (table === 'task_types' && op === 'upsert') {
      for (const step of row.steps) ids.add('step_templates', step.id);
      for (const template of row.assetTemplates) ids.add('asset_templates', template.id);
    }
  }
  return ids;
}

/** Returns the target ids of `items` and every id that their rows refer to. */
export function collectReferencedIds(items: PushItem[]): RecordIds {
  const ids = collectTargetIds(items);
  for (const { table, row } of items) {
    const fields: Record<string, unknown> = row;
    for (const [fieldName, referencedTable] of TABLES_BY_REFERENCE_FIELD) {
      const id = fields[fieldName];
      if (typeof id === 'string') ids.add(referencedTable, id);
    }
    if (table === 'users') for (const teamId of row.teamIds) ids.add('teams', teamId);
  }
  return ids;
}
