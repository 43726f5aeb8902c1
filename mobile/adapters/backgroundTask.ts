import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-sync';
/** The shortest interval that either system allows. It can run the task much later, or never. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Call it at module scope of the entry file, because a background launch mounts no component.
 * `runTask` resolves false to report a failure.
 */
export function registerBackgroundTask(runTask: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn('Registering the background task failed', error),
  );
}
