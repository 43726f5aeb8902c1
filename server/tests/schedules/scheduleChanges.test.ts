import {
  createDeleteItem,
  createJobEditItem,
  createSiteRow,
  createStartItem,
  createTestOrganisation,
  createUpsertItem,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const AFTER_FIRST_DUE_TIME = '2027-03-11T15:00:00Z';
let organisation;
let schedule;
/** Due at 14:00 on 11, 12 and 13 March. */
let jobs;

async function pullJobs() {
  const rows = await organisation.supervisor.pullRows();
  return rows.jobs.sort((left, right) => left.due.localeCompare(right.due));
}

async function pullDueTimes() {
  return (await pullJobs()).map(({ due }) => due.slice(5, 16));
}

function editSchedule(changes) {
  return organisation.supervisor.pushItems([
    createUpsertItem('schedules', { ...schedule, ...changes }),
  ]);
}

function deleteSchedule() {
  return organisation.supervisor.pushAcceptedItems([
    createDeleteItem('schedules', { id: schedule.id }),
  ]);
}

function editJob(job, changes) {
  return organisation.supervisor.pushAcceptedItems([createJobEditItem(job, changes)]);
}

beforeEach(async () => {
  server.clock.setTime(TEST_NOW);
  organisation = await createTestOrganisation(server);
  ({ schedule } = await scheduleTestJob(organisation, {
    start: '2027-03-11T14:00:00Z',
    rule: 'daily',
    until: '2027-03-13',
  }));
  jobs = await pullJobs();
});

describe('editing a schedule', () => {
  it('moves each job to the new time and keeps its id', async () => {
    await editSchedule({ start: '2027-03-11T08:30:00Z' });

    expect(await pullJobs()).toMatchObject([
      { id: jobs[0].id, due: '2027-03-11T08:30:00.000Z' },
      { id: jobs[1].id, due: '2027-03-12T08:30:00.000Z' },
      { id: jobs[2].id, due: '2027-03-13T08:30:00.000Z' },
    ]);
  });

  it('leaves an overdue job as it is', async () => {
    server.clock.setTime(AFTER_FIRST_DUE_TIME);

    await editSchedule({ start: '2027-03-11T18:00:00Z' });

    expect(await pullDueTimes()).toEqual(['03-11T14:00', '03-12T18:00', '03-13T18:00']);
  });

  it('reassigns the scheduled jobs but not a started one', async () => {
    const { engineer, team } = organisation;
    await engineer.pushAcceptedItems([createStartItem(jobs[0])]);

    await editSchedule({ assigneeUserId: null, assigneeTeamId: team.id });

    expect((await pullJobs()).map((job) => job.assigneeTeamId)).toEqual([null, team.id, team.id]);
  });

  it('removes the jobs after an earlier end date', async () => {
    await editSchedule({ until: '2027-03-12' });

    expect(await pullDueTimes()).toEqual(['03-11T14:00', '03-12T14:00']);
  });

  it('restores those jobs when the end date is extended again', async () => {
    await editSchedule({ until: '2027-03-12' });

    await editSchedule({ until: '2027-03-13' });

    expect(await pullJobs()).toEqual(jobs);
  });

  it('replaces the jobs that a new rule does not produce', async () => {
    await editSchedule({ rule: 'every_n', n: 2, until: '2027-03-15' });

    expect(await pullDueTimes()).toEqual(['03-11T14:00', '03-13T14:00', '03-15T14:00']);
  });

  it('does not recreate a job that a supervisor deleted', async () => {
    await organisation.supervisor.pushAcceptedItems([createDeleteItem('jobs', { id: jobs[1].id })]);

    await editSchedule({ until: '2027-03-14' });

    expect(await pullDueTimes()).toEqual(['03-11T14:00', '03-13T14:00', '03-14T14:00']);
  });

  it('keeps the due time of a moved job when the assignee changes', async () => {
    await editJob(jobs[1], { due: '2027-03-12T19:00:00Z' });

    await editSchedule({ assigneeUserId: organisation.teammate.userId });

    expect(await pullDueTimes()).toEqual(['03-11T14:00', '03-12T19:00', '03-13T14:00']);
  });

  it('keeps the assignee of a reassigned job when the time changes', async () => {
    const assigneeUserId = organisation.teammate.userId;
    await editJob(jobs[1], { assigneeUserId });

    await editSchedule({ start: '2027-03-11T08:30:00Z' });

    expect((await pullJobs())[1]).toMatchObject({
      assigneeUserId,
      due: '2027-03-12T08:30:00.000Z',
    });
  });

  it('keeps a job that was postponed from a date that has passed', async () => {
    await editJob(jobs[0], { due: '2027-03-20T10:00:00Z' });
    server.clock.setTime('2027-03-12T09:00:00Z');

    await editSchedule({ until: '2027-03-12' });

    expect(await pullDueTimes()).toEqual(['03-12T14:00', '03-20T10:00']);
  });

  it('rejects a change of site', async () => {
    const otherSite = createSiteRow();
    await organisation.admin.pushAcceptedItems([createUpsertItem('sites', otherSite)]);

    const { conflicts } = await editSchedule({ siteId: otherSite.id });

    expect(conflicts).toMatchObject([{ code: 'invalid', reason: 'immutable_field' }]);
  });

  it('rejects an end before the start', async () => {
    const { conflicts } = await editSchedule({ until: '2027-03-10' });

    expect(conflicts).toMatchObject([{ code: 'invalid', reason: 'until_before_start' }]);
  });

  it('conflicts with an earlier delete', async () => {
    await deleteSchedule();

    const { conflicts } = await editSchedule({ until: '2027-03-14' });

    expect(conflicts).toMatchObject([{ code: 'version_conflict', reason: 'schedule_deleted' }]);
  });
});

describe('deleting a schedule', () => {
  it("removes its future jobs from the assignee's phone", async () => {
    const { cursor } = await organisation.engineer.pullPage();

    await deleteSchedule();

    const { removedJobIds } = await organisation.engineer.pullPage(cursor);
    expect(removedJobIds.sort()).toEqual(jobs.map((job) => job.id).sort());
  });

  it('keeps an overdue job', async () => {
    server.clock.setTime(AFTER_FIRST_DUE_TIME);

    await deleteSchedule();

    expect(await pullJobs()).toMatchObject([{ id: jobs[0].id, status: 'scheduled' }]);
  });

  it('keeps a future job that has been started', async () => {
    await organisation.engineer.pushAcceptedItems([createStartItem(jobs[2])]);

    await deleteSchedule();

    expect(await pullJobs()).toMatchObject([{ id: jobs[2].id, status: 'in_progress' }]);
  });

  it('records who deleted each job', async () => {
    const { supervisor } = organisation;

    await deleteSchedule();

    const { body } = await supervisor.sendRequest('GET', `/jobs/${jobs[1].id}/audit-events`);
    expect(body.auditEvents.at(-1)).toMatchObject({ action: 'deleted', userId: supervisor.userId });
  });
});
