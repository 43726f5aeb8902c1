import { DEMO_PORTAL_CUSTOMER } from '@fieldvouch/dev-server/demo/demoData';
import { DEMO_PASSWORD, DEMO_USERS } from '@fieldvouch/dev-server/demo/logins';
import { seedDemoOrganisation } from '@fieldvouch/dev-server/demo/seedDemoOrganisation';
import { TestClient } from '@fieldvouch/fakes';
import { findPortalUrl } from '@fieldvouch/server/portal/customers';
import { beforeAll, expect, it } from 'vitest';
import { fetchReport } from '../server/tests/support/reports';
import { startTestServer } from '../server/tests/support/testServer';

/** Just after midnight in London, two days after the clocks went forward. */
const SEED_TIME = '2027-03-29T23:05:00.000Z';
const HISTORY_RANGE = { from: '2027-01-01', to: '2027-03-29' };

const server = await startTestServer();
let orgId;
let supervisor;

beforeAll(async () => {
  server.clock.setTime(SEED_TIME);
  orgId = await seedDemoOrganisation(server.dependencies);
  const { email } = DEMO_USERS.supervisor;
  const { body } = await server.handleRequest({
    method: 'POST',
    url: '/auth/signin',
    body: { email, password: DEMO_PASSWORD },
  });
  supervisor = new TestClient(server, body.user.id, email, body.token);
});

it('has on-time, late and overdue jobs, and open actions', async () => {
  const { metrics } = await fetchReport({ supervisor }, HISTORY_RANGE);

  expect(metrics).toMatchObject({
    onTimeJobCount: 10,
    lateJobCount: 4,
    overdueJobCount: 1,
    openActionCount: 4,
  });
});

it('has jobs at each stage of the Review Queue', async () => {
  const { jobs } = await supervisor.pullRows();

  expect(jobs.map((job) => job.status)).toEqual(
    expect.arrayContaining(['submitted', 'approved', 'published']),
  );
});

it('has jobs due today', async () => {
  const { jobs } = await fetchReport({ supervisor }, { from: '2027-03-30', to: '2027-03-30' });

  expect(jobs.map((job) => job.dueWallTime)).toEqual(['2027-03-30 08:00', '2027-03-30 17:00']);
});

it('dates no activity in the future', async () => {
  const { body } = await supervisor.sendRequest('GET', '/reports/activity');

  const latestTime = Math.max(...body.entries.map(({ event }) => Date.parse(event.at)));
  expect(latestTime).toBeLessThanOrEqual(Date.parse(SEED_TIME));
});

it('lists certificates in the portal', async () => {
  const portalUrl = await findPortalUrl(server.dependencies, orgId, DEMO_PORTAL_CUSTOMER);

  const { body } = await server.handleRequest({ method: 'GET', url: new URL(portalUrl).pathname });

  expect(body.toString()).toContain('SEV-2027-0001');
});

it('is seeded only once', async () => {
  expect(await seedDemoOrganisation(server.dependencies)).toBe(orgId);
});
