import type { ReactNode } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useSession, useSyncState } from '@/hooks/useSession';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import type { EmptyStateProps } from '../ui/EmptyState';

interface Props extends EmptyStateProps {
  /** What the list holds, such as "jobs". */
  pluralNoun: string;
  searchText: string;
}

/** The `EmptyState` of a searchable list of synced records, which is also empty before the first sync. */
export function ListEmptyState({ pluralNoun, searchText, ...emptyStateProps }: Props): ReactNode {
  const { syncEngine } = useSession();
  const { lastSyncedAt } = useAccount();
  const hasSyncFailed = useSyncState((state) => state.lastFailure !== null && !state.isSyncing);

  if (lastSyncedAt === null && hasSyncFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={`Your ${pluralNoun} have not arrived yet`}
        message="The first download needs a connection. After that, you can work without one."
        action={{ label: 'Retry', onPress: () => void syncEngine.syncRecords() }}
      />
    );
  }
  if (lastSyncedAt === null) return <LoadingState message={`Getting your ${pluralNoun}…`} />;
  if (searchText.trim() !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={`No matching ${pluralNoun}`}
        message="Try another word."
      />
    );
  }
  return <EmptyState {...emptyStateProps} />;
}
