import { useState } from 'react';
import type { ReactNode } from 'react';
import { SectionList } from 'react-native';
import { MyJobCard } from '@/components/jobs/MyJobCard';
import { MyJobsEmptyState } from '@/components/jobs/MyJobsEmptyState';
import { useCardListProps } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { ClockWarning } from '@/components/sync/ClockWarning';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { groupOpenJobs, selectMyJobs } from '@/services/jobs/myJobs';
import type { MyJobsFilter } from '@/services/jobs/myJobs';
import { matchesSearch } from '@/services/search';

const FILTER_OPTIONS: { value: MyJobsFilter; label: string }[] = [
  { value: 'open', label: 'To do' },
  { value: 'done', label: 'Done' },
];

export default function MyJobsScreen(): ReactNode {
  const [filter, setFilter] = useState<MyJobsFilter>('open');
  const [searchText, setSearchText] = useState('');
  const now = useNow();
  const listProps = useCardListProps();
  const myJobs = useLiveQuery(selectMyJobs, filter).filter(({ siteName, taskTypeName }) =>
    matchesSearch(searchText, [siteName, taskTypeName]),
  );
  const groups = filter === 'open' ? groupOpenJobs(myJobs, now) : [{ title: 'Done', data: myJobs }];

  return (
    <Screen title="My Jobs">
      <SectionList
        {...listProps}
        sections={groups.filter((group) => group.data.length > 0)}
        stickySectionHeadersEnabled={false}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item }) => <MyJobCard myJob={item} now={now} />}
        renderSectionHeader={({ section }) => (
          <Text variant="strong" role="heading">
            {section.title} ({section.data.length})
          </Text>
        )}
        ListHeaderComponent={
          <>
            <ClockWarning />
            <ReminderBanner />
            <SearchField
              label="Search by site or task type"
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          </>
        }
        ListEmptyComponent={<MyJobsEmptyState filter={filter} searchText={searchText} />}
      />
    </Screen>
  );
}
