import {
  createAnswerItem,
  createCompletionItems,
  createReturnItem,
  createTaskTypeRow,
  createTestOrganisation,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { act, screen } from 'expo-router/testing-library';
import { findJobDetails } from '@/database/queries/jobs';
import { saveRecords } from '@/database/records';
import { doubleTapButton, pressGuardedButton } from '../support/doubleTap';
import { enterText, openMenuItem, pressButton, pressControl } from '../support/interactions';
import { takePhoto } from '../support/jobScreens';
import {
  advanceTime,
  createScreenTestPhone,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';
import { answerStep } from '../support/phoneOperations';
import { startTestJob } from '../support/startedJob';

const SYNC_INTERVAL_MS = 15 * 60_000;

const server = new InMemoryServer();
let organisation;
let phone;
let job;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

function expectBadge(name) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

function getJobStatus() {
  return findJobDetails(phone.database, job.id).job.status;
}

async function setConnected(isConnected) {
  act(() => phone.network.setConnected(isConnected));
  await advanceTime();
}

async function signAndSubmit() {
  await pressButton('Draw signature');
  await pressGuardedButton('Submit');
}

it('acceptance check 4 (Offline job): a job signed offline reaches the Review Queue on reconnect', async () => {
  const steps = [{ answerKind: 'number', min: 60, unit: '°C' }, {}, { answerKind: 'photo' }];
  job = await scheduleTestJob(organisation, { taskType: createTaskTypeRow({ steps }) });
  phone = await renderSignedInApp(server, organisation.engineer);
  await setConnected(false);

  await pressButton(/Riverside Court/);
  await pressButton('Start');
  await enterText('Reading', '54');
  await pressGuardedButton('Next');
  await pressControl('radio', 'Critical');
  await pressButton('Create action');
  await pressGuardedButton('Next');
  await pressControl('radio', 'Pass');
  await pressGuardedButton('Next');
  await takePhoto();
  await pressGuardedButton('Finish');
  await signAndSubmit();
  expectText('Saved on this phone');
  expectText('Phone the office now');
  expectBadge('Offline, 10 unsynced changes');

  screen.unmount();
  await renderApp(phone);
  expectBadge('Offline, 10 unsynced changes');

  await setConnected(true);
  expectBadge('Online, all synced');
  expect(await organisation.supervisor.pullRows()).toMatchObject({
    jobs: [{ status: 'submitted', score: 50 }],
    photos: [{ remotePath: expect.any(String) }],
    remedial_actions: [{ status: 'open' }],
  });

  screen.unmount();
  await renderSignedInApp(server, organisation.supervisor);
  await openMenuItem(/Review Queue/);
  expectText('Riverside Court');
});

describe('My Jobs', () => {
  it('moves a job to Overdue as its due time passes', async () => {
    await scheduleTestJob(organisation, { start: new Date(Date.now() + 120_000).toISOString() });
    await renderSignedInApp(server, organisation.engineer);
    expectText('Today (1)');

    await advanceTime(180_000);

    expectText('Overdue (1)');
  });

  it('searches by task type', async () => {
    await scheduleTestJob(organisation, { taskType: createTaskTypeRow({ name: 'Water check' }) });
    await scheduleTestJob(organisation, { taskType: createTaskTypeRow({ name: 'Fire doors' }) });
    await renderSignedInApp(server, organisation.engineer);

    await enterText('Search by site or task type', ' FIRE ');

    expectText('Fire doors');
    expect(screen.queryByText('Water check')).toBeNull();
  });
});

describe('Job Detail', () => {
  it('starts the job once for a double tap on Start', async () => {
    job = await scheduleTestJob(organisation);
    phone = await renderSignedInApp(server, organisation.engineer, `/jobs/${job.id}`);
    await setConnected(false);

    await doubleTapButton('Start');

    expectBadge('Offline, 1 unsynced change');
  });

  it('leaves the job scheduled when the user declines to skip an earlier one', async () => {
    job = await scheduleTestJob(organisation);
    phone = await renderSignedInApp(server, organisation.engineer, `/jobs/${job.id}`);
    saveRecords(phone.database, 'jobs', [
      { ...job, id: 'earlier-job', due: '2027-03-03T14:00:00.000Z' },
    ]);
    phone.adapters.requestConfirmation.mockResolvedValue(false);

    await pressButton('Start');

    expect(getJobStatus()).toBe('scheduled');
  });

  it('reopens a returned job on the overview, with the reason', async () => {
    job = await scheduleTestJob(organisation);
    await organisation.engineer.pushAcceptedItems(createCompletionItems(job));
    await organisation.supervisor.pushAcceptedItems([
      createReturnItem(job, { returnReason: 'Check the lid again' }),
    ]);
    await renderSignedInApp(server, organisation.engineer, `/jobs/${job.id}`);

    await pressButton('Reopen');

    expect(screen.getByRole('heading', { name: 'All steps' })).toBeOnTheScreen();
    expectText('Check the lid again');
  });

  it('shows the answers of a submitted job', async () => {
    const taskType = createTaskTypeRow({ steps: [{ answerKind: 'number', unit: '°C' }] });
    job = await scheduleTestJob(organisation, { taskType });
    await organisation.engineer.pushAcceptedItems(createCompletionItems(job, ['58']));

    await renderSignedInApp(server, organisation.engineer, `/jobs/${job.id}`);

    expectText('58 °C');
  });

  it('offers no Start to a user who is not the assignee', async () => {
    job = await scheduleTestJob(organisation);

    await renderSignedInApp(server, organisation.supervisor, `/jobs/${job.id}`);

    expectText(/you can read it but not change it/);
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it('says when the job is gone', async () => {
    await renderSignedInApp(server, organisation.engineer, '/jobs/unknown-job');

    expectText('This job is no longer on this phone');
  });
});

describe('Sign-off', () => {
  async function openSignOff(value) {
    ({ phone, job } = await startTestJob(organisation, createScreenTestPhone(server), [
      { prompt: 'The tank lid is on' },
    ]));
    answerStep(phone, job, { value });
    await renderApp(phone, `/jobs/${job.id}/sign-off`);
  }

  function changeAnswerAsTeammate() {
    return organisation.teammate.pushAcceptedItems([
      createAnswerItem(job, job.steps[0], { value: 'na' }),
    ]);
  }

  it('acceptance check 7 (Required steps): blocks Submit and names the missing step', async () => {
    await openSignOff('');

    await signAndSubmit();

    expectText('Answer “The tank lid is on” before you submit.');
    expect(getJobStatus()).toBe('in_progress');
  });

  it('submits after the missing step is answered through its link', async () => {
    await openSignOff('');

    await pressControl('link', /The tank lid is on/);
    await pressControl('radio', 'Pass');
    await pressGuardedButton('Return to Sign-off');
    await signAndSubmit();

    expect(getJobStatus()).toBe('submitted');
  });

  it.each([
    ['an empty pad', []],
    ['a stroke too short to draw', ['Draw nothing']],
    ['a cleared signature', ['Draw signature', 'Clear signature']],
  ])('blocks Submit with %s and says why', async (_description, buttonNames) => {
    await openSignOff('pass');

    for (const name of buttonNames) await pressButton(name);
    await pressGuardedButton('Submit');

    expectText(/Sign before you submit/);
    expect(getJobStatus()).toBe('in_progress');
  });

  it('queues one signature and one transition for a double tap on Submit', async () => {
    await openSignOff('pass');
    await setConnected(false);
    await pressButton('Draw signature');

    await doubleTapButton('Submit');

    expectBadge('Offline, 2 unsynced changes');
  });

  it('acceptance check 8 (Location denied): saves the job with the "No location" flag', async () => {
    await openSignOff('pass');
    phone.adapters.location.status = 'denied';

    await signAndSubmit();

    expectText('No location');
    expect(findJobDetails(phone.database, job.id).job.noLocation).toBe(true);
  });

  it("discards the signature when a teammate's edit is pulled", async () => {
    await openSignOff('pass');
    await pressButton('Draw signature');
    await changeAnswerAsTeammate();
    await advanceTime(SYNC_INTERVAL_MS);

    await pressGuardedButton('Submit');

    expectText('This job has changed');
    expect(getJobStatus()).toBe('in_progress');
  });

  it("asks for a new signature when a teammate's edit reached the server first", async () => {
    await openSignOff('pass');
    await changeAnswerAsTeammate();

    await signAndSubmit();

    expect(await screen.findByText('Check this job and sign again')).toBeOnTheScreen();
  });

  it('keeps the receipt open when the second tap on Submit lands on Done', async () => {
    await openSignOff('pass');
    await signAndSubmit();

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Job submitted' })).toBeOnTheScreen();
  });

  it('keeps the signature across a visit to Sync status', async () => {
    await openSignOff('pass');
    await pressButton('Draw signature');

    await pressButton('Online, all synced');
    await pressButton('Go back');
    await pressGuardedButton('Submit');

    expect(getJobStatus()).toBe('submitted');
  });

  it('returns to My Jobs from the receipt', async () => {
    await openSignOff('pass');
    await signAndSubmit();

    await pressGuardedButton('Done');

    expect(screen.getByRole('heading', { name: 'My Jobs' })).toBeOnTheScreen();
  });
});
