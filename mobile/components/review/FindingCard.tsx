import { formatAnswerValue, formatLimits, isDecimal } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { tones } from '@/constants/theme';
import { formatAssetName } from '@/services/assets/jobAssets';
import type { AssetFinding, Finding, HazardFinding, StepFinding } from '@/services/review/findings';
import { AssetResultPill, StepResultPill } from '../jobs/ResultPills';
import { RiskPill } from '../risks/RiskPill';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

interface AssessmentProps {
  finding: Finding;
  resultPill?: ReactNode;
  noActionNote?: string | null;
}

/** The result, the risk and what the engineer did about it. */
function Assessment({ finding, resultPill, noActionNote }: AssessmentProps): ReactNode {
  return (
    <>
      <WrapRow>
        {resultPill}
        {finding.riskLevel && <RiskPill riskLevel={finding.riskLevel} />}
      </WrapRow>
      {finding.actions.length > 0 ? (
        <IconText icon="construct-outline">Action raised</IconText>
      ) : (
        <IconText icon="alert-circle-outline" color={tones.warning.foreground}>
          {noActionNote ? `No action raised: ${noActionNote}` : 'No action raised'}
        </IconText>
      )}
    </>
  );
}

function StepFindingCard({ finding }: { finding: StepFinding }): ReactNode {
  const { step, stepNumber, answer, result } = finding;
  const limits = formatLimits(step);
  const hasTypedValue = step.answerKind === 'text' ? answer.value !== '' : isDecimal(answer.value);
  return (
    <Card>
      <Text variant="strong">
        {stepNumber}. {step.prompt}
      </Text>
      {hasTypedValue && (
        <Text>
          {formatAnswerValue(step, answer.value)}
          {limits !== null && ` (allowed: ${limits})`}
        </Text>
      )}
      {answer.note !== null && <Text variant="secondary">{answer.note}</Text>}
      <Assessment
        finding={finding}
        resultPill={<StepResultPill result={result} />}
        noActionNote={answer.noActionNote}
      />
    </Card>
  );
}

function AssetFindingCard({ finding }: { finding: AssetFinding }): ReactNode {
  const { asset, check } = finding;
  return (
    <Card>
      <Text variant="strong">{formatAssetName(asset)}</Text>
      <Assessment
        finding={finding}
        resultPill={<AssetResultPill result={check.result} />}
        noActionNote={check.noActionNote}
      />
    </Card>
  );
}

function HazardFindingCard({ finding }: { finding: HazardFinding }): ReactNode {
  return (
    <Card>
      <Text variant="strong">{finding.description}</Text>
      <Assessment finding={finding} />
    </Card>
  );
}

export function FindingCard({ finding }: { finding: Finding }): ReactNode {
  switch (finding.kind) {
    case 'step':
      return <StepFindingCard finding={finding} />;
    case 'asset':
      return <AssetFindingCard finding={finding} />;
    case 'hazard':
      return <HazardFindingCard finding={finding} />;
  }
}
