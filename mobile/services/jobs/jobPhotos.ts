import type { Job, Photo } from '@fieldvouch/domain';
import { findRecord } from '@/database/records';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import type { CapturedPhoto } from '../photos/photoFiles';
import { recordChanges } from '../sync/recordChanges';
import type { LocalChange } from '../sync/recordChanges';
import { requireEditableJob } from './jobAccess';
import { createEmptyAnswerRow } from './stepAnswers';
import type { StepReference } from './stepAnswers';

/** Attaches `photo` to the step's answer, which is created empty if the step has none. */
export function addStepPhoto(
  context: ServiceContext,
  { jobId, stepId }: StepReference,
  photo: CapturedPhoto,
): void {
  const job = requireEditableJob(context.database, jobId);
  const answerRow = createEmptyAnswerRow(context, job, stepId);
  const changes: LocalChange[] = [];
  if (!findRecord(context.database, 'step_answers', answerRow.id)) {
    changes.push({ table: 'step_answers', op: 'upsert', row: answerRow });
  }
  changes.push({
    table: 'photos',
    op: 'upsert',
    row: { ...photo, jobId, jobVersion: job.version, stepAnswerId: answerRow.id },
  });
  recordChanges(context, changes);
}

/** Returns true for the user's own photo that has not been part of a submission. */
export function canDeleteJobPhoto(userId: string, job: Job, photo: Photo): boolean {
  return photo.authorId === userId && photo.jobVersion === job.version;
}

export function deleteJobPhoto(context: ServiceContext, photo: Photo): void {
  const job = requireEditableJob(context.database, photo.jobId);
  if (!canDeleteJobPhoto(context.userId, job, photo)) {
    throw new UserFacingError('You can delete only your own photos, until they are submitted.');
  }
  const row = { id: photo.id, jobId: job.id, jobVersion: job.version };
  recordChanges(context, [{ table: 'photos', op: 'delete', row }]);
}
