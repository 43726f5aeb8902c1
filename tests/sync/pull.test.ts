import {
  createActionItem,
  createApprovalItems,
  createClosureItem,
  createCompletionItems,
  createDeleteItem,
  createPhotoItem,
  createTestOrganisation,
  createUpsertItem,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { selectJobSummaries } from '@/database/queries/jobs';
import { findRecord, selectRecords } from '@/database/records';
import { startJob } from '@/services/jobs/startJob';
import { discardFailedWork } from '@/services/sync/failedWork';
import { recordChanges } from '@/services/sync/recordChanges';
import { selectWorkGroups } from '@/services/sync/unsyncedWork';
import {
  answerStep,
  completeJob,
  listFailedTables,
  photographStep,
  recordUpsert,
} from '@/tests/support/phoneOperations';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { startTestServer } from '../../server/tests/support/testServer';
import { updateUser } from '../support/users';

const DAY_MS = 24 * 60 * 60_000;
const NEW_DUE = '2027-03-12T10:00:00.000Z';

const server = await startTestServer();
let organisation;
let job;
let phone;

beforeEach(async () => {
  server.clock.setTime(TEST_NOW);
  organisation = await createTestOrganisation(server);
  job = await scheduleTestJob(organisation);
  phone = await signInOnPhone(createTestPhone(server), organisation.engineer);
});

function editJobOnServer(changes) {
  const row = { id: job.id, due: job.due, assigneeUserId: job.assigneeUserId, ...changes };
  return organisation.supervisor.pushAcceptedItems([createUpsertItem('jobs', row)]);
}

function reassignToTeammate() {
  return editJobOnServer({ assigneeUserId: organisation.teammate.userId });
}

function findJob(jobId = job.id) {
  return findRecord(phone.database, 'jobs', jobId);
}

describe('a pull over pending items', () => {
  beforeEach(async () => {
    await startJob(phone.context, job.id);
    await editJobOnServer({ due: NEW_DUE });
  });

  it('keeps an answer recorded while the pull is in flight', async () => {
    phone.network.interceptNextRequest('/sync/pull', () => answerStep(phone, job, { value: 'na' }));

    await phone.syncAll();

    expect(selectRecords(phone.database, 'step_answers')).toMatchObject([{ value: 'na' }]);
  });

  it('combines a new due time with an unsent Start', async () => {
    phone.network.failNextRequest('/sync/push', 'server_error');

    await phone.syncAll();

    expect(findJob()).toMatchObject({ status: 'in_progress', due: NEW_DUE });
  });

  describe('when one no longer fits the tables', () => {
    beforeEach(() => {
      answerStep(phone, job, { value: 'pass' });
      phone.database.run(sql`update outbox set item = json_remove(item, '$.row.answeredAt')`);
    });

    it('still completes', async () => {
      phone.network.failNextRequest('/sync/push', 'server_error');

      await phone.syncAll();

      expect(findJob().due).toBe(NEW_DUE);
    });

    it('lists that item as failed', async () => {
      await phone.syncAll();

      expect(listFailedTables(phone)).toEqual(['step_answers']);
    });
  });
});

it('does not bring back a deleted, unsent photo of an action whose job it does not hold', async () => {
  const action = createActionItem(job, { ownerUserId: organisation.teammate.userId });
  await organisation.engineer.pushAcceptedItems([action]);
  await reassignToTeammate();
  await phone.syncAll();
  const { row } = createPhotoItem(job, { actionId: action.row.id, jobVersion: null });
  recordUpsert(phone, 'photos', row);
  recordChanges(phone.context, [{ table: 'photos', op: 'delete', row }]);
  await organisation.supervisor.pushAcceptedItems([
    createUpsertItem('remedial_actions', { ...action.row, due: '2027-03-20' }),
  ]);
  phone.network.failNextRequest('/sync/push', 'server_error');

  await phone.syncAll();

  expect(selectRecords(phone.database, 'photos')).toEqual([]);
});

it('pulls a page again when it could not be saved', async () => {
  const warnSpy = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  onTestFinished(() => warnSpy.mockRestore());
  const newJob = await scheduleTestJob(organisation);
  phone.database.run(
    sql`create trigger fail_insert before insert on jobs begin select raise(abort, 'full'); end`,
  );
  await phone.syncAll();
  expect(findJob(newJob.id)).toBeNull();
  phone.database.run(sql`drop trigger fail_insert`);

  await phone.syncAll();

  expect(findJob(newJob.id)).not.toBeNull();
});

describe('a change of teams or role', () => {
  it('brings the jobs that a new team had before the last sync', async () => {
    const { engineer, team } = organisation;
    await updateUser(organisation, engineer, { teamIds: [] });
    const teamJob = await scheduleTestJob(organisation, { assigneeTeamId: team.id });
    await phone.syncAll();
    expect(findJob(teamJob.id)).toBeNull();

    await updateUser(organisation, engineer, { teamIds: [team.id] });
    await phone.syncAll();

    expect(findJob(teamJob.id)).not.toBeNull();
  });

  it('prunes the jobs of a former team', async () => {
    await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });
    await phone.syncAll();

    await updateUser(organisation, organisation.engineer, { teamIds: [] });
    await phone.syncAll();

    expect(selectRecords(phone.database, 'jobs')).toMatchObject([{ id: job.id }]);
  });

  it.each(['jobs', 'schedules'])('prunes the %s of a former supervisor', async (table) => {
    phone = await signInOnPhone(createTestPhone(server), organisation.supervisor);

    await updateUser(organisation, organisation.supervisor, { role: 'engineer' });
    await phone.syncAll();

    expect(selectRecords(phone.database, table)).toEqual([]);
  });
});

describe('a job that leaves the scope', () => {
  it('is pruned with its answers when it is reassigned', async () => {
    await startJob(phone.context, job.id);
    answerStep(phone, job, { value: 'pass' });
    await reassignToTeammate();

    await phone.syncAll();

    expect(findJob()).toBeNull();
    expect(selectRecords(phone.database, 'step_answers')).toEqual([]);
  });

  it('is pruned when it is deleted', async () => {
    await organisation.supervisor.pushAcceptedItems([createDeleteItem('jobs', { id: job.id })]);

    await phone.syncAll();

    expect(findJob()).toBeNull();
  });

  it('is unlisted, but kept until its photo is uploaded', async () => {
    await startJob(phone.context, job.id);
    await photographStep(phone, job);
    await reassignToTeammate();
    phone.network.failEveryRequest('/photos', 'timeout');
    await phone.syncAll();
    expect(selectJobSummaries(phone.database)).toEqual([]);
    expect(findJob()).not.toBeNull();

    phone.network.clearFaults();
    await phone.syncEngine.uploadPhotos();
    await phone.syncAll();

    expect(findJob()).toBeNull();
  });

  it('is kept until its rejected work is discarded', async () => {
    await completeJob(phone, job);
    await reassignToTeammate();
    await organisation.teammate.pushAcceptedItems(createCompletionItems(job));
    await phone.syncAll();
    expect(findJob()).not.toBeNull();

    discardFailedWork(phone.context, selectWorkGroups(phone.database)[0]);
    await phone.syncAll();

    expect(findJob()).toBeNull();
  });
});

describe('an approved job', () => {
  beforeEach(async () => {
    await organisation.engineer.pushAcceptedItems(createCompletionItems(job));
    await organisation.supervisor.pushAcceptedItems(createApprovalItems(job));
  });

  it("is pruned from its assignee's phone after 100 days", async () => {
    for (const [dayCount, isExpected] of [
      [50, true],
      [50, true],
      [1, false],
    ]) {
      server.clock.advanceTime(dayCount * DAY_MS);

      await phone.syncAll();

      expect(findJob() !== null).toBe(isExpected);
    }
  });

  it("is pruned from a supervisor's phone after 7 days", async () => {
    phone = await signInOnPhone(createTestPhone(server), organisation.supervisor);
    server.clock.advanceTime(8 * DAY_MS);

    await phone.syncAll();

    expect(findJob()).toBeNull();
  });

  it('is kept after 7 days by a supervisor who owns its open action', async () => {
    const { supervisor } = organisation;
    await supervisor.pushAcceptedItems([createActionItem(job, { ownerUserId: supervisor.userId })]);
    phone = await signInOnPhone(createTestPhone(server), supervisor);
    server.clock.advanceTime(8 * DAY_MS);

    await phone.syncAll();

    expect(findJob()).not.toBeNull();
  });

  it('is kept by a phone whose clock is a year fast', async () => {
    const fastClock = { now: () => new Date('2028-03-10T09:00:00.000Z') };

    phone = await signInOnPhone(createTestPhone(server, fastClock), organisation.engineer);

    expect(findJob()).not.toBeNull();
  });
});

it('prunes an action 100 days after its closure', async () => {
  const { engineer } = organisation;
  const actionItem = createActionItem(job, { ownerUserId: engineer.userId });
  await engineer.pushAcceptedItems([actionItem, createClosureItem(actionItem)]);

  for (const expectedActionCount of [1, 0]) {
    server.clock.advanceTime(51 * DAY_MS);

    await phone.syncAll();

    expect(selectRecords(phone.database, 'remedial_actions')).toHaveLength(expectedActionCount);
  }
});
