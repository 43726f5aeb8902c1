import type { AuditEvent, RejectionReason } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord } from '@/database/records';
import { parseAuditedChange } from './auditedChange';
import type { ChangeDescription } from './auditedChange';
import { describeJobChange, describeScheduleChange } from './jobDescriptions';
import {
  describeActionChange,
  describeAnswerChange,
  describeAssetCheckChange,
  describePhotoChange,
  describeSignatureChange,
} from './jobRowDescriptions';
import { describeSetupChange, describeUserChange } from './setupDescriptions';

export interface AuditEventDescription {
  /** Such as "Changed an answer". */
  summary: string;
  /** Such as "Answer: Pass (was Fail)". */
  details: string[];
  actorName: string;
  /** Why the server rejected the change, or null when it applied it. */
  conflictCause: string | null;
}

const CONFLICT_CAUSES: Record<string, string> = {
  job_submitted: 'The job had already been submitted or reviewed.',
  job_version_mismatch: "The job's status had changed in the meantime.",
  job_started: 'The job had already been started.',
  job_deleted: 'The job had been deleted.',
  schedule_deleted: 'The schedule had been deleted.',
  answers_changed: 'An answer had changed since the signer saw it.',
  job_steps_mismatch: 'The job had been started with another version of its steps.',
  task_type_version_mismatch: 'Someone else had changed the task type first.',
  immutable_record: 'The record could no longer be changed.',
  action_closed: 'The action had already been closed.',
} satisfies Partial<Record<RejectionReason, string>>;

function describeChange(database: SqliteDatabase, event: AuditEvent): ChangeDescription {
  const change = parseAuditedChange(event);
  switch (event.entity) {
    case 'jobs':
      return describeJobChange(database, change);
    case 'schedules':
      return describeScheduleChange(database, change);
    case 'step_answers':
      return describeAnswerChange(database, change);
    case 'asset_checks':
      return describeAssetCheckChange(database, change);
    case 'photos':
      return describePhotoChange(database, event.entityId, change);
    case 'signatures':
      return describeSignatureChange(change);
    case 'remedial_actions':
      return describeActionChange(database, change);
    case 'users':
      return describeUserChange(database, event, change);
    case 'customers':
      return { summary: "Replaced a customer's portal link" };
    default:
      return describeSetupChange(event.entity, change);
  }
}

function getActorName(database: SqliteDatabase, { userId }: AuditEvent): string {
  if (userId === null) return 'Fieldvouch';
  return findRecord(database, 'users', userId)?.displayName ?? 'A new user';
}

function getConflictCause({ action, detail }: AuditEvent): string | null {
  if (action !== 'conflict') return null;
  return CONFLICT_CAUSES[detail.reason ?? ''] ?? 'Someone else had changed this first.';
}

/** Describes any audit event for users. The phone need not hold the event's job. */
export function describeAuditEvent(
  database: SqliteDatabase,
  event: AuditEvent,
): AuditEventDescription {
  const { summary, details = [] } = describeChange(database, event);
  return {
    summary,
    details: details.filter((detail) => typeof detail === 'string'),
    actorName: getActorName(database, event),
    conflictCause: getConflictCause(event),
  };
}
