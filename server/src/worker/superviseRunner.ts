import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Runner } from 'graphile-worker';

const RESTART_DELAY_MS = 2_000;

export interface Worker {
  /** Resolves once the running tasks have finished. */
  stop(): Promise<void>;
}

/**
 * Starts a runner, and replaces it whenever it stops by itself. graphile-worker stops for good when
 * the database is unreachable as a task ends. Rejects if the first start fails.
 */
export async function superviseRunner(
  startRunner: () => Promise<Runner>,
  log: FastifyBaseLogger,
): Promise<Worker> {
  let runner: Runner;
  let latestRestart = Promise.resolve();
  let isStopped = false;

  async function startSupervisedRunner(): Promise<void> {
    runner = await startRunner();
    void runner.promise.then(() => {
      latestRestart = restartRunner();
    });
  }

  async function restartRunner(): Promise<void> {
    while (!isStopped) {
      try {
        return await startSupervisedRunner();
      } catch (error) {
        log.error({ err: error }, 'Restarting the worker failed');
        await setTimeout(RESTART_DELAY_MS);
      }
    }
  }

  await startSupervisedRunner();
  return {
    async stop() {
      isStopped = true;
      await latestRestart;
      // It rejects only when the runner has already stopped.
      await runner.stop().catch(() => undefined);
    },
  };
}
