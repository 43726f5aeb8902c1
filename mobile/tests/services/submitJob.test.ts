import {
  createAnswerItem,
  createAssetCheckItem,
  createAssetRow,
  createReturnItem,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  TestClock,
} from '@fieldvouch/fakes';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { findJobDetails } from '@/database/queries/jobs';
import { getReceipt, hasOutdatedSignOff } from '@/services/jobs/receipt';
import { startJob } from '@/services/jobs/startJob';
import { submitJob } from '@/services/jobs/submitJob';
import { recordChanges } from '@/services/sync/recordChanges';
import { answerStep, photographStep, signOffJob } from '../support/phoneOperations';
import { createSignOff, startTestJob } from '../support/startedJob';
import { createTestPhone, TEST_COORDINATES } from '../support/testPhone';

const server = new InMemoryServer();
let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});
afterEach(() => vi.useRealTimers());

function startJobWithSteps(steps) {
  return startTestJob(organisation, createTestPhone(server, new TestClock()), steps);
}

/** Returns a job whose only step has passed. */
async function startAnsweredJob() {
  const { phone, job } = await startJobWithSteps([{}]);
  answerStep(phone, job, { value: 'pass' });
  await phone.syncAll();
  return { phone, job };
}

function changeAnswerAsTeammate(job, overrides = { value: 'na' }) {
  return organisation.teammate.pushAcceptedItems([createAnswerItem(job, job.steps[0], overrides)]);
}

function getDetails(phone, job) {
  return findJobDetails(phone.database, job.id);
}

function getJobReceipt(phone, job) {
  return getReceipt(phone.database, getDetails(phone, job));
}

describe('blockers', () => {
  it('acceptance check 7 (Required steps): refuses and names the unanswered step', async () => {
    const { phone, job } = await startJobWithSteps([{ prompt: 'The tank lid is on' }]);

    await expect(signOffJob(phone, job)).rejects.toThrow(
      'Answer “The tank lid is on” before you submit.',
    );
  });

  it('counts the other unanswered steps', async () => {
    const { phone, job } = await startJobWithSteps([{ prompt: 'Lid' }, {}, {}]);

    await expect(signOffJob(phone, job)).rejects.toThrow('“Lid” and 2 other steps');
  });

  it('accepts an unanswered optional step', async () => {
    const { phone, job } = await startJobWithSteps([{ required: false }]);

    await signOffJob(phone, job);

    expect(getDetails(phone, job).job.status).toBe('submitted');
  });

  it('refuses a failed step that has no action', async () => {
    const { phone, job } = await startJobWithSteps([{ prompt: 'Lid' }]);
    answerStep(phone, job, { value: 'fail' });

    await expect(signOffJob(phone, job)).rejects.toThrow('Raise an action for “Lid”');
  });

  it('refuses a passed step whose high risk has no action', async () => {
    const { phone, job } = await startJobWithSteps([{ prompt: 'Lid' }]);
    const highRisk = organisation.riskLevels[3];
    answerStep(phone, job, { value: 'pass', riskLevelId: highRisk.id });

    await expect(signOffJob(phone, job)).rejects.toThrow('Raise an action for “Lid”');
  });

  it('refuses a defective asset that has no action', async () => {
    const { phone, job } = await startAnsweredJob();
    const asset = createAssetRow({ siteId: job.siteId, taskTypeId: job.taskTypeId, name: 'Tank' });
    recordChanges(phone.context, [
      createUpsertItem('assets', asset),
      createAssetCheckItem(job, asset, { result: 'defective' }),
    ]);

    await expect(signOffJob(phone, job)).rejects.toThrow('Raise an action for “Tank”');
  });
});

describe('location', () => {
  it("stores the signature's coordinates", async () => {
    const { phone, job } = await startAnsweredJob();

    await signOffJob(phone, job);

    expect(getDetails(phone, job)).toMatchObject({
      job: { noLocation: false },
      signatures: [TEST_COORDINATES],
    });
  });

  it('acceptance check 8 (Location denied): flags the job "no location" for the supervisor', async () => {
    const { phone, job } = await startAnsweredJob();
    phone.adapters.location.status = 'denied';

    await signOffJob(phone, job);
    await phone.syncAll();

    expect(await organisation.supervisor.pullRows()).toMatchObject({
      jobs: [{ status: 'submitted', noLocation: true }],
      signatures: [{ lat: null, lng: null }],
    });
  });

  it('flags the job after 5 s when the last fix is 40 minutes old and none arrives', async () => {
    const { phone, job } = await startAnsweredJob();
    const oldFix = { ...TEST_COORDINATES, timestamp: phone.clock.now().getTime() };
    phone.adapters.location.getLastKnownFix = async () => oldFix;
    phone.adapters.location.getCurrentFix = () => new Promise(() => undefined);
    phone.clock.advanceTime(40 * 60_000);
    vi.useFakeTimers();

    void signOffJob(phone, job);
    await vi.advanceTimersByTimeAsync(5000);

    expect(getDetails(phone, job).job).toMatchObject({ status: 'submitted', noLocation: true });
  });

  it('never prompts for the permission on a timed refresh', async () => {
    const { phone } = await startAnsweredJob();
    phone.adapters.location.status = 'undetermined';

    await phone.context.location.refreshCoordinates();

    expect(phone.adapters.location.status).toBe('undetermined');
  });
});

describe('signature', () => {
  it('is recorded once for two concurrent calls', async () => {
    const { phone, job } = await startAnsweredJob();

    await Promise.allSettled([signOffJob(phone, job), signOffJob(phone, job)]);

    expect(getDetails(phone, job).signatures).toHaveLength(1);
  });

  it.each([{ value: 'na' }, { note: 'The lid is cracked' }])(
    "does not cover a teammate's later edit %o",
    async (edits) => {
      const { phone, job } = await startAnsweredJob();
      const signOff = createSignOff(phone, job);
      await changeAnswerAsTeammate(job, edits);
      await phone.syncAll();

      await expect(submitJob(phone.context, job.id, signOff)).rejects.toThrow(
        'This job changed after you signed.',
      );
    },
  );

  it('does not cover an edit that is pulled while Submit waits for a location', async () => {
    const { phone, job } = await startAnsweredJob();
    await changeAnswerAsTeammate(job);
    phone.clock.advanceTime(10 * 60_000);
    phone.adapters.location.getCurrentFix = () => phone.syncAll().then(() => null);

    await expect(signOffJob(phone, job)).rejects.toThrow('This job changed after you signed.');
  });

  it("stays valid when a sync returns the user's own changes", async () => {
    const { phone, job } = await startAnsweredJob();
    await photographStep(phone, job);
    const signOff = createSignOff(phone, job);
    await phone.syncAll();

    await submitJob(phone.context, job.id, signOff);

    expect(getDetails(phone, job).job.status).toBe('submitted');
  });
});

describe('a returned job', () => {
  async function reopenReturnedJob() {
    const { phone, job } = await startAnsweredJob();
    const firstSignOff = createSignOff(phone, job);
    await submitJob(phone.context, job.id, firstSignOff);
    await phone.syncAll();
    await organisation.supervisor.pushAcceptedItems([createReturnItem(job)]);
    await phone.syncAll();
    await startJob(phone.context, job.id);
    return { phone, job, firstSignOff };
  }

  it('refuses the first signature', async () => {
    const { phone, job, firstSignOff } = await reopenReturnedJob();

    await expect(submitJob(phone.context, job.id, firstSignOff)).rejects.toThrow('sign again');
  });

  it('keeps the first signature beside the new one', async () => {
    const { phone, job } = await reopenReturnedJob();

    await signOffJob(phone, job);
    await phone.syncAll();

    const { signatures } = await organisation.supervisor.pullRows();
    expect(signatures.map(({ jobVersion }) => jobVersion)).toEqual([2, 5]);
  });
});

describe("a Submit that reaches the server after a teammate's edit", () => {
  async function submitOutdatedJob() {
    const { phone, job } = await startAnsweredJob();
    await signOffJob(phone, job);
    await changeAnswerAsTeammate(job);
    await phone.syncAll();
    return { phone, job };
  }

  it('asks for a new signature', async () => {
    const { phone, job } = await submitOutdatedJob();

    expect(hasOutdatedSignOff(phone.database, job.id)).toBe(true);
  });

  it('leaves no rejected item once the job is signed again', async () => {
    const { phone, job } = await submitOutdatedJob();

    await signOffJob(phone, job);
    await phone.syncAll();

    expect(getJobReceipt(phone, job).state).toBe('delivered');
  });
});
