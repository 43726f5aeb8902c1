import { randomUUID } from 'node:crypto';
import { MAX_TEXT_LENGTH } from '@fieldvouch/domain';
import {
  createCompletionItems,
  createStartItem,
  createAnswerItem,
  createReopenItem,
  createReturnItem,
  createTaskTypeRow,
  createTestOrganisation,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { findJobDetails } from '@/database/queries/jobs';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { findUndecidedSteps } from '@/services/actions/actionDecisions';
import { createPromptSchema, getDefaultPromptValues } from '@/services/actions/actionForms';
import { findActionSubject } from '@/services/actions/actionSubjects';
import { raiseAction, saveNoActionNote } from '@/services/actions/raiseAction';
import { recordChanges } from '@/services/sync/recordChanges';
import { capturePhoto } from '../support/phoneOperations';
import { createTestPhone, signInOnPhone } from '../support/testPhone';

const server = new InMemoryServer();
let organisation;
let job;
let phone;
let lidTarget;
let temperatureTarget;
let lowRisk;
let criticalRisk;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  [, lowRisk, , , criticalRisk] = organisation.riskLevels;
  const taskType = createTaskTypeRow({
    steps: [
      { prompt: 'The tank lid is on' },
      { prompt: 'Hot outlet', answerKind: 'number', min: 50, unit: '°C', allowRisk: false },
    ],
  });
  job = await scheduleTestJob(organisation, { taskType });
  [lidTarget, temperatureTarget] = job.steps.map((step) => ({ jobId: job.id, stepId: step.id }));
  phone = await signInOnPhone(createTestPhone(server), organisation.engineer);
});

function startWithAnswer({ stepId }, fields) {
  recordChanges(phone.context, [
    createStartItem(job),
    createAnswerItem(job, { id: stepId }, fields),
  ]);
}

function getDefaultValues(target) {
  return getDefaultPromptValues(phone.context, findActionSubject(phone.database, target));
}

function raiseDefaultAction(target, overrides = {}) {
  raiseAction(phone.context, findActionSubject(phone.database, target), {
    id: randomUUID(),
    ...getDefaultValues(target),
    ...overrides,
  });
}

function getAnswer(target) {
  return findActionSubject(phone.database, target).answer;
}

function getUndecidedPrompts() {
  const outcomes = findUndecidedSteps(
    findJobDetails(phone.database, job.id),
    organisation.riskLevels,
  );
  return outcomes.map(({ step }) => step.prompt);
}

async function syncAndPullRows() {
  await phone.syncAll();
  return organisation.supervisor.pullRows();
}

describe('findUndecidedSteps', () => {
  it('includes a failed step', () => {
    startWithAnswer(lidTarget, { value: 'fail' });

    expect(getUndecidedPrompts()).toEqual(['The tank lid is on']);
  });

  it('includes a passed step whose risk triggers an action', () => {
    startWithAnswer(lidTarget, { value: 'pass', riskLevelId: criticalRisk.id });

    expect(getUndecidedPrompts()).toEqual(['The tank lid is on']);
  });

  it('omits a passed step with a low risk', () => {
    startWithAnswer(lidTarget, { value: 'pass', riskLevelId: lowRisk.id });

    expect(getUndecidedPrompts()).toEqual([]);
  });

  it('omits a failed step that has an action', () => {
    startWithAnswer(lidTarget, { value: 'fail' });

    raiseDefaultAction(lidTarget);

    expect(getUndecidedPrompts()).toEqual([]);
  });

  it('omits a failed step that has a "no action" note', () => {
    startWithAnswer(lidTarget, { value: 'fail' });

    saveNoActionNote(phone.context, lidTarget, 'Refitted it');

    expect(getUndecidedPrompts()).toEqual([]);
  });

  it('does not count a hazard as the action of a failed step', () => {
    startWithAnswer(lidTarget, { value: 'fail' });

    raiseDefaultAction({ jobId: job.id }, { description: 'Loose handrail' });

    expect(getUndecidedPrompts()).toEqual(['The tank lid is on']);
  });
});

describe('default values', () => {
  it('describe a failed reading with its limits and note', () => {
    startWithAnswer(temperatureTarget, { value: '42.5', note: 'Ran for 2 minutes' });

    expect(getDefaultValues(temperatureTarget).description).toBe(
      'Failed: Hot outlet\nReading: 42.5 °C (allowed: 50 °C or more)\nRan for 2 minutes',
    );
  });

  it('keep the description within the length limit', () => {
    startWithAnswer(lidTarget, { value: 'fail', note: 'x'.repeat(MAX_TEXT_LENGTH) });

    expect(getDefaultValues(lidTarget).description).toHaveLength(MAX_TEXT_LENGTH);
  });

  it("take the step's risk and its due date", () => {
    startWithAnswer(lidTarget, { value: 'fail', riskLevelId: criticalRisk.id });

    expect(getDefaultValues(lidTarget)).toMatchObject({
      riskLevelId: criticalRisk.id,
      due: '2027-03-11',
    });
  });

  it('include a stored "no action" note', () => {
    startWithAnswer(lidTarget, { value: 'fail', noActionNote: 'Refitted it' });

    expect(getDefaultValues(lidTarget).noActionNote).toBe('Refitted it');
  });

  it('make the engineer the owner', () => {
    expect(getDefaultValues({ jobId: job.id }).ownerUserId).toBe(organisation.engineer.userId);
  });
});

describe('createPromptSchema', () => {
  it.each([
    [{ due: '2027-03-10' }, []],
    [{ due: '2027-03-09' }, ['Choose today or a later date']],
    [{ riskLevelId: null }, ['Choose a risk']],
    [{ description: ' \n' }, ['Say what needs putting right']],
    [{ decision: 'noAction', noActionNote: '  ' }, ['Say why no action is needed']],
    [{ decision: 'noAction', noActionNote: 'Refitted it', riskLevelId: null }, []],
  ])('validates %j with the messages %j', (overrides, expectedMessages) => {
    const validValues = {
      ...getDefaultValues({ jobId: job.id }),
      description: 'Loose handrail',
      riskLevelId: lowRisk.id,
    };

    const { error } = createPromptSchema(true, server.clock.now()).safeParse({
      ...validValues,
      ...overrides,
    });

    expect(error?.issues.map((issue) => issue.message) ?? []).toEqual(expectedMessages);
  });
});

describe('raiseAction', () => {
  it('writes nothing when the same action is raised again', () => {
    const values = { id: randomUUID(), description: 'Loose handrail' };

    raiseDefaultAction({ jobId: job.id }, values);
    raiseDefaultAction({ jobId: job.id }, values);

    expect(countUnsyncedWork(phone.database).totalCount).toBe(1);
  });

  it('uploads the photo of a hazard on a job that has not started', async () => {
    const photo = await capturePhoto(phone);

    raiseDefaultAction({ jobId: job.id }, { description: 'Loose handrail', photos: [photo] });

    const rows = await syncAndPullRows();
    expect(rows.photos).toContainEqual(
      expect.objectContaining({
        actionId: rows.remedial_actions[0].id,
        isClosingEvidence: false,
        remotePath: `/photos/${photo.id}`,
      }),
    );
  });

  it('gives the chosen risk to a step that has none', () => {
    startWithAnswer(lidTarget, { value: 'fail' });

    raiseDefaultAction(lidTarget, { riskLevelId: criticalRisk.id });

    expect(getAnswer(lidTarget).riskLevelId).toBe(criticalRisk.id);
  });

  it('gives no risk to a step that does not allow one', () => {
    startWithAnswer(temperatureTarget, { value: '42' });

    raiseDefaultAction(temperatureTarget, { riskLevelId: criticalRisk.id });

    expect(getAnswer(temperatureTarget).riskLevelId).toBeNull();
  });

  it('removes an earlier "no action" note', () => {
    startWithAnswer(lidTarget, { value: 'fail', noActionNote: 'Refitted it' });

    raiseDefaultAction(lidTarget);

    expect(getAnswer(lidTarget).noActionNote).toBeNull();
  });

  it('syncs without a rejected item after the job is submitted', async () => {
    recordChanges(phone.context, createCompletionItems(job, ['fail', '55']));

    raiseDefaultAction(lidTarget, { riskLevelId: criticalRisk.id });

    expect((await syncAndPullRows()).remedial_actions).toMatchObject([
      { stepPrompt: 'The tank lid is on' },
    ]);
    expect(countUnsyncedWork(phone.database).totalCount).toBe(0);
  });
});

describe('saveNoActionNote', () => {
  it('refuses a submitted job', () => {
    recordChanges(phone.context, createCompletionItems(job, ['fail', '55']));

    expect(() => saveNoActionNote(phone.context, lidTarget, 'Refitted it')).toThrow(
      'not in progress',
    );
  });

  it('is accepted on an answer from before the job was returned', async () => {
    await organisation.engineer.pushAcceptedItems(createCompletionItems(job, ['fail', '55']));
    await organisation.supervisor.pushAcceptedItems([createReturnItem(job)]);
    await organisation.engineer.pushAcceptedItems([createReopenItem(job)]);
    await phone.syncAll();

    saveNoActionNote(phone.context, lidTarget, 'Refitted it');

    expect((await syncAndPullRows()).step_answers).toContainEqual(
      expect.objectContaining({ noActionNote: 'Refitted it' }),
    );
  });
});
