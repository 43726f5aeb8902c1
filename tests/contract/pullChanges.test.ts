import {
  addTestUser,
  createActionItem,
  createAnswerItem,
  createClosureItem,
  createDeleteItem,
  createJobEditItem,
  createReturnItem,
  createUpsertItem,
  createUserRow,
  setUpScheduledJob,
  setUpStartedJob,
  setUpSubmittedJob,
  setUpTeamJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startContractServers } from './servers';

describe.each(await startContractServers())('a pull with a cursor on the %s', (_name, server) => {
  it('returns no rows when nothing changed', async () => {
    const { engineer } = await setUpSubmittedJob(server);
    const { cursor } = await engineer.pullPage();

    const page = await engineer.pullPage(cursor);

    expect(Object.values(page.rows).flat()).toEqual([]);
  });

  it('returns a changed job with all its rows', async () => {
    const { engineer, supervisor, job } = await setUpSubmittedJob(server);
    const { cursor } = await engineer.pullPage();

    await supervisor.pushAcceptedItems([createReturnItem(job)]);

    expect((await engineer.pullPage(cursor)).rows).toMatchObject({
      jobs: [{ status: 'returned' }],
      step_answers: [{ value: 'pass' }],
      signatures: [{ kind: 'engineer' }],
    });
  });

  it('returns the job of a rejected item, so that the phone is corrected', async () => {
    const { engineer, job } = await setUpSubmittedJob(server);
    const { cursor } = await engineer.pullPage();

    await engineer.pushItems([createAnswerItem(job, job.steps[0], { value: 'fail' })]);

    expect((await engineer.pullPage(cursor)).rows.step_answers).toMatchObject([{ value: 'pass' }]);
  });

  it('returns the job of a malformed item', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const { cursor } = await engineer.pullPage();

    await engineer.pushItems([createAnswerItem(job, job.steps[0], { answeredAt: 'today' })]);

    expect((await engineer.pullPage(cursor)).rows.jobs).toMatchObject([{ id: job.id }]);
  });

  it('returns the setup row of a malformed item', async () => {
    const { admin, site } = await setUpScheduledJob(server);
    const { cursor } = await admin.pullPage();

    await admin.pushItems([createUpsertItem('sites', { ...site, name: '' })]);

    expect((await admin.pullPage(cursor)).rows.sites).toMatchObject([site]);
  });

  it('returns the job of a repeated item', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const item = createAnswerItem(job, job.steps[0]);
    await engineer.pushAcceptedItems([item]);
    const { cursor } = await engineer.pullPage();

    await engineer.pushAcceptedItems([item]);

    expect((await engineer.pullPage(cursor)).rows.jobs).toMatchObject([{ id: job.id }]);
  });

  it('returns an archived row', async () => {
    const { admin, engineer, site } = await setUpScheduledJob(server);
    const { cursor } = await engineer.pullPage();

    await admin.pushAcceptedItems([createDeleteItem('sites', { id: site.id })]);

    expect((await engineer.pullPage(cursor)).rows.sites).toMatchObject([
      { archivedAt: expect.any(String) },
    ]);
  });

  it('removes a job that was reassigned to someone else', async () => {
    const { engineer, supervisor, teammate, job } = await setUpScheduledJob(server);
    const { cursor } = await engineer.pullPage();

    await supervisor.pushAcceptedItems([
      createJobEditItem(job, { assigneeUserId: teammate.userId }),
    ]);

    expect(await engineer.pullPage(cursor)).toMatchObject({
      rows: { jobs: [] },
      removedJobIds: [job.id],
    });
  });

  it('removes a deleted job', async () => {
    const { engineer, supervisor, job } = await setUpScheduledJob(server);
    const { cursor } = await engineer.pullPage();

    await supervisor.pushAcceptedItems([createDeleteItem('jobs', { id: job.id })]);

    expect((await engineer.pullPage(cursor)).removedJobIds).toEqual([job.id]);
  });

  it("removes a job from an action's owner once the action is closed", async () => {
    const { engineer, teammate, job } = await setUpScheduledJob(server);
    const actionItem = createActionItem(job, { ownerUserId: teammate.userId });
    await engineer.pushAcceptedItems([actionItem]);
    const { cursor } = await teammate.pullPage();

    await teammate.pushAcceptedItems([createClosureItem(actionItem)]);

    expect((await teammate.pullPage(cursor)).removedJobIds).toEqual([job.id]);
  });

  it('returns a changed action however long ago it was closed', async () => {
    const { engineer, teammate, job } = await setUpScheduledJob(server);
    const actionItem = createActionItem(job, { ownerUserId: engineer.userId });
    await engineer.pushAcceptedItems([actionItem]);
    const { cursor } = await teammate.pullPage();

    await engineer.pushAcceptedItems([
      createClosureItem(actionItem, { closedAt: '2026-01-01T09:00:00.000Z' }),
    ]);

    expect((await teammate.pullPage(cursor)).rows.remedial_actions).toMatchObject([
      { status: 'closed' },
    ]);
  });

  it.each([
    ['joins the team', (team) => ({ teamIds: [team.id] })],
    ['becomes a supervisor', () => ({ role: 'supervisor' })],
  ])('returns older jobs after the user %s', async (_description, getFields) => {
    const { admin, orgId, team, job } = await setUpTeamJob(server);
    const newcomer = await addTestUser(server, orgId, { displayName: 'Nia', role: 'engineer' });
    const { cursor } = await newcomer.pullPage();

    await admin.pushAcceptedItems([
      createUpsertItem('users', createUserRow({ id: newcomer.userId, ...getFields(team) })),
    ]);

    expect((await newcomer.pullPage(cursor)).rows.jobs).toMatchObject([{ id: job.id }]);
  });
});
