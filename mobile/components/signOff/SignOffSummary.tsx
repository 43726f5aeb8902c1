import type { StepOutcome } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServiceContext } from '@/hooks/useSession';
import { findSubmitBlockers } from '@/services/jobs/submitBlockers';
import { AssetSummaryCard } from '../assets/AssetSummaryCard';
import { StepState } from '../steps/StepState';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { RaisedActionRow } from './RaisedActionRow';

/** What the signer should see before signing. Each row opens the screen that changes it. */
export function SignOffSummary({ details }: { details: JobDetails }): ReactNode {
  const { actions, job, outcomes } = details;
  const { userId } = useServiceContext();
  const { missingSteps, undecidedSteps } = useLiveQuery(findSubmitBlockers, details);

  function renderSteps(title: string, isListed: (outcome: StepOutcome) => boolean): ReactNode {
    if (!outcomes.some(isListed)) return null;
    return (
      <Card title={title}>
        {outcomes.map(
          (outcome, index) =>
            isListed(outcome) && (
              <LinkRow
                key={outcome.step.id}
                title={`${index + 1}. ${outcome.step.prompt}`}
                onPress={() =>
                  router.navigate(`/jobs/${job.id}/steps?stepId=${outcome.step.id}&from=sign-off`)
                }
              >
                <StepState outcome={outcome} isUndecided={undecidedSteps.includes(outcome.step)} />
              </LinkRow>
            ),
        )}
      </Card>
    );
  }

  return (
    <>
      {renderSteps(
        'Before you can submit',
        ({ step }) => missingSteps.includes(step) || undecidedSteps.includes(step),
      )}
      <AssetSummaryCard details={details} />
      {renderSteps(
        'Failed steps',
        ({ step, result }) => result === 'fail' && !undecidedSteps.includes(step),
      )}
      {actions.length > 0 && (
        <Card title="Actions raised">
          {actions.map((action) => (
            <RaisedActionRow key={action.id} action={action} />
          ))}
        </Card>
      )}
      {renderSteps(
        'Skipped steps',
        ({ step, result }) => !step.required && result === 'unanswered',
      )}
      {renderSteps(
        'Answered by someone else',
        ({ answer }) => answer !== null && answer.authorId !== userId,
      )}
    </>
  );
}
