import { formatAnswerValue, STEP_RESULT_LABELS } from '@fieldvouch/domain';
import type { StepOutcome } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { findRecord } from '@/database/records';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { Banner } from '../ui/Banner';

interface Props {
  outcome: StepOutcome;
  onAccept: () => void;
}

/** Shows the answer that a pull stored over the one that the user is still editing. */
export function OverwrittenAnswerBanner({ outcome, onAccept }: Props): ReactNode {
  const { step, answer, result } = outcome;
  const author = useLiveQuery(findRecord<'users'>, 'users', answer?.authorId ?? null);
  const lines = [
    `Their answer: ${formatAnswerValue(step, answer?.value ?? '') || STEP_RESULT_LABELS[result]}`,
    answer?.note && `Their note: ${answer.note}`,
    'Yours is below, and replaces it when you carry on.',
  ];
  return (
    <Banner
      tone="warning"
      title={`${author?.displayName ?? 'Someone'} changed this step`}
      message={lines.filter(Boolean).join('\n')}
      action={{ label: 'Use their answer', onPress: onAccept }}
    />
  );
}
