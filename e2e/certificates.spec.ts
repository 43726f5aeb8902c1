import { readFile } from 'node:fs/promises';
import { DEMO_USERS } from '@fieldvouch/dev-server/demo/logins';
import { expect } from '@playwright/test';
import { createApprovedJob, createTestCertificate } from '../server/tests/support/certificates';
import { readPdfPages } from '../server/tests/support/pdfText';
import { test } from './support/fixtures';
import { openMenuItem, pressButton, signInOnPage, signInToApi } from './support/interactions';

let organisation;

test.beforeAll(async ({ server }) => {
  organisation = {
    admin: await signInToApi(server, DEMO_USERS.admin.email),
    supervisor: await signInToApi(server, DEMO_USERS.supervisor.email),
    engineer: await signInToApi(server, DEMO_USERS.secondEngineer.email),
  };
});

async function openJobInReviewQueue(page, filterLabel, siteName) {
  await signInOnPage(page, DEMO_USERS.supervisor.email);
  await openMenuItem(page, 'Review Queue');
  await page.getByRole('radio', { name: filterLabel }).click();
  await page.getByRole('searchbox', { name: 'Search jobs' }).fill(siteName);
  await pressButton(page, new RegExp(siteName));
}

async function downloadPdf(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  const [firstPage] = await readPdfPages(await readFile(await download.path()));
  return { fileName: download.suggestedFilename(), firstPage };
}

test('acceptance check 10 (Publish): a supervisor publishes a job and shares its PDF', async ({
  openPhone,
}) => {
  await createApprovedJob(organisation, { site: { name: 'Quay Lodge', customerName: 'Quay' } });
  const page = await openPhone();
  await openJobInReviewQueue(page, 'To publish', 'Quay Lodge');

  await pressButton(page, 'Publish');

  const number = await page.getByText(/^[A-Z]+-\d{4}-\d{4}$/).textContent();
  const { firstPage } = await downloadPdf(page, page.getByRole('button', { name: 'Share PDF' }));
  expect(firstPage).toContain(`Certificate number ${number}`);
  await expect(page.getByRole('button', { name: 'Publish', exact: true })).toBeHidden();
});

test('Publish asks for a connection while offline', async ({ openPhone }) => {
  await createApprovedJob(organisation, { site: { name: 'Dock Lodge', customerName: 'Dock' } });
  const page = await openPhone();
  await openJobInReviewQueue(page, 'To publish', 'Dock Lodge');

  await page.context().setOffline(true);

  await expect(page.getByText('Connect to publish')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish', exact: true })).toBeDisabled();
});

test('replacing a portal link in the app revokes the old one', async ({ openPhone, page }) => {
  const { portalUrl } = await createTestCertificate(organisation, {
    site: { name: 'Weir Lodge', customerName: 'Weir' },
  });
  const phonePage = await openPhone();
  await openJobInReviewQueue(phonePage, 'Published', 'Weir Lodge');

  await pressButton(phonePage, 'Replace portal link');

  await expect(phonePage.getByText('The old link no longer works')).toBeVisible();
  await page.goto(portalUrl);
  await expect(page.getByRole('heading', { name: 'This link does not work' })).toBeVisible();
});

test('a customer opens the portal and downloads a certificate', async ({ page }) => {
  const { portalUrl, number } = await createTestCertificate(organisation, {
    site: { name: 'Lock Lodge', customerName: 'Lock' },
    steps: [{ answer: { value: 'fail' } }],
  });
  await page.goto(portalUrl);
  const link = page.getByRole('region', { name: 'Lock Lodge' }).getByRole('link');

  const { fileName, firstPage } = await downloadPdf(page, link);

  expect(fileName).toBe(`${number}.pdf`);
  expect(firstPage).toContain('1 check failed');
});

test('the portal is styled without any further request', async ({ page }) => {
  const { portalUrl } = await createTestCertificate(organisation, {
    site: { name: 'Pier Lodge', customerName: 'Pier' },
    steps: [{ answer: { value: 'fail' } }],
  });
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.goto(portalUrl);

  await expect(page.getByText('1 check failed')).toHaveCSS('color', 'rgb(185, 28, 28)');
  expect(requestedUrls).toEqual([portalUrl]);
});
