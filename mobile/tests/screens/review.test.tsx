import { getStepAnswerId } from '@fieldvouch/domain';
import {
  createAnswerItem,
  createAssetRow,
  createCompletionItems,
  createPhotoItem,
  createReopenItem,
  createReturnItem,
  createSignatureItem,
  createSubmitItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
  setUpStartedJob,
  setUpSubmittedJob,
} from '@fieldvouch/fakes';
import { act, screen } from 'expo-router/testing-library';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderSignedInApp } from '../support/renderApp';

const server = new InMemoryServer();

describe('job view', () => {
  it('shows a failed step before the list of all answers', async () => {
    const organisation = await createTestOrganisation(server);
    const taskType = createTaskTypeRow({ steps: [{ prompt: 'Lid' }, { prompt: 'Screen' }] });
    const job = await scheduleTestJob(organisation, { taskType });
    await organisation.engineer.pushAcceptedItems(createCompletionItems(job, ['pass', 'fail']));

    await renderSignedInApp(server, organisation.supervisor, `/review/${job.id}`);

    const prompts = screen.getAllByText(/^\d\. /).map((text) => text.children.join(''));
    expect(prompts).toEqual(['2. Screen', '1. Lid', '2. Screen']);
  });

  it('keeps the steps and limits that a returned job started with', async () => {
    const organisation = await createTestOrganisation(server);
    const { admin, supervisor, engineer } = organisation;
    const reading = { prompt: 'Hot outlet', answerKind: 'number', unit: '°C' };
    const firstVersion = createTaskTypeRow({
      steps: [
        { ...reading, min: 50 },
        { prompt: 'Outlet location', answerKind: 'text' },
      ],
    });
    const secondVersion = createTaskTypeRow({
      id: firstVersion.id,
      version: 2,
      steps: [{ ...reading, min: 55 }],
    });
    const job = await scheduleTestJob(organisation, { taskType: firstVersion });
    await engineer.pushAcceptedItems(createCompletionItems(job, ['52', 'Laundry']));
    await admin.pushAcceptedItems([
      createUpsertItem('task_types', secondVersion),
      createReturnItem(job),
    ]);
    await engineer.pushAcceptedItems([
      createReopenItem(job),
      createSignatureItem(job, { jobVersion: 5 }),
      createSubmitItem(job, { version: 6 }),
    ]);

    await renderSignedInApp(server, supervisor, `/review/${job.id}`);

    expect(screen.getByText('52 °C')).toBeOnTheScreen();
    expect(screen.getByText('Allowed: 50 °C or more')).toBeOnTheScreen();
    expect(screen.getByText('Pass')).toBeOnTheScreen();
    expect(screen.getByText('Laundry')).toBeOnTheScreen();
  });

  it('says that an asset with no result may be newer than the visit', async () => {
    const { admin, supervisor, job } = await setUpSubmittedJob(server);
    const asset = createAssetRow({ siteId: job.siteId, taskTypeId: job.taskTypeId });
    await admin.pushAcceptedItems([createUpsertItem('assets', asset)]);

    await renderSignedInApp(server, supervisor, `/review/${job.id}`);

    expect(screen.getByText('Calorifier (CAL-01)')).toBeOnTheScreen();
    expect(screen.getByText(/added to the site since the visit/)).toBeOnTheScreen();
  });

  it('offers Retry when the history is opened offline', async () => {
    const { supervisor, job } = await setUpSubmittedJob(server);
    const phone = await renderSignedInApp(server, supervisor, `/review/${job.id}`);
    act(() => phone.network.setConnected(false));

    await pressControl('link', 'History');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

it('flags a sign-off without coordinates in the queue', async () => {
  const { supervisor, engineer, job } = await setUpStartedJob(server);
  await engineer.pushAcceptedItems([
    createAnswerItem(job, job.steps[0]),
    createSignatureItem(job, { lat: null, lng: null }),
    createSubmitItem(job),
  ]);

  await renderSignedInApp(server, supervisor, '/review');

  expect(screen.getByText('No location')).toBeOnTheScreen();
});

describe('job with 4 of 20 photo files uploaded', () => {
  let engineer;
  let photoItems;

  async function uploadPhotos(items) {
    for (const item of items) await engineer.uploadPhoto(item.row.id);
  }

  beforeEach(async () => {
    const { job, ...organisation } = await setUpStartedJob(server);
    const stepAnswerId = getStepAnswerId(job.id, job.steps[0].id);
    engineer = organisation.engineer;
    photoItems = Array.from({ length: 20 }, () => createPhotoItem(job, { stepAnswerId }));
    await engineer.pushAcceptedItems([
      createAnswerItem(job, job.steps[0]),
      ...photoItems,
      createSignatureItem(job),
      createSubmitItem(job),
    ]);
    await uploadPhotos(photoItems.slice(0, 4));
    await renderSignedInApp(server, organisation.supervisor, `/review/${job.id}`);
  });

  it('shows the count, and can be returned but not approved', () => {
    expect(screen.getByText('4 of 20 photos received')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Return' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('can be approved once the rest arrive', async () => {
    await uploadPhotos(photoItems.slice(4));

    await pressButton('Check again');

    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  });
});

describe('decision', () => {
  let phone;

  beforeEach(async () => {
    const { supervisor } = await setUpSubmittedJob(server);
    phone = await renderSignedInApp(server, supervisor, '/review');
    await pressButton(/Riverside Court/);
  });

  it('needs a signature to approve', async () => {
    await pressButton('Approve');
    await pressButton('Draw nothing');

    await pressButton('Sign and approve');

    expect(screen.getByText('Sign in the box to approve')).toBeOnTheScreen();
  });

  it('moves a job that is approved offline to those waiting to be published', async () => {
    act(() => phone.network.setConnected(false));
    await pressButton('Approve');
    await pressButton('Draw signature');

    await pressButton('Sign and approve');
    await pressButton('Go back');

    expect(screen.getByText('No jobs to review')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'To publish (1)' })).toBeOnTheScreen();
  });

  it('needs a reason to return', async () => {
    await pressButton('Return');
    await enterText('Reason', '   ');

    await pressButton('Return job');

    expect(screen.getByText('Say what needs to change')).toBeOnTheScreen();
  });

  it('shows a returned job with its reason', async () => {
    await pressButton('Return');
    await enterText('Reason', 'Check the lid again');

    await pressButton('Return job');

    expect(screen.getByText('Returned')).toBeOnTheScreen();
    expect(screen.getByText('Check the lid again')).toBeOnTheScreen();
  });
});

it.each(['/review', '/review/:jobId', '/review/:jobId/approve'])(
  'closes the link %s to an engineer',
  async (path) => {
    const { engineer, job } = await setUpSubmittedJob(server);

    await renderSignedInApp(server, engineer, path.replace(':jobId', job.id));

    expect(screen.getByText('This screen is for supervisors')).toBeOnTheScreen();
  },
);
