import {
  createTestOrganisation,
  InMemoryServer,
  scheduleTestJob,
  TEST_PASSWORD,
} from '@fieldvouch/fakes';
import { screen } from 'expo-router/testing-library';
import { enterText, openMenuItem, pressButton } from '../support/interactions';
import { createScreenTestPhone, renderApp, renderSignedInApp } from '../support/renderApp';

const server = new InMemoryServer();
let organisation;
let phone;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  phone = createScreenTestPhone(server);
});

async function submitCredentials(email) {
  await pressButton('Sign in');
  await enterText('Email', email);
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it('accepts an email with capitals and stray spaces', async () => {
    await renderApp(phone);

    await submitCredentials(` ${organisation.engineer.email.toUpperCase()} `);

    expect(await screen.findByText('No jobs assigned')).toBeOnTheScreen();
  });

  it('tells an unknown account to ask for access', async () => {
    await renderApp(phone);

    await submitCredentials('unknown@example.com');

    expect(screen.getByText('Ask your administrator for access')).toBeOnTheScreen();
  });

  it('reports an unreachable server', async () => {
    phone.network.setConnected(false);
    await renderApp(phone);

    await submitCredentials(organisation.engineer.email);

    expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  });

  it('signs in on Retry once the server is reachable', async () => {
    phone.network.failNextRequest('/auth/signin', 'timeout');
    await renderApp(phone);
    await submitCredentials(organisation.engineer.email);

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'My Jobs' })).toBeOnTheScreen();
  });

  it('opens straight into My Jobs with no network after a restart', async () => {
    await scheduleTestJob(organisation);
    const signedInPhone = await renderSignedInApp(server, organisation.engineer);
    screen.unmount();
    signedInPhone.network.setConnected(false);

    await renderApp(signedInPhone);

    expect(screen.getByText('Riverside Court')).toBeOnTheScreen();
  });

  it('returns to sign-in on sign-out', async () => {
    await renderSignedInApp(server, organisation.engineer);

    await openMenuItem('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('drawer menu', () => {
  it.each([
    ['engineer', []],
    ['supervisor', ['Schedule', 'Review Queue', 'Reports']],
    ['admin', ['Schedule', 'Review Queue', 'Reports', 'Setup']],
  ])('shows the restricted sections of the %s role', async (role, expectedNames) => {
    await renderSignedInApp(server, organisation[role]);

    await pressButton('Open menu');

    const shownNames = ['Schedule', 'Review Queue', 'Reports', 'Setup'].filter((name) =>
      screen.queryByRole('menuitem', { name }),
    );
    expect(shownNames).toEqual(expectedNames);
  });
});
