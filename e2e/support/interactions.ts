import { DEMO_PASSWORD } from '@fieldvouch/dev-server/demo/logins';
import { TestClient } from '@fieldvouch/fakes';
import { expect } from '@playwright/test';

/** Presses the control with `role` and the accessible `name`. A string must match exactly. */
export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export function enterText(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function chooseOption(page, label, optionLabel) {
  return page
    .getByRole('combobox', { name: label, exact: true })
    .selectOption({ label: optionLabel });
}

export async function openMenuItem(page, name) {
  await pressButton(page, 'Open menu');
  await pressControl(page, 'menuitem', name);
}

export function waitUntilSynced(page) {
  return expect(page.getByRole('button', { name: 'Online, all synced' })).toBeVisible();
}

export async function signInOnPage(page, email, password = DEMO_PASSWORD) {
  await pressButton(page, 'Sign in');
  await enterText(page, 'Email', email);
  await enterText(page, 'Password', password);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'My Jobs' })).toBeVisible();
  await expect(page.getByText('Getting your jobs…')).toBeHidden();
}

/** Returns a `TestClient` that calls the API directly. */
export async function signInToApi(server, email, password = DEMO_PASSWORD) {
  const { body } = await server.handleRequest({
    method: 'POST',
    url: '/auth/signin',
    body: { email, password },
  });
  return new TestClient(server, body.user.id, email, body.token);
}

export async function drawSignature(page) {
  const pad = page.getByLabel('Signature pad');
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + width * 0.1, y + height * 0.5);
  await page.mouse.down();
  for (let pointIndex = 1; pointIndex <= 24; pointIndex += 1) {
    await page.mouse.move(
      x + width * (0.1 + pointIndex / 30),
      y + height * (0.5 - Math.sin(pointIndex / 1.5) / (3 + pointIndex / 4)),
    );
  }
  await page.mouse.up();
}
