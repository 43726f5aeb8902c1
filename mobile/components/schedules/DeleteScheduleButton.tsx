import type { ReactNode } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useRuntime';
import { useServiceContext } from '@/hooks/useSession';
import { deleteSchedule } from '@/services/schedules/scheduleChanges';
import { closeScreen } from '../layout/navigation';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function DeleteScheduleButton({ scheduleId }: { scheduleId: string }): ReactNode {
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
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete schedule"
        onPress={deleteCommand.run}
      />
    </>
  );
}
