import { isJobOpen } from '@fieldvouch/domain';
import type { Job } from '@fieldvouch/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { findJobDetails } from '@/database/queries/jobs';
import type { JobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServiceContext } from '@/hooks/useSession';
import { getJobAccess } from '@/services/jobs/jobAccess';
import type { JobAccess } from '@/services/jobs/jobAccess';
import { ScrollScreen } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';
import { JobUnavailableScreen } from './JobUnavailableScreen';

const UNSENT_WORK_MESSAGE =
  'Any of your work that the office does not have is kept in Sync status.';

function getNotice(
  job: Job,
  access: JobAccess,
  userId: string,
): { title: string; message: string } {
  if (access !== 'assignee') {
    return { title: 'This job is not assigned to you', message: UNSENT_WORK_MESSAGE };
  }
  if (isJobOpen(job)) {
    const verb = job.status === 'returned' ? 'Reopen' : 'Start';
    return { title: 'This job is not in progress', message: `${verb} it to record answers.` };
  }
  return job.submittedBy === userId
    ? { title: 'You have submitted this job', message: 'You can still read its answers.' }
    : { title: 'Someone else has submitted this job', message: UNSENT_WORK_MESSAGE };
}

/** Renders `children` while the route's job is the user's and in progress. A pull can end that. */
export function EditableJobGate({
  children,
}: {
  children: (details: JobDetails) => ReactNode;
}): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { userId } = useServiceContext();
  const details = useLiveQuery(findJobDetails, jobId);
  const access = useLiveQuery(getJobAccess, jobId);
  if (!details) return <JobUnavailableScreen />;
  if (access === 'assignee' && details.job.status === 'in_progress') return children(details);

  return (
    <ScrollScreen title="Job">
      <EmptyState
        icon="lock-closed-outline"
        {...getNotice(details.job, access, userId)}
        action={{ label: 'View job', onPress: () => router.dismissTo(`/jobs/${jobId}`) }}
      />
    </ScrollScreen>
  );
}
