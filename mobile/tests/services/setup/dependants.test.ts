import {
  createActionItem,
  createCompletionItems,
  createDeleteItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  createUserRow,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { describeDependants } from '@/services/setup/dependants';
import { createTestPhone, signInOnPhone } from '../../support/testPhone';

const NO_DEPENDANTS_TEXT = 'No schedule or open job is affected.';
const WATER_CHECK_TEXT =
  '1 schedule:\n• Water check at Riverside Court\n\n1 open job:\n• Water check at Riverside Court';

let server;
let organisation;

beforeEach(async () => {
  server = new InMemoryServer();
  organisation = await createTestOrganisation(server);
});

async function describeAfterSync(table, id) {
  const { context } = await signInOnPhone(createTestPhone(server), organisation.admin);
  return describeDependants(context, table, id);
}

describe('describeDependants', () => {
  it.each([
    ['sites', 'siteId'],
    ['task_types', 'taskTypeId'],
    ['users', 'assigneeUserId'],
  ])('names the schedules and jobs that refer to a record of %s', async (table, column) => {
    const job = await scheduleTestJob(organisation, { rule: 'weekly' });

    expect(await describeAfterSync(table, job[column])).toContain(WATER_CHECK_TEXT);
  });

  it('names the schedules and jobs of a team', async () => {
    await scheduleTestJob(organisation, { rule: 'weekly', assigneeTeamId: organisation.team.id });

    expect(await describeAfterSync('teams', organisation.team.id)).toContain(WATER_CHECK_TEXT);
  });

  it("names a team's work for its only active member", async () => {
    const { admin, engineer, teammate, team } = organisation;
    await scheduleTestJob(organisation, { rule: 'weekly', assigneeTeamId: team.id });
    await admin.pushAcceptedItems([
      createUpsertItem(
        'users',
        createUserRow({ id: engineer.userId, teamIds: [team.id], active: false }),
      ),
    ]);

    expect(await describeAfterSync('users', teammate.userId)).toContain(WATER_CHECK_TEXT);
  });

  it("omits a team's work for one of its two members", async () => {
    await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });

    expect(await describeAfterSync('users', organisation.teammate.userId)).toBe(NO_DEPENDANTS_TEXT);
  });

  it("omits another user's work", async () => {
    await scheduleTestJob(organisation);

    expect(await describeAfterSync('users', organisation.teammate.userId)).toBe(NO_DEPENDANTS_TEXT);
  });

  it('omits a deleted schedule and its jobs', async () => {
    const job = await scheduleTestJob(organisation, { rule: 'weekly' });
    await organisation.admin.pushAcceptedItems([
      createDeleteItem('schedules', { id: job.scheduleId }),
    ]);

    expect(await describeAfterSync('sites', job.siteId)).toBe(NO_DEPENDANTS_TEXT);
  });

  it('omits an ended schedule whose job is submitted', async () => {
    const job = await scheduleTestJob(organisation, { rule: 'weekly', until: '2027-03-11' });
    await organisation.engineer.pushAcceptedItems(createCompletionItems(job));
    server.clock.setTime('2027-03-12T09:00:00Z');

    expect(await describeAfterSync('sites', job.siteId)).toBe(NO_DEPENDANTS_TEXT);
  });

  it('counts the open actions that a user owns', async () => {
    const job = await scheduleTestJob(organisation);
    const ownerUserId = organisation.teammate.userId;
    await organisation.engineer.pushAcceptedItems([createActionItem(job, { ownerUserId })]);

    expect(await describeAfterSync('users', ownerUserId)).toContain('1 open action');
  });

  it('lists four schedules and counts the rest', async () => {
    for (const name of ['A', 'B', 'C', 'D', 'E', 'F']) {
      await scheduleTestJob(organisation, { taskType: createTaskTypeRow({ name }) });
    }

    expect(await describeAfterSync('sites', organisation.site.id)).toContain(
      '• D at Riverside Court\n• and 2 more',
    );
  });
});
