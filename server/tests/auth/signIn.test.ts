import { createTestOrganisation, TEST_PASSWORD } from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function sendSignIn(email, password) {
  return server.handleRequest({ method: 'POST', url: '/auth/signin', body: { email, password } });
}

function sendWrongPasswords(email, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => sendSignIn(email, 'wrong')));
}

describe('the limit on failed sign-ins', () => {
  it('refuses even the right password after 10 failures', async () => {
    const { engineer } = await createTestOrganisation(server);
    await sendWrongPasswords(engineer.email, 10);

    const response = await sendSignIn(engineer.email, TEST_PASSWORD);

    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_requests' } });
  });

  it('checks only 10 of 25 parallel attempts', async () => {
    const { engineer } = await createTestOrganisation(server);

    const responses = await sendWrongPasswords(engineer.email, 25);

    expect(responses.filter(({ status }) => status === 403)).toHaveLength(10);
  });

  it('counts an email in any letter case as one', async () => {
    const { engineer } = await createTestOrganisation(server);
    await sendWrongPasswords(engineer.email.toUpperCase(), 10);

    expect((await sendSignIn(engineer.email, TEST_PASSWORD)).status).toBe(429);
  });

  it('admits a colleague at the same address', async () => {
    const { engineer, teammate } = await createTestOrganisation(server);
    await sendWrongPasswords(engineer.email, 11);

    expect((await sendSignIn(teammate.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('ends after 15 minutes', async () => {
    const { engineer } = await createTestOrganisation(server);
    await sendWrongPasswords(engineer.email, 11);

    server.clock.advanceTime(15 * 60_000);

    expect((await sendSignIn(engineer.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('restarts after a successful sign-in', async () => {
    const { engineer } = await createTestOrganisation(server);
    await sendWrongPasswords(engineer.email, 9);
    await sendSignIn(engineer.email, TEST_PASSWORD);
    await sendWrongPasswords(engineer.email, 9);

    expect((await sendSignIn(engineer.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('applies to an unknown email too, so that it reveals no account', async () => {
    await sendWrongPasswords('nobody@example.com', 10);

    expect((await sendSignIn('nobody@example.com', 'wrong')).status).toBe(429);
  });
});

it('logs neither the password nor the token', async () => {
  const { engineer } = await createTestOrganisation(server);

  const { body } = await sendSignIn(engineer.email, TEST_PASSWORD);
  await server.handleRequest({ method: 'GET', url: '/sync/pull', token: body.token });

  const log = server.logLines.join('\n');
  expect(log).toContain('/auth/signin');
  expect(log).not.toContain(TEST_PASSWORD);
  expect(log).not.toContain(body.token);
});
