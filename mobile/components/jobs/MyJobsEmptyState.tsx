import type { ReactNode } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useSession, useSyncState } from '@/hooks/useSession';
import type { MyJobsFilter } from '@/services/jobs/myJobs';
import { EmptyState, LoadingState } from '../ui/EmptyState';

/** Until the first sync finishes, an empty list does not mean that there are no jobs. */
function FirstSyncState(): ReactNode {
  const { syncEngine } = useSession();
  const hasFailed = useSyncState((state) => state.lastFailure !== null && !state.isSyncing);
  if (!hasFailed) return <LoadingState message="Getting your jobs…" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Your jobs have not arrived yet"
      message="The first download needs a connection. After that, you can work without one."
      action={{ label: 'Retry', onPress: () => void syncEngine.syncRecords() }}
    />
  );
}

export function MyJobsEmptyState({
  filter,
  isSearching,
}: {
  filter: MyJobsFilter;
  isSearching: boolean;
}): ReactNode {
  const { lastSyncedAt } = useAccount();
  if (lastSyncedAt === null) return <FirstSyncState />;
  if (isSearching) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matching jobs"
        message="Try another site or task type."
      />
    );
  }
  if (filter === 'done') {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="No finished jobs"
        message="Jobs appear here once you submit them."
      />
    );
  }
  return (
    <EmptyState
      icon="clipboard-outline"
      title="No jobs assigned"
      message="Jobs appear here when a supervisor schedules them for you or your team. Pull down to check."
    />
  );
}
