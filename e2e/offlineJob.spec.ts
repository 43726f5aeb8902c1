import { DEMO_USERS } from '@fieldvouch/dev-server/demo/logins';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  drawSignature,
  enterText,
  pressButton,
  pressControl,
  signInOnPage,
  signInToApi,
  waitUntilSynced,
} from './support/interactions';

const THERMOMETER_SERIAL_NUMBER = 'TH-E2E-4471';

async function answerLegionellaSteps(page) {
  await enterText(page, 'Answer', THERMOMETER_SERIAL_NUMBER);
  await pressButton(page, 'Next');

  // The calorifier flow must be 60 °C or more.
  await enterText(page, 'Reading', '54,5');
  await pressButton(page, 'Next');
  await expect(page.getByRole('heading', { name: 'Raise action' })).toBeVisible();
  await pressControl(page, 'radio', 'High');
  await pressButton(page, 'Create action');
  await pressButton(page, 'Next');

  for (const [index, reading] of ['52', '55', '51', '53', '12.4', '14'].entries()) {
    await expect(page.getByRole('heading', { name: `Step ${index + 3} of 12` })).toBeVisible();
    await enterText(page, 'Reading', reading);
    await pressButton(page, 'Next');
  }
  for (const result of ['N/A', 'Pass']) {
    await pressControl(page, 'radio', result);
    await pressButton(page, 'Next');
  }
  for (const name of ['Add photo', 'Take photo', 'Use photo', 'Next', 'Finish']) {
    await pressButton(page, name);
  }
}

test('acceptance check 4 (Offline job): a job signed offline reaches the supervisor on reconnect', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone();
  await signInOnPage(page, DEMO_USERS.engineer.email);
  await page.context().setOffline(true);

  await page
    .getByRole('button', { name: /Riverside Court Legionella/ })
    .first()
    .click();
  await pressButton(page, 'Start');
  await answerLegionellaSteps(page);
  await drawSignature(page);
  await pressButton(page, 'Submit');

  // Start, 11 answers, the failed step's risk, the action, the photo's row and file, the signature
  // and Submit.
  const badge = page.getByRole('button', { name: 'Offline, 18 unsynced changes' });
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await expect(badge).toBeVisible();

  await page.reload();
  await expect(badge).toBeVisible();

  await page.context().setOffline(false);
  await waitUntilSynced(page);
  await expect(page.getByText('The office has all answers and 1 of 1 photo')).toBeVisible();

  const supervisor = await signInToApi(server, DEMO_USERS.supervisor.email);
  const rows = await supervisor.pullRows();
  const { jobId } = rows.step_answers.find(({ value }) => value === THERMOMETER_SERIAL_NUMBER);
  const photo = rows.photos.find((row) => row.jobId === jobId);
  expect(rows.jobs.find(({ id }) => id === jobId)).toMatchObject({
    status: 'submitted',
    score: 87.5,
  });
  expect(rows.remedial_actions.filter((row) => row.jobId === jobId)).toMatchObject([
    { status: 'open', description: expect.stringContaining('54.5 °C') },
  ]);
  expect((await supervisor.sendRequest('GET', photo.remotePath)).status).toBe(200);
});
