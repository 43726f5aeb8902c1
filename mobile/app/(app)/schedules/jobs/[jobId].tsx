import { isJobOpen } from '@fieldvouch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JobUnavailableScreen } from '@/components/jobs/JobUnavailableScreen';
import { UnavailableScreen } from '@/components/layout/UnavailableScreen';
import { JobEditForm } from '@/components/schedules/JobEditForm';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { findJobSummary } from '@/services/schedules/jobEdits';

export default function EditJobScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const summary = useLiveQuery(findJobSummary, jobId);
  if (!summary) return <JobUnavailableScreen />;
  if (!isJobOpen(summary.job)) {
    return (
      <UnavailableScreen
        title="This job has been submitted"
        message="It can no longer be moved, reassigned or deleted."
      />
    );
  }
  return <JobEditForm {...summary} />;
}
