import {
  createAnswerItem,
  createReturnItem,
  createTestOrganisation,
  InMemoryServer,
  TEST_NOW,
  TestClock,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { findJobDetails } from '@/database/queries/jobs';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { findResumeStepId, saveResumeStepId } from '@/services/jobs/resumeStep';
import { startJob } from '@/services/jobs/startJob';
import { clearStepAnswer } from '@/services/jobs/stepAnswers';
import { deleteJobPhoto } from '@/services/jobs/jobPhotos';
import { answerStep, photographStep, signOffJob } from '../support/phoneOperations';
import {
  getOutcome,
  getStepReference,
  simulateFullStorage,
  startTestJob,
} from '../support/startedJob';
import { createTestPhone, TEST_COORDINATES } from '../support/testPhone';

const HOT_WATER_STEP = { answerKind: 'number', min: 50 };
const PHOTO_STEP = { answerKind: 'photo' };

const server = new InMemoryServer();
let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

function startJobWithSteps(steps) {
  return startTestJob(organisation, createTestPhone(server, new TestClock()), steps);
}

async function submitAndReopen(phone, job) {
  await signOffJob(phone, job);
  await phone.syncAll();
  await organisation.supervisor.pushAcceptedItems([createReturnItem(job)]);
  await phone.syncAll();
  await startJob(phone.context, job.id);
}

describe('saveStepAnswer', () => {
  it('stamps the answer with the time and the recent coordinates', async () => {
    const { phone, job } = await startJobWithSteps([{}]);

    answerStep(phone, job, { value: 'pass' });

    expect(getOutcome(phone, job).answer).toMatchObject({
      answeredAt: TEST_NOW,
      ...TEST_COORDINATES,
    });
  });

  it("keeps the value's time and coordinates when a note is added later", async () => {
    const { phone, job } = await startJobWithSteps([{}]);
    answerStep(phone, job, { value: 'pass' });
    phone.clock.advanceTime(60 * 60_000);

    answerStep(phone, job, { note: 'Written up in the van' });

    expect(getOutcome(phone, job).answer).toMatchObject({
      value: 'pass',
      answeredAt: TEST_NOW,
      ...TEST_COORDINATES,
    });
  });

  it('writes nothing when only surrounding spaces change', async () => {
    const { phone, job } = await startJobWithSteps([{}]);
    answerStep(phone, job, { note: 'Lid' });

    answerStep(phone, job, { note: 'Lid ' });

    expect(countUnsyncedWork(phone.database).totalCount).toBe(1);
  });

  it('keeps the earlier steps and writes nothing when storage is full', async () => {
    const { phone, job } = await startJobWithSteps([{}, {}]);
    answerStep(phone, job, { value: 'pass' }, { stepIndex: 0 });
    simulateFullStorage(phone);

    expect(() => answerStep(phone, job, { value: 'pass' }, { stepIndex: 1 })).toThrow();

    const { outcomes } = findJobDetails(phone.database, job.id);
    expect(outcomes.map(({ result }) => result)).toEqual(['pass', 'unanswered']);
  });

  it('refuses to change a submitted job', async () => {
    const { phone, job } = await startJobWithSteps([{}]);
    answerStep(phone, job, { value: 'pass' });
    await signOffJob(phone, job);

    expect(() => answerStep(phone, job, { value: 'fail' })).toThrow('This job is not in progress');
  });
});

describe('a "no action" note on a failing reading of 49', () => {
  async function saveEditsAfterNote(edits) {
    const { phone, job } = await startJobWithSteps([HOT_WATER_STEP]);
    await organisation.engineer.pushAcceptedItems([
      createAnswerItem(job, job.steps[0], { value: '49', noActionNote: 'Boiler was restarting' }),
    ]);
    await phone.syncAll();
    answerStep(phone, job, edits);
    return getOutcome(phone, job).answer;
  }

  it('is removed when the reading passes', async () => {
    expect((await saveEditsAfterNote({ value: '55' })).noActionNote).toBeNull();
  });

  it('does not cover another failing reading', async () => {
    expect((await saveEditsAfterNote({ value: '20' })).noActionNote).toBeNull();
  });

  it('does not cover a new risk that triggers an action', async () => {
    const criticalRisk = organisation.riskLevels[4];

    expect((await saveEditsAfterNote({ riskLevelId: criticalRisk.id })).noActionNote).toBeNull();
  });

  it('is kept when a note and a low risk are added', async () => {
    const lowRisk = organisation.riskLevels[1];

    const answer = await saveEditsAfterNote({ note: 'Told the warden', riskLevelId: lowRisk.id });

    expect(answer.noActionNote).toBe('Boiler was restarting');
  });
});

describe('clearStepAnswer', () => {
  it("deletes the user's own draft, also on the server", async () => {
    const { phone, job } = await startJobWithSteps([{}]);
    answerStep(phone, job, { value: 'pass' });
    await phone.syncAll();

    clearStepAnswer(phone.context, getStepReference(job));
    await phone.syncAll();

    expect((await organisation.supervisor.pullRows()).step_answers).toEqual([]);
  });

  it('keeps the photos', async () => {
    const { phone, job } = await startJobWithSteps([{}]);
    answerStep(phone, job, { value: 'pass' });
    await photographStep(phone, job);

    clearStepAnswer(phone.context, getStepReference(job));

    expect(getOutcome(phone, job)).toMatchObject({
      result: 'unanswered',
      photos: [{ takenAt: TEST_NOW }],
    });
  });

  it("empties a teammate's answer, which the server would refuse to delete", async () => {
    const { phone, job } = await startJobWithSteps([{}]);
    await organisation.teammate.pushAcceptedItems([createAnswerItem(job, job.steps[0])]);
    await phone.syncAll();

    clearStepAnswer(phone.context, getStepReference(job));
    await phone.syncAll();

    expect((await organisation.supervisor.pullRows()).step_answers).toMatchObject([{ value: '' }]);
  });

  it('keeps the row of an answer that was once submitted', async () => {
    const { phone, job } = await startJobWithSteps([{}]);
    answerStep(phone, job, { value: 'pass' });
    await submitAndReopen(phone, job);

    clearStepAnswer(phone.context, getStepReference(job));
    await phone.syncAll();

    expect((await organisation.supervisor.pullRows()).step_answers).toMatchObject([{ value: '' }]);
  });
});

describe('step photos', () => {
  it('answers a photo step with several stamped photos', async () => {
    const { phone, job } = await startJobWithSteps([PHOTO_STEP]);

    await photographStep(phone, job);
    await photographStep(phone, job);

    const stamp = { takenAt: TEST_NOW, ...TEST_COORDINATES };
    expect(getOutcome(phone, job)).toMatchObject({ result: 'recorded', photos: [stamp, stamp] });
  });

  it('makes the step unanswered when its only photo is deleted', async () => {
    const { phone, job } = await startJobWithSteps([PHOTO_STEP]);
    await photographStep(phone, job);

    deleteJobPhoto(phone.context, getOutcome(phone, job).photos[0]);
    await phone.syncAll();

    expect(getOutcome(phone, job).result).toBe('unanswered');
  });

  it('refuses to delete a photo of an earlier submission', async () => {
    const { phone, job } = await startJobWithSteps([PHOTO_STEP]);
    await photographStep(phone, job);
    await submitAndReopen(phone, job);

    const [photo] = getOutcome(phone, job).photos;

    expect(() => deleteJobPhoto(phone.context, photo)).toThrow('until they are submitted');
  });
});

describe('findResumeStepId', () => {
  it('returns the first unanswered step when this phone has opened none', async () => {
    const { phone, job } = await startJobWithSteps([{}, {}, {}]);
    answerStep(phone, job, { value: 'pass' }, { stepIndex: 0 });

    const details = findJobDetails(phone.database, job.id);

    expect(findResumeStepId(phone.database, details)).toBe(job.steps[1].id);
  });

  it('returns the last open step although an earlier one was skipped', async () => {
    const { phone, job } = await startJobWithSteps([{}, {}, {}]);
    const details = findJobDetails(phone.database, job.id);

    saveResumeStepId(phone.database, details.job, job.steps[2].id);

    expect(findResumeStepId(phone.database, details)).toBe(job.steps[2].id);
  });
});
