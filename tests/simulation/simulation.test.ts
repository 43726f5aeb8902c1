import { assert, asyncProperty, interruptAfterTimeLimit } from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../server/tests/support/testServer';
import { runCommand, syncWithoutFaults } from './commands';
import { addAuditedChanges, createCoverage, findCoverageGaps } from './coverage';
import { historyArbitrary } from './histories';
import { expectEveryChangeAccountedFor } from './invariants/accounting';
import { expectPendingChangesShown, expectPhonesEqualServer } from './invariants/convergence';
import { expectChangesAppliedOnceInOrder } from './invariants/replay';
import { expectSubmissionsUnchanged } from './invariants/submissions';
import { SimulatedServer } from './SimulatedServer';
import { createWorld } from './world';

// A history is a random list of commands (histories.ts) that runs (commands.ts) on the app's real
// services and the real server, in an organisation of its own (world.ts). On a failure, fast-check
// prints the seed and the shortest history that still fails.

const runCount = Number(process.env.SIMULATION_RUN_COUNT ?? 10);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
/** Shrinking is slow. It stops before the test's timeout, so that the failure is still printed. */
const timeLimitMs = 60_000 + runCount * 10_000;
const timeout = timeLimitMs + 60_000;
const propertyOptions = {
  numRuns: runCount,
  seed,
  unbiased: true,
  plugins: [interruptAfterTimeLimit(timeLimitMs, { failOnInterrupt: true })],
};

const server = new SimulatedServer(await startTestServer());
await server.startApp();
afterAll(() => server.stopApp());

const coverage = createCoverage();

async function runHistory(history) {
  const world = await createWorld(server, coverage);
  try {
    for (const command of history) {
      await runCommand(world, command);
      expectPendingChangesShown(world);
      await expectSubmissionsUnchanged(world);
    }
    await syncWithoutFaults(world);

    await expectEveryChangeAccountedFor(world);
    await expectChangesAppliedOnceInOrder(world);
    await expectSubmissionsUnchanged(world);
    await expectPhonesEqualServer(world);
    await addAuditedChanges(world);
  } finally {
    for (const phone of world.phones) phone.closeDatabases();
  }
}

it(
  `loses and corrupts nothing in ${runCount} histories with seed ${seed}`,
  { timeout },
  async () => {
    await assert(asyncProperty(historyArbitrary, runHistory), propertyOptions);

    expect(findCoverageGaps(coverage), 'cases that no history reached').toEqual([]);
  },
);
