import {
  createScheduleRow,
  createSiteRow,
  createTaskTypeRow,
  createUpsertItem,
} from '@fieldvouch/fakes';
import { expect } from '@playwright/test';
import { createEmptyOrganisation } from './support/emptyOrganisation';
import { test } from './support/fixtures';
import { signInOnPage, signInToApi } from './support/interactions';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test('acceptance check 12 (Reminder): a reminder arrives offline and opens its job', async ({
  openPhone,
  server,
}) => {
  const { email, password } = await createEmptyOrganisation(server);
  const admin = await signInToApi(server, email, password);
  const site = createSiteRow({ name: 'Riverside Court' });
  const taskType = createTaskTypeRow({ name: 'Water check' });
  const dueTime = Date.now() + 2 * DAY_MS;
  const schedule = createScheduleRow({
    siteId: site.id,
    taskTypeId: taskType.id,
    assigneeUserId: admin.userId,
    start: new Date(dueTime).toISOString(),
  });
  await admin.pushAcceptedItems([
    createUpsertItem('sites', site),
    createUpsertItem('task_types', taskType),
    createUpsertItem('schedules', schedule),
  ]);
  const page = await openPhone();
  await page.clock.install();
  await page.reload();
  await signInOnPage(page, email, password);
  await expect(page.getByText('Riverside Court')).toBeVisible();
  await page.context().setOffline(true);
  const notification = page.getByTitle('Notification');

  await page.clock.pauseAt(dueTime - DAY_MS - MINUTE_MS);
  await expect(notification).toHaveCount(0);
  await page.clock.fastForward(MINUTE_MS);
  await expect(notification).toHaveCount(1);
  await page.clock.resume();

  await notification.contentFrame().getByText('Water check at Riverside Court').click();
  await expect(page).toHaveURL(/\/jobs\//);
  await expect(page.getByRole('button', { name: /^Start/ })).toBeVisible();
});
