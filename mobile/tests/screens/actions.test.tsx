import { randomUUID } from 'node:crypto';
import {
  createActionItem,
  createAnswerItem,
  createDeleteItem,
  createStartItem,
  createTestOrganisation,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { pressButtonTwice } from '../support/doubleTap';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { takePhoto } from '../support/jobScreens';
import { advanceTime, renderApp, renderSignedInApp } from '../support/renderApp';

const server = new InMemoryServer();
let organisation;
let engineer;
let job;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ engineer } = organisation);
  job = await scheduleTestJob(organisation);
});

async function openRoute(url) {
  act(() => router.push(url));
  await advanceTime();
}

async function chooseDueDate(date) {
  fireEvent(screen.getByLabelText('Due date'), 'change', new Date(`${date}T12:00`));
  await advanceTime();
}

async function syncAndPullRows() {
  await advanceTime(30_000);
  return organisation.supervisor.pullRows();
}

describe('action prompt for a step', () => {
  async function renderPrompt() {
    await engineer.pushAcceptedItems([
      createStartItem(job),
      createAnswerItem(job, job.steps[0], { value: 'fail' }),
    ]);
    const phone = await renderSignedInApp(server, engineer, '/actions');
    await openRoute(`/jobs/${job.id}/raise-action?stepId=${job.steps[0].id}`);
    return phone;
  }

  it('acceptance check 6 (Action due date): a score-5 action is open and due tomorrow', async () => {
    await renderPrompt();

    await pressControl('radio', 'Critical');
    await pressButton('Create action');

    expect(screen.getByRole('radio', { name: 'Open (1)' })).toBeChecked();
    expect(screen.getByRole('button', { name: /The tank lid is on/ })).toHaveTextContent(
      /Due tomorrow/,
    );
  });

  it('asks for a risk when the step has none', async () => {
    await renderPrompt();

    await pressButton('Create action');

    expect(screen.getAllByText('Choose a risk')[0]).toBeOnTheScreen();
  });

  it('makes the action due in 7 days in an organisation with no risk levels', async () => {
    await organisation.admin.pushAcceptedItems(
      organisation.riskLevels.map((riskLevel) => createDeleteItem('risk_levels', riskLevel)),
    );
    await renderPrompt();

    await pressButton('Create action');

    expect((await syncAndPullRows()).remedial_actions).toMatchObject([
      { riskLevelId: null, due: '2027-03-17' },
    ]);
  });

  it('keeps a chosen due date when the risk changes', async () => {
    await renderPrompt();
    await chooseDueDate('2027-03-10');

    await pressControl('radio', 'High');

    expect(screen.getByText('Due today')).toBeOnTheScreen();
  });

  it('takes the due date from a risk that is chosen the day after the prompt opened', async () => {
    await renderPrompt();
    jest.setSystemTime(new Date('2027-03-11T09:00:00.000Z'));
    await advanceTime(30_000);

    await pressControl('radio', 'Critical');

    expect(screen.getByText('Due tomorrow')).toBeOnTheScreen();
  });

  it('creates one action on a double tap', async () => {
    await renderPrompt();
    await pressControl('radio', 'Low');

    await pressButtonTwice('Create action');

    expect(screen.getByRole('radio', { name: 'Open (1)' })).toBeOnTheScreen();
  });

  it('saves a "no action" note instead of an action', async () => {
    await renderPrompt();

    await pressControl('radio', 'No action');
    await enterText('Why is no action needed?', 'Refitted it');
    await pressButton('Save note');

    expect(await syncAndPullRows()).toMatchObject({
      step_answers: [{ noActionNote: 'Refitted it' }],
      remedial_actions: [],
    });
  });

  it('keeps the photo of a started action when the user declines to replace it with a note', async () => {
    const phone = await renderPrompt();
    phone.adapters.requestConfirmation.mockResolvedValue(false);
    await takePhoto();
    await pressControl('radio', 'No action');
    await enterText('Why is no action needed?', 'Refitted it');

    await pressButton('Save note');
    await pressControl('radio', 'New action');

    expect(screen.getByRole('button', { name: 'View photo 1 of 1' })).toBeOnTheScreen();
  });

  it('refers to the open action of an earlier visit on "Already raised"', async () => {
    const earlierJob = await scheduleTestJob(organisation, { taskType: job.taskType });
    await engineer.pushAcceptedItems([
      createActionItem(earlierJob, {
        ownerUserId: engineer.userId,
        stepKey: job.steps[0].stepKey,
        description: 'Refit the lid',
      }),
    ]);
    await renderPrompt();

    await pressButton('Already raised');

    expect((await syncAndPullRows()).step_answers).toMatchObject([
      { noActionNote: 'Already raised on 10 Mar 2027: Refit the lid' },
    ]);
  });
});

describe('unfinished hazard report', () => {
  let phone;

  async function restartOnPrompt() {
    screen.unmount();
    await renderApp(phone, `/jobs/${job.id}/raise-action`);
  }

  beforeEach(async () => {
    phone = await renderSignedInApp(server, engineer, `/jobs/${job.id}/raise-action`);
    await enterText('Description', 'Loose handrail');
    await takePhoto();
  });

  it('stays open when the user goes back and chooses to keep editing', async () => {
    phone.adapters.requestConfirmation.mockResolvedValue(false);

    await pressButton('Go back');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Loose handrail');
  });

  it('stays open with an error when storage rejects the save', async () => {
    phone.database.run('pragma query_only = true');

    await pressControl('radio', 'High');
    await pressButton('Create action');

    expect(screen.getByText(/^This was not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Loose handrail');
  });

  it('can be finished with its text and photo after a restart', async () => {
    await restartOnPrompt();

    await pressControl('radio', 'High');
    await pressButton('Create action');

    const rows = await syncAndPullRows();
    expect(rows.remedial_actions).toMatchObject([{ description: 'Loose handrail' }]);
    expect(rows.photos[0].remotePath).not.toBeNull();
  });

  it('is not restored after the user discards it', async () => {
    await pressButton('Go back');

    await restartOnPrompt();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  it('is not restored after the action is created', async () => {
    await pressControl('radio', 'High');
    await pressButton('Create action');

    await restartOnPrompt();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });
});

describe('action detail', () => {
  let actionUrl;

  beforeEach(async () => {
    const actionItem = createActionItem(job, { ownerUserId: engineer.userId });
    await engineer.pushAcceptedItems([actionItem]);
    actionUrl = `/actions/${actionItem.row.id}`;
  });

  async function renderCloseFormWithNote() {
    const phone = await renderSignedInApp(server, engineer, actionUrl);
    await pressButton('Close action');
    await enterText('What was done?', 'Refitted the lid');
    return phone;
  }

  it('closes the action offline with a note and a photo', async () => {
    const phone = await renderCloseFormWithNote();
    act(() => phone.network.setConnected(false));
    await takePhoto();

    await pressButton('Close action');

    expect(screen.getByText(/^Closed by Erin Vaughan, 10 Mar 2027/)).toBeOnTheScreen();
  });

  it('requires a photo while the camera is available', async () => {
    await renderCloseFormWithNote();

    await pressButton('Close action');

    expect(screen.getAllByText('Add a photo of the finished work')[0]).toBeOnTheScreen();
  });

  it('waives the photo when the camera is denied', async () => {
    const phone = await renderCloseFormWithNote();
    phone.adapters.camera.answer = 'denied';
    await pressButton('Add photo');

    await pressButton('Close action');

    expect(screen.getByText('Closed without a photo')).toBeOnTheScreen();
  });

  it('closes once and goes back one screen on a double tap', async () => {
    await renderCloseFormWithNote();
    await takePhoto();

    await pressButtonTwice('Close action');
    await advanceTime(30_000);

    expect(screen).toHavePathname(actionUrl);
    expect(screen.getByRole('button', { name: 'Online, all synced' })).toBeOnTheScreen();
  });

  it('offers no Close button to an engineer who is not the owner', async () => {
    await renderSignedInApp(server, organisation.teammate, actionUrl);

    expect(
      screen.getByText('Erin Vaughan or a supervisor can close this action.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close action' })).toBeNull();
  });

  it('shows the due date that a supervisor chooses', async () => {
    await renderSignedInApp(server, organisation.supervisor, actionUrl);

    await pressButton('Change owner or due date');
    await chooseDueDate('2027-04-01');
    await pressButton('Save');

    expect(screen.getByText('Due 1 Apr 2027')).toBeOnTheScreen();
  });

  it('explains that an unknown action is not on the phone', async () => {
    await renderSignedInApp(server, engineer, `/actions/${randomUUID()}`);

    expect(screen.getByText('This action is not on this phone')).toBeOnTheScreen();
  });
});
