import {
  createSiteRow,
  createTestOrganisation,
  createUpsertItem,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { getUserMessage } from '@/services/errorMessages';
import { fetchReport } from '@/services/reports/fetchReport';
import { shareReportCsv, shareReportPdf } from '@/services/reports/shareReport';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { readPdfPages } from '../server/tests/support/pdfText';
import { MARCH, setUpMarchJobs } from '../server/tests/support/reports';
import { startTestServer } from '../server/tests/support/testServer';

const HEADER_LINE =
  '\ufeffSite,Customer,Task type,Assigned to,Due (Europe/London),First signed off (Europe/London),Status,Timing,Overdue,Score,Open actions,Certificate';

const server = await startTestServer();

/** Returns the file that the supervisor's phone hands to the share sheet. */
async function exportCsv({ supervisor }) {
  const { context, shares } = await signInOnPhone(createTestPhone(server), supervisor);
  await shareReportCsv(context, await fetchReport(context, MARCH));
  return { ...shares[0], lines: shares[0].content.split('\r\n') };
}

async function exportCsvOfSite(name) {
  const organisation = await createTestOrganisation(server);
  const site = createSiteRow({ name });
  await organisation.admin.pushAcceptedItems([createUpsertItem('sites', site)]);
  await scheduleTestJob(organisation, { siteId: site.id });
  return exportCsv(organisation);
}

describe('CSV export', () => {
  it('acceptance check 11 (CSV export): a month with 3 jobs is shared as a header and 3 rows', async () => {
    const organisation = await createTestOrganisation(server);
    await scheduleTestJob(organisation, { start: '2027-03-15T09:00:00.000Z', rule: 'weekly' });

    expect(await exportCsv(organisation)).toMatchObject({
      name: 'report-2027-03-01-to-2027-03-31.csv',
      mimeType: 'text/csv',
      lines: [
        HEADER_LINE,
        expect.stringContaining('2027-03-15 09:00'),
        expect.stringContaining('2027-03-22 09:00'),
        expect.stringContaining('2027-03-29 09:00'),
      ],
    });
  });

  it('holds the values from which the metrics are computed', async () => {
    const { lines } = await exportCsv(await setUpMarchJobs(server));

    expect(lines.slice(1)).toEqual([
      'Riverside Court,Avon Housing,Water check,Erin Vaughan,2027-03-02 10:00,2027-03-02 09:40,Published,On time,No,100%,0,TEST-2027-0001',
      'Riverside Court,Avon Housing,Water check,Erin Vaughan,2027-03-04 10:00,2027-03-05 08:15,Submitted,Late,No,50%,2,',
      'Riverside Court,Avon Housing,Water check,Erin Vaughan,2027-03-08 10:00,,Scheduled,Late,Yes,,0,',
      'Riverside Court,Avon Housing,Water check,Water team,2027-03-30 11:00,,Scheduled,Not yet due,No,,0,',
    ]);
  });

  it('holds only the header when no job matches', async () => {
    const { lines } = await exportCsv(await createTestOrganisation(server));

    expect(lines).toEqual([HEADER_LINE]);
  });

  it('starts with the UTF-8 byte order mark that Excel needs', async () => {
    const { content } = await exportCsvOfSite('Tŷ Gwernlas');

    expect([...Buffer.from(content).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it.each([
    ['Tŷ Gwernlas, "Annexe"', '"Tŷ Gwernlas, ""Annexe"""'],
    ['=1+1', `"'=1+1"`],
    ['+1+1', `"'+1+1"`],
    ['-1+1', `"'-1+1"`],
    ['@SUM(1)', `"'@SUM(1)"`],
    ['=1+\n1', `"'=1+\n1"`],
  ])('writes the site name %j as text', async (siteName, expectedCell) => {
    const { lines } = await exportCsvOfSite(siteName);

    expect(lines[1].split(',Avon Housing')[0]).toBe(expectedCell);
  });
});

it('shares the PDF that the server made', async () => {
  const { supervisor } = await setUpMarchJobs(server);
  const { context, shares } = await signInOnPhone(createTestPhone(server), supervisor);

  await shareReportPdf(context, MARCH);

  const [page] = await readPdfPages(shares[0].content);
  expect(shares[0].name).toBe('report-2027-03-01-to-2027-03-31.pdf');
  expect(page).toContain('Done on time 33%');
});

it('explains a filter on a site that has not reached the server', async () => {
  const { supervisor } = await createTestOrganisation(server);
  const { context } = await signInOnPhone(createTestPhone(server), supervisor);
  const filters = { ...MARCH, siteId: createSiteRow().id };

  const message = await fetchReport(context, filters).catch(getUserMessage);

  expect(message).toContain('does not have this site');
});
