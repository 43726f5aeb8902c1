import { randomUUID } from 'node:crypto';
import { createTestOrganisation } from '@fieldvouch/fakes';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { auditEvents } from '../../src/database/schema';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
let organisation;
let otherOrganisation;

beforeAll(async () => {
  organisation = await createTestOrganisation(server);
  otherOrganisation = await createTestOrganisation(server);
});

function postUser(overrides = {}, client = organisation.admin) {
  return client.sendRequest('POST', '/users', {
    email: `${randomUUID()}@example.com`,
    password: 'first-password',
    displayName: 'Priya Shah',
    role: 'engineer',
    teamIds: [],
    ...overrides,
  });
}

describe('POST /users', () => {
  it('creates an account that signs in with its role and teams', async () => {
    const credentials = { email: 'priya@example.com', password: 'first-password' };
    const teamIds = [organisation.team.id];

    const creation = await postUser({ ...credentials, role: 'supervisor', teamIds });

    const signIn = await server.handleRequest({
      method: 'POST',
      url: '/auth/signin',
      body: credentials,
    });
    expect(creation.status).toBe(201);
    expect(signIn.body).toMatchObject({
      user: { id: creation.body.id, role: 'supervisor', teamIds },
      organisation: { id: organisation.orgId },
    });
  });

  it('stores the email trimmed and in lower case', async () => {
    const { body } = await postUser({ email: ' Owen.Price@Example.COM ' });

    const { users } = await organisation.admin.pullRows();
    expect(users.find(({ id }) => id === body.id).email).toBe('owen.price@example.com');
  });

  it('rejects an email that is in use, in any letter case', async () => {
    const response = await postUser({ email: organisation.engineer.email.toUpperCase() });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_in_use' } });
  });

  it('rejects an email that another organisation uses', async () => {
    const response = await postUser({ email: otherOrganisation.engineer.email });

    expect(response).toMatchObject({ status: 409, body: { code: 'email_in_use' } });
  });

  it("rejects another organisation's team", async () => {
    const response = await postUser({ teamIds: [otherOrganisation.team.id] });

    expect(response.status).toBe(400);
  });

  it.each(['engineer', 'supervisor'])('rejects the %s role', async (role) => {
    const response = await postUser({}, organisation[role]);

    expect(response.status).toBe(403);
  });

  it.each([
    ['a password of 7 characters', { password: '1234567' }],
    ['a password above 72 bytes', { password: 'ł'.repeat(37) }],
    ['an email without a domain', { email: 'priya' }],
    ['a blank name', { displayName: '  ' }],
    ['an unknown role', { role: 'owner' }],
  ])('rejects %s', async (_description, overrides) => {
    const response = await postUser(overrides);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('audits the profile without the password or its hash', async () => {
    const { body } = await postUser({ email: 'audited@example.com' });

    const [event] = await server.database
      .select()
      .from(auditEvents)
      .where(eq(auditEvents.entityId, body.id));
    expect(event).toMatchObject({ action: 'created', userId: organisation.admin.userId });
    expect(event.detail).toEqual({
      row: {
        id: body.id,
        email: 'audited@example.com',
        displayName: 'Priya Shah',
        role: 'engineer',
        teamIds: [],
        active: true,
      },
    });
  });
});
