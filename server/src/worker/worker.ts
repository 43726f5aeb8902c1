import { hoursToMilliseconds } from 'date-fns';
import type { FastifyBaseLogger } from 'fastify';
import { addJobAdhoc, Logger, parseCronItems, run } from 'graphile-worker';
import type { Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { retryFailedSends, retryInterruptedSends } from '../notifications/attemptSends';
import { announceOverdueJobs } from './announceOverdueJobs';
import { deleteExpiredRows } from './deleteExpiredRows';
import { extendSchedules } from './extendSchedules';
import { superviseRunner } from './superviseRunner';
import type { Worker } from './superviseRunner';

/** A failed run is not retried, because the next one follows within a minute. */
const EVERY_MINUTE = { match: '* * * * *', maxAttempts: 1 };
/** At 02:00 UTC. Ten attempts with exponential backoff span about three and a half hours. */
const EVERY_DAY = { match: '0 2 * * *', maxAttempts: 10, backfillPeriod: hoursToMilliseconds(24) };

interface PeriodicTask {
  name: string;
  match: string;
  maxAttempts: number;
  /** For how many milliseconds a run that a database outage prevented is still made up. */
  backfillPeriod?: number;
  /** Must be safe to repeat and to run on two servers at once. Resolves any gateway errors. */
  runTask(dependencies: Dependencies): Promise<unknown[] | void>;
}

const TASKS: PeriodicTask[] = [
  { name: 'announce_overdue_jobs', ...EVERY_MINUTE, runTask: announceOverdueJobs },
  { name: 'retry_interrupted_sends', ...EVERY_MINUTE, runTask: retryInterruptedSends },
  { name: 'extend_schedules', ...EVERY_DAY, runTask: extendSchedules },
  { name: 'retry_failed_sends', ...EVERY_DAY, runTask: retryFailedSends },
  { name: 'delete_expired_rows', ...EVERY_DAY, runTask: deleteExpiredRows },
];

/** graphile-worker reports every completed run as `info`. */
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Runs the periodic tasks on their schedules, and once now to catch up after downtime. */
async function startRunner(dependencies: Dependencies, log: FastifyBaseLogger): Promise<Runner> {
  async function runAndLogTask({ name, runTask }: PeriodicTask): Promise<void> {
    const gatewayErrors = await runTask(dependencies).catch((error: unknown) => {
      // graphile-worker would log and store a query error's message, which lists the parameters.
      log.error({ err: error, task: name }, 'Periodic task failed');
      throw new Error(`Periodic task failed: task=${name}`);
    });
    if (gatewayErrors && gatewayErrors.length > 0) {
      log.warn(
        { err: gatewayErrors[0], task: name, failureCount: gatewayErrors.length },
        'Push sends failed',
      );
    }
  }

  const sharedOptions = {
    pgPool: dependencies.database.$client,
    logger: new Logger(() => (level, message) => log[LOG_LEVELS[level]](message)),
  };
  for (const { name, maxAttempts } of TASKS) {
    await addJobAdhoc(sharedOptions, name, {}, { jobKey: name, maxAttempts });
  }
  return run({
    ...sharedOptions,
    // A long daily task must not delay the overdue check.
    concurrency: 2,
    noHandleSignals: true,
    // Without batching, a failure to record a task's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(TASKS.map((task) => [task.name, () => runAndLogTask(task)])),
    parsedCronItems: parseCronItems(
      TASKS.map(({ name, match, maxAttempts, backfillPeriod }) => ({
        task: name,
        match,
        options: { jobKey: name, maxAttempts, backfillPeriod },
      })),
    ),
  });
}

export function startWorker(dependencies: Dependencies, log: FastifyBaseLogger): Promise<Worker> {
  return superviseRunner(() => startRunner(dependencies, log), log);
}
