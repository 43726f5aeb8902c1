import { InMemoryServer, setUpSubmittedJob } from '@fieldvouch/fakes';
import { act, screen } from 'expo-router/testing-library';
import { openMenuItem, pressButton, pressControl } from '../support/interactions';
import { chooseOption } from '../support/nativePickers';
import { advanceTime, renderApp, renderSignedInApp } from '../support/renderApp';

const ON_TIME_FIGURE = 'Done on time: 100%, 1 of 1 done or due';
const server = new InMemoryServer();
let setup;
let phone;
let activityEntries;

function createReport(job) {
  return {
    generatedAt: new Date('2020-03-10T09:30').toISOString(),
    organisation: { name: 'Test organisation', timeZone: 'Europe/London' },
    filters: { from: '2020-03-01', to: '2020-03-31' },
    filterNames: { site: null, team: null, taskType: null },
    metrics: {
      jobCount: 1,
      onTimeJobCount: 1,
      lateJobCount: 0,
      onTimePercentage: 100,
      overdueJobCount: 0,
      scoredJobCount: 1,
      averageScore: 100,
      openActionCount: 0,
      openActionsByRisk: [],
    },
    jobs: [
      {
        id: job.id,
        siteName: 'Riverside Court',
        customerName: 'Avon Housing',
        taskTypeName: 'Water check',
        assigneeName: 'Erin Vaughan',
        due: '2020-03-09T14:00:00.000Z',
        dueWallTime: '2020-03-09 14:00',
        signedWallTime: '2020-03-09 13:00',
        status: 'submitted',
        isOverdue: false,
        timeliness: 'on_time',
        score: 100,
        openActionCount: 0,
        certificateNumber: null,
      },
    ],
  };
}

function createApprovalEntry({ job, supervisor }) {
  const event = {
    id: 'event-1',
    entity: 'jobs',
    entityId: job.id,
    jobId: job.id,
    action: 'approved',
    userId: supervisor.userId,
    at: job.due,
    recordedAt: null,
    lat: null,
    lng: null,
    detail: {},
  };
  return { event, siteName: 'Riverside Court', taskTypeName: 'Water check' };
}

/** The in-memory server computes no reports, so this answers those two routes with fixtures. */
async function handleRequest(request) {
  if (request.url.startsWith('/reports?')) return { status: 200, body: createReport(setup.job) };
  if (request.url === '/reports/activity') {
    return { status: 200, body: { entries: activityEntries } };
  }
  return server.handleRequest(request);
}

/** The query cache notifies its observers from a timer. */
function waitForQueries() {
  return advanceTime(100);
}

function listReportUrls() {
  return phone.network.requests.map(({ url }) => url).filter((url) => url.startsWith('/reports'));
}

beforeEach(async () => {
  activityEntries = [];
  setup = await setUpSubmittedJob(server);
  phone = await renderSignedInApp({ handleRequest }, setup.supervisor, '/reports');
  await waitForQueries();
});

it('opens the review of a matching job', async () => {
  await pressButton(/Riverside Court/);

  expect(screen).toHavePathname(`/review/${setup.job.id}`);
});

it('requests the report of a chosen site', async () => {
  await pressButton(/Filters/);

  await chooseOption('Site', 'Riverside Court');

  expect(listReportUrls().at(-1)).toContain(`siteId=${setup.site.id}`);
});

it('opens the share sheet with the CSV', async () => {
  await pressButton('Export CSV');

  expect(phone.shares).toMatchObject([{ name: 'report-2020-03-01-to-2020-03-31.csv' }]);
});

it('disables both exports while offline', async () => {
  act(() => phone.network.setConnected(false));

  expect(screen.getByText('Connect to export')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

it('shows the last loaded figures with their time after an offline restart', async () => {
  screen.unmount();
  phone.network.setConnected(false);

  await renderApp(phone, '/reports');
  await waitForQueries();

  expect(screen.getByText('Figures from Tue 10 Mar 2020, 09:30')).toBeOnTheScreen();
  expect(screen.getByLabelText(ON_TIME_FIGURE)).toBeOnTheScreen();
});

it('shows new activity while the screen is open', async () => {
  await pressControl('radio', 'Recent activity');
  activityEntries = [createApprovalEntry(setup)];

  await advanceTime(15_000);

  expect(screen.getByText('Approved the job')).toBeOnTheScreen();
});

it('stops polling when another screen is opened', async () => {
  await openMenuItem('My Jobs');
  const requestCount = listReportUrls().length;

  await advanceTime(30_000);

  expect(listReportUrls()).toHaveLength(requestCount);
});
