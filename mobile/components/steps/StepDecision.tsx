import type { StepOutcome } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { findSubmitBlockers } from '@/services/jobs/submitBlockers';
import { ActionCard } from '../actions/ActionCard';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

interface Props {
  details: JobDetails;
  outcome: StepOutcome;
  onOpenPrompt: () => void;
}

/** The step's remedial actions or "no action" note, or the request for one. */
export function StepDecision({ details, outcome, onOpenPrompt }: Props): ReactNode {
  const { step, answer, result } = outcome;
  const { undecidedSteps } = useLiveQuery(findSubmitBlockers, details);
  if (!answer) return null;

  if (undecidedSteps.some(({ id }) => id === step.id)) {
    return (
      <Banner
        tone="warning"
        title="Remedial action needed"
        message={`This step ${result === 'fail' ? 'fails' : 'has a serious risk'}. Raise an action, or say why none is needed.`}
        action={{ label: 'Raise action', onPress: onOpenPrompt }}
      />
    );
  }

  const actions = details.actions.filter(({ stepAnswerId }) => stepAnswerId === answer.id);
  return (
    <>
      {answer.noActionNote !== null && (
        <Banner
          tone="neutral"
          title="No action raised"
          message={answer.noActionNote}
          action={{ label: 'Change', onPress: onOpenPrompt }}
        />
      )}
      {actions.length > 0 && (
        <Text variant="strong" role="heading">
          Raised on this step
        </Text>
      )}
      {actions.map((action) => (
        <ActionCard key={action.id} action={action} />
      ))}
    </>
  );
}
