import {
  createDeleteItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { act, screen } from 'expo-router/testing-library';
import { enterText, openMenuItem, pressButton } from '../support/interactions';
import { renderSignedInApp } from '../support/renderApp';
import { simulateFullStorage } from '../support/startedJob';

const server = new InMemoryServer();
let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

function renderAsAdmin(url) {
  return renderSignedInApp(server, organisation.admin, url);
}

async function openTaskType(steps) {
  await organisation.admin.pushAcceptedItems([
    createUpsertItem('task_types', createTaskTypeRow({ steps })),
  ]);
  const phone = await renderAsAdmin('/setup/task-types');
  await pressButton(/^Water check/);
  return phone;
}

describe('Setup access', () => {
  it.each(['/setup', '/setup/users/new', '/setup/task-types/new/steps/new'])(
    'closes the deep link %s to a supervisor',
    async (url) => {
      await renderSignedInApp(server, organisation.supervisor, url);

      expect(screen.getByText('This screen is for administrators')).toBeOnTheScreen();
    },
  );
});

describe('a Setup form', () => {
  async function typeNewTeam(name) {
    const phone = await renderAsAdmin('/setup/teams');
    await pressButton('Add team');
    await enterText('Team name', name);
    return phone;
  }

  it('returns to the updated list after a save, without a confirmation', async () => {
    const phone = await typeNewTeam('Fire team');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Fire team/ })).toBeOnTheScreen();
    expect(phone.adapters.requestConfirmation).not.toHaveBeenCalled();
  });

  it('shows a duplicate name as a field error', async () => {
    await typeNewTeam(' water TEAM ');

    await pressButton('Save');

    expect(screen.getByText('Another team has this name')).toBeOnTheScreen();
  });

  it('points to an invalid field from the footer until it is corrected', async () => {
    await typeNewTeam(' ');

    await pressButton('Save');
    expect(screen.getByText('Check the marked fields.')).toBeOnTheScreen();

    await enterText('Team name', 'Fire team');
    expect(screen.queryByText('Check the marked fields.')).not.toBeOnTheScreen();
  });

  it('keeps the typed text when a save fails', async () => {
    simulateFullStorage(await typeNewTeam('Fire team'));

    await pressButton('Save');

    expect(screen.getByText(/not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Fire team');
  });

  it('stays open when discarding is declined', async () => {
    const phone = await typeNewTeam('Fire team');
    phone.adapters.requestConfirmation.mockResolvedValue(false);

    await pressButton('Go back');

    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Fire team');
  });

  it('names the dependants of a site before archiving it', async () => {
    await scheduleTestJob(organisation);
    const phone = await renderAsAdmin(`/setup/sites/${organisation.site.id}`);
    phone.adapters.requestConfirmation.mockResolvedValue(false);

    await pressButton('Archive site');

    expect(phone.adapters.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({
        message: expect.stringContaining('Water check at Riverside Court'),
      }),
    );
    expect((await organisation.admin.pullRows()).sites).toMatchObject([{ archivedAt: null }]);
  });
});

describe('the task type editor', () => {
  const freezerStep = { prompt: 'Freezer', answerKind: 'number', min: 0, max: 18 };

  it('names a minimum above the maximum', async () => {
    await openTaskType([freezerStep]);
    await pressButton(/^1\. Freezer/);
    await enterText('Minimum (optional)', '18,5');

    await pressButton('Done');

    expect(screen.getByText('The minimum is above the maximum')).toBeOnTheScreen();
  });

  it('enters a negative limit with the sign button', async () => {
    await openTaskType([freezerStep]);
    await pressButton(/^1\. Freezer/);
    await enterText('Minimum (optional)', '21,5');

    await pressButton('Change the sign of Minimum (optional)');
    await pressButton('Done');

    expect(screen.getByText('Number · -21.5 to 18 · Required')).toBeOnTheScreen();
  });

  it('keeps a reordered step when discarding is declined', async () => {
    const phone = await openTaskType([{ prompt: 'Lid' }, { prompt: 'Flow' }]);
    phone.adapters.requestConfirmation.mockResolvedValue(false);
    await pressButton('Move step 2 up');

    await pressButton('Go back');

    expect(screen.getByText('1. Flow')).toBeOnTheScreen();
  });

  it('makes no version when a step is opened and left unchanged', async () => {
    await openTaskType([freezerStep]);
    await pressButton(/^1\. Freezer/);
    await pressButton('Done');

    await pressButton('Save');

    expect(screen.getByText('Version 1')).toBeOnTheScreen();
  });

  it('finds one of 500 steps by search', async () => {
    await openTaskType(
      Array.from({ length: 500 }, (_step, index) => ({ prompt: `Lamp ${index + 1}` })),
    );

    await enterText('Search this list', 'lamp 437');

    expect(screen.getByText('437. Lamp 437')).toBeOnTheScreen();
  });
});

describe('the empty risk level list', () => {
  it('adds the standard five in one tap', async () => {
    await organisation.admin.pushAcceptedItems(
      organisation.riskLevels.map(({ id }) => createDeleteItem('risk_levels', { id })),
    );
    await renderAsAdmin('/setup/risk-levels');

    await pressButton('Use the standard five');

    expect(screen.getAllByText(/^Score \d$/)).toHaveLength(5);
  });
});

describe('Change password', () => {
  it('clears a typed password when another section is opened', async () => {
    await renderSignedInApp(server, organisation.engineer, '/change-password');
    await enterText('Current password', 'typed-password');

    await openMenuItem('My Jobs');
    await openMenuItem('Change password');

    expect(screen.getByLabelText('Current password')).toHaveDisplayValue('');
  });

  it('asks for a connection while offline', async () => {
    const phone = await renderSignedInApp(server, organisation.engineer, '/change-password');

    act(() => phone.network.setConnected(false));

    expect(screen.getByText('Connect to change your password')).toBeOnTheScreen();
  });
});
