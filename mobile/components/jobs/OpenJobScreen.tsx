import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useIsOnline } from '@/hooks/useSession';
import { selectOpenSiteActions } from '@/services/actions/actionQueries';
import { calculateStepProgress } from '@/services/jobs/stepProgress';
import { ActionCard } from '../actions/ActionCard';
import { CardList } from '../layout/CardList';
import { Screen } from '../layout/Screen';
import { OutdatedSignOffBanner } from '../signOff/OutdatedSignOffBanner';
import { UrgentActionBanners } from '../signOff/UrgentActionBanners';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { JobAssetsCard } from './JobAssetsCard';
import { JobFactsCard } from './JobFactsCard';
import { ReturnReasonBanner } from './ReturnReasonBanner';
import { SiteActionsHeader } from './SiteActionsHeader';
import { StartJobButton } from './StartJobButton';
import { StepProgressBar } from './StepProgressBar';

/** Job Detail for the assignee of a job that is scheduled, in progress or returned. */
export function OpenJobScreen({ details }: { details: JobDetails }): ReactNode {
  const { job, outcomes } = details;
  const siteActions = useLiveQuery(selectOpenSiteActions, job.siteId);
  const isOnline = useIsOnline();
  const isInProgress = job.status === 'in_progress';

  return (
    <Screen title="Job" footer={<StartJobButton job={job} />}>
      <CardList
        data={siteActions}
        renderItem={({ item }) => <ActionCard action={item} />}
        ListHeaderComponent={
          <>
            {!isOnline && <UrgentActionBanners details={details} />}
            <OutdatedSignOffBanner jobId={job.id} />
            <ReturnReasonBanner job={job} />
            <JobFactsCard details={details} />
            <Card title="Steps">
              <StepProgressBar progress={calculateStepProgress(outcomes)} />
              {isInProgress && (
                <Button
                  variant="secondary"
                  icon="list-outline"
                  label="All steps"
                  onPress={() => router.navigate(`/jobs/${job.id}/overview`)}
                />
              )}
            </Card>
            <JobAssetsCard job={job} isEditable={isInProgress} />
            <SiteActionsHeader jobId={job.id} actionCount={siteActions.length} canRaiseAction />
          </>
        }
      />
    </Screen>
  );
}
