import type { ConflictCode } from '../api/push';

const CONFLICT_CODES_BY_REASON = {
  malformed_item: 'invalid',
  unknown_reference: 'invalid',
  invalid_value: 'invalid',
  immutable_field: 'invalid',
  illegal_transition: 'invalid',
  missing_steps: 'invalid',
  missing_signature: 'invalid',
  photos_pending: 'invalid',
  last_administrator: 'invalid',
  until_before_start: 'invalid',
  role_required: 'forbidden',
  not_assignee: 'forbidden',
  not_owner: 'forbidden',
  inaccessible_record: 'forbidden',
  job_version_mismatch: 'version_conflict',
  job_submitted: 'version_conflict',
  job_started: 'version_conflict',
  job_deleted: 'version_conflict',
  schedule_deleted: 'version_conflict',
  answers_changed: 'version_conflict',
  job_steps_mismatch: 'version_conflict',
  task_type_version_mismatch: 'version_conflict',
  immutable_record: 'version_conflict',
  action_closed: 'version_conflict',
} as const satisfies Record<string, ConflictCode>;

export type RejectionReason = keyof typeof CONFLICT_CODES_BY_REASON;

/** Thrown by an item evaluator to reject that item alone. */
export class ItemRejection extends Error {
  readonly reason: RejectionReason;
  readonly code: ConflictCode;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.reason = reason;
    this.code = CONFLICT_CODES_BY_REASON[reason];
  }
}
