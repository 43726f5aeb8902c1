import {
  createTestOrganisation,
  createUpsertItem,
  createUserRow,
  TEST_PASSWORD,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startContractServers } from './servers';

describe.each(await startContractServers())('sign-in on the %s', (_name, server) => {
  const ACCESS_DENIED = { status: 403, body: { code: 'access_denied' } };

  function sendSignIn(email, password = TEST_PASSWORD) {
    return server.handleRequest({ method: 'POST', url: '/auth/signin', body: { email, password } });
  }

  it('returns a token, the user and the organisation', async () => {
    const { engineer, team, orgId } = await createTestOrganisation(server);

    const { body } = await sendSignIn(engineer.email);

    expect(body).toEqual({
      token: expect.any(String),
      user: {
        id: engineer.userId,
        displayName: 'Erin Vaughan',
        role: 'engineer',
        teamIds: [team.id],
      },
      organisation: { id: orgId, name: 'Test organisation', timeZone: 'Europe/London' },
    });
  });

  it('ignores letter case and surrounding spaces in the email', async () => {
    const { engineer } = await createTestOrganisation(server);

    expect((await sendSignIn(` ${engineer.email.toUpperCase()} `)).status).toBe(200);
  });

  it('denies an unknown account', async () => {
    expect(await sendSignIn('nobody@example.com')).toMatchObject(ACCESS_DENIED);
  });

  it('denies a wrong password', async () => {
    const { engineer } = await createTestOrganisation(server);

    expect(await sendSignIn(engineer.email, 'wrong')).toMatchObject(ACCESS_DENIED);
  });

  it('denies a deactivated user', async () => {
    const { admin, engineer } = await createTestOrganisation(server);
    await admin.pushAcceptedItems([
      createUpsertItem('users', createUserRow({ id: engineer.userId, active: false })),
    ]);

    expect(await sendSignIn(engineer.email)).toMatchObject(ACCESS_DENIED);
  });

  it('answers 401 to an unknown token', async () => {
    const response = await server.handleRequest({
      method: 'GET',
      url: '/sync/pull',
      token: 'unknown',
    });

    expect(response.status).toBe(401);
  });
});
