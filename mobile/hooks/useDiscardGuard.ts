import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useAdapters } from './useRuntime';

/**
 * Asks before the screen closes with unsaved edits, and calls `onDiscard` when the user confirms.
 * Call `allowExit` before leaving after a save.
 */
export function useDiscardGuard(
  hasUnsavedEdits: boolean,
  onDiscard?: () => void,
): { allowExit: () => void } {
  const adapters = useAdapters();
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  async function confirmExit(action: NavigationAction): Promise<void> {
    if (!isExitAllowed.current) {
      const isConfirmed = await adapters.requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedEdits, ({ data }) => void confirmExit(data.action));
  return {
    allowExit() {
      isExitAllowed.current = true;
    },
  };
}
