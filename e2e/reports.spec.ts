import { readFile } from 'node:fs/promises';
import { DEMO_USERS } from '@fieldvouch/dev-server/demo/logins';
import { expect } from '@playwright/test';
import { readPdfPages } from '../server/tests/support/pdfText';
import { test } from './support/fixtures';
import { chooseOption, openMenuItem, pressButton, signInOnPage } from './support/interactions';

async function exportFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

test("the screen, the CSV and the PDF agree on a site's report", async ({ openPhone }) => {
  const page = await openPhone();
  await signInOnPage(page, DEMO_USERS.supervisor.email);
  await openMenuItem(page, 'Reports');
  await pressButton(page, /Filters/);

  await chooseOption(page, 'Site', 'Tŷ Gwernlas Primary School');

  await expect(page.getByLabel('Done on time: 50%, 1 of 2 done or due')).toBeVisible();
  const csvLines = (await exportFile(page, 'Export CSV')).toString().split('\r\n');
  const [pdfPage] = await readPdfPages(await exportFile(page, 'Export PDF'));
  expect(csvLines.slice(1)).toEqual([
    expect.stringMatching(/^Tŷ Gwernlas Primary School,.*,On time,/),
    expect.stringMatching(/^Tŷ Gwernlas Primary School,.*,Late,/),
  ]);
  expect(pdfPage).toContain('Done on time 50% 1 of 2 done or due');
});

test('the dev server prints a working portal link', async ({ server, page }) => {
  await expect.poll(server.getOutput).toContain('/portal/');

  await page.goto(server.getOutput().match(/http\S+\/portal\/\w+/)[0]);

  await expect(page.getByRole('region', { name: 'Riverside Court' })).toBeVisible();
});
