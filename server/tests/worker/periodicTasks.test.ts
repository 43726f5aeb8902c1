import { randomUUID } from 'node:crypto';
import {
  createCompletionItems,
  createDeleteItem,
  createStartItem,
  createTestOrganisation,
  createUpsertItem,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { sessions } from '../../src/database/schema';
import { retryFailedSends } from '../../src/notifications/attemptSends';
import { announceOverdueJobs } from '../../src/worker/announceOverdueJobs';
import { deleteExpiredRows } from '../../src/worker/deleteExpiredRows';
import { extendSchedules } from '../../src/worker/extendSchedules';
import { startTestServer } from '../support/testServer';

/** One minute after the default due time of a test job. */
const AFTER_DUE = '2027-03-10T14:01:00.000Z';

const server = await startTestServer();
const { clock, dependencies } = server;
let organisation;

beforeEach(async () => {
  clock.setTime(TEST_NOW);
  organisation = await createTestOrganisation(server);
});

function listSends(kind, client = organisation.engineer) {
  return server.pushGateway.sends.filter(
    (send) => send.kind === kind && send.userId === client.userId,
  );
}

async function pullDueTimes() {
  const { jobs } = await organisation.engineer.pullRows();
  return jobs.map(({ due }) => due).sort();
}

describe('overdue check', () => {
  it('announces nothing before the due time', async () => {
    await scheduleTestJob(organisation);
    clock.setTime('2027-03-10T13:59:00.000Z');

    await announceOverdueJobs(dependencies);

    expect(listSends('job_overdue')).toEqual([]);
  });

  it('announces an overdue job once, however often it runs', async () => {
    const job = await scheduleTestJob(organisation);
    clock.setTime(AFTER_DUE);

    await announceOverdueJobs(dependencies);
    await organisation.engineer.pushAcceptedItems([createStartItem(job)]);
    await announceOverdueJobs(dependencies);

    expect(listSends('job_overdue').map(({ payload }) => payload)).toEqual([
      { jobId: job.id, siteName: 'Riverside Court', taskTypeName: 'Water check' },
    ]);
  });

  it('announces each job missed during downtime once when several servers run it', async () => {
    await scheduleTestJob(organisation, { rule: 'daily' });
    clock.setTime('2027-03-15T09:00:00.000Z');

    await Promise.all(Array.from({ length: 4 }, () => announceOverdueJobs(dependencies)));

    expect(listSends('job_overdue')).toHaveLength(5);
  });

  it('announces a team job that is in progress to each member', async () => {
    const job = await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });
    await organisation.engineer.pushAcceptedItems([createStartItem(job)]);
    clock.setTime(AFTER_DUE);

    await announceOverdueJobs(dependencies);

    expect(listSends('job_overdue', organisation.engineer)).toHaveLength(1);
    expect(listSends('job_overdue', organisation.teammate)).toHaveLength(1);
  });

  it.each([
    ['submitted', 'engineer', (job) => createCompletionItems(job)],
    ['deleted', 'supervisor', (job) => [createDeleteItem('jobs', { id: job.id })]],
  ])('does not announce a %s job', async (_state, role, createItems) => {
    const job = await scheduleTestJob(organisation);
    await organisation[role].pushAcceptedItems(createItems(job));
    clock.setTime(AFTER_DUE);

    await announceOverdueJobs(dependencies);

    expect(listSends('job_overdue')).toEqual([]);
  });

  it('announces a rescheduled job again when it misses its new due time', async () => {
    const { id, assigneeUserId } = await scheduleTestJob(organisation);
    clock.setTime(AFTER_DUE);
    await announceOverdueJobs(dependencies);
    await organisation.supervisor.pushAcceptedItems([
      createUpsertItem('jobs', { id, assigneeUserId, due: '2027-03-11T14:00:00.000Z' }),
    ]);
    clock.setTime('2027-03-11T14:01:00.000Z');

    await announceOverdueJobs(dependencies);

    expect(listSends('job_overdue')).toHaveLength(2);
  });

  it('leaves a failed announcement to the daily retry', async () => {
    await scheduleTestJob(organisation);
    clock.setTime(AFTER_DUE);
    const pushGateway = { send: () => Promise.reject(new Error('Gateway unavailable')) };
    await announceOverdueJobs({ ...dependencies, pushGateway });

    await announceOverdueJobs(dependencies);
    await retryFailedSends(dependencies);

    expect(listSends('job_overdue')).toHaveLength(1);
  });
});

describe('schedule extension', () => {
  it('generates jobs to 60 days ahead after missed runs, at the same local time', async () => {
    await scheduleTestJob(organisation, { rule: 'daily' });
    clock.setTime('2027-03-13T02:00:00.000Z');

    await extendSchedules(dependencies);

    const dueTimes = await pullDueTimes();
    expect(dueTimes).toHaveLength(64);
    expect(dueTimes.at(-1)).toBe('2027-05-12T13:00:00.000Z');
  });

  it('records one event with no user for a new job when two servers run it', async () => {
    await scheduleTestJob(organisation, { rule: 'daily' });
    clock.setTime('2027-03-11T02:00:00.000Z');

    await Promise.all([extendSchedules(dependencies), extendSchedules(dependencies)]);

    const { jobs } = await organisation.engineer.pullRows();
    const newJob = jobs.find(({ due }) => due === '2027-05-10T13:00:00.000Z');
    const { body } = await organisation.supervisor.sendRequest(
      'GET',
      `/jobs/${newJob.id}/audit-events`,
    );
    expect(body.auditEvents).toMatchObject([{ action: 'created', userId: null }]);
  });

  it('sends no message', async () => {
    await scheduleTestJob(organisation, { rule: 'daily' });
    server.pushGateway.sends.length = 0;
    clock.setTime('2027-03-13T02:00:00.000Z');

    await extendSchedules(dependencies);

    expect(server.pushGateway.sends).toEqual([]);
  });

  it('does not recreate a job that a supervisor deleted', async () => {
    const job = await scheduleTestJob(organisation, { rule: 'weekly' });
    await organisation.supervisor.pushAcceptedItems([createDeleteItem('jobs', { id: job.id })]);

    await extendSchedules(dependencies);

    expect(await pullDueTimes()).not.toContain(job.due);
  });

  it("leaves today's submitted job as it is", async () => {
    const job = await scheduleTestJob(organisation, { rule: 'weekly' });
    await organisation.engineer.pushAcceptedItems(createCompletionItems(job));

    await extendSchedules(dependencies);

    const { jobs } = await organisation.engineer.pullRows();
    expect(jobs.find(({ id }) => id === job.id).status).toBe('submitted');
  });

  it('generates nothing for a deleted schedule', async () => {
    const { schedule } = await scheduleTestJob(organisation, { rule: 'weekly' });
    await organisation.supervisor.pushAcceptedItems([
      createDeleteItem('schedules', { id: schedule.id }),
    ]);
    clock.setTime('2027-03-20T02:00:00.000Z');

    await extendSchedules(dependencies);

    expect(await pullDueTimes()).toEqual([]);
  });

  it('extends more schedules than one transaction takes, up to their end date', async () => {
    const { schedule } = await scheduleTestJob(organisation, {
      rule: 'every_n',
      n: 62,
      until: '2027-05-11',
    });
    await organisation.supervisor.pushAcceptedItems(
      Array.from({ length: 59 }, () =>
        createUpsertItem('schedules', { ...schedule, id: randomUUID() }),
      ),
    );
    clock.setTime('2027-03-13T02:00:00.000Z');

    await extendSchedules(dependencies);

    expect(await pullDueTimes()).toHaveLength(120);
  });
});

describe('expired rows', () => {
  it('deletes the sessions unused for 90 days and keeps the others', async () => {
    clock.setTime('2027-05-01T09:00:00.000Z');
    await organisation.engineer.pullPage();
    clock.setTime('2027-06-09T09:00:00.000Z');

    await deleteExpiredRows(dependencies);

    const userIds = (await server.database.select().from(sessions)).map(({ userId }) => userId);
    expect(userIds).toContain(organisation.engineer.userId);
    expect(userIds).not.toContain(organisation.supervisor.userId);
  });
});
