import { formatCount } from '@fieldvouch/domain';
import type { StepOutcome } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServiceContext } from '@/hooks/useSession';
import { selectJobAssets } from '@/services/assets/jobAssets';
import { findSubmitBlockers } from '@/services/jobs/submitBlockers';
import { ActionNeededPill, AssetResultPill } from '../jobs/ResultPills';
import { StepState } from '../steps/StepState';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { WrapRow } from '../ui/WrapRow';

function AssetSummary({ details }: { details: JobDetails }): ReactNode {
  const jobId = details.job.id;
  const jobAssets = useLiveQuery(selectJobAssets, details.job);
  const { undecidedAssets } = useLiveQuery(findSubmitBlockers, details);
  const uncheckedCount = jobAssets.filter(({ check }) => check === null).length;
  const openAssetCheck = (): void => router.navigate(`/jobs/${jobId}/assets`);
  if (jobAssets.length === 0) return null;

  return (
    <Card title="Assets">
      <LinkRow
        title={
          uncheckedCount === 0
            ? 'Every asset is marked'
            : `${uncheckedCount} of ${formatCount(jobAssets.length, 'asset')} not checked`
        }
        onPress={openAssetCheck}
      />
      {jobAssets.map(({ asset, check }) => {
        if (check === null || check.result === 'checked') return null;
        const isUndecided = undecidedAssets.some(({ id }) => id === asset.id);
        const openPrompt = (): void =>
          router.navigate(`/jobs/${jobId}/raise-action?assetId=${asset.id}`);
        return (
          <LinkRow
            key={asset.id}
            title={asset.name}
            onPress={isUndecided ? openPrompt : openAssetCheck}
          >
            <WrapRow>
              <AssetResultPill result={check.result} />
              {isUndecided && <ActionNeededPill />}
            </WrapRow>
          </LinkRow>
        );
      })}
    </Card>
  );
}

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
      {renderSteps(
        'Failed steps',
        ({ step, result }) => result === 'fail' && !undecidedSteps.includes(step),
      )}
      {actions.length > 0 && (
        <Card title="Actions raised">
          {actions.map(({ id, description }) => (
            <LinkRow
              key={id}
              title={description}
              onPress={() => router.navigate(`/actions/${id}`)}
            />
          ))}
        </Card>
      )}
      <AssetSummary details={details} />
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
