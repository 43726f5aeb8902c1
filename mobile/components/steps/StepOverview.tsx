import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { calculateStepProgress } from '@/services/jobs/stepProgress';
import { findSubmitBlockers } from '@/services/jobs/submitBlockers';
import { AssetSummaryCard } from '../assets/AssetSummaryCard';
import { ReturnReasonBanner } from '../jobs/ReturnReasonBanner';
import { StepProgressBar } from '../jobs/StepProgressBar';
import { CardList } from '../layout/CardList';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { StepState } from './StepState';

export function StepOverview({ details }: { details: JobDetails }): ReactNode {
  const { job, outcomes, site, taskType } = details;
  const { undecidedSteps } = useLiveQuery(findSubmitBlockers, details);

  return (
    <Screen
      title="All steps"
      footer={
        <Button
          label="Go to Sign-off"
          onPress={() => router.navigate(`/jobs/${job.id}/sign-off`)}
        />
      }
    >
      <CardList
        data={outcomes}
        keyExtractor={({ step }) => step.id}
        renderItem={({ item, index }) => (
          <Card onPress={() => router.dismissTo(`/jobs/${job.id}/steps?stepId=${item.step.id}`)}>
            <Text variant="strong">
              {index + 1}. {item.step.prompt}
            </Text>
            <StepState outcome={item} isUndecided={undecidedSteps.includes(item.step)} />
          </Card>
        )}
        ListHeaderComponent={
          <>
            <ReturnReasonBanner job={job} />
            <Card title={site.name}>
              <Text>{taskType.name}</Text>
              <StepProgressBar progress={calculateStepProgress(outcomes)} />
            </Card>
          </>
        }
        ListFooterComponent={<AssetSummaryCard details={details} />}
      />
    </Screen>
  );
}
