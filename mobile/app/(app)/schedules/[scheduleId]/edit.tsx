import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScheduleEditBanner } from '@/components/schedules/ScheduleEditBanner';
import { ScheduleFormScreen } from '@/components/schedules/ScheduleFormScreen';
import { ScheduleUnavailableScreen } from '@/components/schedules/ScheduleUnavailableScreen';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { selectAssigneeOptions } from '@/services/schedules/assignees';
import { getScheduleFormValues } from '@/services/schedules/scheduleForm';
import { findScheduleSummary } from '@/services/schedules/scheduleQueries';

export default function EditScheduleScreen(): ReactNode {
  const { scheduleId } = useLocalSearchParams<{ scheduleId: string }>();
  const summary = useLiveQuery(findScheduleSummary, scheduleId);
  const assigneeOptions = useLiveQuery(selectAssigneeOptions);
  if (!summary || summary.schedule.archivedAt !== null) return <ScheduleUnavailableScreen />;

  return (
    <ScheduleFormScreen
      title="Edit schedule"
      defaultValues={getScheduleFormValues(summary.schedule, assigneeOptions)}
      renderSubject={() => (
        <>
          <View>
            <Text variant="title">{summary.siteName}</Text>
            <Text>{summary.taskTypeName}</Text>
          </View>
          <ScheduleEditBanner schedule={summary.schedule} />
        </>
      )}
    />
  );
}
