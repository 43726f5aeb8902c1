import { activityResponseSchema } from '@fieldvouch/domain';
import {
  createTeamRow,
  createTestOrganisation,
  createUpsertItem,
  createUserRow,
  scheduleTestJob,
  setUpSubmittedJob,
  SIGNATURE_PATH_FIXTURE,
  TEST_PASSWORD,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function fetchEntries({ supervisor }) {
  const { body } = await supervisor.sendRequest('GET', '/reports/activity');
  return activityResponseSchema.parse(body).entries;
}

describe('GET /reports/activity', () => {
  it("lists the newest event first, with its job's site and task type", async () => {
    const setup = await setUpSubmittedJob(server);

    const [newestEntry] = await fetchEntries(setup);

    expect(newestEntry).toMatchObject({
      event: { action: 'submitted', jobId: setup.job.id, userId: setup.engineer.userId },
      siteName: 'Riverside Court',
      taskTypeName: 'Water check',
    });
  });

  it('lists only the latest 50 events', async () => {
    const organisation = await createTestOrganisation(server);
    const items = Array.from({ length: 60 }, () => createUpsertItem('teams', createTeamRow()));
    await organisation.admin.pushAcceptedItems(items);

    const entries = await fetchEntries(organisation);

    const expectedIds = items.slice(10).map((item) => item.id);
    expect(entries.map(({ event }) => event.id)).toEqual(expectedIds.reverse());
  });

  it('lists a schedule, but not each job that it generated', async () => {
    const organisation = await createTestOrganisation(server);
    await scheduleTestJob(organisation, { rule: 'daily' });

    const entities = (await fetchEntries(organisation)).map(({ event }) => event.entity);

    expect(entities).toContain('schedules');
    expect(entities).not.toContain('jobs');
  });

  it('omits the email of a created and a changed user', async () => {
    const organisation = await createTestOrganisation(server);
    const { admin, engineer } = organisation;
    await admin.sendRequest('POST', '/users', {
      email: 'nia@example.com',
      password: TEST_PASSWORD,
      displayName: 'Nia Morgan',
      role: 'engineer',
      teamIds: [],
    });
    await admin.pushAcceptedItems([
      createUpsertItem('users', createUserRow({ id: engineer.userId })),
    ]);

    const entries = await fetchEntries(organisation);

    expect(entries.filter(({ event }) => event.entity === 'users')).toHaveLength(2);
    expect(JSON.stringify(entries)).not.toContain('@');
  });

  it('omits the path of a signature', async () => {
    const entries = await fetchEntries(await setUpSubmittedJob(server));

    expect(JSON.stringify(entries)).not.toContain(SIGNATURE_PATH_FIXTURE);
  });

  it("omits another organisation's events", async () => {
    const organisation = await createTestOrganisation(server);
    await setUpSubmittedJob(server);

    const userIds = (await fetchEntries(organisation)).map(({ event }) => event.userId);

    expect(new Set(userIds)).toEqual(new Set([organisation.admin.userId]));
  });

  it('answers 403 to an engineer', async () => {
    const { engineer } = await createTestOrganisation(server);

    expect((await engineer.sendRequest('GET', '/reports/activity')).status).toBe(403);
  });
});
