import { isJobOpen, isJobOverdue } from '@fieldvouch/domain';
import type { Job } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatRelativeDateTime } from '@/services/dateFormats';
import { JobStatusPill } from '../jobs/JobStatusPill';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';
import { AssigneeText } from './AssigneeText';

/** One job under its schedule. It opens the edit form, or the results once it is submitted. */
export function ScheduledJobCard({ job, now }: { job: Job; now: Date }): ReactNode {
  return (
    <Card
      onPress={() =>
        router.navigate(isJobOpen(job) ? `/schedules/jobs/${job.id}` : `/review/${job.id}`)
      }
    >
      <Text variant="strong">Due {formatRelativeDateTime(job.due, now)}</Text>
      <WrapRow>
        <JobStatusPill status={job.status} />
        {isJobOverdue(job, now) && <Pill label="Overdue" tone="fail" icon="alarm-outline" />}
        <AssigneeText assignment={job} />
      </WrapRow>
    </Card>
  );
}
