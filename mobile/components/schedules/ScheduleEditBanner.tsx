import { isJobOverdue } from '@fieldvouch/domain';
import type { Schedule } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { findNextJob } from '@/services/schedules/scheduleQueries';
import { Banner } from '../ui/Banner';

/** Says which jobs an edit of `schedule` changes. */
export function ScheduleEditBanner({ schedule }: { schedule: Schedule }): ReactNode {
  const now = useNow();
  const job = useLiveQuery(findNextJob, schedule.id);

  if (schedule.rule === 'none' && job && (job.status !== 'scheduled' || isJobOverdue(job, now))) {
    return (
      <Banner
        tone="warning"
        title={job.status === 'scheduled' ? 'The job is overdue' : 'The job has started'}
        message="Changes here leave it as it is, and a new date adds a second job."
        action={{
          label: 'Move or reassign it',
          onPress: () => router.replace(`/schedules/jobs/${job.id}`),
        }}
      />
    );
  }
  return (
    <Banner
      tone="information"
      message="Changes apply to future jobs. Jobs that are overdue, started or finished stay as they are."
    />
  );
}
