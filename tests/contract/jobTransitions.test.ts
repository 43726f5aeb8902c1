import {
  createAnswerItem,
  createApprovalItems,
  createCompletionItems,
  createReopenItem,
  createReturnItem,
  createSignatureItem,
  createStartItem,
  createSubmitItem,
  createTaskTypeRow,
  createUpsertItem,
  setUpScheduledJob,
  setUpStartedJob,
  setUpSubmittedJob,
  setUpTeamJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startContractServers } from './servers';

describe.each(await startContractServers())('job transitions on the %s', (_name, server) => {
  it('rejects Submit while a required step is unanswered', async () => {
    const { engineer, job } = await setUpStartedJob(server);

    const { conflicts } = await engineer.pushItems([
      createSignatureItem(job),
      createSubmitItem(job),
    ]);

    expect(conflicts).toMatchObject([{ code: 'invalid', reason: 'missing_steps' }]);
  });

  it('rejects Submit without a signature', async () => {
    const { engineer, job } = await setUpStartedJob(server);

    const { conflicts } = await engineer.pushItems([
      createAnswerItem(job, job.steps[0]),
      createSubmitItem(job),
    ]);

    expect(conflicts).toMatchObject([{ code: 'invalid', reason: 'missing_signature' }]);
  });

  it('requires a new signature after a return', async () => {
    const { engineer, supervisor, job } = await setUpSubmittedJob(server);
    await supervisor.pushAcceptedItems([createReturnItem(job)]);

    const { conflicts } = await engineer.pushItems([
      createReopenItem(job),
      createSubmitItem(job, { version: 6 }),
    ]);

    expect(conflicts).toMatchObject([{ code: 'invalid', reason: 'missing_signature' }]);
  });

  it('keeps the time of the first sign-off after a resubmission', async () => {
    const { engineer, supervisor, job } = await setUpSubmittedJob(server);
    await supervisor.pushAcceptedItems([createReturnItem(job)]);

    await engineer.pushAcceptedItems([
      createReopenItem(job),
      createSignatureItem(job, { jobVersion: 5, signedAt: '2027-03-12T09:00:00.000Z' }),
      createSubmitItem(job, { version: 6 }),
    ]);

    expect((await engineer.pullRows()).jobs).toMatchObject([
      { firstSignedAt: '2027-03-10T09:00:00.000Z' },
    ]);
  });

  it("rejects Approve without an approver's signature", async () => {
    const { supervisor, job } = await setUpSubmittedJob(server);
    const [, approveItem] = createApprovalItems(job);

    expect(await supervisor.pushForResults([approveItem])).toEqual(['invalid']);
  });

  it('rejects Return without a reason', async () => {
    const { supervisor, job } = await setUpSubmittedJob(server);

    expect(await supervisor.pushForResults([createReturnItem(job, { returnReason: ' ' })])).toEqual(
      ['invalid'],
    );
  });

  it('rejects a transition that skips a status', async () => {
    const { engineer, job } = await setUpScheduledJob(server);

    expect(await engineer.pushForResults([createSubmitItem(job, { version: 2 })])).toEqual([
      'invalid',
    ]);
  });

  it('rejects publishing through a push', async () => {
    const { supervisor, job } = await setUpSubmittedJob(server);
    await supervisor.pushAcceptedItems(createApprovalItems(job));
    const item = createUpsertItem('jobs', { id: job.id, status: 'published', version: 5 });

    expect(await supervisor.pushForResults([item])).toEqual(['invalid']);
  });

  it('lets the first of two reviews win', async () => {
    const { admin, supervisor, job } = await setUpSubmittedJob(server);
    await supervisor.pushAcceptedItems([createReturnItem(job)]);

    const results = await admin.pushForResults(createApprovalItems(job));

    expect(results).toEqual(['version_conflict', 'version_conflict']);
  });

  it("accepts a teammate's second Start without changing the job", async () => {
    const { engineer, teammate, job } = await setUpTeamJob(server);
    await engineer.pushAcceptedItems([
      createStartItem(job, { startedAt: '2027-03-10T08:00:00.000Z' }),
    ]);

    await teammate.pushAcceptedItems([
      createStartItem(job, { startedAt: '2027-03-10T08:30:00.000Z' }),
    ]);

    expect((await teammate.pullRows()).jobs).toMatchObject([
      { version: 2, startedAt: '2027-03-10T08:00:00.000Z' },
    ]);
  });

  it('rejects a second Start that pins another task type version', async () => {
    const { admin, engineer, teammate, job } = await setUpTeamJob(server);
    await engineer.pushAcceptedItems([createStartItem(job)]);
    await admin.pushAcceptedItems([
      createUpsertItem('task_types', createTaskTypeRow({ id: job.taskTypeId, version: 2 })),
    ]);

    const results = await teammate.pushForResults([createStartItem(job, { taskTypeVersion: 2 })]);

    expect(results).toEqual(['version_conflict']);
  });

  it('accepts a job completed on an older task type version', async () => {
    const { admin, engineer, job } = await setUpScheduledJob(server);
    await admin.pushAcceptedItems([
      createUpsertItem('task_types', createTaskTypeRow({ id: job.taskTypeId, version: 2 })),
    ]);

    await engineer.pushItems(createCompletionItems(job));

    expect((await engineer.pullRows()).jobs).toMatchObject([
      { status: 'submitted', taskTypeVersion: 1 },
    ]);
  });

  it('rejects Submit when a teammate changed an answer that the signer saw', async () => {
    const { engineer, teammate, job } = await setUpTeamJob(server);
    const [step] = job.steps;
    await engineer.pushAcceptedItems([
      createStartItem(job),
      createAnswerItem(job, step, { value: 'pass' }),
    ]);
    await teammate.pushAcceptedItems([createAnswerItem(job, step, { value: 'fail' })]);

    const { conflicts } = await engineer.pushItems([
      createSignatureItem(job),
      createSubmitItem(job, { answers: { [step.id]: 'pass' } }),
    ]);

    expect(conflicts).toMatchObject([{ code: 'version_conflict', reason: 'answers_changed' }]);
  });

  it('rejects all the work of a teammate who submits second', async () => {
    const { engineer, teammate, job } = await setUpTeamJob(server);
    await engineer.pushAcceptedItems(createCompletionItems(job));

    const results = await teammate.pushForResults(createCompletionItems(job, ['fail']));

    expect(results).toEqual(Array(4).fill('version_conflict'));
  });
});
