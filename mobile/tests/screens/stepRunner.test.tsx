import {
  createAnswerItem,
  createSignatureItem,
  createSubmitItem,
  createTestOrganisation,
  InMemoryServer,
} from '@fieldvouch/fakes';
import { fireEvent, screen } from 'expo-router/testing-library';
import { findJobDetails } from '@/database/queries/jobs';
import { selectPendingEntries } from '@/database/queries/outbox';
import { pressGuardedButton } from '../support/doubleTap';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { continueJob } from '../support/jobScreens';
import { advanceTime, createScreenTestPhone } from '../support/renderApp';
import { getOutcome, simulateFullStorage, startTestJob } from '../support/startedJob';

const mockRenderedRouteNames = new Set();

// renderRoleGuard wraps every screen, so a Profiler there reports any render inside that screen.
jest.mock('@/components/layout/roleGuard', () => {
  const { Profiler } = jest.requireActual('react');
  const { renderRoleGuard } = jest.requireActual('@/components/layout/roleGuard');
  return {
    renderRoleGuard: (props) => (
      <Profiler id={props.route.name} onRender={(name) => mockRenderedRouteNames.add(name)}>
        {renderRoleGuard(props)}
      </Profiler>
    ),
  };
});

const SYNC_INTERVAL_MS = 15 * 60_000;
const COLD_TAP_STEP = { answerKind: 'number', max: 19.9, unit: '°C' };
const HOT_TAP_STEP = { answerKind: 'number', min: 50, unit: '°C' };

const server = new InMemoryServer();
let organisation;
let phone;
let job;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

async function openRunner(steps) {
  ({ phone, job } = await startTestJob(organisation, createScreenTestPhone(server), steps));
  await continueJob(phone, job);
}

async function restartApp() {
  screen.unmount();
  await continueJob(phone, job);
}

async function passSteps(stepCount) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await pressControl('radio', 'Pass');
    await pressGuardedButton('Next');
  }
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

function getResults() {
  return findJobDetails(phone.database, job.id).outcomes.map(({ result }) => result);
}

describe('a pass/fail step', () => {
  it('passes in two taps', async () => {
    await openRunner([{}, {}]);

    await pressControl('radio', 'Pass');
    await pressGuardedButton('Next');

    expectHeading('Step 2 of 2');
    expect(getResults()).toEqual(['pass', 'unanswered']);
  });

  it('fails with its action in four taps and no typing', async () => {
    await openRunner([{}, {}]);

    await pressControl('radio', 'Fail');
    await pressControl('radio', 'High');
    await pressButton('Create action');
    await pressGuardedButton('Next');

    expectHeading('Step 2 of 2');
    expect(findJobDetails(phone.database, job.id).actions).toHaveLength(1);
  });

  it('opens the action prompt again on Next while the fail is undecided', async () => {
    await openRunner([{}, {}]);
    await pressControl('radio', 'Fail');
    await pressButton('Go back');

    await pressGuardedButton('Next');

    expectHeading('Raise action');
  });

  it.each([
    ['Medium', 'Step 1 of 1'],
    ['High', 'Raise action'],
  ])('with a %s risk shows "%s"', async (riskLabel, expectedHeading) => {
    await openRunner([{}]);

    await pressControl('radio', riskLabel);

    expectHeading(expectedHeading);
  });

  it('plays haptic feedback', async () => {
    await openRunner([{}]);

    await pressControl('radio', 'Pass');

    expect(phone.adapters.playHaptic).toHaveBeenCalledWith('success');
  });

  it('stays cleared after Clear answer and Next', async () => {
    await openRunner([{}, {}]);
    await pressControl('radio', 'Pass');

    await pressButton('Clear answer');
    await pressGuardedButton('Next');

    expect(getOutcome(phone, job).answer).toBeNull();
  });

  it('re-renders only its own screen when it is saved', async () => {
    await openRunner([{}]);
    await advanceTime(1000);
    mockRenderedRouteNames.clear();

    await pressControl('radio', 'Pass');

    expect([...mockRenderedRouteNames]).toEqual(['jobs/[jobId]/steps']);
  });
});

describe('a number step', () => {
  it('acceptance check 5 (Validation): 12 on a 0–10 step fails and opens the action prompt', async () => {
    await openRunner([{ answerKind: 'number', min: 0, max: 10 }]);

    await enterText('Reading', '12');
    expect(screen.getByText('Fail')).toBeOnTheScreen();
    expect(screen.getByText('Remedial action needed')).toBeOnTheScreen();

    fireEvent(screen.getByLabelText('Reading'), 'submitEditing');
    await advanceTime();
    expectHeading('Raise action');
  });

  it('does not open the action prompt for the 5 of 58', async () => {
    await openRunner([HOT_TAP_STEP]);

    await enterText('Reading', '5');
    await advanceTime(5000);

    expectHeading('Step 1 of 1');
  });

  it.each([
    ['19,5', 'pass'],
    ['19,95', 'fail'],
    ['1,2.3', 'unanswered'],
    ['', 'unanswered'],
  ])('with max 19.9 stores "%s", typed over 12, as %s', async (text, expectedResult) => {
    await openRunner([COLD_TAP_STEP]);
    await enterText('Reading', '12');

    await enterText('Reading', text);

    expect(getResults()).toEqual([expectedResult]);
  });

  it('stays open with a message while the text is not a number', async () => {
    await openRunner([COLD_TAP_STEP, {}]);
    await enterText('Reading', '1,2.3');

    await pressGuardedButton('Next');

    expectHeading('Step 1 of 2');
    expect(screen.getByText(/at most one decimal point or comma/)).toBeOnTheScreen();
  });

  it('enters −21 with the sign control', async () => {
    await openRunner([COLD_TAP_STEP]);
    await enterText('Reading', '21');

    await pressButton('Plus or minus');

    expect(getOutcome(phone, job).answer.value).toBe('-21');
  });

  it('needs a reason for N/A', async () => {
    await openRunner([COLD_TAP_STEP, {}]);
    await pressControl('checkbox', 'N/A: reading not taken');

    await pressGuardedButton('Next');

    expect(screen.getByText('Say why the reading was not taken.')).toBeOnTheScreen();
  });

  it('queues each finished reading for the audit trail, and no keystroke', async () => {
    await openRunner([HOT_TAP_STEP]);

    for (const text of ['4', '45']) await enterText('Reading', text);
    fireEvent(screen.getByLabelText('Reading'), 'blur');
    for (const text of ['4', '', '6', '60']) await enterText('Reading', text);

    const queuedValues = selectPendingEntries(phone.database).map(({ item }) => item.row.value);
    expect(queuedValues).toEqual(['45', '60']);
  });
});

describe('a restart of the app', () => {
  it('with the camera open on step 11 keeps steps 1–10 and resumes at step 11', async () => {
    await openRunner(Array(12).fill({}));
    await passSteps(10);
    await pressButton('Add photo');

    await restartApp();

    expectHeading('Step 11 of 12');
    expect(getResults().slice(0, 10)).toEqual(Array(10).fill('pass'));
  });

  it('keeps the whole of a note that was typed without Next', async () => {
    await openRunner([{}]);
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'The hatch is stiff');

    await restartApp();

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('The hatch is stiff');
  });
});

describe('full storage', () => {
  let freeStorage;

  beforeEach(async () => {
    await openRunner([{}, HOT_TAP_STEP, {}]);
    await passSteps(1);
    freeStorage = simulateFullStorage(phone);
    await enterText('Reading', '58');
  });

  it('keeps the step and the typed text, and says that it was not saved', async () => {
    await pressGuardedButton('Next');

    expectHeading('Step 2 of 3');
    expect(screen.getByLabelText('Reading')).toHaveDisplayValue('58');
    expect(screen.getByText(/This was not saved/)).toBeOnTheScreen();
  });

  it('saves on Next once there is room', async () => {
    freeStorage();

    await pressGuardedButton('Next');

    expect(getResults()).toEqual(['pass', 'pass', 'unanswered']);
  });

  it('keeps the screen open when the user declines to discard the text', async () => {
    phone.adapters.requestConfirmation.mockResolvedValue(false);

    await pressButton('Go back');

    expect(screen.getByLabelText('Reading')).toHaveDisplayValue('58');
  });
});

describe("a teammate's reading that is pulled during typing", () => {
  beforeEach(async () => {
    await openRunner([HOT_TAP_STEP, {}]);
    await enterText('Reading', '58,');
    await advanceTime(SYNC_INTERVAL_MS);
    await organisation.teammate.pushAcceptedItems([
      createAnswerItem(job, job.steps[0], { value: '61' }),
    ]);
    await advanceTime(SYNC_INTERVAL_MS);
  });

  it('is shown without replacing the typed text', () => {
    expect(screen.getByText(/Their answer: 61 °C/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reading')).toHaveDisplayValue('58,');
  });

  it('is replaced by the reading on screen on Next', async () => {
    await pressGuardedButton('Next');

    expect(getOutcome(phone, job).answer.value).toBe('58');
  });

  it('is kept when the user accepts it', async () => {
    await pressButton('Use their answer');
    await pressGuardedButton('Next');

    expect(getOutcome(phone, job).answer.value).toBe('61');
  });
});

it('closes the runner when a teammate submits the job', async () => {
  await openRunner([{ required: false }]);
  await organisation.teammate.pushAcceptedItems([createSignatureItem(job), createSubmitItem(job)]);

  await advanceTime(SYNC_INTERVAL_MS);

  expectHeading('Someone else has submitted this job');
});

it('moves one step for a double tap on Next', async () => {
  await openRunner([{}, {}, {}]);

  await pressGuardedButton('Next');
  await pressButton('Next');

  expectHeading('Step 2 of 3');
});

it('jumps to a step from the overview', async () => {
  await openRunner([{}, {}, { prompt: 'The hatch is locked' }]);

  await pressButton('All steps');
  await pressButton(/The hatch is locked/);

  expectHeading('Step 3 of 3');
});
