import {
  createJobEditItem,
  createSiteRow,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  setUpScheduledJob,
  setUpStartedJob,
} from '@fieldvouch/fakes';
import { act, screen } from 'expo-router/testing-library';
import { DateTimeInput } from '@/adapters/DateTimeInput';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { chooseDateTime, chooseOption } from '../support/nativePickers';
import { advanceTime, createScreenTestPhone, renderApp } from '../support/renderApp';
import { signInOnPhone } from '../support/testPhone';

const SYNC_INTERVAL_MS = 15 * 60_000;
const server = new InMemoryServer();

async function renderWithNativePickers(client, initialUrl) {
  const phone = await signInOnPhone(createScreenTestPhone(server), client);
  phone.adapters.DateTimeInput = DateTimeInput;
  await renderApp(phone, initialUrl);
  return phone;
}

describe('new schedule', () => {
  let organisation;
  let phone;

  beforeEach(async () => {
    organisation = await createTestOrganisation(server);
    await organisation.admin.pushAcceptedItems([
      createUpsertItem('task_types', createTaskTypeRow()),
    ]);
    phone = await renderWithNativePickers(organisation.supervisor, '/schedules/new');
  });

  async function chooseRequiredOptions(siteLabel = 'Riverside Court') {
    await chooseOption('Site', siteLabel);
    await chooseOption('Task type', 'Water check');
    await chooseOption('Assign to', 'Water team (team of 2)');
  }

  it('saves the values of the native choice, date and time pickers', async () => {
    await chooseRequiredOptions();
    await chooseDateTime('Start date', '2027-04-05T00:00');
    await chooseDateTime('Start time', '2027-03-10T08:30');
    await chooseOption('Repeat', 'Every N days');
    await enterText('Days between visits', '10');
    await pressControl('switch', 'Set an end date');
    await chooseDateTime('End date', '2027-04-30T00:00');

    await pressButton('Save');

    expect((await organisation.supervisor.pullRows()).schedules).toMatchObject([
      {
        siteId: organisation.site.id,
        assigneeTeamId: organisation.team.id,
        start: '2027-04-05T07:30:00.000Z',
        rule: 'every_n',
        n: 10,
        until: '2027-04-30',
      },
    ]);
  });

  it('tells two sites with one name apart by their customers', async () => {
    const site = createSiteRow({ name: 'Riverside Court', customerName: 'Usk Homes' });
    await organisation.admin.pushAcceptedItems([createUpsertItem('sites', site)]);
    await advanceTime(SYNC_INTERVAL_MS);
    await chooseRequiredOptions('Riverside Court (Usk Homes)');

    await pressButton('Save');

    expect((await organisation.supervisor.pullRows()).schedules).toMatchObject([
      { siteId: site.id },
    ]);
  });

  it('names each missing choice', async () => {
    await pressButton('Save');

    expect(screen.getByText('Choose a site')).toBeOnTheScreen();
    expect(screen.getByText('Choose a task type')).toBeOnTheScreen();
    expect(screen.getByText('Choose an engineer or a team')).toBeOnTheScreen();
  });

  it('reports an end before the start until the start is corrected', async () => {
    await chooseOption('Repeat', 'Weekly');
    await pressControl('switch', 'Set an end date');
    await chooseDateTime('End date', '2027-03-20T00:00');
    await chooseDateTime('Start date', '2027-03-22T00:00');

    await pressButton('Save');
    expect(screen.getByText('The end date is before the start date')).toBeOnTheScreen();

    await chooseDateTime('Start date', '2027-03-15T00:00');
    expect(screen.queryByText('The end date is before the start date')).not.toBeOnTheScreen();
  });

  it('says that jobs appear after sync when saved offline, then lists them', async () => {
    await chooseRequiredOptions();
    act(() => phone.network.setConnected(false));

    await pressButton('Save');
    expect(screen.getByText('Saved on this phone. Its jobs appear after sync.')).toBeOnTheScreen();

    act(() => phone.network.setConnected(true));
    await advanceTime();
    expect(screen.getByText('Due tomorrow, 09:00')).toBeOnTheScreen();
  });

  it('stays open when the user declines to discard edits', async () => {
    phone.adapters.requestConfirmation.mockResolvedValue(false);
    await chooseOption('Site', 'Riverside Court');

    await pressButton('Go back');

    expect(screen).toHavePathname('/schedules/new');
  });
});

it('says what is missing when the organisation has no task type', async () => {
  const { supervisor } = await createTestOrganisation(server);

  await renderWithNativePickers(supervisor, '/schedules/new');

  expect(screen.getByText('No task types yet')).toBeOnTheScreen();
});

describe('existing schedule', () => {
  beforeEach(async () => {
    const { supervisor } = await setUpScheduledJob(server);
    await renderWithNativePickers(supervisor, '/schedules');
    await pressButton(/Riverside Court/);
  });

  it('lists its job at the new time after an edit', async () => {
    await pressButton('Edit schedule');
    await chooseDateTime('Start time', '2027-03-10T16:15');

    await pressButton('Save');

    expect(screen.getByText('Due today, 16:15')).toBeOnTheScreen();
  });

  it('leaves the list when it is deleted', async () => {
    await pressButton('Delete');

    expect(screen.getByText('No schedules')).toBeOnTheScreen();
  });

  it('lists a job with its new date and assignee', async () => {
    await pressButton(/Due today, 14:00/);
    await chooseDateTime('Due date', '2027-03-15T00:00');
    await chooseOption('Assign to', 'Tom Reilly');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Due Mon 15 Mar, 14:00/ })).toHaveTextContent(
      /Tom Reilly/,
    );
  });

  it('omits a deleted job', async () => {
    await pressButton(/Due today, 14:00/);

    await pressButton('Delete job');

    expect(screen.getByText('Schedule details')).toBeOnTheScreen();
    expect(screen.queryByText('Due today, 14:00')).not.toBeOnTheScreen();
  });
});

it('keeps a reassignment that was pulled while the job was being moved', async () => {
  const { admin, supervisor, teammate, job } = await setUpScheduledJob(server);
  await renderWithNativePickers(supervisor, `/schedules/jobs/${job.id}`);
  await chooseDateTime('Due date', '2027-03-15T00:00');
  await admin.pushAcceptedItems([createJobEditItem(job, { assigneeUserId: teammate.userId })]);
  await advanceTime(SYNC_INTERVAL_MS);

  await pressButton('Save');

  expect((await supervisor.pullRows()).jobs).toMatchObject([
    { due: '2027-03-15T14:00:00.000Z', assigneeUserId: teammate.userId },
  ]);
});

it('leads from a one-off schedule to its started job, which an edit would not change', async () => {
  const { supervisor, job } = await setUpStartedJob(server);
  await renderWithNativePickers(supervisor, `/schedules/${job.scheduleId}/edit`);

  await pressButton('Move or reassign it');

  expect(screen).toHavePathname(`/schedules/jobs/${job.id}`);
});

it('does not offer to delete a started job', async () => {
  const { supervisor, job } = await setUpStartedJob(server);

  await renderWithNativePickers(supervisor, `/schedules/jobs/${job.id}`);

  expect(screen.getByText('In progress')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete job' })).not.toBeOnTheScreen();
});

it.each(['/schedules', '/schedules/new', '/schedules/:scheduleId/edit', '/schedules/jobs/:jobId'])(
  'closes the link %s to an engineer',
  async (path) => {
    const { engineer, job } = await setUpScheduledJob(server);

    await renderWithNativePickers(
      engineer,
      path.replace(':scheduleId', job.scheduleId).replace(':jobId', job.id),
    );

    expect(screen.getByText('This screen is for supervisors')).toBeOnTheScreen();
  },
);
