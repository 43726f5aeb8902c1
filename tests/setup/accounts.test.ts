import { randomUUID } from 'node:crypto';
import {
  createTeamRow,
  createTestOrganisation,
  scheduleTestJob,
  TEST_PASSWORD,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { selectActiveUsers } from '@/database/queries/setup';
import { createSession } from '@/services/session/session';
import { changeOwnPassword, resetPassword } from '@/services/setup/passwords';
import { saveTeam } from '@/services/setup/teams';
import { createUser } from '@/services/setup/users';
import { createSyncEngine } from '@/services/sync/syncEngine';
import { completeJob } from '@/tests/support/phoneOperations';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { startTestServer } from '../../server/tests/support/testServer';

const NEW_PASSWORD = 'replacement-password';

const server = await startTestServer();
let organisation;
let phone;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  phone = await signInOnPhone(createTestPhone(server), organisation.admin);
});

describe('createUser', () => {
  function submitNewUser(overrides = {}) {
    return createUser(phone.context, phone.syncEngine, {
      email: `${randomUUID()}@example.com`,
      password: 'first-password',
      displayName: 'Priya Shah',
      role: 'engineer',
      teamIds: [],
      ...overrides,
    });
  }

  function findNewUser() {
    return selectActiveUsers(phone.database).find((user) => user.displayName === 'Priya Shah');
  }

  it('lists the user before the next pull', async () => {
    await submitNewUser({ role: 'supervisor' });

    expect(findNewUser()).toMatchObject({ role: 'supervisor', teamIds: [] });
  });

  it('accepts a team that is still in the outbox', async () => {
    const team = createTeamRow({ name: 'Fire team' });
    saveTeam(phone.context, team);

    await submitNewUser({ teamIds: [team.id] });

    expect(findNewUser().teamIds).toEqual([team.id]);
  });

  it("rejects another user's name", async () => {
    await expect(submitNewUser({ displayName: 'ERIN VAUGHAN' })).rejects.toMatchObject({
      fieldName: 'displayName',
    });
  });

  it('fails offline and puts nothing in the outbox', async () => {
    phone.network.setConnected(false);

    await expect(submitNewUser()).rejects.toMatchObject({ kind: 'unreachable' });
    expect(countUnsyncedWork(phone.database).totalCount).toBe(0);
  });

  it('reports the email as in use and pulls the user after a lost response', async () => {
    const email = 'lost-response@example.com';
    phone.network.failNextRequest('/users', 'lost_response');
    await expect(submitNewUser({ email })).rejects.toMatchObject({ kind: 'unreachable' });

    await expect(submitNewUser({ email })).rejects.toMatchObject({
      fieldName: 'email',
      message: 'This email is already in use',
    });
    await vi.waitFor(() => expect(findNewUser()).toMatchObject({ email }), { timeout: 30_000 });
  });
});

describe('changeOwnPassword', () => {
  const request = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

  it('lets the same phone send its unsynced work', async () => {
    saveTeam(phone.context, { ...organisation.team, name: 'Fire team' });

    await changeOwnPassword(phone.context, request);
    await phone.syncAll();

    expect((await organisation.supervisor.pullRows()).teams).toMatchObject([{ name: 'Fire team' }]);
  });

  it('reports a wrong current password on its field', async () => {
    await expect(
      changeOwnPassword(phone.context, { ...request, currentPassword: 'wrong' }),
    ).rejects.toMatchObject({
      fieldName: 'currentPassword',
      message: 'This is not your current password',
    });
  });

  it('does not treat a Wi-Fi sign-in page as success', async () => {
    phone.network.failNextRequest('/auth/password', 'captive_portal');

    await expect(changeOwnPassword(phone.context, request)).rejects.toMatchObject({
      kind: 'invalid_response',
    });
  });
});

describe('resetPassword', () => {
  it("keeps the user's unsynced job until they sign in with the new password", async () => {
    const { engineer, supervisor } = organisation;
    const job = await scheduleTestJob(organisation);
    const engineerPhone = await signInOnPhone(createTestPhone(server), engineer);
    await completeJob(engineerPhone, job);

    await resetPassword(phone.context, engineer.userId, { newPassword: NEW_PASSWORD });
    await engineerPhone.syncAll();
    expect((await supervisor.pullRows()).jobs).toMatchObject([{ status: 'scheduled' }]);

    const context = await createSession(engineerPhone, {
      email: engineer.email,
      password: NEW_PASSWORD,
    });
    await createSyncEngine(context).syncRecords();
    expect((await supervisor.pullRows()).jobs).toMatchObject([{ status: 'submitted' }]);
  });
});
