import type { ReactNode } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ReminderStatusCard } from '@/components/reminders/ReminderStatusCard';
import { ClockWarning } from '@/components/sync/ClockWarning';
import { SyncSummaryCard } from '@/components/sync/SyncSummaryCard';
import { WorkGroupCard } from '@/components/sync/WorkGroupCard';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useCommand } from '@/hooks/useCommand';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useSession, useSyncState } from '@/hooks/useSession';
import { retryWork } from '@/services/sync/failedWork';
import { selectWorkGroups } from '@/services/sync/unsyncedWork';

export default function SyncStatusScreen(): ReactNode {
  const { context, syncEngine } = useSession();
  const now = useNow();
  const groups = useLiveQuery(selectWorkGroups);
  const hasSyncFailed = useSyncState((state) => state.lastFailure !== null);
  const retryCommand = useCommand(() => retryWork(context, syncEngine));

  return (
    <Screen
      title="Sync status"
      footer={
        <>
          <ErrorBanner message={retryCommand.errorMessage} />
          <Button
            icon="sync-outline"
            label={groups.length > 0 || hasSyncFailed ? 'Retry' : 'Sync now'}
            isPending={retryCommand.isPending}
            onPress={retryCommand.run}
          />
        </>
      }
    >
      <CardList
        data={groups}
        keyExtractor={({ state, jobId }) => `${state}-${jobId}`}
        renderItem={({ item }) => <WorkGroupCard group={item} now={now} />}
        ListHeaderComponent={
          <>
            <ClockWarning />
            <SyncSummaryCard groups={groups} now={now} />
          </>
        }
        ListFooterComponent={<ReminderStatusCard />}
      />
    </Screen>
  );
}
