import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useRuntime';
import { useServiceContext } from '@/hooks/useSession';
import { deleteSchedule } from '@/services/schedules/scheduleChanges';
import { closeScreen } from '../layout/navigation';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { WrapRow } from '../ui/WrapRow';

export function ScheduleFooter({ scheduleId }: { scheduleId: string }): ReactNode {
  const context = useServiceContext();
  const adapters = useAdapters();
  const deleteCommand = useCommand(async () => {
    const isConfirmed = await adapters.requestConfirmation({
      title: 'Delete this schedule?',
      message:
        'Its future jobs are deleted too. Jobs that are overdue, started or finished are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteSchedule(context, scheduleId);
    closeScreen();
  });

  return (
    <>
      <ErrorBanner message={deleteCommand.errorMessage} />
      <WrapRow style={styles.buttons}>
        <Button variant="destructive" label="Delete" onPress={deleteCommand.run} />
        <Button
          icon="create-outline"
          label="Edit schedule"
          onPress={() => router.navigate(`/schedules/${scheduleId}/edit`)}
          style={styles.editButton}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  editButton: { flexGrow: 1 },
});
