import { findEffectiveSignature } from '@fieldvouch/domain';
import type { Signature } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { SignatureImage } from '../signatures/SignatureImage';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { RecordOrigin } from './RecordOrigin';

export function SignatureCard({
  signature,
  details: { job, signatures },
}: {
  signature: Signature;
  details: JobDetails;
}): ReactNode {
  const { kind, signerName, svgPath, signedAt } = signature;
  const userId = kind === 'engineer' ? job.submittedBy : job.approvedBy;
  const isEffective = findEffectiveSignature(signatures, kind, userId) === signature;
  return (
    <Card>
      <Text variant="strong">
        {kind === 'engineer' ? 'Signed off by' : 'Approval signed by'} {signerName}
      </Text>
      {!isEffective && <Pill label="Earlier signature" tone="neutral" icon="time-outline" />}
      <SignatureImage svgPath={svgPath} signerName={signerName} />
      <RecordOrigin record={signature} recordedAt={signedAt} />
    </Card>
  );
}
