/**
 * Returns a function that runs `task`, never concurrently. Calls made during a run share one
 * further run, so every caller's promise covers the state at the time of its call.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startQueuedRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startQueuedRun, startQueuedRun);
    }
    return latestRun;
  };
}
