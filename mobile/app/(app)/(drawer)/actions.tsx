import { useState } from 'react';
import type { ReactNode } from 'react';
import { ActionCard } from '@/components/actions/ActionCard';
import { CardList } from '@/components/layout/CardList';
import { ListEmptyState } from '@/components/layout/ListEmptyState';
import { Screen } from '@/components/layout/Screen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { filterActions, selectListedActions } from '@/services/actions/actionList';
import type { ActionFilter } from '@/services/actions/actionList';

const EMPTY_STATES: Record<ActionFilter, EmptyStateProps> = {
  open: {
    icon: 'construct-outline',
    title: 'No open actions',
    message: 'Actions appear here when a job finds something to put right. Pull down to check.',
  },
  overdue: {
    icon: 'alarm-outline',
    title: 'Nothing is overdue',
    message: 'An open action appears here the day after its due date.',
  },
  closed: {
    icon: 'checkmark-done-outline',
    title: 'No closed actions',
    message: 'Closed actions stay here for 100 days.',
  },
};

export default function ActionsScreen(): ReactNode {
  const [filter, setFilter] = useState<ActionFilter>('open');
  const [searchText, setSearchText] = useState('');
  const now = useNow();
  const actionsByFilter = filterActions(useLiveQuery(selectListedActions), searchText, now);
  const filterOptions: { value: ActionFilter; label: string }[] = [
    { value: 'open', label: `Open (${actionsByFilter.open.length})` },
    { value: 'overdue', label: `Overdue (${actionsByFilter.overdue.length})` },
    { value: 'closed', label: `Closed (${actionsByFilter.closed.length})` },
  ];

  return (
    <Screen title="Actions">
      <CardList
        data={actionsByFilter[filter]}
        keyExtractor={(action) => action.id}
        renderItem={({ item }) => <ActionCard action={item} isSiteShown />}
        ListHeaderComponent={
          <>
            <SearchField label="Search actions" value={searchText} onChangeText={setSearchText} />
            <ChipGroup label="Show" options={filterOptions} value={filter} onChange={setFilter} />
          </>
        }
        ListEmptyComponent={
          <ListEmptyState pluralNoun="actions" searchText={searchText} {...EMPTY_STATES[filter]} />
        }
      />
    </Screen>
  );
}
