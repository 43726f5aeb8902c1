import {
  createCompletionItems,
  createReturnItem,
  createStartItem,
  createAnswerItem,
  createTaskTypeRow,
  createTestOrganisation,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { beforeEach, expect, it } from 'vitest';
import { groupOpenJobs, selectMyJobs } from '@/services/jobs/myJobs';
import { recordChanges } from '@/services/sync/recordChanges';
import { createTestPhone, signInOnPhone } from '../support/testPhone';

const server = new InMemoryServer();
let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

function signInAsEngineer() {
  return signInOnPhone(createTestPhone(server), organisation.engineer);
}

function getJobIdsByGroup(database, now) {
  const groups = groupOpenJobs(selectMyJobs(database, 'open'), now);
  return Object.fromEntries(
    groups.map(({ title, data }) => [title, data.map(({ job }) => job.id)]),
  );
}

it('groups open jobs into Overdue, Today and Upcoming', async () => {
  const overdueJob = await scheduleTestJob(organisation, { start: '2027-03-10T08:59:00Z' });
  const todayJob = await scheduleTestJob(organisation, { start: '2027-03-10T23:59:00Z' });
  const upcomingJob = await scheduleTestJob(organisation, { start: '2027-03-11T00:00:00Z' });

  const { database } = await signInAsEngineer();

  expect(getJobIdsByGroup(database, new Date('2027-03-10T09:00:00Z'))).toEqual({
    Overdue: [overdueJob.id],
    Today: [todayJob.id],
    Upcoming: [upcomingJob.id],
  });
});

it('lists a returned job first under Today', async () => {
  const todayJob = await scheduleTestJob(organisation, { start: '2027-03-10T14:00:00Z' });
  const returnedJob = await scheduleTestJob(organisation, { start: '2027-03-20T14:00:00Z' });
  await organisation.engineer.pushAcceptedItems(createCompletionItems(returnedJob));
  await organisation.supervisor.pushAcceptedItems([createReturnItem(returnedJob)]);

  const { database } = await signInAsEngineer();

  expect(getJobIdsByGroup(database, new Date('2027-03-10T09:00:00Z')).Today).toEqual([
    returnedJob.id,
    todayJob.id,
  ]);
});

it("includes the jobs of the user's team", async () => {
  const teamJob = await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });

  const { database } = await signInAsEngineer();

  expect(selectMyJobs(database, 'open')).toMatchObject([{ job: { id: teamJob.id } }]);
});

it("omits other users' jobs on a supervisor's phone", async () => {
  await scheduleTestJob(organisation);

  const { database } = await signInOnPhone(createTestPhone(server), organisation.supervisor);

  expect(selectMyJobs(database, 'open')).toEqual([]);
});

it('counts the answered steps of a job in progress', async () => {
  const job = await scheduleTestJob(organisation, {
    taskType: createTaskTypeRow({ steps: [{}, {}, {}] }),
  });
  const { context, database } = await signInAsEngineer();

  recordChanges(context, [createStartItem(job), createAnswerItem(job, job.steps[0])]);

  expect(selectMyJobs(database, 'open')[0].progress).toEqual({ answeredCount: 1, stepCount: 3 });
});

it('lists a job under Done as soon as it is submitted locally', async () => {
  const job = await scheduleTestJob(organisation);
  const { context, database } = await signInAsEngineer();

  recordChanges(context, createCompletionItems(job));

  expect(selectMyJobs(database, 'done')).toMatchObject([{ job: { id: job.id, score: 100 } }]);
});
