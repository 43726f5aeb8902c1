import { getItemJobId } from '@fieldvouch/domain';
import type { AuditAction, PushItem, PushTable } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord, isRecordPulled } from '@/database/records';
import { describeAuditEvent } from '../audit/describeAuditEvent';
import type { AuditEventDescription } from '../audit/describeAuditEvent';

const ARCHIVABLE_TABLES: PushTable[] = ['teams', 'sites', 'risk_levels', 'task_types', 'assets'];

function getIntendedAction(database: SqliteDatabase, { table, op, row }: PushItem): AuditAction {
  if (op === 'delete') return ARCHIVABLE_TABLES.includes(table) ? 'archived' : 'deleted';
  if (table === 'jobs' && row.status) {
    if (row.status !== 'in_progress') return row.status;
    return row.startedAt === null ? 'reopened' : 'started';
  }
  if (table === 'remedial_actions' && row.status === 'closed') return 'closed';
  return isRecordPulled(database, table, row.id) ? 'updated' : 'created';
}

/** Describes an unsynced item in the words that the audit trail would use for it. */
export function describeItem(
  database: SqliteDatabase,
  item: PushItem,
): Pick<AuditEventDescription, 'summary' | 'details'> {
  // Without the earlier value of `active`, every edit of a user would read as a reactivation.
  const user = item.table === 'users' ? findRecord(database, 'users', item.row.id) : null;
  return describeAuditEvent(database, {
    ...item,
    entity: item.table,
    entityId: item.row.id,
    jobId: getItemJobId(item),
    action: getIntendedAction(database, item),
    userId: null,
    at: item.recordedAt,
    detail: { row: item.row, previous: user ? { active: user.active } : undefined },
  });
}
