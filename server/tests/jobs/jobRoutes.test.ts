import {
  createActionItem,
  createApprovalItems,
  createClosureItem,
  createTestOrganisation,
  setUpSubmittedJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

it('returns a job that has left the pull scope, with its rows and actions', async () => {
  const { engineer, supervisor, job } = await setUpSubmittedJob(server);
  await supervisor.pushAcceptedItems([
    createActionItem(job, { ownerUserId: engineer.userId }),
    ...createApprovalItems(job),
  ]);
  server.clock.advanceTime(30 * 24 * 60 * 60_000);

  const { body } = await supervisor.sendRequest('GET', `/jobs/${job.id}`);

  expect(body.rows).toMatchObject({
    jobs: [{ status: 'approved' }],
    step_answers: [{ value: 'pass' }],
    remedial_actions: [{ status: 'open' }],
  });
});

it('answers GET /jobs/:id with 403 to the assigned engineer', async () => {
  const { engineer, job } = await setUpSubmittedJob(server);

  expect((await engineer.sendRequest('GET', `/jobs/${job.id}`)).status).toBe(403);
});

it("lets an action's owner read a colleague's job only until the action is closed", async () => {
  const { engineer, teammate, job } = await setUpSubmittedJob(server);
  const actionItem = createActionItem(job, { ownerUserId: teammate.userId });
  const url = `/jobs/${job.id}/audit-events`;
  await engineer.pushAcceptedItems([actionItem]);
  expect((await teammate.sendRequest('GET', url)).status).toBe(200);

  await teammate.pushAcceptedItems([createClosureItem(actionItem)]);

  expect((await teammate.sendRequest('GET', url)).status).toBe(403);
});

describe('GET /jobs/unpublished', () => {
  it("lists the organisation's own approved job after it has left the pull scope", async () => {
    const { supervisor, job } = await setUpSubmittedJob(server);
    const other = await setUpSubmittedJob(server);
    await supervisor.pushAcceptedItems(createApprovalItems(job));
    await other.supervisor.pushAcceptedItems(createApprovalItems(other.job));
    server.clock.advanceTime(30 * 24 * 60 * 60_000);

    const { body } = await supervisor.sendRequest('GET', '/jobs/unpublished');

    expect(body.jobs).toMatchObject([{ id: job.id }]);
  });

  it('answers 403 to an engineer', async () => {
    const { engineer } = await createTestOrganisation(server);

    expect((await engineer.sendRequest('GET', '/jobs/unpublished')).status).toBe(403);
  });
});

describe.each(['/jobs/:id', '/jobs/:id/audit-events'])('GET %s', (route) => {
  async function getStatus(client, job) {
    return (await client.sendRequest('GET', route.replace(':id', job.id))).status;
  }

  it('answers 403 to an unassigned engineer', async () => {
    const { teammate, job } = await setUpSubmittedJob(server);

    expect(await getStatus(teammate, job)).toBe(403);
  });

  it('answers 404 to another organisation', async () => {
    const { job } = await setUpSubmittedJob(server);
    const { admin } = await createTestOrganisation(server);

    expect(await getStatus(admin, job)).toBe(404);
  });

  it('answers 400 to an id that is not a UUID', async () => {
    const { admin } = await createTestOrganisation(server);

    expect(await getStatus(admin, { id: '42' })).toBe(400);
  });
});
