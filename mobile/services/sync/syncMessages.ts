import type { Conflict, RejectionReason } from '@fieldvouch/domain';
import { API_ERROR_MESSAGES } from '../errorMessages';
import type { UploadFailure } from '../photos/uploadPhotos';
import type { SyncFailure } from './syncEngine';

const REJECTION_MESSAGES: Record<string, string> = {
  malformed_item: 'The server could not read this change. Update the app, then retry.',
  unknown_reference: 'This depends on something that the server does not have.',
  invalid_value: 'The server did not accept a value. Enter it again.',
  immutable_field: 'This changes a detail that is fixed once it has been saved.',
  illegal_transition:
    'The job was not at the right stage for this. Open it to see where it stands.',
  missing_steps: 'A required step has no answer. Answer it, then sign again.',
  missing_signature: 'The signature was not accepted. Sign again.',
  photos_pending: "The engineer's photos have not all arrived. Retry once they have.",
  last_administrator: 'There must be one active administrator. Appoint another one first.',
  until_before_start: 'The schedule ends before it starts.',
  role_required: 'Your role does not allow this change. Ask your administrator.',
  not_assignee: 'This job is not assigned to you. Ask your supervisor to assign it, then retry.',
  not_owner: 'This now belongs to someone else. Ask your supervisor.',
  inaccessible_record: 'The server does not have the record that this changes.',
  job_version_mismatch: 'Someone else moved this job on before your changes arrived.',
  job_submitted: 'This job was already submitted or reviewed by someone else.',
  job_started: 'This job has been started, so it cannot be deleted.',
  job_deleted: 'This job has been deleted.',
  schedule_deleted: 'This schedule has been deleted.',
  answers_changed: 'Someone else changed an answer. Check the job, then sign again.',
  job_steps_mismatch:
    'Someone else started this job with a different set of steps. Open it and answer those.',
  task_type_version_mismatch:
    'Someone else changed this task type first. Open it and make your changes again.',
  immutable_record: 'This is part of a submitted record, so it cannot be changed.',
  action_closed: 'This action was already closed by someone else.',
} satisfies Record<RejectionReason, string>;

const FAILURE_MESSAGES: Record<string, string> = {
  ...API_ERROR_MESSAGES,
  storage_error: 'The phone could not save the update. Check that it has free storage.',
  file_missing: 'A photo is no longer on this phone. Ask your supervisor if it must be retaken.',
} satisfies Record<SyncFailure | UploadFailure, string>;

/** A newer server can give a reason that this version of the app does not know. */
export function getRejectionMessage({ reason }: Conflict): string {
  return REJECTION_MESSAGES[reason] ?? API_ERROR_MESSAGES.rejected;
}

/** `failure` is a `SyncFailure` or an `UploadFailure`. */
export function getFailureMessage(failure: string): string {
  return FAILURE_MESSAGES[failure] ?? API_ERROR_MESSAGES.rejected;
}
