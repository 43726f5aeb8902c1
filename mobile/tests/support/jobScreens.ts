import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Launches the app and opens the Step Runner of `job`, which must be in progress. */
export async function continueJob(phone, job) {
  await renderApp(phone, `/jobs/${job.id}`);
  await pressButton('Continue');
}

export async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
  await pressButton('Use photo');
}
