import { randomUUID } from 'node:crypto';
import {
  createDeleteItem,
  createJobEditItem,
  setUpScheduledJob,
  setUpStartedJob,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { getDefaultPromptValues } from '@/services/actions/actionForms';
import { findActionSubject } from '@/services/actions/actionSubjects';
import { raiseAction } from '@/services/actions/raiseAction';
import { selectMyJobs } from '@/services/jobs/myJobs';
import { clearStepAnswer } from '@/services/jobs/stepAnswers';
import { answerStep, capturePhoto } from '@/tests/support/phoneOperations';
import { getStepReference } from '@/tests/support/startedJob';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { startTestServer } from '../../server/tests/support/testServer';

const server = await startTestServer();

async function raiseActionWithPhoto(phone, subject) {
  raiseAction(phone.context, subject, {
    ...getDefaultPromptValues(phone.context, subject),
    id: randomUUID(),
    description: 'Loose handrail',
    photos: [await capturePhoto(phone)],
  });
}

describe.each([
  ['deleted', ({ job }) => createDeleteItem('jobs', { id: job.id })],
  [
    'reassigned',
    ({ job, teammate }) => createJobEditItem(job, { assigneeUserId: teammate.userId }),
  ],
])('a hazard whose job is %s while the prompt is open', (_description, createRemovalItem) => {
  let setup;
  let phone;

  beforeEach(async () => {
    setup = await setUpScheduledJob(server);
    phone = await signInOnPhone(createTestPhone(server), setup.engineer);
    const subject = findActionSubject(phone.database, { jobId: setup.job.id });
    await setup.supervisor.pushAcceptedItems([createRemovalItem(setup)]);
    await phone.syncAll();
    await raiseActionWithPhoto(phone, subject);
  });

  it('reaches the supervisor with its photo', async () => {
    await phone.syncAll();

    expect(await setup.supervisor.pullRows()).toMatchObject({
      remedial_actions: [{ description: 'Loose handrail' }],
      photos: [{ remotePath: expect.any(String) }],
    });
  });

  it('does not return the job to My Jobs', () => {
    expect(selectMyJobs(phone.database, 'open')).toEqual([]);
  });
});

it('keeps the step of an action whose answer is cleared while the prompt is open', async () => {
  const { engineer, supervisor, job } = await setUpStartedJob(server);
  const phone = await signInOnPhone(createTestPhone(server), engineer);
  answerStep(phone, job, { value: 'fail' });
  const subject = findActionSubject(phone.database, getStepReference(job));
  clearStepAnswer(phone.context, getStepReference(job));

  await raiseActionWithPhoto(phone, subject);
  await phone.syncAll();

  expect(await supervisor.pullRows()).toMatchObject({
    remedial_actions: [{ stepPrompt: 'The tank lid is on' }],
    step_answers: [],
  });
});
