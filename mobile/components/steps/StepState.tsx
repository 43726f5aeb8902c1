import { formatAnswerValue, formatCount, isDecimal } from '@fieldvouch/domain';
import type { StepOutcome } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { truncateText } from '@/services/textExcerpts';
import { ActionNeededPill, StepResultPill } from '../jobs/ResultPills';
import { IconText } from '../ui/IconText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

interface Props {
  outcome: StepOutcome;
  /** The step needs a remedial action or a "no action" note. */
  isUndecided?: boolean;
}

/** A step's result, value and number of photos, in brief. */
export function StepState({ outcome, isUndecided = false }: Props): ReactNode {
  const { step, answer, photos, result } = outcome;
  const value = answer?.value ?? '';
  return (
    <>
      {step.answerKind === 'text' && value !== '' && (
        <Text variant="secondary">{truncateText(value)}</Text>
      )}
      <WrapRow>
        {result === 'unanswered' && !step.required ? (
          <Pill label="Optional, not answered" tone="neutral" icon="ellipse-outline" />
        ) : (
          <StepResultPill result={result} />
        )}
        {step.answerKind === 'number' && isDecimal(value) && (
          <Text variant="strong">{formatAnswerValue(step, value)}</Text>
        )}
        {isUndecided && <ActionNeededPill />}
        {photos.length > 0 && (
          <IconText icon="camera-outline">{formatCount(photos.length, 'photo')}</IconText>
        )}
      </WrapRow>
    </>
  );
}
