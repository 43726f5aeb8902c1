import { createTestOrganisation, InMemoryServer } from '@fieldvouch/fakes';
import { screen } from 'expo-router/testing-library';
import { useEffect, useImperativeHandle } from 'react';
import { doubleTapButton, pressGuardedButton } from '../support/doubleTap';
import { pressButton } from '../support/interactions';
import { continueJob } from '../support/jobScreens';
import { createScreenTestPhone } from '../support/renderApp';
import { getOutcome, simulateFullStorage, startTestJob } from '../support/startedJob';

const server = new InMemoryServer();
let phone;
let job;

beforeEach(async () => {
  const organisation = await createTestOrganisation(server);
  const steps = [{ answerKind: 'photo', prompt: 'Photo of the gauge' }];
  ({ phone, job } = await startTestJob(organisation, createScreenTestPhone(server), steps));
});

describe('photos', () => {
  async function openCamera(takePicture = async () => 'file:///cache/capture.jpg') {
    phone.adapters.camera.Viewfinder = function Viewfinder({ ref, onReady }) {
      useImperativeHandle(ref, () => ({ takePicture }));
      useEffect(() => onReady(), [onReady]);
      return null;
    };
    await continueJob(phone, job);
    await pressButton('Add photo');
  }

  it('takes one picture for a double tap on the shutter', async () => {
    const takePicture = jest.fn(async () => 'file:///cache/capture.jpg');
    await openCamera(takePicture);

    await doubleTapButton('Take photo');

    expect(takePicture).toHaveBeenCalledTimes(1);
  });

  it('stores one photo after a retake', async () => {
    await openCamera();

    for (const name of ['Take photo', 'Retake', 'Take photo', 'Use photo']) await pressButton(name);

    expect(phone.files.size).toBe(1);
  });

  it('keeps the picture for another attempt when storage is full', async () => {
    await openCamera();
    await pressButton('Take photo');
    const freeStorage = simulateFullStorage(phone);
    await pressButton('Use photo');
    freeStorage();

    await pressButton('Use photo');

    expect(getOutcome(phone, job).photos).toHaveLength(1);
  });

  it('keeps an unsaved picture when the user declines to discard it', async () => {
    await openCamera();
    await pressButton('Take photo');
    phone.adapters.requestConfirmation.mockResolvedValue(false);

    await pressButton('Close camera');

    expect(screen.getByRole('button', { name: 'Use photo' })).toBeOnTheScreen();
  });

  it('shows the time and coordinates in the full-screen view', async () => {
    await openCamera();

    for (const name of ['Take photo', 'Use photo', 'View photo 1 of 1']) await pressButton(name);

    expect(screen.getByText(/^10 Mar 2027, \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('51.45450, -2.58790')).toBeOnTheScreen();
  });
});

describe('a denied camera', () => {
  beforeEach(async () => {
    await continueJob(phone, job);
    phone.adapters.camera.answer = 'denied';
    await pressButton('Add photo');
  });

  it('replaces the controls of a photo step with "Camera needed"', () => {
    expect(screen.getByText('Camera needed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('links to Settings', async () => {
    await pressButton('Open Settings');

    expect(phone.adapters.openAppSettings).toHaveBeenCalled();
  });

  it('blocks Finish while a required photo is missing', async () => {
    await pressGuardedButton('Finish');

    expect(screen.getByText(/Camera needed for “Photo of the gauge”/)).toBeOnTheScreen();
  });
});
