import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from '@/adapters/backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

it('defines the task and then registers it for every 15 minutes', () => {
  registerBackgroundTask(async () => true);

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(defineTask.mock.invocationCallOrder[0]).toBeLessThan(
    registerTaskAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  [true, 'Success'],
  [false, 'Failed'],
])('reports a task that resolves %s as %s', async (isSuccessful, expectedResult) => {
  registerBackgroundTask(async () => isSuccessful);

  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(BackgroundTaskResult[expectedResult]);
});

it('only logs a refused registration, so that the app still starts', async () => {
  const error = new Error('Background tasks are restricted');
  const logWarning = jest.spyOn(console, 'warn').mockReturnValue();
  registerTaskAsync.mockRejectedValueOnce(error);

  registerBackgroundTask(async () => true);
  await jest.advanceTimersByTimeAsync(0);

  expect(logWarning).toHaveBeenCalledWith('Registering the background task failed', error);
});
