import { signatureRowSchema } from '@fieldvouch/domain';
import { z } from 'zod';
import { getJobDetails } from '@/database/queries/jobs';
import type { JobDetails } from '@/database/queries/jobs';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { recordChanges } from '../sync/recordChanges';
import { requireEditableJob } from './jobAccess';
import { findSubmitBlockers, getBlockerMessage } from './submitBlockers';

export const signOffSchema = z.object({
  signerName: signatureRowSchema.shape.signerName,
  svgPath: z
    .string()
    .min(1, 'Sign before you submit. A tap or a very short stroke is not a signature.')
    .pipe(signatureRowSchema.shape.svgPath),
  /** The result of `serialiseJobContent` when the signature was drawn. */
  signedContent: z.string(),
});
export type SignOff = z.infer<typeof signOffSchema>;

/** Returns a string that changes whenever anything that a signature covers changes. */
export function serialiseJobContent({ job, outcomes, assetChecks }: JobDetails): string {
  return JSON.stringify({
    jobVersion: job.version,
    steps: outcomes.map(({ answer, photos }) => [
      answer?.value,
      answer?.riskLevelId,
      answer?.note,
      answer?.noActionNote,
      photos.map(({ id }) => id).sort(),
    ]),
    assetChecks: assetChecks
      .map(({ assetId, result, noActionNote }) => `${assetId}:${result}:${noActionNote}`)
      .sort(),
  });
}

/** Records a new engineer signature and the Submit transition in one transaction. */
export async function submitJob(
  context: ServiceContext,
  jobId: string,
  { signerName, svgPath, signedContent }: SignOff,
): Promise<void> {
  const { adapters, clock, database, location } = context;
  const signedAt = clock.now().toISOString();
  const coordinates = await location.captureCoordinates();

  // Read after the await, during which a pull or a second call can change the job.
  const details = getJobDetails(database, requireEditableJob(database, jobId));
  const blockerMessage = getBlockerMessage(findSubmitBlockers(database, details));
  if (blockerMessage !== null) throw new UserFacingError(blockerMessage);
  if (serialiseJobContent(details) !== signedContent) {
    throw new UserFacingError('This job changed after you signed. Check it and sign again.');
  }

  const { version } = details.job;
  const answers = Object.fromEntries(details.answers.map(({ stepId, value }) => [stepId, value]));
  recordChanges(context, [
    {
      table: 'signatures',
      op: 'upsert',
      row: {
        id: adapters.createId(),
        jobId,
        jobVersion: version,
        kind: 'engineer',
        signerName,
        svgPath,
        signedAt,
        ...coordinates,
      },
    },
    {
      table: 'jobs',
      op: 'upsert',
      row: { id: jobId, status: 'submitted', version: version + 1, answers },
    },
  ]);
}
