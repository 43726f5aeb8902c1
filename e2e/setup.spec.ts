import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createEmptyOrganisation } from './support/emptyOrganisation';
import { test } from './support/fixtures';
import {
  chooseOption,
  enterText,
  openMenuItem,
  pressButton,
  pressControl,
  signInOnPage,
  signInToApi,
  waitUntilSynced,
} from './support/interactions';

const EMPTY_TEXTS_BY_SECTION = {
  'My Jobs': 'No jobs assigned',
  Schedule: 'No schedules',
  'Review Queue': 'No jobs to review',
  Actions: 'No open actions',
  Reports: 'No jobs match',
  'Sync status': 'All synced',
};

const EMPTY_TEXTS_BY_TILE = {
  'Task types': 'No task types yet',
  Sites: 'No sites yet',
  Teams: 'No teams yet',
  'Risk levels': 'No risk levels yet',
};

async function openEmptyOrganisation(server, openPhone) {
  const login = await createEmptyOrganisation(server);
  const page = await openPhone();
  await signInOnPage(page, login.email, login.password);
  return { page, login };
}

/** Returns the card or tile whose text contains `text`. */
function getCard(page, text) {
  return page.getByRole('button', { name: text });
}

async function addSite(page) {
  await getCard(page, 'Sites').click();
  await pressButton(page, 'Add site');
  await enterText(page, 'Site name', 'Mill House');
  await enterText(page, 'Customer', 'Avon Housing');
  await pressButton(page, 'Save');
  await expect(getCard(page, 'Mill House')).toBeVisible();
  await pressButton(page, 'Go back');
}

async function addStep(page, prompt, answerKindLabel, textsByLabel = {}) {
  await pressButton(page, 'Add step');
  await enterText(page, 'Prompt', prompt);
  await chooseOption(page, 'Answer', answerKindLabel);
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(page, label, text);
  await pressButton(page, 'Done');
}

async function addTaskType(page) {
  await getCard(page, 'Task types').click();
  await pressButton(page, 'Add task type');
  await enterText(page, 'Task type name', 'Boiler check');
  await enterText(page, 'Certificate title', 'Boiler Safety Record');
  await addStep(page, 'The flue is clear', 'Pass or fail');
  await addStep(page, 'Pressure', 'Number', {
    'Minimum (optional)': '0',
    'Maximum (optional)': '10',
  });
  await addStep(page, 'Data plate', 'Photo');
  await pressControl(page, 'radio', 'Asset templates (0)');
  await pressButton(page, 'Add template');
  await enterText(page, 'Template name', 'Expansion vessel');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(getCard(page, 'Boiler check')).toBeVisible();
  await pressButton(page, 'Go back');
}

async function addRiskLevel(page) {
  await getCard(page, 'Risk levels').click();
  await pressButton(page, 'Add risk level');
  await enterText(page, 'Risk level name', 'Severe');
  await pressControl(page, 'radio', '5');
  await pressButton(page, 'Save');
  await expect(getCard(page, 'Severe')).toBeVisible();
  await pressButton(page, 'Go back');
}

test('acceptance check 1 (Empty start): every section of a new organisation is empty', async ({
  server,
  openPhone,
}) => {
  const { page } = await openEmptyOrganisation(server, openPhone);

  for (const [section, expectedText] of Object.entries(EMPTY_TEXTS_BY_SECTION)) {
    await openMenuItem(page, section);
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  }
  await openMenuItem(page, 'Setup');
  await expect(getCard(page, 'Users')).toContainText('1 active');
  for (const [tile, expectedText] of Object.entries(EMPTY_TEXTS_BY_TILE)) {
    await getCard(page, tile).click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await pressButton(page, 'Go back');
  }
});

test('acceptance check 2 (Setup): records created offline survive a restart and sync', async ({
  server,
  openPhone,
}) => {
  const { page, login } = await openEmptyOrganisation(server, openPhone);
  await page.context().setOffline(true);
  await openMenuItem(page, 'Setup');
  await addSite(page);
  await addTaskType(page);
  await addRiskLevel(page);

  await page.goto('/');

  await openMenuItem(page, 'Setup');
  await getCard(page, 'Sites').click();
  await expect(getCard(page, 'Mill House')).toContainText('Avon Housing');
  await pressButton(page, 'Go back');
  await getCard(page, 'Risk levels').click();
  await expect(getCard(page, 'Severe')).toContainText('Score 5');
  await pressButton(page, 'Go back');
  await getCard(page, 'Task types').click();
  await expect(getCard(page, 'Boiler check')).toContainText('3 steps');
  await getCard(page, 'Boiler check').click();
  await expect(getCard(page, '2. Pressure')).toContainText('Number · 0 to 10 · Required');
  await pressControl(page, 'radio', 'Asset templates (1)');
  await expect(getCard(page, 'Expansion vessel')).toBeVisible();

  await page.context().setOffline(false);
  await waitUntilSynced(page);
  const admin = await signInToApi(server, login.email, login.password);
  expect(await admin.pullRows()).toMatchObject({
    sites: [{ name: 'Mill House' }],
    task_types: [{ name: 'Boiler check', version: 1 }],
    asset_templates: [{ name: 'Expansion vessel' }],
    risk_levels: [{ label: 'Severe', score: 5, triggersAction: true }],
  });
});

test('a new user signs in with the first password and replaces it', async ({
  server,
  openPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const { page: adminPage } = await openEmptyOrganisation(server, openPhone);
  await openMenuItem(adminPage, 'Setup');
  await getCard(adminPage, 'Users').click();
  await pressButton(adminPage, 'Add user');
  await enterText(adminPage, 'Full name', 'Priya Shah');
  await enterText(adminPage, 'Email', email);
  await enterText(adminPage, 'First password', 'first-password');
  await chooseOption(adminPage, 'Role', 'Supervisor');
  await pressButton(adminPage, 'Save');
  await expect(getCard(adminPage, 'Priya Shah')).toContainText('Supervisor');

  const page = await openPhone();
  await signInOnPage(page, email, 'first-password');
  await openMenuItem(page, 'Change password');
  await enterText(page, 'Current password', 'first-password');
  await enterText(page, 'New password', 'second-password');
  await enterText(page, 'New password again', 'second-password');
  await pressButton(page, 'Change password');

  await expect(page.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await openMenuItem(page, 'Sign out');
  await signInOnPage(page, email, 'second-password');
});
