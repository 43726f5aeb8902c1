import { getScopeCutoffs, isJobOpen } from '@fieldvouch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SectionList } from 'react-native';
import { useCardListProps } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ScheduledJobCard } from '@/components/schedules/ScheduledJobCard';
import { ScheduleFacts } from '@/components/schedules/ScheduleFacts';
import { ScheduleFooter } from '@/components/schedules/ScheduleFooter';
import { ScheduleUnavailableScreen } from '@/components/schedules/ScheduleUnavailableScreen';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { findScheduleSummary, selectScheduleJobs } from '@/services/schedules/scheduleQueries';

export default function ScheduleScreen(): ReactNode {
  const { scheduleId } = useLocalSearchParams<{ scheduleId: string }>();
  const now = useNow();
  const listProps = useCardListProps();
  const summary = useLiveQuery(findScheduleSummary, scheduleId);
  const jobs = useLiveQuery(selectScheduleJobs, scheduleId);
  if (!summary) return <ScheduleUnavailableScreen />;

  const { start, rule, archivedAt } = summary.schedule;
  const mayHaveOlderJobs = start < getScopeCutoffs(now).supervisorApprovedAt;
  const groups = [
    { title: 'Jobs to do', data: jobs.filter(isJobOpen) },
    { title: 'Recently done', data: jobs.filter((job) => !isJobOpen(job)).reverse() },
  ];

  return (
    <Screen
      title="Schedule details"
      footer={archivedAt === null && <ScheduleFooter scheduleId={scheduleId} />}
    >
      <SectionList
        {...listProps}
        sections={groups.filter((group) => group.data.length > 0)}
        stickySectionHeadersEnabled={false}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <ScheduledJobCard job={item} now={now} />}
        renderSectionHeader={({ section }) => (
          <Text variant="strong" role="heading">
            {section.title} ({section.data.length})
          </Text>
        )}
        ListHeaderComponent={
          <Card>
            <ScheduleFacts summary={summary} />
          </Card>
        }
        ListFooterComponent={
          <Text variant="secondary">
            {rule !== 'none' &&
              archivedAt === null &&
              'Each job appears 60 days before it is due. '}
            {mayHaveOlderJobs && 'Jobs approved over a week ago are in Reports.'}
          </Text>
        }
      />
    </Screen>
  );
}
