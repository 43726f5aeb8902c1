import { randomUUID } from 'node:crypto';
import {
  createAssetCheckItem,
  createAssetRow,
  createDeleteItem,
  createSiteRow,
  createStartItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { getDefaultPromptValues } from '@/services/actions/actionForms';
import { findActionSubject } from '@/services/actions/actionSubjects';
import { raiseAction, saveNoActionNote } from '@/services/actions/raiseAction';
import { addAsset } from '@/services/assets/addAsset';
import { findAssetChecklist, isAssetUndecided } from '@/services/assets/assetChecklist';
import { addAssetPhoto, clearAssetCheck, markAsset } from '@/services/assets/assetChecks';
import { matchesAssetSearch } from '@/services/assets/jobAssets';
import { capturePhoto, completeJob } from '../support/phoneOperations';
import { createTestPhone, signInOnPhone } from '../support/testPhone';

const server = new InMemoryServer();
let organisation;
let job;
let tankTemplate;
let calorifier;
let reference;
let phone;

function createSiteAssetRow(overrides) {
  return createAssetRow({ siteId: job.siteId, taskTypeId: job.taskTypeId, ...overrides });
}

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  tankTemplate = { id: randomUUID(), name: 'Cold water tank' };
  job = await scheduleTestJob(organisation, {
    taskType: createTaskTypeRow({ assetTemplates: [tankTemplate] }),
    assigneeTeamId: organisation.team.id,
  });
  calorifier = createSiteAssetRow({ name: 'Calorifier', tag: 'CAL-01' });
  reference = { jobId: job.id, assetId: calorifier.id };
  await organisation.engineer.pushAcceptedItems([
    createUpsertItem('assets', calorifier),
    createStartItem(job),
  ]);
  phone = await signInOnPhone(createTestPhone(server), organisation.engineer);
});

function listTags(database = phone.database, jobId = job.id) {
  return findAssetChecklist(database, jobId).items.map(({ asset }) => asset.tag);
}

async function pushAndSync(client, items) {
  await client.pushAcceptedItems(items);
  await phone.syncAll();
}

describe('asset list', () => {
  it('sorts the numbers in tags by value', () => {
    addAsset(phone.context, createSiteAssetRow({ tag: 'CAL-10' }));
    addAsset(phone.context, createSiteAssetRow({ tag: 'CAL-2' }));

    expect(listTags()).toEqual(['CAL-01', 'CAL-2', 'CAL-10']);
  });

  it('omits the assets of another task type', async () => {
    const otherTaskType = createTaskTypeRow({ name: 'Fire check' });
    await pushAndSync(organisation.admin, [
      createUpsertItem('task_types', otherTaskType),
      createUpsertItem('assets', createSiteAssetRow({ taskTypeId: otherTaskType.id, tag: 'FE-1' })),
    ]);

    expect(listTags()).toEqual(['CAL-01']);
  });

  it('omits an archived asset', async () => {
    await pushAndSync(organisation.admin, [createDeleteItem('assets', calorifier)]);

    expect(listTags()).toEqual([]);
  });

  it('keeps an archived asset that the job has checked', async () => {
    markAsset(phone.context, reference, 'checked');

    await pushAndSync(organisation.admin, [createDeleteItem('assets', calorifier)]);

    expect(listTags()).toEqual(['CAL-01']);
  });

  it('of a submitted job omits an asset that is added to the site later', async () => {
    markAsset(phone.context, reference, 'checked');
    await completeJob(phone, job);

    addAsset(phone.context, createSiteAssetRow({ tag: 'CAL-02' }));

    expect(listTags()).toEqual(['CAL-01']);
  });
});

describe('matchesAssetSearch', () => {
  it.each([
    ['calor', true],
    ['cal-01 ', true],
    ['CAL01', true],
    ['CAL-02', false],
  ])('matches %j against Calorifier CAL-01 as %s', (searchText, isMatch) => {
    expect(matchesAssetSearch(searchText, calorifier)).toBe(isMatch);
  });
});

describe('markAsset', () => {
  function isCalorifierUndecided() {
    return isAssetUndecided(phone.database, job.id, calorifier.id);
  }

  it('writes one item when the same result is marked twice', () => {
    markAsset(phone.context, reference, 'checked');
    markAsset(phone.context, reference, 'checked');

    expect(countUnsyncedWork(phone.database).totalCount).toBe(1);
  });

  it.each([
    ['checked', false],
    ['missing', true],
    ['defective', true],
  ])('marks an asset %s with isUndecided=%s', (result, isUndecided) => {
    markAsset(phone.context, reference, result);

    expect(isCalorifierUndecided()).toBe(isUndecided);
  });

  it('needs no further decision once an action is raised on the asset', () => {
    markAsset(phone.context, reference, 'defective');
    const subject = findActionSubject(phone.database, reference);
    const values = getDefaultPromptValues(phone.context, subject);

    raiseAction(phone.context, subject, { ...values, id: randomUUID() });

    expect(isCalorifierUndecided()).toBe(false);
  });

  it('voids the "no action" note when the result changes', () => {
    markAsset(phone.context, reference, 'missing');
    saveNoActionNote(phone.context, reference, 'Away for repair');

    markAsset(phone.context, reference, 'defective');

    expect(isCalorifierUndecided()).toBe(true);
  });

  it('refuses a job that has not started', async () => {
    const nextJob = await scheduleTestJob(organisation, { taskType: job.taskType });
    await phone.syncAll();

    expect(() => markAsset(phone.context, { ...reference, jobId: nextJob.id }, 'checked')).toThrow(
      'not in progress',
    );
  });

  it('sends the result, its note and its photo', async () => {
    const photo = await capturePhoto(phone);
    markAsset(phone.context, reference, 'missing');
    saveNoActionNote(phone.context, reference, 'Away for repair');
    addAssetPhoto(phone.context, reference, photo);

    await phone.syncAll();

    expect(await organisation.supervisor.pullRows()).toMatchObject({
      asset_checks: [{ result: 'missing', noActionNote: 'Away for repair' }],
      photos: [{ remotePath: `/photos/${photo.id}` }],
    });
  });
});

describe('clearAssetCheck', () => {
  it('deletes the check and its photo, leaving nothing unsynced', async () => {
    markAsset(phone.context, reference, 'checked');
    addAssetPhoto(phone.context, reference, await capturePhoto(phone));

    clearAssetCheck(phone.context, reference);
    await phone.syncAll();

    expect(await organisation.supervisor.pullRows()).toMatchObject({
      asset_checks: [],
      photos: [],
    });
    expect(countUnsyncedWork(phone.database).totalCount).toBe(0);
  });

  it("refuses a teammate's check", async () => {
    await pushAndSync(organisation.teammate, [createAssetCheckItem(job, calorifier)]);

    expect(() => clearAssetCheck(phone.context, reference)).toThrow('only your own checks');
  });
});

describe('addAsset', () => {
  it("lists the asset on another engineer's next visit", async () => {
    const { teammate } = organisation;
    const nextJob = await scheduleTestJob(organisation, {
      taskType: job.taskType,
      assigneeUserId: teammate.userId,
    });

    addAsset(phone.context, createSiteAssetRow({ name: 'Loft tank', tag: 'CWT-01' }));
    await phone.syncAll();

    const { database } = await signInOnPhone(createTestPhone(server), teammate);
    expect(listTags(database, nextJob.id)).toEqual(['CAL-01', 'CWT-01']);
  });

  it('writes one item when the same asset is added twice', () => {
    const row = createSiteAssetRow({ tag: 'CAL-02' });

    addAsset(phone.context, row);
    addAsset(phone.context, row);

    expect(countUnsyncedWork(phone.database).totalCount).toBe(1);
  });

  it.each(['cal-01', ' CAL - 01 ', 'CAL–01', 'CAL-\u00a001'])(
    'refuses the tag %j as a duplicate of CAL-01',
    (tag) => {
      expect(() => addAsset(phone.context, createSiteAssetRow({ name: 'Heater', tag }))).toThrow(
        'Calorifier already has the tag CAL-01',
      );
    },
  );

  it('accepts a tag that another site uses', async () => {
    const otherSite = createSiteRow({ name: 'Harbour House' });
    await pushAndSync(organisation.admin, [
      createUpsertItem('sites', otherSite),
      createUpsertItem('assets', createSiteAssetRow({ siteId: otherSite.id, tag: 'CAL-02' })),
    ]);

    addAsset(phone.context, createSiteAssetRow({ tag: 'CAL-02' }));

    expect(listTags()).toEqual(['CAL-01', 'CAL-02']);
  });

  it('accepts untagged assets with different names', () => {
    addAsset(phone.context, createSiteAssetRow({ name: 'Kitchen tap', tag: '' }));

    addAsset(phone.context, createSiteAssetRow({ name: 'Garden tap', tag: '' }));

    expect(listTags()).toEqual(['CAL-01', '', '']);
  });

  it('refuses a second untagged asset with the same name', () => {
    addAsset(phone.context, createSiteAssetRow({ name: 'Kitchen tap', tag: '' }));

    expect(() =>
      addAsset(phone.context, createSiteAssetRow({ name: 'kitchen  TAP', tag: '' })),
    ).toThrow('this name and no tag');
  });
});

describe('template prompts', () => {
  function listPromptNames() {
    return findAssetChecklist(phone.database, job.id).unrecordedTemplates.map(({ name }) => name);
  }

  it('include a template with no asset at the site', () => {
    expect(listPromptNames()).toEqual(['Cold water tank']);
  });

  it('omit a template once an asset is added from it', () => {
    addAsset(
      phone.context,
      createSiteAssetRow({ templateId: tankTemplate.id, name: 'Loft tank', tag: 'CWT-01' }),
    );

    expect(listPromptNames()).toEqual([]);
  });

  it('omit a template once an asset has its name', () => {
    addAsset(phone.context, createSiteAssetRow({ name: 'cold water tank', tag: 'CWT-01' }));

    expect(listPromptNames()).toEqual([]);
  });
});
