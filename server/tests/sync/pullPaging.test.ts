import {
  createScheduleRow,
  createTeamRow,
  createTestOrganisation,
  createUpsertItem,
  setUpScheduledJob,
} from '@fieldvouch/fakes';
import { expect, it } from 'vitest';
import { cursorSchema, formatCursor } from '../../src/sync/cursor';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Returns an organisation with 1 + 8 × 50 jobs, created in separate transactions. */
async function setUpManyJobs() {
  const setup = await setUpScheduledJob(server);
  const { siteId, taskTypeId, assigneeUserId } = setup.job;
  for (let scheduleIndex = 0; scheduleIndex < 8; scheduleIndex += 1) {
    const row = createScheduleRow({
      siteId,
      taskTypeId,
      assigneeUserId,
      rule: 'daily',
      until: '2027-04-28',
    });
    await setup.supervisor.pushAcceptedItems([createUpsertItem('schedules', row)]);
  }
  return setup;
}

it('ends a page with the transaction that holds its 200th job', async () => {
  const { engineer } = await setUpManyJobs();

  const page = await engineer.pullPage();

  expect({ jobCount: page.rows.jobs.length, hasMore: page.hasMore }).toEqual({
    jobCount: 201,
    hasMore: true,
  });
});

it('returns every job once across the pages', async () => {
  const { engineer } = await setUpManyJobs();

  const { jobs } = await engineer.pullRows();

  expect(jobs).toHaveLength(401);
  expect(new Set(jobs.map(({ id }) => id)).size).toBe(401);
});

it('returns a site in the first page even when it changed after all its jobs', async () => {
  const { admin, engineer, site } = await setUpManyJobs();
  await admin.pushAcceptedItems([createUpsertItem('sites', { ...site, name: 'Renamed' })]);

  expect((await engineer.pullPage()).rows.sites).toMatchObject([{ name: 'Renamed' }]);
});

it('misses no row that is committed while pulls are running', async () => {
  const { admin, engineer } = await createTestOrganisation(server);
  const teams = Array.from({ length: 20 }, () => createTeamRow());
  const pulledIds = [];
  let cursor = '';
  async function pullNextPage() {
    const page = await engineer.pullPage(cursor);
    pulledIds.push(...page.rows.teams.map(({ id }) => id));
    cursor = page.cursor;
  }

  const pushes = teams.map((team) => admin.pushAcceptedItems([createUpsertItem('teams', team)]));
  for (let pullIndex = 0; pullIndex < 10; pullIndex += 1) await pullNextPage();
  await Promise.all(pushes);
  await pullNextPage();

  expect(pulledIds).toEqual(expect.arrayContaining(teams.map(({ id }) => id)));
});

it('restarts from the beginning when the cursor is ahead of a restored database', async () => {
  const { engineer, job } = await setUpScheduledJob(server);
  const cursor = formatCursor({
    ...cursorSchema.parse((await engineer.pullPage()).cursor),
    jobsPosition: 900,
    setupPosition: 900,
    historyPosition: 900,
  });

  expect((await engineer.pullPage(cursor)).rows.jobs).toMatchObject([{ id: job.id }]);
});

it('refuses a malformed cursor', async () => {
  const { engineer } = await createTestOrganisation(server);

  expect((await engineer.sendRequest('GET', '/sync/pull?since=yesterday')).status).toBe(400);
});
