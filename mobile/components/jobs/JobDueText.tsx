import { isJobOverdue } from '@fieldvouch/domain';
import type { Job } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { tones } from '@/constants/theme';
import { formatDaysOverdue, formatRelativeDateTime, formatTime } from '@/services/dateFormats';
import { IconText } from '../ui/IconText';

export function JobDueText({
  job,
  now,
}: {
  job: Pick<Job, 'due' | 'status'>;
  now: Date;
}): ReactNode {
  if (!isJobOverdue(job, now)) {
    return <IconText icon="time-outline">Due {formatRelativeDateTime(job.due, now)}</IconText>;
  }
  return (
    <IconText icon="alarm-outline" color={tones.fail.foreground}>
      {formatDaysOverdue(job.due, now) ?? `Overdue since ${formatTime(job.due)}`}
    </IconText>
  );
}
