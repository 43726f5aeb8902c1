import { useState } from 'react';
import type { ReactNode } from 'react';
import { ActionCard } from '@/components/actions/ActionCard';
import { ActionsEmptyState } from '@/components/actions/ActionsEmptyState';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchField } from '@/components/ui/SearchField';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { filterActions, selectListedActions } from '@/services/actions/actionList';
import type { ActionFilter } from '@/services/actions/actionList';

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
          <ActionsEmptyState filter={filter} isSearching={searchText.trim() !== ''} />
        }
      />
    </Screen>
  );
}
