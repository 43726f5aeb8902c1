import {
  createActionItem,
  createCompletionItems,
  createDeleteItem,
  createReturnItem,
  createStartItem,
  createTestOrganisation,
  createUpsertItem,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import pg from 'pg';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { pendingSends } from '../../src/database/schema';
import { retryFailedSends, retryInterruptedSends } from '../../src/notifications/attemptSends';
import { startTestServer } from '../support/testServer';

const NAMES = { siteName: 'Riverside Court', taskTypeName: 'Water check' };

const server = await startTestServer();
let organisation, admin, supervisor, engineer, teammate;

/** Returns the sends recorded since the previous call. */
function takeSends() {
  return server.pushGateway.sends.splice(0);
}

async function scheduleAnnouncedJob(overrides) {
  const job = await scheduleTestJob(organisation, overrides);
  takeSends();
  return job;
}

function createReassignItem(job, client) {
  return createUpsertItem('jobs', { id: job.id, due: job.due, assigneeUserId: client.userId });
}

function deactivateUser(client) {
  const row = {
    id: client.userId,
    displayName: 'Former engineer',
    role: 'engineer',
    teamIds: [organisation.team.id],
    active: false,
  };
  return admin.pushAcceptedItems([createUpsertItem('users', row)]);
}

beforeEach(async () => {
  server.clock.setTime(TEST_NOW);
  organisation = await createTestOrganisation(server);
  ({ admin, supervisor, engineer, teammate } = organisation);
  takeSends();
});

afterEach(async () => {
  vi.restoreAllMocks();
  await server.database.delete(pendingSends);
});

describe('job_assigned', () => {
  it('sends one message for a schedule, naming its earliest job', async () => {
    const job = await scheduleTestJob(organisation, { rule: 'weekly', until: '2027-03-31' });

    expect(takeSends()).toEqual([
      {
        userId: engineer.userId,
        kind: 'job_assigned',
        payload: { jobId: job.id, jobCount: 4, ...NAMES },
      },
    ]);
  });

  it('goes to every member of a team', async () => {
    await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });

    const recipientIds = takeSends().map(({ userId }) => userId);
    expect(recipientIds.sort()).toEqual([engineer.userId, teammate.userId].sort());
  });

  it('skips an inactive team member', async () => {
    await deactivateUser(teammate);

    await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });

    expect(takeSends()).toMatchObject([{ userId: engineer.userId }]);
  });

  it('goes to the new assignee of a job', async () => {
    const job = await scheduleAnnouncedJob();

    await supervisor.pushAcceptedItems([createReassignItem(job, teammate)]);

    expect(takeSends()).toEqual([
      {
        userId: teammate.userId,
        kind: 'job_assigned',
        payload: { jobId: job.id, jobCount: 1, ...NAMES },
      },
    ]);
  });

  it('goes once to the new assignee of a schedule', async () => {
    const { schedule } = await scheduleAnnouncedJob({ rule: 'daily', until: '2027-03-14' });

    await supervisor.pushAcceptedItems([
      createUpsertItem('schedules', { ...schedule, assigneeUserId: teammate.userId }),
    ]);

    expect(takeSends()).toMatchObject([{ userId: teammate.userId, payload: { jobCount: 5 } }]);
  });

  it('covers the jobs that a schedule edit restores', async () => {
    const { schedule } = await scheduleAnnouncedJob({ rule: 'daily', until: '2027-03-14' });
    await supervisor.pushAcceptedItems([
      createUpsertItem('schedules', { ...schedule, until: '2027-03-12' }),
    ]);

    await supervisor.pushAcceptedItems([createUpsertItem('schedules', schedule)]);

    expect(takeSends()).toMatchObject([{ payload: { jobCount: 2 } }]);
  });

  it('is not sent when only the due time moves', async () => {
    const job = await scheduleAnnouncedJob();

    await supervisor.pushAcceptedItems([
      createReassignItem({ ...job, due: '2027-03-11T14:00:00.000Z' }, engineer),
    ]);

    expect(takeSends()).toEqual([]);
  });

  it('is not sent for an assignment that the same push reverses', async () => {
    const job = await scheduleAnnouncedJob();

    await supervisor.pushAcceptedItems([
      createReassignItem(job, teammate),
      createReassignItem(job, engineer),
    ]);

    expect(takeSends()).toEqual([]);
  });

  it('is not sent when Start restores a deleted job', async () => {
    const job = await scheduleAnnouncedJob();
    await supervisor.pushAcceptedItems([createDeleteItem('jobs', { id: job.id })]);

    await engineer.pushAcceptedItems([createStartItem(job)]);

    expect(takeSends()).toEqual([]);
  });

  it('is sent once when a push is repeated', async () => {
    const item = createReassignItem(await scheduleAnnouncedJob(), teammate);

    await supervisor.pushAcceptedItems([item]);
    await supervisor.pushAcceptedItems([item]);

    expect(takeSends()).toHaveLength(1);
  });

  it('is not sent for a rejected item', async () => {
    const job = await scheduleAnnouncedJob();

    await engineer.pushItems([createReassignItem(job, teammate)]);

    expect(takeSends()).toEqual([]);
  });
});

describe('job_returned', () => {
  let job;

  beforeEach(async () => {
    job = await scheduleAnnouncedJob();
    await engineer.pushAcceptedItems(createCompletionItems(job));
    await supervisor.pushAcceptedItems([
      createReturnItem(job, { returnReason: 'Photo is blurred' }),
    ]);
  });

  it('goes to the assignee with the reason', () => {
    expect(takeSends()).toEqual([
      {
        userId: engineer.userId,
        kind: 'job_returned',
        payload: { jobId: job.id, returnReason: 'Photo is blurred', ...NAMES },
      },
    ]);
  });

  it('is not repeated when the returned job is reassigned', async () => {
    takeSends();

    await supervisor.pushAcceptedItems([createReassignItem(job, teammate)]);

    expect(takeSends()).toMatchObject([{ userId: teammate.userId, kind: 'job_assigned' }]);
  });
});

describe('action_assigned', () => {
  let job;

  beforeEach(async () => {
    job = await scheduleAnnouncedJob();
  });

  it('goes to an owner other than the author', async () => {
    const item = createActionItem(job, { ownerUserId: teammate.userId, description: 'Refit lid' });

    await engineer.pushAcceptedItems([item]);

    expect(takeSends()).toEqual([
      {
        userId: teammate.userId,
        kind: 'action_assigned',
        payload: { jobId: job.id, actionId: item.row.id, description: 'Refit lid', ...NAMES },
      },
    ]);
  });

  it('is not sent to an author who owns the action', async () => {
    await engineer.pushAcceptedItems([createActionItem(job, { ownerUserId: engineer.userId })]);

    expect(takeSends()).toEqual([]);
  });

  it('goes to the new owner that a supervisor chooses', async () => {
    const item = createActionItem(job, { ownerUserId: engineer.userId });
    await engineer.pushAcceptedItems([item]);

    await supervisor.pushAcceptedItems([
      createActionItem(job, { id: item.row.id, ownerUserId: teammate.userId }),
    ]);

    expect(takeSends()).toMatchObject([{ userId: teammate.userId, kind: 'action_assigned' }]);
  });

  it('is not sent when only the due date changes', async () => {
    const item = createActionItem(job, { ownerUserId: engineer.userId });
    await engineer.pushAcceptedItems([item]);

    await supervisor.pushAcceptedItems([createActionItem(job, { ...item.row, due: '2027-04-01' })]);

    expect(takeSends()).toEqual([]);
  });
});

describe('queries inside the transaction', () => {
  async function countTransactionQueries(job, actionCount, owner) {
    const items = Array.from({ length: actionCount }, () =>
      createActionItem(job, { ownerUserId: owner.userId }),
    );
    const query = vi.spyOn(pg.Client.prototype, 'query');
    await engineer.pushAcceptedItems(items);
    const statements = query.mock.calls.map(([config]) => config.text ?? config);
    query.mockRestore();
    return statements.indexOf('commit') - statements.indexOf('begin');
  }

  it.each([1, 40])('are four more for %i sends than for none', async (sendCount) => {
    const job = await scheduleAnnouncedJob();
    const baselineCount = await countTransactionQueries(job, sendCount, engineer);

    expect(await countTransactionQueries(job, sendCount, teammate)).toBe(baselineCount + 4);
  });
});

describe('a failing gateway', () => {
  function failNextSend() {
    vi.spyOn(server.pushGateway, 'send').mockRejectedValueOnce(new Error('Gateway unavailable'));
  }

  it('does not fail the write', async () => {
    failNextSend();

    const job = await scheduleTestJob(organisation);

    expect((await engineer.pullRows()).jobs).toMatchObject([{ id: job.id }]);
  });

  it('does not stop the sends to other recipients', async () => {
    failNextSend();

    await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });

    expect(takeSends()).toHaveLength(1);
  });

  it('leaves its error on the pending send', async () => {
    failNextSend();

    await scheduleTestJob(organisation);

    expect(await server.database.select().from(pendingSends)).toMatchObject([
      { failureCount: 1, lastError: 'Error: Gateway unavailable' },
    ]);
  });

  it('is retried once when two servers run the daily job', async () => {
    failNextSend();
    const job = await scheduleTestJob(organisation);

    await Promise.all([
      retryFailedSends(server.dependencies),
      retryFailedSends(server.dependencies),
    ]);
    await retryFailedSends(server.dependencies);

    expect(takeSends()).toMatchObject([{ userId: engineer.userId, payload: { jobId: job.id } }]);
  });

  it('is not retried for a user who was deactivated meanwhile', async () => {
    failNextSend();
    await scheduleTestJob(organisation);
    await deactivateUser(engineer);

    await retryFailedSends(server.dependencies);

    expect(takeSends()).toEqual([]);
  });
});

describe('a send that never finishes', () => {
  it('lets the push succeed, and is retried only once its claim expires', async () => {
    vi.spyOn(server.pushGateway, 'send').mockReturnValueOnce(new Promise(() => undefined));
    await scheduleTestJob(organisation);

    server.clock.advanceTime(9 * 60_000);
    await retryInterruptedSends(server.dependencies);
    expect(takeSends()).toEqual([]);

    server.clock.advanceTime(2 * 60_000);
    await retryInterruptedSends(server.dependencies);
    expect(takeSends()).toMatchObject([{ kind: 'job_assigned' }]);
  });
});
