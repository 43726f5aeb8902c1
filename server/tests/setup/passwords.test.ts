import { createTestOrganisation, TEST_PASSWORD } from '@fieldvouch/fakes';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { auditEvents } from '../../src/database/schema';
import { startTestServer } from '../support/testServer';

const NEW_PASSWORD = 'replacement-password';

const server = await startTestServer();
let admin;
let supervisor;
let engineer;

beforeEach(async () => {
  ({ admin, supervisor, engineer } = await createTestOrganisation(server));
});

function postSignIn({ email }, password) {
  return server.handleRequest({ method: 'POST', url: '/auth/signin', body: { email, password } });
}

function postReset(client, { userId }, newPassword = NEW_PASSWORD) {
  return client.sendRequest('POST', `/users/${userId}/password`, { newPassword });
}

function postChange(client, currentPassword, newPassword = NEW_PASSWORD) {
  return client.sendRequest('POST', '/auth/password', { currentPassword, newPassword });
}

async function getPullStatus(token) {
  const { status } = await server.handleRequest({ method: 'GET', url: '/sync/pull?since=', token });
  return status;
}

async function exhaustPasswordAttempts(client) {
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
    await postChange(client, 'wrong-password');
  }
}

function selectUserEvents(client) {
  const { action, userId, detail, entityId } = auditEvents;
  return server.database
    .select({ action, userId, detail })
    .from(auditEvents)
    .where(eq(entityId, client.userId));
}

describe('POST /users/:id/password', () => {
  it('replaces the password', async () => {
    await postReset(admin, engineer);

    expect((await postSignIn(engineer, NEW_PASSWORD)).status).toBe(200);
    expect((await postSignIn(engineer, TEST_PASSWORD)).status).toBe(403);
  });

  it("revokes that user's tokens and no others", async () => {
    await postReset(admin, engineer);

    expect(await getPullStatus(engineer.token)).toBe(401);
    expect(await getPullStatus(supervisor.token)).toBe(200);
  });

  it('clears the limit on failed attempts', async () => {
    await exhaustPasswordAttempts(engineer);

    await postReset(admin, engineer);

    expect((await postSignIn(engineer, NEW_PASSWORD)).status).toBe(200);
  });

  it('audits the administrator and no secret', async () => {
    await postReset(admin, engineer);

    expect(await selectUserEvents(engineer)).toEqual([
      { action: 'password_changed', userId: admin.userId, detail: {} },
    ]);
  });

  it('rejects a supervisor', async () => {
    expect((await postReset(supervisor, engineer)).status).toBe(403);
  });

  it("rejects another organisation's administrator", async () => {
    const otherOrganisation = await createTestOrganisation(server);

    const response = await postReset(otherOrganisation.admin, engineer);

    expect(response.status).toBe(404);
    expect((await postSignIn(engineer, TEST_PASSWORD)).status).toBe(200);
  });

  it("rejects the administrator's own account, which needs the current password", async () => {
    expect((await postReset(admin, admin)).status).toBe(403);
  });

  it('rejects a password of 7 characters', async () => {
    expect((await postReset(admin, engineer, '1234567')).status).toBe(400);
  });
});

describe('POST /auth/password', () => {
  it('replaces the password', async () => {
    await postChange(engineer, TEST_PASSWORD);

    expect((await postSignIn(engineer, NEW_PASSWORD)).status).toBe(200);
    expect((await postSignIn(engineer, TEST_PASSWORD)).status).toBe(403);
  });

  it('keeps the requesting token', async () => {
    await postChange(engineer, TEST_PASSWORD);

    expect(await getPullStatus(engineer.token)).toBe(200);
  });

  it("revokes the user's other tokens", async () => {
    const otherSignIn = await postSignIn(engineer, TEST_PASSWORD);

    await postChange(engineer, TEST_PASSWORD);

    expect(await getPullStatus(otherSignIn.body.token)).toBe(401);
  });

  it('rejects a wrong current password with 403 rather than 401', async () => {
    const response = await postChange(engineer, 'wrong-password');

    expect(response).toMatchObject({ status: 403, body: { code: 'access_denied' } });
    expect((await postSignIn(engineer, TEST_PASSWORD)).status).toBe(200);
  });

  it('answers 429 after ten wrong current passwords', async () => {
    await exhaustPasswordAttempts(engineer);

    expect((await postChange(engineer, TEST_PASSWORD)).status).toBe(429);
  });

  it('accepts only one of two concurrent changes', async () => {
    const responses = await Promise.all([
      postChange(engineer, TEST_PASSWORD, 'first-candidate'),
      postChange(engineer, TEST_PASSWORD, 'second-candidate'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  it('rejects a new password of 7 characters', async () => {
    expect((await postChange(engineer, TEST_PASSWORD, '1234567')).status).toBe(400);
  });

  it('audits the user and no secret', async () => {
    await postChange(engineer, TEST_PASSWORD);

    expect(await selectUserEvents(engineer)).toEqual([
      { action: 'password_changed', userId: engineer.userId, detail: {} },
    ]);
  });

  it('logs neither password', async () => {
    await postChange(engineer, TEST_PASSWORD);

    const log = server.logLines.join('');
    expect(log).toContain('/auth/password');
    expect(log).not.toContain(TEST_PASSWORD);
    expect(log).not.toContain(NEW_PASSWORD);
  });
});
