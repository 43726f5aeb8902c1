import { pushItemSchema } from '@fieldvouch/domain';
import type { PulledRows, PullTable } from '@fieldvouch/domain';
import { and, eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectPendingEntries } from '@/database/queries/outbox';
import { listIds, matchAnyValue, RECORD_TABLES, saveRecords } from '@/database/records';
import {
  assetChecks,
  assetTemplates,
  certificates,
  jobs,
  photos,
  signatures,
  stepAnswers,
  stepTemplates,
} from '@/database/schema';
import { applyItem } from './applyItem';

const PULL_TABLES = Object.keys(RECORD_TABLES) as PullTable[];

export function markJobsRemoved(database: SqliteDatabase, jobIds: string[]): void {
  database.update(jobs).set({ isRemoved: true }).where(matchAnyValue(jobs.id, jobIds)).run();
}

/** Deletes the rows that a pull returns with their job, apart from photos. */
export function deleteJobRows(database: SqliteDatabase, jobIds: string[]): void {
  for (const table of [stepAnswers, assetChecks, signatures, certificates]) {
    database.delete(table).where(matchAnyValue(table.jobId, jobIds)).run();
  }
}

/** Replaces the local copy of each pulled job, action and task type, and of every other row. */
export function replacePulledRows(database: SqliteDatabase, rows: PulledRows): void {
  const jobIds = listIds(rows.jobs);
  deleteJobRows(database, jobIds);
  database.delete(photos).where(matchAnyValue(photos.jobId, jobIds)).run();
  database
    .delete(photos)
    .where(matchAnyValue(photos.actionId, listIds(rows.remedial_actions)))
    .run();
  for (const table of [stepTemplates, assetTemplates]) {
    const isInPulledTaskType = matchAnyValue(table.taskTypeId, listIds(rows.task_types));
    database
      .delete(table)
      .where(and(isInPulledTaskType, eq(table.isPulled, false)))
      .run();
  }

  for (const tableName of PULL_TABLES) {
    const records = rows[tableName].map((record) => ({
      ...record,
      isPulled: true,
      isRemoved: false,
    }));
    saveRecords(database, tableName, records);
  }
}

/** Applies again the pending items whose effect `replacePulledRows` overwrote with `rows`. */
export function reapplyPendingItems(
  database: SqliteDatabase,
  rows: PulledRows,
  userId: string,
): void {
  const overwrittenIds = new Set<string | null>(
    PULL_TABLES.flatMap((table) => listIds(rows[table])),
  );
  for (const entry of selectPendingEntries(database)) {
    const actionId = 'actionId' in entry.item.row ? entry.item.row.actionId : null;
    if (![entry.rowId, entry.jobId, actionId].some((id) => overwrittenIds.has(id))) continue;

    // An item that an earlier app version wrote may no longer fit the tables. Applying it would
    // fail every pull, so it is left for the server to reject.
    const item = pushItemSchema.safeParse(entry.item).data;
    if (item) applyItem(database, item, userId);
    overwrittenIds.add(entry.rowId);
  }
}
