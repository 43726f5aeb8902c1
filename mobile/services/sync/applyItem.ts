import {
  applyActionRow,
  createActionRecord,
  createTaskTypeRecords,
  getTransitionFields,
  isLegalTransition,
} from '@fieldvouch/domain';
import type {
  ChangeOrigin,
  DeleteItem,
  JobRow,
  PushItem,
  RemedialActionRow,
  TaskTypeRow,
  UpsertItem,
} from '@fieldvouch/domain';
import { and, eq, or } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findJobDetails, selectJobContents } from '@/database/queries/jobs';
import { findRecord, RECORD_TABLES, saveRecords, selectRecords } from '@/database/records';
import { assetTemplates, jobs, photos, users } from '@/database/schema';

function applyTaskType(database: SqliteDatabase, row: TaskTypeRow, origin: ChangeOrigin): void {
  const { version = 0, archivedAt = null } = findRecord(database, 'task_types', row.id) ?? {};
  if (row.version !== version + 1) return;

  const existingTemplates = selectRecords(
    database,
    'asset_templates',
    eq(assetTemplates.taskTypeId, row.id),
  );
  const records = createTaskTypeRecords(row, existingTemplates, origin.at);
  saveRecords(database, 'task_types', [{ ...records.taskType, archivedAt }]);
  saveRecords(database, 'step_templates', records.steps);
  saveRecords(database, 'asset_templates', records.assetTemplates);
}

function applyJob(database: SqliteDatabase, row: JobRow, origin: ChangeOrigin): void {
  if (!row.status) {
    database.update(jobs).set(row).where(eq(jobs.id, row.id)).run();
    return;
  }
  const job = findRecord(database, 'jobs', row.id);
  // After a pull, the job can already be at or past this transition. The server wins on status.
  if (!job || row.version !== job.version + 1 || !isLegalTransition(job.status, row.status)) return;

  const fields = getTransitionFields(job, row, selectJobContents(database, job), origin);
  database.update(jobs).set(fields).where(eq(jobs.id, job.id)).run();
}

function applyAction(database: SqliteDatabase, row: RemedialActionRow, origin: ChangeOrigin): void {
  const action = findRecord(database, 'remedial_actions', row.id);
  if (action) {
    saveRecords(database, 'remedial_actions', [applyActionRow(action, row, origin)]);
    return;
  }
  const details = findJobDetails(database, row.jobId);
  if (!details) throw new Error(`Job of the action not found: jobId=${row.jobId}`);
  const source = { job: details.job, taskTypeName: details.taskType.name, steps: details.steps };
  saveRecords(database, 'remedial_actions', [createActionRecord(row, source, origin)]);
}

function applyUpsert(
  database: SqliteDatabase,
  { table, row }: UpsertItem,
  origin: ChangeOrigin,
): void {
  switch (table) {
    case 'teams':
    case 'sites':
    case 'risk_levels':
    case 'assets':
      return saveRecords(database, table, [
        { ...row, archivedAt: findRecord(database, table, row.id)?.archivedAt ?? null },
      ]);
    case 'schedules':
      return saveRecords(database, table, [
        {
          createdBy: origin.userId,
          archivedAt: null,
          ...findRecord(database, table, row.id),
          ...row,
        },
      ]);
    case 'step_answers':
    case 'asset_checks':
    case 'signatures':
      return saveRecords(database, table, [{ ...row, authorId: origin.userId }]);
    case 'photos':
      return saveRecords(database, table, [{ ...row, authorId: origin.userId, remotePath: null }]);
    case 'task_types':
      return applyTaskType(database, row, origin);
    case 'jobs':
      return applyJob(database, row, origin);
    case 'remedial_actions':
      return applyAction(database, row, origin);
    case 'users':
      database.update(users).set(row).where(eq(users.id, row.id)).run();
  }
}

function applyDelete(database: SqliteDatabase, item: DeleteItem): void {
  const isTarget = eq(RECORD_TABLES[item.table].id, item.row.id);
  if (item.table === 'jobs') {
    database.update(jobs).set({ isRemoved: true }).where(isTarget).run();
  } else if (item.table === 'photos') {
    database.delete(photos).where(isTarget).run();
  } else if (item.table === 'step_answers' || item.table === 'asset_checks') {
    const isChild = or(eq(photos.stepAnswerId, item.row.id), eq(photos.assetCheckId, item.row.id));
    database
      .delete(photos)
      .where(and(eq(photos.jobId, item.row.jobId), isChild))
      .run();
    database.delete(RECORD_TABLES[item.table]).where(isTarget).run();
  } else {
    database
      .update(RECORD_TABLES[item.table])
      .set({ archivedAt: item.recordedAt })
      .where(isTarget)
      .run();
  }
}

/** Writes the effect of `item` to the local tables. Applying an item again changes nothing. */
export function applyItem(database: SqliteDatabase, item: PushItem, userId: string): void {
  if (item.op === 'delete') applyDelete(database, item);
  else applyUpsert(database, item, { userId, at: item.recordedAt });
}
