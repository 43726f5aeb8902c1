import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticFeedback } from './types/deviceAdapters';

const HAPTIC_EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

/** Ignores a failure, because the screen shows the same feedback. */
export function playHaptic(feedback: HapticFeedback): void {
  HAPTIC_EFFECTS[feedback]().catch(() => undefined);
}
