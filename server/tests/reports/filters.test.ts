import { MAX_REPORT_JOB_COUNT } from '@fieldvouch/domain';
import {
  createDeleteItem,
  createSiteRow,
  createTestOrganisation,
  createUpsertItem,
  scheduleTestJob,
  setUpScheduledJob,
} from '@fieldvouch/fakes';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { organisations } from '../../src/database/schema';
import { copyJob, fetchReport, MARCH, requestReport, requestReportPdf } from '../support/reports';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function shiftInstant(instant, offsetMs) {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}

async function listJobIds(organisation, filters) {
  const { jobs } = await fetchReport(organisation, { ...MARCH, ...filters });
  return jobs.map((job) => job.id);
}

describe('report date range', () => {
  it.each([
    ['Europe/London', '2027-02-01', '2027-02-28', '2027-02-01T00:00Z', '2027-03-01T00:00Z'],
    // The clocks go forward on 28 March and back on 31 October.
    ['Europe/London', '2027-03-01', '2027-03-31', '2027-03-01T00:00Z', '2027-03-31T23:00Z'],
    ['Europe/London', '2027-03-28', '2027-03-28', '2027-03-28T00:00Z', '2027-03-28T23:00Z'],
    ['Europe/London', '2027-10-31', '2027-10-31', '2027-10-30T23:00Z', '2027-11-01T00:00Z'],
    ['Pacific/Auckland', '2027-01-01', '2027-01-31', '2026-12-31T11:00Z', '2027-01-31T11:00Z'],
    // Chile skipped the midnight that began 8 September, and repeated the last hour of 6 April.
    ['America/Santiago', '2024-09-08', '2024-09-08', '2024-09-08T04:00Z', '2024-09-09T03:00Z'],
    ['America/Santiago', '2024-04-06', '2024-04-06', '2024-04-06T03:00Z', '2024-04-07T04:00Z'],
  ])(
    'in %s, %s to %s runs from %s until just before %s',
    async (timeZone, from, to, start, end) => {
      const organisation = await createTestOrganisation(server);
      await server.database
        .update(organisations)
        .set({ timeZone })
        .where(eq(organisations.id, organisation.orgId));
      await scheduleTestJob(organisation, { start: shiftInstant(start, -1) });
      const firstJob = await scheduleTestJob(organisation, { start: shiftInstant(start, 0) });
      const lastJob = await scheduleTestJob(organisation, { start: shiftInstant(end, -1) });
      await scheduleTestJob(organisation, { start: shiftInstant(end, 0) });

      expect(await listJobIds(organisation, { from, to })).toEqual([firstJob.id, lastJob.id]);
    },
  );
});

describe('report filters', () => {
  it('selects the jobs of one site', async () => {
    const setup = await setUpScheduledJob(server);
    const site = createSiteRow({ name: 'Kingsmead House' });
    await setup.admin.pushAcceptedItems([createUpsertItem('sites', site)]);
    const job = await scheduleTestJob(setup, { siteId: site.id });

    expect(await listJobIds(setup, { siteId: site.id })).toEqual([job.id]);
  });

  it('selects the jobs assigned to a team, and not those assigned to a member', async () => {
    const setup = await setUpScheduledJob(server);
    const job = await scheduleTestJob(setup, { assigneeTeamId: setup.team.id });

    expect(await listJobIds(setup, { teamId: setup.team.id })).toEqual([job.id]);
  });

  it('selects the jobs of one task type', async () => {
    const setup = await setUpScheduledJob(server);
    const job = await scheduleTestJob(setup);

    expect(await listJobIds(setup, { taskTypeId: job.taskTypeId })).toEqual([job.id]);
  });

  it('requires a job to match every filter', async () => {
    const setup = await setUpScheduledJob(server);
    await scheduleTestJob(setup, { assigneeTeamId: setup.team.id });
    const filters = { teamId: setup.team.id, taskTypeId: setup.job.taskTypeId };

    expect(await listJobIds(setup, filters)).toEqual([]);
  });

  it('omits a deleted job', async () => {
    const setup = await setUpScheduledJob(server);
    await setup.supervisor.pushAcceptedItems([createDeleteItem('jobs', { id: setup.job.id })]);

    expect(await listJobIds(setup)).toEqual([]);
  });

  it("omits another organisation's jobs", async () => {
    await setUpScheduledJob(server);
    const setup = await setUpScheduledJob(server);

    expect(await listJobIds(setup)).toEqual([setup.job.id]);
  });
});

describe.each([
  ['GET /reports', requestReport],
  ['POST /reports/pdf', requestReportPdf],
])('refusals of %s', (_route, sendFilters) => {
  it.each([
    [{ from: '2027-03-02', to: '2027-03-01' }, 'on or after the From date'],
    [{ from: '2027-02-30', to: '2027-03-01' }, '/from'],
    [{ from: '2027-03-01' }, '/to'],
    [{ ...MARCH, siteId: 'Riverside Court' }, '/siteId'],
  ])('answers 400 to %j, naming the cause', async (filters, expectedText) => {
    const { supervisor } = await createTestOrganisation(server);

    expect(await sendFilters(supervisor, filters)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(expectedText) },
    });
  });

  it('answers 403 to an engineer', async () => {
    const { engineer } = await createTestOrganisation(server);

    expect((await sendFilters(engineer)).status).toBe(403);
  });

  it("answers 404 to another organisation's site", async () => {
    const { site } = await createTestOrganisation(server);
    const { supervisor } = await createTestOrganisation(server);

    expect((await sendFilters(supervisor, { ...MARCH, siteId: site.id })).status).toBe(404);
  });

  it('answers 413 when one job too many matches', async () => {
    const { supervisor, job } = await setUpScheduledJob(server);
    await copyJob(server, job, MAX_REPORT_JOB_COUNT);

    expect(await sendFilters(supervisor)).toMatchObject({
      status: 413,
      body: { message: 'Filters match too many jobs: jobCount=20001, limit=20000' },
    });
  });
});
