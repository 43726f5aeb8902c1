import { findEffectiveSignature, formatCoordinates } from '@fieldvouch/domain';
import type { Signature } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { formatDateTime } from '@/services/dateFormats';
import { SignatureImage } from '../signatures/SignatureImage';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';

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
      <IconText icon="time-outline">{formatDateTime(signature.signedAt)}</IconText>
      <IconText icon="location-outline">{formatCoordinates(signature)}</IconText>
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
