import { findEffectiveSignature } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { SignatureCard } from '../review/SignatureCard';

/** The signatures of the job's latest sign-off and of its approval. */
export function JobSignatures({ details }: { details: JobDetails }): ReactNode {
  const { job, signatures } = details;
  const signOff = findEffectiveSignature(signatures, 'engineer', job.submittedBy);
  const approval =
    job.approvedAt !== null && findEffectiveSignature(signatures, 'approver', job.approvedBy);
  return (
    <>
      {signOff && <SignatureCard signature={signOff} details={details} />}
      {approval && <SignatureCard signature={approval} details={details} />}
    </>
  );
}
