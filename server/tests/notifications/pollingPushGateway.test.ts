import { randomUUID } from 'node:crypto';
import { createTestOrganisation, scheduleTestJob } from '@fieldvouch/fakes';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { pushMessages, pushRegistrations } from '../../src/database/schema';
import { PollingPushGateway } from '../../src/notifications/PollingPushGateway';
import { deleteExpiredRows } from '../../src/worker/deleteExpiredRows';
import { startTestServer } from '../support/testServer';

const DAY_MS = 24 * 60 * 60_000;
const PAYLOAD = { jobId: randomUUID(), siteName: 'Tŷ Gwernlas, "Annexe"', taskTypeName: 'Water' };

const server = await startTestServer(({ database, clock }) => ({
  pushGateway: new PollingPushGateway(database, clock),
}));
let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

it("delivers a message in its recipient's pull alone", async () => {
  const job = await scheduleTestJob(organisation);

  expect((await organisation.engineer.pullRows()).push_messages).toMatchObject([
    { kind: 'job_assigned', payload: { jobId: job.id } },
  ]);
  expect((await organisation.teammate.pullRows()).push_messages).toEqual([]);
});

it('delivers a message that is the only change since the cursor', async () => {
  const { engineer } = organisation;
  const { cursor } = await engineer.pullPage();

  await server.pushGateway.send(engineer.userId, 'job_overdue', PAYLOAD);

  const { rows } = await engineer.pullPage(cursor);
  expect(rows.push_messages).toMatchObject([{ kind: 'job_overdue', payload: PAYLOAD }]);
});

it('rejects a send to an unknown user', async () => {
  await expect(server.pushGateway.send(randomUUID(), 'job_overdue', PAYLOAD)).rejects.toThrow(
    'Push recipient not found',
  );
});

it('moves an installation to the user who registered it last', async () => {
  const token = randomUUID();

  await organisation.engineer.sendRequest('POST', '/push/register', { token });
  await organisation.teammate.sendRequest('POST', '/push/register', { token });

  const registrations = await server.database.select().from(pushRegistrations);
  expect(registrations).toMatchObject([{ token, userId: organisation.teammate.userId }]);
});

it.each([
  [6, 1],
  [8, 0],
])('after %i days the daily job leaves %i stored messages', async (dayCount, expectedCount) => {
  const { userId } = organisation.engineer;
  await server.pushGateway.send(userId, 'job_overdue', PAYLOAD);
  server.clock.advanceTime(dayCount * DAY_MS);

  await deleteExpiredRows(server.dependencies);

  expect(await server.database.$count(pushMessages, eq(pushMessages.userId, userId))).toBe(
    expectedCount,
  );
});
