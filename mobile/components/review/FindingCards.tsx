import { formatAnswerValue, formatLimits, isDecimal } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { tones } from '@/constants/theme';
import type { AssetFinding, StepFinding } from '@/services/review/findings';
import { AssetResultPill, StepResultPill } from '../jobs/ResultPills';
import { RiskPill } from '../risks/RiskPill';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

function FollowUpText({
  hasAction,
  noActionNote,
}: {
  hasAction: boolean;
  noActionNote: string | null;
}): ReactNode {
  if (hasAction) return <IconText icon="construct-outline">Action raised</IconText>;
  return (
    <IconText icon="alert-circle-outline" color={tones.warning.foreground}>
      {noActionNote === null ? 'No action raised' : `No action raised: ${noActionNote}`}
    </IconText>
  );
}

export function StepFindingCard({ finding }: { finding: StepFinding }): ReactNode {
  const { outcome, stepNumber, riskLevel, hasAction } = finding;
  const { step, answer, result } = outcome;
  const limits = formatLimits(step);
  return (
    <Card>
      <Text variant="strong">
        {stepNumber}. {step.prompt}
      </Text>
      {answer && isDecimal(answer.value) && (
        <Text>
          {formatAnswerValue(step, answer.value)}
          {limits !== null && ` (allowed: ${limits})`}
        </Text>
      )}
      <WrapRow>
        <StepResultPill result={result} />
        {riskLevel && <RiskPill riskLevel={riskLevel} />}
      </WrapRow>
      <FollowUpText hasAction={hasAction} noActionNote={answer?.noActionNote ?? null} />
    </Card>
  );
}

export function AssetFindingCard({ finding }: { finding: AssetFinding }): ReactNode {
  const { asset, check, hasAction } = finding;
  return (
    <Card>
      <Text variant="strong">{asset.name}</Text>
      {asset.tag !== '' && <IconText icon="pricetag-outline">{asset.tag}</IconText>}
      <AssetResultPill result={check.result} />
      <FollowUpText hasAction={hasAction} noActionNote={check.noActionNote} />
    </Card>
  );
}
