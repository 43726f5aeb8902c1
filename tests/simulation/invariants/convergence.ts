import { expect } from 'vitest';
import { selectJobSummaries } from '@/database/queries/jobs';
import { selectFailedEntries, selectPendingEntries } from '@/database/queries/outbox';
import { findRecord, selectRecords } from '@/database/records';
import { sortById } from './serverState';

// Invariant: each phone equals the server's view of its scope, with its pending changes on top.

const CHECKED_PENDING_TABLES = ['step_answers', 'asset_checks', 'signatures'];

/** Holds at every point of a history: no pull hides work that is waiting to be sent. */
export function expectPendingChangesShown({ phones }) {
  for (const { database } of phones) {
    const latestItemsByRowId = new Map(
      selectPendingEntries(database).map(({ rowId, item }) => [rowId, item]),
    );
    for (const { table, op, row } of latestItemsByRowId.values()) {
      if (!CHECKED_PENDING_TABLES.includes(table)) continue;
      const expectedRecord = op === 'delete' ? null : expect.objectContaining(row);
      expect(findRecord(database, table, row.id), `pending ${table} row`).toEqual(expectedRecord);
    }
  }
}

/** A rejected row that the server never had stays on the phone until the user discards it. */
function selectSyncedRecords(database, tableName) {
  const failedRowIds = selectFailedEntries(database).map(({ rowId }) => rowId);
  return selectRecords(database, tableName).filter(
    ({ id, isPulled }) => isPulled || !failedRowIds.includes(id),
  );
}

/** Holds once every phone has synced without faults. */
export async function expectPhonesEqualServer({ phonesByName }) {
  for (const [phoneName, { client, database }] of Object.entries(phonesByName)) {
    const serverRows = await client.pullRows();
    // The phone retains its last copy of a job outside its scope while that job has failed work.
    const retainedJobIds = selectFailedEntries(database)
      .map(({ jobId }) => jobId)
      .filter((jobId) => !serverRows.jobs.some(({ id }) => id === jobId));
    const isRetained = (tableName, record) =>
      tableName !== 'remedial_actions' &&
      !record.actionId &&
      retainedJobIds.includes(record.jobId ?? record.id);

    for (const [tableName, expectedRecords] of Object.entries(serverRows)) {
      const records = selectSyncedRecords(database, tableName).filter(
        (record) => !isRetained(tableName, record),
      );
      expect(sortById(records), `${tableName} of ${phoneName}`).toMatchObject(
        sortById(expectedRecords),
      );
    }
    const listedJobs = selectJobSummaries(database)
      .map(({ job }) => job)
      .filter((job) => !isRetained('jobs', job));
    expect(listedJobs, `listed jobs of ${phoneName}`).toHaveLength(serverRows.jobs.length);
  }
}
