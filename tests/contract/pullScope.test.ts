import {
  createActionItem,
  createApprovalItems,
  createClosureItem,
  createPhotoItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  setUpScheduledJob,
  setUpSubmittedJob,
  setUpTeamJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { startContractServers } from './servers';

const DAY_MS = 24 * 60 * 60_000;

describe.each(await startContractServers())('the pull scope on the %s', (_name, server) => {
  beforeEach(() => server.clock.setTime(TEST_NOW));

  it('gives everyone the steps of every task type version', async () => {
    const { admin, teammate, job } = await setUpScheduledJob(server);
    await admin.pushAcceptedItems([
      createUpsertItem('task_types', createTaskTypeRow({ id: job.taskTypeId, version: 2 })),
    ]);

    const { step_templates: steps } = await teammate.pullRows();

    expect(steps.map((step) => step.taskTypeVersion).sort()).toEqual([1, 2]);
  });

  it.each([
    ['admin', 4],
    ['supervisor', 0],
    ['engineer', 0],
  ])('gives the %s %i emails', async (role, expectedCount) => {
    const organisation = await createTestOrganisation(server);

    const { users } = await organisation[role].pullRows();

    expect(users.filter((user) => user.email)).toHaveLength(expectedCount);
  });

  it.each([
    ['supervisor', 1],
    ['engineer', 0],
  ])('gives the %s %i schedules', async (role, expectedCount) => {
    const fixture = await setUpScheduledJob(server);

    expect((await fixture[role].pullRows()).schedules).toHaveLength(expectedCount);
  });

  it("gives a team's job to each member", async () => {
    const { teammate, job } = await setUpTeamJob(server);

    expect((await teammate.pullRows()).jobs).toMatchObject([{ id: job.id }]);
  });

  it("gives an engineer nothing of a colleague's job", async () => {
    const { teammate } = await setUpSubmittedJob(server);

    expect(await teammate.pullPage()).toMatchObject({
      rows: { jobs: [], step_answers: [], signatures: [] },
      removedJobIds: [],
    });
  });

  it('gives another organisation none of the rows', async () => {
    const { admin } = await setUpSubmittedJob(server);
    const otherOrganisation = await createTestOrganisation(server);
    const ownIds = new Set(
      Object.values(await admin.pullRows())
        .flat()
        .map(({ id }) => id),
    );

    const otherRows = Object.values(await otherOrganisation.admin.pullRows()).flat();

    expect(otherRows.filter(({ id }) => ownIds.has(id))).toEqual([]);
  });

  it('gives a job to the owner of one of its open actions', async () => {
    const { engineer, teammate, job } = await setUpSubmittedJob(server);

    await engineer.pushAcceptedItems([createActionItem(job, { ownerUserId: teammate.userId })]);

    expect((await teammate.pullRows()).jobs).toMatchObject([{ id: job.id }]);
  });

  it('gives everyone an open action, with what is needed to show it without its job', async () => {
    const { engineer, teammate, site, job } = await setUpScheduledJob(server);
    const actionItem = createActionItem(job, {
      ownerUserId: engineer.userId,
      stepKey: job.steps[0].stepKey,
    });

    await engineer.pushAcceptedItems([
      actionItem,
      createPhotoItem(job, { actionId: actionItem.row.id }),
    ]);

    expect(await teammate.pullRows()).toMatchObject({
      jobs: [],
      remedial_actions: [
        { siteId: site.id, taskTypeName: 'Water check', stepPrompt: 'The tank lid is on' },
      ],
      photos: [{ actionId: actionItem.row.id }],
    });
  });

  it.each([
    [100, 1],
    [101, 0],
  ])('holds, %i days after a closure, %i actions', async (dayCount, expectedCount) => {
    const { engineer, job } = await setUpScheduledJob(server);
    const actionItem = createActionItem(job, { ownerUserId: engineer.userId });
    await engineer.pushAcceptedItems([actionItem, createClosureItem(actionItem)]);

    await advanceDaysInUse(engineer, dayCount);

    expect((await engineer.pullRows()).remedial_actions).toHaveLength(expectedCount);
  });

  it.each([
    ['engineer', 100, 1],
    ['engineer', 101, 0],
    ['supervisor', 7, 1],
    ['supervisor', 8, 0],
  ])('holds for the %s, %i days after approval, %i jobs', async (role, dayCount, expectedCount) => {
    const fixture = await setUpSubmittedJob(server);
    await fixture.supervisor.pushAcceptedItems(createApprovalItems(fixture.job));

    await advanceDaysInUse(fixture[role], dayCount);

    expect((await fixture[role].pullRows()).jobs).toHaveLength(expectedCount);
  });

  /** Sends a request halfway, because a token expires after 90 days unused. */
  async function advanceDaysInUse(client, dayCount) {
    server.clock.advanceTime((dayCount / 2) * DAY_MS);
    await client.pullPage();
    server.clock.advanceTime((dayCount / 2) * DAY_MS);
  }
});
