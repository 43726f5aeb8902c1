import { createTestOrganisation, createUpsertItem, createUserRow } from '@fieldvouch/fakes';
import { expect, it } from 'vitest';
import { sessions } from '../../src/database/schema';
import { startTestServer } from '../support/testServer';

const DAY_MS = 24 * 60 * 60_000;
const server = await startTestServer();

async function getPullStatus(client) {
  return (await client.sendRequest('GET', '/sync/pull')).status;
}

function createActivationItem({ userId }, active) {
  return createUpsertItem('users', createUserRow({ id: userId, active }));
}

it('stores no token in plain text', async () => {
  const { engineer } = await createTestOrganisation(server);

  const storedSessions = JSON.stringify(await server.database.select().from(sessions));

  expect(storedSessions).toContain(engineer.userId);
  expect(storedSessions).not.toContain(engineer.token);
});

it('revokes the token on sign-out', async () => {
  const { engineer } = await createTestOrganisation(server);

  await engineer.sendRequest('POST', '/auth/signout', {});

  expect(await getPullStatus(engineer)).toBe(401);
});

it('keeps the token of a deactivated user revoked after reactivation', async () => {
  const { admin, engineer } = await createTestOrganisation(server);

  await admin.pushAcceptedItems([createActivationItem(engineer, false)]);
  await admin.pushAcceptedItems([createActivationItem(engineer, true)]);

  expect(await getPullStatus(engineer)).toBe(401);
});

it('expires a token after 90 days unused', async () => {
  const { engineer } = await createTestOrganisation(server);

  server.clock.advanceTime(90 * DAY_MS);

  expect(await getPullStatus(engineer)).toBe(401);
});

it('extends a token each time it is used', async () => {
  const { engineer } = await createTestOrganisation(server);
  server.clock.advanceTime(89 * DAY_MS);
  await getPullStatus(engineer);

  server.clock.advanceTime(89 * DAY_MS);

  expect(await getPullStatus(engineer)).toBe(200);
});
