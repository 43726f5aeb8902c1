import {
  addTestUser,
  createAssetRow,
  createRiskLevelRow,
  createSiteRow,
  createTeamRow,
  createTestOrganisation,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { selectActiveSites, selectRiskLevelChoices } from '@/database/queries/setup';
import { getRecord } from '@/database/records';
import { addStandardRiskLevels, saveRiskLevel } from '@/services/setup/riskLevels';
import { archiveRecord } from '@/services/setup/setupChanges';
import { saveAsset, saveSite } from '@/services/setup/sites';
import { saveTeam } from '@/services/setup/teams';
import { saveUser, setUserActive } from '@/services/setup/users';
import { createTestPhone, signInOnPhone } from '../../support/testPhone';

const server = new InMemoryServer();
let organisation;
let phone;
let context;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  phone = await signInOnPhone(createTestPhone(server), organisation.admin);
  ({ context } = phone);
});

async function syncAndPullRows() {
  await phone.syncAll();
  return organisation.admin.pullRows();
}

function saveRole({ userId }, role) {
  saveUser(context, { ...getRecord(phone.database, 'users', userId), role });
}

describe('risk levels', () => {
  it('keeps the id when the label changes', () => {
    const [lowestLevel] = organisation.riskLevels;

    saveRiskLevel(context, { ...lowestLevel, label: 'Trivial' });

    expect(selectRiskLevelChoices(phone.database)[0]).toMatchObject({
      id: lowestLevel.id,
      label: 'Trivial',
    });
  });

  it('archives the level and adds a new one when the score changes', async () => {
    const mediumLevel = organisation.riskLevels[2];

    saveRiskLevel(context, { ...mediumLevel, score: 4 });

    const { risk_levels: riskLevels } = await syncAndPullRows();
    expect(riskLevels.filter(({ label }) => label === 'Medium')).toMatchObject([
      { id: mediumLevel.id, score: 3, archivedAt: expect.any(String) },
      { score: 4, archivedAt: null },
    ]);
  });

  it('adds the standard five once for a repeated call', () => {
    for (const { id } of organisation.riskLevels) archiveRecord(context, 'risk_levels', id);

    addStandardRiskLevels(context);
    addStandardRiskLevels(context);

    expect(selectRiskLevelChoices(phone.database).map(({ score }) => score)).toEqual([
      1, 2, 3, 4, 5,
    ]);
  });

  it('rejects a duplicate label', () => {
    expect(() => saveRiskLevel(context, createRiskLevelRow({ label: 'HIGH' }))).toThrow(
      'Another risk level has this name',
    );
  });
});

describe('sites and assets', () => {
  it('rejects a duplicate site of the same customer', () => {
    const site = createSiteRow({ name: 'riverside  court', customerName: 'AVON HOUSING' });

    expect(() => saveSite(context, site)).toThrow('already has a site with this name');
  });

  it('accepts the same site name for another customer', () => {
    saveSite(context, createSiteRow({ name: 'Riverside Court', customerName: 'Usk Homes' }));

    expect(selectActiveSites(phone.database)).toHaveLength(2);
  });

  it('syncs an asset together with its unsent site', async () => {
    const { taskTypeId } = await scheduleTestJob(organisation);
    const site = createSiteRow({ name: 'Mill House' });

    saveSite(context, site);
    saveAsset(context, createAssetRow({ siteId: site.id, taskTypeId }));

    expect((await syncAndPullRows()).assets).toMatchObject([{ siteId: site.id }]);
  });

  it('rejects a duplicate asset tag', async () => {
    const { siteId, taskTypeId } = await scheduleTestJob(organisation);
    saveAsset(context, createAssetRow({ siteId, taskTypeId, tag: 'CAL-01' }));

    expect(() => saveAsset(context, createAssetRow({ siteId, taskTypeId, tag: 'cal-01' }))).toThrow(
      'CAL-01',
    );
  });
});

describe('teams', () => {
  it('rejects a duplicate name', () => {
    expect(() => saveTeam(context, createTeamRow({ name: 'water team' }))).toThrow(
      'Another team has this name',
    );
  });

  it('reuses the name of an archived team', async () => {
    archiveRecord(context, 'teams', organisation.team.id);

    saveTeam(context, createTeamRow({ name: organisation.team.name }));

    expect((await syncAndPullRows()).teams).toMatchObject([
      { archivedAt: expect.any(String) },
      { archivedAt: null },
    ]);
  });
});

describe('users', () => {
  it("rejects another user's name", () => {
    const user = getRecord(phone.database, 'users', organisation.engineer.userId);

    expect(() => saveUser(context, { ...user, displayName: 'tom reilly' })).toThrow(
      'Another user has this name',
    );
  });

  it('rejects demoting the last administrator', () => {
    expect(() => saveRole(organisation.admin, 'supervisor')).toThrow('only administrator');
  });

  it('rejects deactivating the last administrator', () => {
    expect(() => setUserActive(context, context.userId, false)).toThrow('only administrator');
  });

  it('does not count a deactivated administrator', async () => {
    const { userId } = await addTestUser(server, organisation.orgId, {
      displayName: 'Owen Price',
      role: 'admin',
    });
    await phone.syncAll();
    setUserActive(context, userId, false);

    expect(() => saveRole(organisation.admin, 'supervisor')).toThrow('only administrator');
  });

  it('syncs a self-demotion that follows a promotion', async () => {
    saveRole(organisation.supervisor, 'admin');

    saveRole(organisation.admin, 'engineer');

    const { users } = await syncAndPullRows();
    expect(users.filter(({ role }) => role === 'admin')).toMatchObject([
      { displayName: 'Sam Whitfield' },
    ]);
  });

  it('rejects a Setup change after an unsent self-demotion', () => {
    saveRole(organisation.supervisor, 'admin');
    saveRole(organisation.admin, 'engineer');

    expect(() => saveTeam(context, createTeamRow({ name: 'Fire team' }))).toThrow(
      'no longer an administrator',
    );
  });

  it('rejects self-deactivation when another administrator exists', () => {
    saveRole(organisation.supervisor, 'admin');

    expect(() => setUserActive(context, context.userId, false)).toThrow(
      'Ask another administrator',
    );
  });

  it('leaves a deactivated user deactivated after an edit', () => {
    const user = getRecord(phone.database, 'users', organisation.engineer.userId);
    setUserActive(context, user.id, false);

    saveUser(context, { ...user, displayName: 'Erin Hughes' });

    expect(getRecord(phone.database, 'users', user.id).active).toBe(false);
  });
});
