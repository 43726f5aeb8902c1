import { formatAnswerValue, formatLimits, isDecimal } from '@fieldvouch/domain';
import type { StepOutcome } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones } from '@/constants/theme';
import { findRecord } from '@/database/records';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { StepResultPill } from '../jobs/ResultPills';
import { PhotoGrid } from '../photos/PhotoGrid';
import { RecordOrigin } from '../review/RecordOrigin';
import { RiskPill } from '../risks/RiskPill';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

function AnswerNote({ label, text }: { label: string; text: string | null }): ReactNode {
  if (text === null) return null;
  return (
    <View>
      <Text variant="label">{label}</Text>
      <Text>{text}</Text>
    </View>
  );
}

interface Props {
  outcome: StepOutcome;
  /** Starts at 1. */
  stepNumber: number;
}

/** Everything recorded on one step, read-only. */
export function StepAnswerCard({ outcome, stepNumber }: Props): ReactNode {
  const { step, answer, photos, result } = outcome;
  const riskLevelId = answer?.riskLevelId ?? null;
  const riskLevel = useLiveQuery(findRecord<'risk_levels'>, 'risk_levels', riskLevelId);
  const value = answer?.value ?? '';
  const limits = formatLimits(step);

  return (
    <Card>
      <Text variant="strong">
        {stepNumber}. {step.prompt}
      </Text>
      {step.answerKind === 'text' && value !== '' && <Text>{value}</Text>}
      {step.answerKind === 'number' && isDecimal(value) && (
        <Text variant="prompt" color={result === 'fail' ? tones.fail.foreground : undefined}>
          {formatAnswerValue(step, value)}
        </Text>
      )}
      {limits !== null && <Text variant="secondary">Allowed: {limits}</Text>}
      <WrapRow>
        <StepResultPill result={result} />
        {riskLevel && <RiskPill riskLevel={riskLevel} />}
      </WrapRow>
      {answer && (
        <>
          <AnswerNote label="Note" text={answer.note} />
          <AnswerNote label="Why no action was raised" text={answer.noActionNote} />
          <PhotoGrid photos={photos} />
          <RecordOrigin record={answer} recordedAt={answer.answeredAt} />
        </>
      )}
    </Card>
  );
}
