import { isJobOpen } from '@fieldvouch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JobUnavailableScreen } from '@/components/jobs/JobUnavailableScreen';
import { OpenJobScreen } from '@/components/jobs/OpenJobScreen';
import { ReadOnlyJobScreen } from '@/components/jobs/ReadOnlyJobScreen';
import { findJobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { getJobAccess } from '@/services/jobs/jobAccess';

export default function JobDetailScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const details = useLiveQuery(findJobDetails, jobId);
  const access = useLiveQuery(getJobAccess, jobId);

  if (!details) return <JobUnavailableScreen />;
  if (access === 'assignee' && isJobOpen(details.job)) return <OpenJobScreen details={details} />;
  return <ReadOnlyJobScreen details={details} access={access} />;
}
