import { findPhotosBlockingApproval, formatCount } from '@fieldvouch/domain';
import type { Job, Signature } from '@fieldvouch/domain';
import { selectJobContents } from '@/database/queries/jobs';
import { getRowSyncState } from '@/database/queries/rowSyncState';
import { findRecord } from '@/database/records';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { recordChanges } from '../sync/recordChanges';

/** Identifies the submission that the supervisor read. A resubmission has a higher `version`. */
type Submission = Pick<Job, 'id' | 'version'>;

function requireCurrentSubmission({ database }: ServiceContext, submission: Submission): Job {
  const job = findRecord(database, 'jobs', submission.id);
  if (job?.status !== 'submitted' || job.version !== submission.version) {
    throw new UserFacingError('This job has been reviewed since you opened it. Go back to see it.');
  }
  // If a teammate's Submit reached the server first, the decision would apply to their answers.
  if (getRowSyncState(database, job.id) === 'pending') {
    throw new UserFacingError(
      'Your last change to this job has not been sent yet. Sync, then review it.',
    );
  }
  return job;
}

/** Records the approver's signature and the transition together, or neither. */
export async function approveJob(
  context: ServiceContext,
  submission: Submission,
  { signerName, svgPath }: Pick<Signature, 'signerName' | 'svgPath'>,
): Promise<void> {
  const coordinates = await context.location.captureCoordinates();
  const job = requireCurrentSubmission(context, submission);
  const { photos } = selectJobContents(context.database, job);
  const pendingPhotoCount = findPhotosBlockingApproval(job, photos).length;
  if (pendingPhotoCount > 0) {
    throw new UserFacingError(
      `Still waiting for ${formatCount(pendingPhotoCount, 'photo')} from the engineer's phone.`,
    );
  }

  recordChanges(context, [
    {
      table: 'signatures',
      op: 'upsert',
      row: {
        id: context.adapters.createId(),
        jobId: job.id,
        jobVersion: job.version,
        kind: 'approver',
        signerName,
        svgPath,
        signedAt: context.clock.now().toISOString(),
        ...coordinates,
      },
    },
    {
      table: 'jobs',
      op: 'upsert',
      row: { id: job.id, status: 'approved', version: job.version + 1 },
    },
  ]);
}

export function returnJob(
  context: ServiceContext,
  submission: Submission,
  returnReason: string,
): void {
  const job = requireCurrentSubmission(context, submission);
  recordChanges(context, [
    {
      table: 'jobs',
      op: 'upsert',
      row: { id: job.id, status: 'returned', version: job.version + 1, returnReason },
    },
  ]);
}
