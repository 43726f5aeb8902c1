import type { ComponentProps, ReactNode } from 'react';
import { useAccount } from '@/hooks/useAccount';
import type { ActionFilter } from '@/services/actions/actionList';
import { EmptyState } from '../ui/EmptyState';

const STATES_BY_FILTER: Record<ActionFilter, ComponentProps<typeof EmptyState>> = {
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

interface Props {
  filter: ActionFilter;
  isSearching: boolean;
}

export function ActionsEmptyState({ filter, isSearching }: Props): ReactNode {
  const { lastSyncedAt } = useAccount();
  if (lastSyncedAt === null) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="Your actions have not arrived yet"
        message="The first download needs a connection. Pull down to try again."
      />
    );
  }
  if (isSearching) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matching actions"
        message="Try a site, an owner or a word from the description."
      />
    );
  }
  return <EmptyState {...STATES_BY_FILTER[filter]} />;
}
