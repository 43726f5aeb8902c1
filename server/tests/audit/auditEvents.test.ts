import {
  createAnswerItem,
  createCompletionItems,
  createStartItem,
  setUpScheduledJob,
  setUpStartedJob,
  setUpSubmittedJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function fetchAuditEvents(client, job) {
  return (await client.sendRequest('GET', `/jobs/${job.id}/audit-events`)).body.auditEvents;
}

it('records each change to a job once, in order, however often it is pushed', async () => {
  const { engineer, supervisor, job } = await setUpScheduledJob(server);
  const items = createCompletionItems(job);

  await Promise.all([engineer.pushAcceptedItems(items), engineer.pushAcceptedItems(items)]);

  const events = await fetchAuditEvents(supervisor, job);
  expect(events.map(({ entity, action }) => `${entity} ${action}`)).toEqual([
    'jobs created',
    'jobs started',
    'step_answers created',
    'signatures created',
    'jobs submitted',
  ]);
});

it('records the user, both times and the coordinates', async () => {
  const { engineer, job } = await setUpScheduledJob(server);
  const stamp = { recordedAt: '2027-03-13T09:00:00.000Z', lat: 51.45, lng: -2.58 };

  await engineer.pushAcceptedItems([{ ...createStartItem(job), ...stamp }]);

  const events = await fetchAuditEvents(engineer, job);
  expect(events.at(-1)).toMatchObject({ ...stamp, userId: engineer.userId, at: TEST_NOW });
});

it('keeps the value that an answer replaced', async () => {
  const { engineer, job } = await setUpStartedJob(server);

  await engineer.pushAcceptedItems(
    ['fail', 'pass'].map((value) => createAnswerItem(job, job.steps[0], { value })),
  );

  const events = await fetchAuditEvents(engineer, job);
  expect(events.at(-1).detail).toMatchObject({
    previous: { value: 'fail' },
    row: { value: 'pass' },
  });
});

it('records a repeated conflict once, with the rejected row', async () => {
  const { engineer, supervisor, job } = await setUpSubmittedJob(server);
  const item = createAnswerItem(job, job.steps[0], { value: 'fail' });

  await engineer.pushItems([item]);
  await engineer.pushItems([item, item]);

  const events = await fetchAuditEvents(supervisor, job);
  expect(events.filter(({ action }) => action === 'conflict')).toMatchObject([
    { detail: { row: { value: 'fail' } } },
  ]);
});

it.each([
  "update audit_events set action = 'forged'",
  'delete from audit_events',
  'truncate audit_events',
])('rejects the statement "%s"', async (statement) => {
  await setUpScheduledJob(server);

  await expect(server.database.$client.query(statement)).rejects.toThrow('append-only');
});
