import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { getAssigneeName } from '@/database/queries/setup';
import { findRecord } from '@/database/records';
import { formatDateTime } from '../dateFormats';
import { describeRecurrence } from '../schedules/describeRecurrence';
import { describeField, describeValue } from './auditedChange';
import type { AuditedChange, ChangeDescription } from './auditedChange';

const JOB_PLANNING_SUMMARIES: Record<string, string> = {
  created: 'Scheduled the job',
  deleted: 'Deleted the job',
  restored: 'Put the job back on the schedule',
};

const SCHEDULE_SUMMARIES: Record<string, string> = {
  created: 'Added a schedule',
  deleted: 'Deleted a schedule',
};

function describeAssignee(database: SqliteDatabase, change: AuditedChange): string | null {
  return describeField(
    'Assigned to',
    change,
    ({ assigneeUserId = null, assigneeTeamId = null }) =>
      (assigneeUserId ?? assigneeTeamId) &&
      getAssigneeName(database, { assigneeUserId, assigneeTeamId }),
  );
}

export function describeJobChange(
  database: SqliteDatabase,
  change: AuditedChange,
): ChangeDescription {
  const { action, values } = change;
  switch (action) {
    case 'started':
      return { summary: 'Started the job' };
    case 'joined':
      return { summary: 'Joined the job' };
    case 'reopened':
      return { summary: 'Reopened the job' };
    case 'submitted':
      return { summary: 'Submitted the job' };
    case 'approved':
      return { summary: 'Approved the job' };
    case 'returned':
      return {
        summary: 'Returned the job',
        details: [describeValue('Reason', values.returnReason)],
      };
    case 'published':
      return {
        summary: 'Published the certificate',
        details: [describeValue('Number', values.certificateNumber)],
      };
    default:
      return {
        summary: JOB_PLANNING_SUMMARIES[action] ?? 'Changed the job',
        details: [
          describeField('Due', change, ({ due }) => due && formatDateTime(due)),
          describeAssignee(database, change),
        ],
      };
  }
}

export function describeScheduleChange(
  database: SqliteDatabase,
  change: AuditedChange,
): ChangeDescription {
  const { siteId = null, taskTypeId = null } = change.values;
  return {
    summary: SCHEDULE_SUMMARIES[change.action] ?? 'Changed a schedule',
    details: [
      describeValue('Site', findRecord(database, 'sites', siteId)?.name),
      describeValue('Task type', findRecord(database, 'task_types', taskTypeId)?.name),
      describeField(
        'When',
        change,
        ({ start, rule, n = null, until = null }) =>
          start && rule && describeRecurrence({ start, rule, n, until }),
      ),
      describeAssignee(database, change),
    ],
  };
}
