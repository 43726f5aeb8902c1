import type { ReactNode } from 'react';
import { describeRecurrence } from '@/services/schedules/describeRecurrence';
import type { ScheduleSummary } from '@/services/schedules/scheduleQueries';
import { RowSyncBanner } from '../layout/RowSyncBanner';
import { IconText } from '../ui/IconText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { AssigneeText } from './AssigneeText';

export function ScheduleFacts({ summary }: { summary: ScheduleSummary }): ReactNode {
  const { schedule, siteName, taskTypeName, hasOpenJobs } = summary;
  return (
    <>
      <Text variant="title">{siteName}</Text>
      <Text>{taskTypeName}</Text>
      {schedule.archivedAt !== null && <Pill label="Deleted" tone="neutral" icon="trash-outline" />}
      <RowSyncBanner
        rowId={schedule.id}
        pendingMessage={hasOpenJobs ? 'Its jobs change after sync.' : 'Its jobs appear after sync.'}
      />
      <IconText icon="calendar-outline">{describeRecurrence(schedule)}</IconText>
      <AssigneeText assignment={schedule} />
    </>
  );
}
