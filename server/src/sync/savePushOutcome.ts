import { collectChangedIds } from '@fieldvouch/domain';
import type {
  AppliedItem,
  ParsedItem,
  PushOutcome,
  RecordStore,
  RecordWrite,
} from '@fieldvouch/domain';
import { appendAuditEvents } from '../audit/auditEvents';
import { revokeUserSessions } from '../auth/sessions';
import type { Change } from '../database/changeTransaction';
import { matchAnyId } from '../database/conditions';
import { RECORD_TABLE_NAMES, RECORD_TABLES, saveRecords } from '../database/records';
import { taskTypeVersions } from '../database/schema';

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

/** Writes the final state of every changed record in `store`, with one statement per table. */
export async function savePushOutcome(
  change: Change,
  store: RecordStore,
  parsedItems: ParsedItem[],
  outcome: PushOutcome,
): Promise<void> {
  const changedIds = collectChangedIds(store, parsedItems, outcome.appliedItems);
  const deletions = listDeletions(outcome);

  for (const tableName of RECORD_TABLE_NAMES) {
    const deletedIds = deletions
      .filter((write) => write.table === tableName)
      .map((write) => write.id);
    if (deletedIds.length > 0) {
      const table = RECORD_TABLES[tableName];
      await change.transaction.delete(table).where(matchAnyId(table.id, deletedIds));
    }
    const records = changedIds.get(tableName).flatMap((id) => store[tableName].get(id) ?? []);
    await saveRecords(change, tableName, records);
  }
  for (const appliedItem of outcome.appliedItems) await saveDependentRows(change, appliedItem);
  await appendAuditEvents(change, outcome.auditEvents);
}
