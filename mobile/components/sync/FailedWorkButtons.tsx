import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { discardFailedWork } from '@/services/sync/failedWork';
import type { WorkGroup } from '@/services/sync/unsyncedWork';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconText } from '../ui/IconText';
import { WrapRow } from '../ui/WrapRow';
import { formatWorkCount } from './formatWorkCount';

export function FailedWorkButtons({ group }: { group: WorkGroup }): ReactNode {
  const adapters = useAdapters();
  const { context, syncEngine } = useSession();
  const isRetryQueued = group.entries.some((entry) => entry.isRetryQueued);

  const discardCommand = useCommand(async () => {
    const isConfirmed = await adapters.requestConfirmation({
      title: `Discard ${formatWorkCount([group])}?`,
      message: `${group.title}: the work that was not accepted will be deleted from this phone. This cannot be undone.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardFailedWork(context, group);
    // The next pull prunes a job that was retained only for this work.
    void syncEngine.syncRecords();
  });

  return (
    <>
      <ErrorBanner message={discardCommand.errorMessage} />
      {isRetryQueued && <IconText icon="time-outline">Waiting to be sent again</IconText>}
      <WrapRow>
        {group.canOpenJob && (
          <Button
            variant="secondary"
            label="Open job"
            onPress={() => router.push(`/jobs/${group.jobId}`)}
            style={styles.button}
          />
        )}
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Discard"
          isDisabled={isRetryQueued}
          onPress={discardCommand.run}
          style={styles.button}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
