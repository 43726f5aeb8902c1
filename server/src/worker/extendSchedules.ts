import { randomUUID } from 'node:crypto';
import {
  createRecordStore,
  createScheduledJobEvent,
  reconcileScheduleJobs,
} from '@fieldvouch/domain';
import { subDays } from 'date-fns';
import { and, gte, isNull, ne, or, sql } from 'drizzle-orm';
import { appendAuditEvents } from '../audit/auditEvents';
import { runChangeTransaction } from '../database/changeTransaction';
import type { Change } from '../database/changeTransaction';
import { matchAnyId } from '../database/conditions';
import type { Executor } from '../database/connection';
import { saveRecords, selectRecords } from '../database/records';
import { jobs, schedules, taskTypes } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { createCalendar } from '../schedules/recurrence';

/** Bounds the time for which one transaction holds the organisation's lock. */
const SCHEDULES_PER_TRANSACTION = 50;

interface ScheduleBatch {
  orgId: string;
  scheduleIds: string[];
}

async function selectScheduleBatches(executor: Executor, now: Date): Promise<ScheduleBatch[]> {
  // No time zone is more than a day behind UTC.
  const earliestCurrentDate = subDays(now, 1).toISOString().slice(0, 10);
  const organisations = await executor
    .select({ orgId: schedules.orgId, scheduleIds: sql<string[]>`json_agg(${schedules.id})` })
    .from(schedules)
    .where(
      and(
        isNull(schedules.archivedAt),
        ne(schedules.rule, 'none'),
        or(isNull(schedules.until), gte(schedules.until, earliestCurrentDate)),
      ),
    )
    .groupBy(schedules.orgId);

  const batches: ScheduleBatch[] = [];
  for (const { orgId, scheduleIds } of organisations) {
    for (let index = 0; index < scheduleIds.length; index += SCHEDULES_PER_TRANSACTION) {
      batches.push({
        orgId,
        scheduleIds: scheduleIds.slice(index, index + SCHEDULES_PER_TRANSACTION),
      });
    }
  }
  return batches;
}

/** Reads the schedules again under the lock, so a concurrent edit or run is never overwritten. */
async function addMissingJobs(change: Change, scheduleIds: string[], now: string): Promise<void> {
  const { transaction, orgId } = change;
  const calendar = createCalendar(change.timeZone);
  const currentSchedules = await selectRecords(
    transaction,
    orgId,
    'schedules',
    matchAnyId(schedules.id, scheduleIds),
  );
  const taskTypeIds = currentSchedules.map(({ taskTypeId }) => taskTypeId);
  const isUsedTaskType = matchAnyId(taskTypes.id, taskTypeIds);
  const isCurrentJob = and(
    matchAnyId(jobs.scheduleId, scheduleIds),
    gte(jobs.scheduleDate, calendar.getDate(now)),
  );

  const store = createRecordStore();
  for (const taskType of await selectRecords(transaction, orgId, 'task_types', isUsedTaskType)) {
    store.task_types.set(taskType.id, taskType);
  }
  for (const job of await selectRecords(transaction, orgId, 'jobs', isCurrentJob)) {
    store.jobs.set(job.id, job);
  }

  const writes = currentSchedules
    // A one-off schedule lists its occurrence even in the past, whose job `store` does not hold.
    .filter((schedule) => schedule.rule !== 'none')
    .flatMap((schedule) => reconcileScheduleJobs({ store, calendar, now }, schedule, schedule));
  const cause = { id: randomUUID(), userId: null, at: now, recordedAt: null };
  await saveRecords(
    change,
    'jobs',
    writes.flatMap(({ record }) => record ?? []),
  );
  await appendAuditEvents(
    change,
    writes.map((write) => createScheduledJobEvent(write, cause)),
  );
}

/** Generates the jobs of every repeating schedule up to the horizon. It sends no message. */
export async function extendSchedules({ database, clock }: Dependencies): Promise<void> {
  const errors: unknown[] = [];
  for (const { orgId, scheduleIds } of await selectScheduleBatches(database, clock.now())) {
    // One failing batch must not leave the later ones without jobs.
    await runChangeTransaction(database, orgId, (change) =>
      addMissingJobs(change, scheduleIds, clock.now().toISOString()),
    ).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
