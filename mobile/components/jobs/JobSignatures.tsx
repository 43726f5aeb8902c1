import { findEffectiveSignature } from '@fieldvouch/domain';
import type { Signature } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { RecordOrigin } from '../review/RecordOrigin';
import { SignatureImage } from '../signatures/SignatureImage';
import { Card } from '../ui/Card';

function SignatureCard({
  verb,
  signature,
}: {
  verb: string;
  signature: Signature | null;
}): ReactNode {
  if (!signature) return null;
  return (
    <Card title={`${verb} by ${signature.signerName}`}>
      <SignatureImage svgPath={signature.svgPath} signerName={signature.signerName} />
      <RecordOrigin record={signature} recordedAt={signature.signedAt} />
    </Card>
  );
}

export function JobSignatures({
  details: { job, signatures },
}: {
  details: JobDetails;
}): ReactNode {
  return (
    <>
      <SignatureCard
        verb="Signed"
        signature={findEffectiveSignature(signatures, 'engineer', job.submittedBy)}
      />
      {job.approvedAt !== null && (
        <SignatureCard
          verb="Approved"
          signature={findEffectiveSignature(signatures, 'approver', job.approvedBy)}
        />
      )}
    </>
  );
}
