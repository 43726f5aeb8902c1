import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { findNextJob } from '@/services/schedules/scheduleQueries';
import type { ScheduleSummary } from '@/services/schedules/scheduleQueries';
import { JobDueText } from '../jobs/JobDueText';
import { Card } from '../ui/Card';
import { ScheduleFacts } from './ScheduleFacts';

export function ScheduleCard({ summary, now }: { summary: ScheduleSummary; now: Date }): ReactNode {
  const { id } = summary.schedule;
  const nextJob = useLiveQuery(findNextJob, id);
  return (
    <Card onPress={() => router.navigate(`/schedules/${id}`)}>
      <ScheduleFacts summary={summary} />
      {nextJob && <JobDueText job={nextJob} now={now} />}
    </Card>
  );
}
