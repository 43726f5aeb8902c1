import { getLocalDate } from '@fieldvouch/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { CardList } from '@/components/layout/CardList';
import { ListEmptyState } from '@/components/layout/ListEmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScheduleCard } from '@/components/schedules/ScheduleCard';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchField } from '@/components/ui/SearchField';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { selectSchedules } from '@/services/schedules/scheduleQueries';
import type { ScheduleFilter } from '@/services/schedules/scheduleQueries';
import { matchesSearch } from '@/services/search';

const FILTER_OPTIONS: { value: ScheduleFilter; label: string }[] = [
  { value: 'current', label: 'Current' },
  { value: 'ended', label: 'Ended' },
];

const EMPTY_TEXTS: Record<ScheduleFilter, { title: string; message: string }> = {
  current: {
    title: 'No schedules',
    message: 'Add one to give an engineer or a team a one-off or repeating job.',
  },
  ended: {
    title: 'No ended schedules',
    message: 'A schedule moves here once its last job is submitted.',
  },
};

export default function SchedulesScreen(): ReactNode {
  const [filter, setFilter] = useState<ScheduleFilter>('current');
  const [searchText, setSearchText] = useState('');
  const now = useNow();
  const summaries = useLiveQuery(selectSchedules, filter, getLocalDate(now)).filter(
    ({ siteName, taskTypeName, assigneeName }) =>
      matchesSearch(searchText, [siteName, taskTypeName, assigneeName]),
  );

  return (
    <Screen
      title="Schedule"
      footer={
        <Button
          icon="add-outline"
          label="New schedule"
          onPress={() => router.navigate('/schedules/new')}
        />
      }
    >
      <CardList
        data={summaries}
        keyExtractor={({ schedule }) => schedule.id}
        renderItem={({ item }) => <ScheduleCard summary={item} now={now} />}
        ListHeaderComponent={
          <>
            <SearchField label="Search schedules" value={searchText} onChangeText={setSearchText} />
            <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          </>
        }
        ListEmptyComponent={
          <ListEmptyState
            pluralNoun="schedules"
            searchText={searchText}
            icon="calendar-outline"
            {...EMPTY_TEXTS[filter]}
          />
        }
      />
    </Screen>
  );
}
