const INITIAL_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 4 * 60_000;

export interface RetryTimer {
  /** Starts the timer, unless it is running. Each expiry doubles the next delay. */
  scheduleRetry(): void;
  /** Stops the timer and restores the initial delay. */
  cancelRetry(): void;
}

export function createRetryTimer(retryOperation: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_RETRY_DELAY_MS;

  function handleExpiry(): void {
    timer = undefined;
    delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
    retryOperation();
  }

  return {
    scheduleRetry() {
      timer ??= setTimeout(handleExpiry, delayMs);
    },
    cancelRetry() {
      clearTimeout(timer);
      timer = undefined;
      delayMs = INITIAL_RETRY_DELAY_MS;
    },
  };
}
