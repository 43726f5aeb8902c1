import { DEMO_USERS } from '@fieldvouch/dev-server/demo/logins';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { signInOnPage } from './support/interactions';

test('a signed-in user opens the app straight into My Jobs with no network', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await signInOnPage(page, DEMO_USERS.engineer.email);
  await page.context().setOffline(true);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Overdue (1)' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Offline, all synced' })).toBeVisible();
});

test('the dev server lets the preview read a 401', async ({ server, previewUrl }) => {
  const response = await fetch(`${server.url}/sync/pull`, { headers: { origin: previewUrl } });

  expect(response.status).toBe(401);
  expect(response.headers.get('access-control-allow-origin')).toBe(previewUrl);
});
