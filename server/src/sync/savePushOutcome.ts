import { collectChangedIds } from '@fieldvouch/domain';
import type {
  AppliedItem,
  ParsedItem,
  PushOutcome,
  RecordWrite,
  StoredTable,
} from '@fieldvouch/domain';
import { appendAuditEvents } from '../audit/auditEvents';
import { revokeUserSessions } from '../auth/sessions';
import { writeRowsInBulk } from '../database/bulkWrite';
import type { Change } from '../database/changeTransaction';
import { matchAnyId } from '../database/conditions';
import { RECORD_TABLE_NAMES, RECORD_TABLES, touchRecords } from '../database/records';
import { taskTypeVersions } from '../database/schema';
import type { PushState } from './loadPushState';

export function listDeletions(outcome: PushOutcome): RecordWrite[] {
  return outcome.appliedItems.flatMap(({ writes }) =>
    writes.filter((write) => write.record === null),
  );
}

/** Writes the server-only tables that follow from `item`. */
async function saveDependentRows({ transaction }: Change, { item }: AppliedItem): Promise<void> {
  if (item.table === 'users' && !item.row.active)
    await revokeUserSessions(transaction, item.row.id);
  if (item.table === 'task_types' && item.op === 'upsert') {
    const { id, version, name, certificateTitle } = item.row;
    await transaction
      .insert(taskTypeVersions)
      .values({ taskTypeId: id, version, name, certificateTitle });
  }
}

async function deleteRecords({ transaction }: Change, deletions: RecordWrite[]): Promise<void> {
  for (const tableName of new Set(deletions.map((write) => write.table))) {
    const table = RECORD_TABLES[tableName];
    const ids = deletions.filter((write) => write.table === tableName).map((write) => write.id);
    await transaction.delete(table).where(matchAnyId(table.id, ids));
  }
}

/** Writes the final state of every changed record in `store`, with one statement per table. */
export async function savePushOutcome(
  change: Change,
  { store, loadedTables }: PushState,
  parsedItems: ParsedItem[],
  outcome: PushOutcome,
): Promise<void> {
  const changedIds = collectChangedIds(store, parsedItems, outcome.appliedItems);

  async function saveChangedRecords(table: StoredTable): Promise<void> {
    const ids = changedIds.get(table);
    const records = ids.flatMap((id) => store[table].get(id) ?? []);
    // The targets of malformed items are not loaded.
    const unloadedIds = ids.filter((id) => !store[table].has(id));
    await writeRowsInBulk(
      change,
      RECORD_TABLES[table],
      records,
      loadedTables.has(table) ? 'update' : 'fail',
    );
    await touchRecords(change, table, unloadedIds);
  }

  // An applied item's id is known to be new. The other events have derived ids, which can repeat.
  const hasDerivedEventIds = outcome.auditEvents.length > outcome.appliedItems.length;

  await deleteRecords(change, listDeletions(outcome));
  // Pipelined statements run in the order of their calls, which the foreign keys require.
  await Promise.all([
    ...RECORD_TABLE_NAMES.map(saveChangedRecords),
    appendAuditEvents(change, outcome.auditEvents, hasDerivedEventIds ? 'ignore' : 'fail'),
  ]);
  for (const appliedItem of outcome.appliedItems) await saveDependentRows(change, appliedItem);
}
