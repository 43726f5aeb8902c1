import type { Job } from '@fieldvouch/domain';
import { useNavigation } from '@react-navigation/native';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useRuntime';
import { useServiceContext } from '@/hooks/useSession';
import { formatRelativeDateTime } from '@/services/dateFormats';
import { findEarlierOpenJob, startJob } from '@/services/jobs/startJob';
import { SubmitFooter } from '../forms/SubmitFooter';
import { Button } from '../ui/Button';

/** Start, Reopen or Continue, for an open job of the user's. */
export function StartJobButton({ job }: { job: Job }): ReactNode {
  const adapters = useAdapters();
  const context = useServiceContext();
  const navigation = useNavigation();
  const isReturned = job.status === 'returned';

  async function confirmJobOrder(): Promise<boolean> {
    const earlierJob = findEarlierOpenJob(context.database, job);
    if (!earlierJob) return true;
    const now = context.clock.now();
    return adapters.requestConfirmation({
      title: 'An earlier visit is still open',
      message: `The visit due ${formatRelativeDateTime(earlierJob.due, now)} is not finished. Start the one due ${formatRelativeDateTime(job.due, now)} anyway?`,
      confirmLabel: 'Start this one',
    });
  }

  const startCommand = useCommand(async () => {
    if (!isReturned && !(await confirmJobOrder())) return;
    await startJob(context, job.id);
    // The user can leave the screen while the location request is pending.
    if (!navigation.isFocused()) return;
    router.navigate(isReturned ? `/jobs/${job.id}/overview` : `/jobs/${job.id}/steps`);
  });

  function continueJob(): void {
    // When a teammate started the job, this phone may not have asked for the permission yet.
    void context.location.captureCoordinates();
    router.navigate(`/jobs/${job.id}/steps`);
  }

  if (job.status === 'in_progress') return <Button label="Continue" onPress={continueJob} />;
  return <SubmitFooter label={isReturned ? 'Reopen' : 'Start'} command={startCommand} />;
}
