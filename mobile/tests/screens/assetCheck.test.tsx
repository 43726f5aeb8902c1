import { randomUUID } from 'node:crypto';
import {
  createAssetRow,
  createStartItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { screen } from 'expo-router/testing-library';
import { pressButtonTwice, pressGuardedButton } from '../support/doubleTap';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderSignedInApp } from '../support/renderApp';

const server = new InMemoryServer();
let engineer;
let job;

beforeEach(async () => {
  const organisation = await createTestOrganisation(server);
  ({ engineer } = organisation);
  const assetTemplates = [{ id: randomUUID(), name: 'Cold water tank' }];
  job = await scheduleTestJob(organisation, { taskType: createTaskTypeRow({ assetTemplates }) });
  const calorifier = createAssetRow({
    siteId: job.siteId,
    taskTypeId: job.taskTypeId,
    name: 'Calorifier',
    tag: 'CAL-01',
  });
  await engineer.pushAcceptedItems([createUpsertItem('assets', calorifier)]);
});

async function renderStartedAssetCheck() {
  await engineer.pushAcceptedItems([createStartItem(job)]);
  await renderSignedInApp(server, engineer, `/jobs/${job.id}/assets`);
}

it('is read-only before the job starts', async () => {
  await renderSignedInApp(server, engineer, `/jobs/${job.id}/assets`);

  expect(screen.getByText('Start the job to mark its assets.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Checked' })).toBeNull();
});

it('opens the action prompt for a defective asset', async () => {
  await renderStartedAssetCheck();

  await pressControl('radio', 'Defective');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Defective: Calorifier (CAL-01)');
});

it('adds one asset from a template prompt on a double tap', async () => {
  await renderStartedAssetCheck();
  await pressButton('Add Cold water tank');
  await enterText('Tag', 'CWT-01');

  await pressButtonTwice('Add asset');

  expect(screen.getByText('0 of 2 assets marked')).toBeOnTheScreen();
});

it('names the asset that already has a tag', async () => {
  await renderStartedAssetCheck();
  await pressGuardedButton('Add asset');
  await enterText('Name', 'Water heater');
  await enterText('Tag', ' cal-01 ');

  await pressButton('Add asset');

  expect(screen.getByText(/^Calorifier already has the tag CAL-01/)).toBeOnTheScreen();
});
