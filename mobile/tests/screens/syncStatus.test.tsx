import {
  createCompletionItems,
  createTestOrganisation,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { screen } from 'expo-router/testing-library';
import { startJob } from '@/services/jobs/startJob';
import { openMenuItem, pressButton } from '../support/interactions';
import { answerStep, photographStep, signOffJob } from '../support/phoneOperations';
import { createScreenTestPhone, renderApp } from '../support/renderApp';
import { signInOnPhone } from '../support/testPhone';

const DAY_MS = 24 * 60 * 60_000;

const server = new InMemoryServer();
let organisation;
let job;
let phone;

beforeEach(async () => {
  server.clock.setTime(new Date().toISOString());
  organisation = await createTestOrganisation(server);
  job = await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });
  phone = await signInOnPhone(createScreenTestPhone(server), organisation.engineer);
});

async function recordFiveChangesAndPhoto() {
  await startJob(phone.context, job.id);
  answerStep(phone, job, { value: 'na', note: 'Room was locked' });
  await photographStep(phone, job);
  await signOffJob(phone, job);
}

function renderSyncStatus() {
  return renderApp(phone, '/sync-status');
}

describe('with nothing to send', () => {
  it('shows the time of the last sync', async () => {
    await renderSyncStatus();

    expect(screen.getByText('All synced')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced today, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it("warns that the phone's clock is three days fast", async () => {
    server.clock.advanceTime(-3 * DAY_MS);

    await renderSyncStatus();

    expect(screen.getByText(/It was 3 days fast at the last sync/)).toBeOnTheScreen();
  });
});

describe('with pending work', () => {
  beforeEach(recordFiveChangesAndPhoto);

  it('lists it under its site with the last error', async () => {
    phone.network.failEveryRequest('/photos', 'timeout');

    await renderSyncStatus();

    expect(screen.getByRole('heading', { name: 'Riverside Court' })).toBeOnTheScreen();
    expect(screen.getByText('1 photo')).toBeOnTheScreen();
    expect(screen.getByText(/The connection is too slow/)).toBeOnTheScreen();
  });

  it('says only once that the server is unreachable', async () => {
    phone.network.setConnected(false);

    await renderSyncStatus();

    expect(screen.getAllByText(/Can't reach the server/)).toHaveLength(1);
  });

  it('shows the progress of a push', async () => {
    phone.network.interceptNextRequest('/sync/push', () => new Promise(() => undefined));

    await renderSyncStatus();

    expect(screen.getByRole('progressbar', { name: '0 of 5 changes sent' })).toBeOnTheScreen();
  });

  it('sends it on Retry', async () => {
    phone.network.failNextRequest('/sync/push', 'server_error');
    await renderSyncStatus();

    await pressButton('Retry');

    expect(screen.getByText('All synced')).toBeOnTheScreen();
  });

  it('says how much is unsynced before signing out', async () => {
    phone.network.setConnected(false);
    await renderSyncStatus();

    await openMenuItem('Sign out');

    expect(phone.adapters.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Sign out with 6 unsynced changes?' }),
    );
  });

  it('returns to sign-in on a 401', async () => {
    phone.network.failNextRequest('/sync/push', 'unauthenticated');

    await renderSyncStatus();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('with rejected work', () => {
  beforeEach(async () => {
    await recordFiveChangesAndPhoto();
    await organisation.teammate.pushAcceptedItems(createCompletionItems(job));
    await renderSyncStatus();
  });

  it('names the site and the reason', () => {
    expect(screen.getByRole('heading', { name: 'Riverside Court' })).toBeOnTheScreen();
    expect(screen.getByText(/already submitted or reviewed by someone else/)).toBeOnTheScreen();
  });

  it('shows the note, the photo and the signature', () => {
    expect(screen.getByText('Note: Room was locked')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'View photo 1 of 1' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Signature of Erin Vaughan')).toBeOnTheScreen();
  });

  it('shows the remaining changes on request', async () => {
    await pressButton('Show 1 more change');

    expect(screen.getByText('Submitted the job')).toBeOnTheScreen();
  });

  it('removes it when Discard is confirmed', async () => {
    await pressButton('Discard');

    expect(screen.getByText('All synced')).toBeOnTheScreen();
  });

  it('keeps it when Discard is cancelled', async () => {
    phone.adapters.requestConfirmation.mockResolvedValue(false);

    await pressButton('Discard');

    expect(screen.getByText('Note: Room was locked')).toBeOnTheScreen();
  });
});
