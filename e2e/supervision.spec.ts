import { randomUUID } from 'node:crypto';
import {
  createCompletionItems,
  createSiteRow,
  createTaskTypeRow,
  createUpsertItem,
  scheduleTestJob,
  TEST_PASSWORD,
} from '@fieldvouch/fakes';
import { expect } from '@playwright/test';
import { addDays, format } from 'date-fns';
import { createEmptyOrganisation } from './support/emptyOrganisation';
import { test } from './support/fixtures';
import {
  chooseOption,
  drawSignature,
  enterText,
  openMenuItem,
  pressButton,
  pressControl,
  signInOnPage,
  signInToApi,
} from './support/interactions';

/** A job this far ahead is never due "today" or "tomorrow", overdue, or the subject of a reminder. */
const START_OFFSET_DAYS = 7;

async function addUser(server, admin, profile) {
  const email = `${profile.role}-${randomUUID()}@example.com`;
  await admin.sendRequest('POST', '/users', {
    ...profile,
    email,
    password: TEST_PASSWORD,
    teamIds: [],
  });
  return signInToApi(server, email, TEST_PASSWORD);
}

/** Creates an organisation with a supervisor, an engineer, a site and a task type. */
async function setUpOrganisation(server) {
  const { email, password } = await createEmptyOrganisation(server);
  const admin = await signInToApi(server, email, password);
  const site = createSiteRow();
  const taskType = createTaskTypeRow();
  await admin.pushAcceptedItems([
    createUpsertItem('sites', site),
    createUpsertItem('task_types', taskType),
  ]);
  return {
    admin,
    site,
    taskType,
    supervisor: await addUser(server, admin, { displayName: 'Sam Whitfield', role: 'supervisor' }),
    engineer: await addUser(server, admin, { displayName: 'Erin Vaughan', role: 'engineer' }),
  };
}

async function signInOnNewPhone(openPhone, client) {
  const page = await openPhone();
  await signInOnPage(page, client.email, TEST_PASSWORD);
  return page;
}

function enterDate(page, label, date) {
  return page.getByLabel(label, { exact: true }).fill(format(date, 'yyyy-MM-dd'));
}

/** Waits until the server gives the organisation's only job `expectedStatus`. */
function waitUntilJobStatus(client, expectedStatus) {
  return expect.poll(async () => (await client.pullRows()).jobs[0].status).toBe(expectedStatus);
}

test("acceptance check 3 (Repeating schedule): four weekly jobs reach the engineer's My Jobs", async ({
  server,
  openPhone,
}) => {
  const { supervisor, engineer } = await setUpOrganisation(server);
  const startDate = addDays(new Date(), START_OFFSET_DAYS);
  const supervisorPage = await signInOnNewPhone(openPhone, supervisor);

  await openMenuItem(supervisorPage, 'Schedule');
  await pressButton(supervisorPage, 'New schedule');
  await chooseOption(supervisorPage, 'Site', 'Riverside Court');
  await chooseOption(supervisorPage, 'Task type', 'Water check');
  await chooseOption(supervisorPage, 'Assign to', 'Erin Vaughan');
  await enterDate(supervisorPage, 'Start date', startDate);
  await chooseOption(supervisorPage, 'Repeat', 'Weekly');
  await pressControl(supervisorPage, 'switch', 'Set an end date');
  await enterDate(supervisorPage, 'End date', addDays(startDate, 27));
  await pressButton(supervisorPage, 'Save');
  await expect(supervisorPage.getByRole('heading', { name: 'Jobs to do (4)' })).toBeVisible();

  const engineerPage = await signInOnNewPhone(openPhone, engineer);
  const expectedDueTexts = [0, 7, 14, 21].map(
    (dayCount) => new RegExp(`Due ${format(addDays(startDate, dayCount), 'EEE d MMM')}.*, 09:00`),
  );
  await expect(engineerPage.getByRole('button', { name: /Riverside Court/ })).toHaveText(
    expectedDueTexts,
  );
});

test('acceptance check 9 (Return and approve): a resubmitted job is approved, with four audit events', async ({
  server,
  openPhone,
}) => {
  const organisation = await setUpOrganisation(server);
  const { supervisor, engineer, taskType } = organisation;
  const start = addDays(new Date(), START_OFFSET_DAYS).toISOString();
  const job = await scheduleTestJob(organisation, { taskType, start });
  await engineer.pushAcceptedItems(createCompletionItems(job));

  const supervisorPage = await signInOnNewPhone(openPhone, supervisor);
  await openMenuItem(supervisorPage, 'Review Queue');
  await pressButton(supervisorPage, /Riverside Court/);
  await pressButton(supervisorPage, 'Return');
  await enterText(supervisorPage, 'Reason', 'Check the lid again');
  await pressButton(supervisorPage, 'Return job');
  await waitUntilJobStatus(supervisor, 'returned');

  const engineerPage = await signInOnNewPhone(openPhone, engineer);
  await engineerPage.getByRole('button').filter({ hasText: 'Check the lid again' }).click();
  await pressButton(engineerPage, 'Reopen');
  await waitUntilJobStatus(supervisor, 'in_progress');
  await pressButton(engineerPage, 'Go to Sign-off');
  await drawSignature(engineerPage);
  await pressButton(engineerPage, 'Submit');
  await waitUntilJobStatus(supervisor, 'submitted');

  await pressButton(supervisorPage, 'Go back');
  await pressButton(supervisorPage, /Riverside Court/);
  await pressButton(supervisorPage, 'Approve');
  await drawSignature(supervisorPage);
  await pressButton(supervisorPage, 'Sign and approve');
  await waitUntilJobStatus(supervisor, 'approved');

  const { body } = await supervisor.sendRequest('GET', `/jobs/${job.id}/audit-events`);
  const jobEvents = body.auditEvents.filter((event) => event.entity === 'jobs');
  const firstSubmitIndex = jobEvents.findIndex((event) => event.action === 'submitted');
  expect(jobEvents.slice(firstSubmitIndex + 1)).toMatchObject([
    { action: 'returned', userId: supervisor.userId },
    { action: 'reopened', userId: engineer.userId },
    { action: 'submitted', userId: engineer.userId },
    { action: 'approved', userId: supervisor.userId },
  ]);

  await pressControl(supervisorPage, 'link', 'History');
  await expect(supervisorPage.getByText('Approved the job')).toBeVisible();
  await expect(supervisorPage.getByText('Reason: Check the lid again')).toBeVisible();
});
