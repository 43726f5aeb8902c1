import { useRef, useState } from 'react';
import { getUserMessage } from '@/services/errorMessages';

export interface Command<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is pending, so a double tap runs the operation once. */
  run: (...commandArguments: Arguments) => void;
  isPending: boolean;
  /** Text for the user about the last call's failure. */
  errorMessage: string | null;
}

/** Wraps an operation that the user triggers, such as a save, with its pending and error state. */
export function useCommand<Arguments extends unknown[]>(
  operation: (...commandArguments: Arguments) => unknown,
): Command<Arguments> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runOperation(commandArguments: Arguments): Promise<void> {
    isRunning.current = true;
    setErrorMessage(null);
    try {
      const result = operation(...commandArguments);
      // A synchronous operation finishes without yielding, so no later call is dropped.
      if (result instanceof Promise) {
        setIsPending(true);
        await result;
      }
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return {
    run: (...commandArguments) => {
      if (!isRunning.current) void runOperation(commandArguments);
    },
    isPending,
    errorMessage,
  };
}
