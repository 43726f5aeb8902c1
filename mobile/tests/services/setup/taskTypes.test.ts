import { randomUUID } from 'node:crypto';
import { MAX_STEP_COUNT } from '@fieldvouch/domain';
import {
  createStepRow,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { selectSteps } from '@/database/queries/setup';
import { getRecord } from '@/database/records';
import { upsertAssetTemplate, upsertStep } from '@/services/setup/taskTypeDrafts';
import { loadTaskTypeDraft, replacesNewerVersion, saveTaskType } from '@/services/setup/taskTypes';
import { createTestPhone, signInOnPhone } from '../../support/testPhone';

function createSteps(stepCount) {
  return Array.from({ length: stepCount }, () => createStepRow());
}

describe('a saved task type', () => {
  const server = new InMemoryServer();
  let admin;
  let phone;
  let draft;

  beforeEach(async () => {
    ({ admin } = await createTestOrganisation(server));
    const taskType = createTaskTypeRow({
      steps: [{ stepKey: 'lid' }, { stepKey: 'flow' }],
      assetTemplates: [
        { id: randomUUID(), name: 'Calorifier' },
        { id: randomUUID(), name: 'Tank' },
      ],
    });
    await admin.pushAcceptedItems([createUpsertItem('task_types', taskType)]);
    phone = await signInOnPhone(createTestPhone(server), admin);
    draft = loadTaskTypeDraft(phone.database, taskType);
  });

  function listStepKeys(version) {
    return selectSteps(phone.database, draft.id, version).map((step) => step.stepKey);
  }

  it('gains one version on the server for several edits', async () => {
    saveTaskType(phone.context, { ...draft, name: 'Tank check', steps: draft.steps.slice(1) });
    await phone.syncAll();

    expect((await admin.pullRows()).task_types).toMatchObject([{ name: 'Tank check', version: 2 }]);
  });

  it('keeps each stepKey when the steps are reordered', () => {
    saveTaskType(phone.context, { ...draft, steps: draft.steps.toReversed() });

    expect(listStepKeys(2)).toEqual(['flow', 'lid']);
  });

  it('keeps the steps of its earlier version', () => {
    saveTaskType(phone.context, { ...draft, steps: draft.steps.slice(1) });

    expect(listStepKeys(1)).toEqual(['lid', 'flow']);
  });

  it('gains no version from an unchanged draft', () => {
    saveTaskType(phone.context, draft);

    expect(countUnsyncedWork(phone.database).totalCount).toBe(0);
  });

  it('gains one version from a repeated save', () => {
    saveTaskType(phone.context, { ...draft, name: 'Tank check' });
    saveTaskType(phone.context, { ...draft, name: 'Tank check' });

    expect(getRecord(phone.database, 'task_types', draft.id).version).toBe(2);
  });

  it('syncs two versions that were saved offline', async () => {
    saveTaskType(phone.context, { ...draft, name: 'Second' });
    saveTaskType(phone.context, { ...draft, name: 'Third' });
    await phone.syncAll();

    expect((await admin.pullRows()).task_types).toMatchObject([{ name: 'Third', version: 3 }]);
  });

  it('syncs with the maximum number of steps', async () => {
    saveTaskType(phone.context, { ...draft, steps: createSteps(MAX_STEP_COUNT) });
    await phone.syncAll();

    const { step_templates: steps } = await admin.pullRows();
    expect(steps.filter((step) => step.taskTypeVersion === 2)).toHaveLength(MAX_STEP_COUNT);
  });

  it('archives an asset template that the draft omits', () => {
    const [calorifier, tank] = draft.assetTemplates;

    saveTaskType(phone.context, { ...draft, assetTemplates: [calorifier] });

    expect(getRecord(phone.database, 'asset_templates', tank.id).archivedAt).not.toBeNull();
  });

  it('reserves its name in any letter case and spacing', () => {
    const newDraft = { ...draft, id: randomUUID(), name: 'WATER  check', assetTemplates: [] };

    expect(() => saveTaskType(phone.context, newDraft)).toThrow('Another task type has this name');
  });

  it('detects a version that was pulled during an edit', async () => {
    await admin.pushAcceptedItems([
      createUpsertItem('task_types', createTaskTypeRow({ id: draft.id, version: 2 })),
    ]);
    await phone.syncAll();

    expect(replacesNewerVersion(phone.database, { ...draft, name: 'Tank check' }, 1)).toBe(true);
  });
});

describe('upsertStep', () => {
  const steps = ['a', 'b', 'c'].map((stepKey) => createStepRow({ stepKey }));

  it.each([
    ['c', 0, ['c', 'a', 'b']],
    ['a', 1, ['b', 'a', 'c']],
    ['b', 1, ['a', 'b', 'c']],
    ['d', 99, ['a', 'b', 'c', 'd']],
  ])('puts step %s at index %i', (stepKey, index, expectedKeys) => {
    const updatedSteps = upsertStep(steps, createStepRow({ stepKey }), index);

    expect(updatedSteps.map((step) => step.stepKey)).toEqual(expectedKeys);
  });

  it('rejects a step above the maximum number', () => {
    expect(() => upsertStep(createSteps(MAX_STEP_COUNT), createStepRow(), 0)).toThrow(
      'up to 500 steps',
    );
  });
});

describe('upsertAssetTemplate', () => {
  it('rejects a duplicate name', () => {
    expect(() =>
      upsertAssetTemplate([{ id: 'a', name: 'Tank' }], { id: 'b', name: 'tank' }),
    ).toThrow('Another asset template has this name');
  });
});
