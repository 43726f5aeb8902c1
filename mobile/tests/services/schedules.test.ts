import {
  createDeleteItem,
  createTestOrganisation,
  createUpsertItem,
  createUserRow,
  InMemoryServer,
  scheduleTestJob,
  setUpScheduledJob,
  setUpStartedJob,
  setUpSubmittedJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { getRowSyncState } from '@/database/queries/rowSyncState';
import { getAssigneeValue, selectAssigneeOptions } from '@/services/schedules/assignees';
import { deleteJob, editJob } from '@/services/schedules/jobEdits';
import { deleteSchedule, saveSchedule } from '@/services/schedules/scheduleChanges';
import { selectScheduleJobs, selectSchedules } from '@/services/schedules/scheduleQueries';
import { createTestPhone, signInOnPhone } from '../support/testPhone';

const server = new InMemoryServer();
const TODAY = '2027-03-10';

function openPhone(client) {
  return signInOnPhone(createTestPhone(server), client);
}

function countSchedules(database) {
  return {
    current: selectSchedules(database, 'current', TODAY).length,
    ended: selectSchedules(database, 'ended', TODAY).length,
  };
}

describe('schedule list', () => {
  it('names the site, task type and assignee', async () => {
    const { supervisor } = await setUpScheduledJob(server);

    const { database } = await openPhone(supervisor);

    expect(selectSchedules(database, 'current', TODAY)).toMatchObject([
      { siteName: 'Riverside Court', taskTypeName: 'Water check', assigneeName: 'Erin Vaughan' },
    ]);
  });

  it('lists a one-off as ended once its job is submitted', async () => {
    const { supervisor } = await setUpSubmittedJob(server);

    const { database } = await openPhone(supervisor);

    expect(countSchedules(database)).toEqual({ current: 0, ended: 1 });
  });

  it('omits a deleted schedule', async () => {
    const { supervisor, job } = await setUpScheduledJob(server);
    const { context, database, syncAll } = await openPhone(supervisor);

    deleteSchedule(context, job.scheduleId);
    await syncAll();

    expect(countSchedules(database)).toEqual({ current: 0, ended: 0 });
  });

  it('lists a deleted schedule as ended while it has an overdue job', async () => {
    const organisation = await createTestOrganisation(server);
    const job = await scheduleTestJob(organisation, { start: '2027-03-01T08:00:00Z' });
    const { context, database, syncAll } = await openPhone(organisation.supervisor);

    deleteSchedule(context, job.scheduleId);
    await syncAll();

    expect(countSchedules(database)).toEqual({ current: 0, ended: 1 });
  });
});

describe('editing a schedule', () => {
  it('refuses once the schedule is deleted', async () => {
    const { supervisor, job } = await setUpScheduledJob(server);
    const { context } = await openPhone(supervisor);
    deleteSchedule(context, job.scheduleId);

    expect(() => saveSchedule(context, job.schedule)).toThrow('This schedule has been deleted');
  });

  it('is marked as rejected when another supervisor deleted the schedule first', async () => {
    const { admin, supervisor, job } = await setUpScheduledJob(server);
    const { context, database, syncAll } = await openPhone(supervisor);
    await admin.pushAcceptedItems([createDeleteItem('schedules', { id: job.scheduleId })]);

    saveSchedule(context, { ...job.schedule, rule: 'weekly' });
    await syncAll();

    expect(getRowSyncState(database, job.scheduleId)).toBe('rejected');
  });

  it('asks for a new assignee in place of a deactivated user', async () => {
    const { admin, supervisor, engineer, job } = await setUpScheduledJob(server);
    const deactivatedUser = createUserRow({ id: engineer.userId, active: false });
    await admin.pushAcceptedItems([createUpsertItem('users', deactivatedUser)]);

    const { database } = await openPhone(supervisor);

    expect(getAssigneeValue(job.schedule, selectAssigneeOptions(database))).toBe('');
  });
});

describe('editing one job', () => {
  it('moves a started job and keeps its assignee and version', async () => {
    const { supervisor, engineer, job } = await setUpStartedJob(server);
    const { context, syncAll } = await openPhone(supervisor);

    editJob(context, job.id, { due: '2027-03-15T10:00:00.000Z' });
    await syncAll();

    expect((await engineer.pullRows()).jobs).toMatchObject([
      { due: '2027-03-15T10:00:00.000Z', version: 2 },
    ]);
  });

  it('reassigns a job to a team', async () => {
    const { supervisor, teammate, team, job } = await setUpScheduledJob(server);
    const { context, syncAll } = await openPhone(supervisor);

    editJob(context, job.id, { assignment: { assigneeUserId: null, assigneeTeamId: team.id } });
    await syncAll();

    expect((await teammate.pullRows()).jobs).toMatchObject([{ id: job.id, due: job.due }]);
  });

  it('refuses to move a submitted job', async () => {
    const { supervisor, job } = await setUpSubmittedJob(server);
    const { context } = await openPhone(supervisor);

    expect(() => editJob(context, job.id, { due: '2027-03-15T10:00:00.000Z' })).toThrow(
      'This job has been submitted',
    );
  });

  it('omits a deleted job from its schedule before any sync', async () => {
    const { supervisor, job } = await setUpScheduledJob(server);
    const { context, database } = await openPhone(supervisor);

    deleteJob(context, job.id);

    expect(selectScheduleJobs(database, job.scheduleId)).toEqual([]);
  });

  it('refuses to delete a started job', async () => {
    const { supervisor, job } = await setUpStartedJob(server);
    const { context } = await openPhone(supervisor);

    expect(() => deleteJob(context, job.id)).toThrow('This job has been started');
  });
});
