import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { createTestOrganisation, setUpScheduledJob, TEST_NOW } from '@fieldvouch/fakes';
import { afterEach, describe, expect, it } from 'vitest';
import {
  copyJob,
  fetchReport,
  MARCH,
  readReportPages,
  requestReportPdf,
  setUpMarchJobs,
} from '../support/reports';
import { startTestServer } from '../support/testServer';

const HOUR_MS = 60 * 60_000;
const server = await startTestServer();

afterEach(() => server.clock.setTime(TEST_NOW));

describe('report PDF', () => {
  it('states the metrics of the JSON report', async () => {
    const organisation = await setUpMarchJobs(server);
    const { metrics } = await fetchReport(organisation);

    const [page] = await readReportPages(organisation);

    expect(page).toContain(`Done on time ${Math.round(metrics.onTimePercentage)}% 1 of 3`);
    expect(page).toContain(`Overdue jobs ${metrics.overdueJobCount} of ${metrics.jobCount} jobs`);
    expect(page).toContain(`Open actions ${metrics.openActionCount} `);
    expect(page).toContain(`Average score ${metrics.averageScore}%`);
    expect(page).toContain('Critical 1 High 0 Medium 1 Low 0 Very low 0');
  });

  it("lists the jobs in order of due time, in the organisation's time zone", async () => {
    const [page] = await readReportPages(await setUpMarchJobs(server));

    expect(page).toContain(
      [
        '2 Mar 2027, 10:00 Riverside Court Water check Erin Vaughan Published On time 100% 0',
        '4 Mar 2027, 10:00 Riverside Court Water check Erin Vaughan Submitted Late 50% 2',
        '8 Mar 2027, 10:00 Riverside Court Water check Erin Vaughan Scheduled Overdue Late 0',
        '30 Mar 2027, 11:00 Riverside Court Water check Water team Scheduled Not yet due 0',
      ].join(' '),
    );
  });

  it('applies and names the filters', async () => {
    const organisation = await setUpMarchJobs(server);

    const [page] = await readReportPages(organisation, {
      ...MARCH,
      siteId: organisation.site.id,
      teamId: organisation.team.id,
    });

    expect(page).toContain('1 Mar 2027 to 31 Mar 2027');
    expect(page).toContain('Riverside Court (Avon Housing) · Water team · All task types');
    expect(page).not.toContain('Erin Vaughan');
  });

  it('says so when no job matches', async () => {
    const [page] = await readReportPages(await createTestOrganisation(server));

    expect(page).toContain('No jobs match these filters.');
  });

  it('continues a long list on numbered pages, each with the header row', async () => {
    const setup = await setUpScheduledJob(server);
    await copyJob(server, setup.job, 44);

    const pages = await readReportPages(setup);

    expect(pages.join(' ').match(/Riverside Court/g)).toHaveLength(45);
    expect(pages).toHaveLength(3);
    expect(pages[2]).toContain('Page 3');
    expect(pages[2]).toContain('Site and task type');
  });
});

describe('report files', () => {
  async function setUpReportFile() {
    const organisation = await createTestOrganisation(server);
    const { body } = await requestReportPdf(organisation.supervisor);
    return { ...organisation, pdfPath: body.pdfPath };
  }

  it('answers 401 without a token', async () => {
    const { pdfPath } = await setUpReportFile();

    expect((await server.handleRequest({ method: 'GET', url: pdfPath })).status).toBe(401);
  });

  it('answers 403 to an engineer', async () => {
    const { engineer, pdfPath } = await setUpReportFile();

    expect((await engineer.sendRequest('GET', pdfPath)).status).toBe(403);
  });

  it("answers 404 to another organisation's supervisor", async () => {
    const { pdfPath } = await setUpReportFile();
    const { supervisor } = await createTestOrganisation(server);

    expect((await supervisor.sendRequest('GET', pdfPath)).status).toBe(404);
  });

  it('answers 404 after an hour', async () => {
    const { supervisor, pdfPath } = await setUpReportFile();

    server.clock.advanceTime(HOUR_MS);

    expect((await supervisor.sendRequest('GET', pdfPath)).status).toBe(404);
  });

  it.each([
    [HOUR_MS - 1, 1],
    [HOUR_MS, 0],
  ])('after any export %d ms later, keeps %d of one stored file', async (ageMs, expectedCount) => {
    const { orgId } = await setUpReportFile();
    server.clock.advanceTime(ageMs);

    await setUpReportFile();

    const fileNames = await readdir(path.join(server.storageDirectory, orgId, 'reports'));
    expect(fileNames).toHaveLength(expectedCount);
  });
});
