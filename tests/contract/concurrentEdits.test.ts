import {
  createAnswerItem,
  createCompletionItems,
  createDeleteItem,
  createJobEditItem,
  createTaskTypeRow,
  createUpsertItem,
  createUserRow,
  setUpScheduledJob,
  setUpStartedJob,
  setUpSubmittedJob,
  setUpTeamJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startContractServers } from './servers';

describe.each(await startContractServers())('office edits on the %s', (_name, server) => {
  it.each([
    ['moved', ({ job }) => createJobEditItem(job, { due: '2027-03-20T09:00:00.000Z' })],
    [
      'reassigned',
      ({ job, teammate }) => createJobEditItem(job, { assigneeUserId: teammate.userId }),
    ],
    ['deleted', ({ job }) => createDeleteItem('jobs', { id: job.id })],
    [
      'deleted with its schedule',
      ({ job }) => createDeleteItem('schedules', { id: job.scheduleId }),
    ],
  ])('accepts offline work on a job that was %s meanwhile', async (_description, createEdit) => {
    const fixture = await setUpScheduledJob(server);
    await fixture.supervisor.pushAcceptedItems([createEdit(fixture)]);

    await fixture.engineer.pushItems(createCompletionItems(fixture.job));

    expect((await fixture.supervisor.pullRows()).jobs).toMatchObject([{ status: 'submitted' }]);
  });

  it('accepts offline work from a former member of the assigned team', async () => {
    const { admin, engineer, job } = await setUpTeamJob(server);
    await admin.pushAcceptedItems([
      createUpsertItem('users', createUserRow({ id: engineer.userId, teamIds: [] })),
    ]);

    expect((await engineer.pushItems(createCompletionItems(job))).conflicts).toEqual([]);
  });

  it('accepts offline work whose site and task type were archived meanwhile', async () => {
    const { admin, engineer, job } = await setUpScheduledJob(server);
    await admin.pushAcceptedItems([
      createDeleteItem('sites', { id: job.siteId }),
      createDeleteItem('task_types', { id: job.taskTypeId }),
    ]);

    expect((await engineer.pushItems(createCompletionItems(job))).conflicts).toEqual([]);
  });

  it('accepts an answer whose risk level was archived meanwhile', async () => {
    const { admin, engineer, job, riskLevels } = await setUpStartedJob(server);
    const riskLevelId = riskLevels[0].id;
    await admin.pushAcceptedItems([createDeleteItem('risk_levels', { id: riskLevelId })]);

    expect(
      await engineer.pushForResults([createAnswerItem(job, job.steps[0], { riskLevelId })]),
    ).toEqual(['accepted']);
  });

  it('rejects an edit of a submitted job', async () => {
    const { supervisor, job } = await setUpSubmittedJob(server);

    expect(await supervisor.pushForResults([createJobEditItem(job)])).toEqual(['version_conflict']);
  });

  it('rejects deleting a started job', async () => {
    const { supervisor, job } = await setUpStartedJob(server);

    expect(await supervisor.pushForResults([createDeleteItem('jobs', { id: job.id })])).toEqual([
      'version_conflict',
    ]);
  });

  it('rejects the second of two edits of one task type version', async () => {
    const { admin, job } = await setUpScheduledJob(server);
    const items = ['First edit', 'Second edit'].map((name) =>
      createUpsertItem('task_types', createTaskTypeRow({ id: job.taskTypeId, version: 2, name })),
    );

    expect(await admin.pushForResults(items)).toEqual(['accepted', 'version_conflict']);
  });

  it("rejects a change to a risk level's score", async () => {
    const { admin, riskLevels } = await setUpScheduledJob(server);

    const results = await admin.pushForResults([
      createUpsertItem('risk_levels', { ...riskLevels[0], score: 5 }),
    ]);

    expect(results).toEqual(['invalid']);
  });

  it.each([
    ['demoting', { role: 'supervisor', active: true }],
    ['deactivating', { role: 'admin', active: false }],
  ])('rejects %s the last administrator', async (_description, fields) => {
    const { admin } = await setUpScheduledJob(server);

    const { conflicts } = await admin.pushItems([
      createUpsertItem('users', createUserRow({ id: admin.userId, ...fields })),
    ]);

    expect(conflicts).toMatchObject([{ code: 'invalid', reason: 'last_administrator' }]);
  });
});
