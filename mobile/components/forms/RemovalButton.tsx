import type { ReactNode } from 'react';
import type { ConfirmationRequest } from '@/adapters/types/deviceAdapters';
import { useCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useRuntime';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Archives, deactivates or removes the record that a form edits. */
export interface Removal {
  label: string;
  /** Throws `UserFacingError` to refuse the removal without asking. */
  createConfirmation: () => ConfirmationRequest;
  removeRecord: () => void;
}

export function RemovalButton({
  removal,
  onRemoved,
}: {
  removal: Removal;
  onRemoved: () => void;
}): ReactNode {
  const adapters = useAdapters();
  const removeCommand = useCommand(async () => {
    const confirmation = { ...removal.createConfirmation(), isDestructive: true };
    if (!(await adapters.requestConfirmation(confirmation))) return;
    removal.removeRecord();
    onRemoved();
  });
  return (
    <>
      <ErrorBanner message={removeCommand.errorMessage} />
      <Button variant="destructive" label={removal.label} onPress={removeCommand.run} />
    </>
  );
}
