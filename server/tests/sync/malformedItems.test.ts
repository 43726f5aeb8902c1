import {
  createActionItem,
  createAnswerItem,
  createAssetCheckItem,
  createAssetRow,
  createClosureItem,
  createDeleteItem,
  createJobEditItem,
  createPhotoItem,
  createRiskLevelRow,
  createScheduleRow,
  createSignatureItem,
  createSiteRow,
  createStartItem,
  createSubmitItem,
  createTaskTypeRow,
  createTeamRow,
  createTestOrganisation,
  createUpsertItem,
  createUserRow,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 25 };
const OVERLONG_LIST = Array(5000).fill(null);
const EXTREME_VALUES = [
  ...[null, true, '', ' ', 'a\0b', '\ud800', '\\u0000', "'; drop table jobs; --", 'x'.repeat(5000)],
  ...[0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, 5e-324, [], [null], {}],
  ...[
    '0000-01-01',
    '2027-02-30',
    '2999-12-31',
    '1900-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59-23:59',
  ],
  '00000000-0000-0000-0000-000000000000',
];

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
// The administrator is also the assignee, so that no item stops at a permission check.
const { admin, engineer } = organisation;
const job = await scheduleTestJob(organisation, { assigneeUserId: admin.userId });
const references = { siteId: job.siteId, taskTypeId: job.taskTypeId };
const asset = createAssetRow(references);
await admin.pushAcceptedItems([createUpsertItem('assets', asset), createStartItem(job)]);

/** Returns a new well-formed item of each kind. */
function createSampleItems() {
  const answerItem = createAnswerItem(job, job.steps[0], {
    note: 'Note',
    lat: 1,
    riskLevelId: null,
  });
  const actionItem = createActionItem(job, { ownerUserId: admin.userId, stepKey: 'lid' });
  return [
    createUpsertItem('teams', createTeamRow()),
    createUpsertItem('users', createUserRow({ id: engineer.userId })),
    createUpsertItem('sites', createSiteRow()),
    createUpsertItem('risk_levels', createRiskLevelRow()),
    createUpsertItem('task_types', createTaskTypeRow()),
    createUpsertItem('assets', createAssetRow(references)),
    createUpsertItem(
      'schedules',
      createScheduleRow({ ...references, assigneeUserId: admin.userId, rule: 'every_n', n: 30 }),
    ),
    createStartItem(job),
    createJobEditItem(job),
    createSubmitItem(job, { answers: {}, version: 9 }),
    answerItem,
    createAssetCheckItem(job, asset),
    createPhotoItem(job, { stepAnswerId: answerItem.row.id }),
    createDeleteItem('photos', createPhotoItem(job, {}).row),
    createSignatureItem(job),
    actionItem,
    createClosureItem(actionItem),
  ];
}

/** Returns the path of every property of `value`, nested ones included. */
function listPropertyPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPropertyPaths(child).map((childPath) => [key, ...childPath]),
  ]);
}

/** Each path starts with an index into the sample items. */
const PROPERTY_PATHS = listPropertyPaths(createSampleItems()).filter((path) => path.length > 1);

function createMutatedItem(path, value) {
  const items = createSampleItems();
  path.slice(0, -1).reduce((parent, key) => parent[key], items)[path.at(-1)] = value;
  return items[path[0]];
}

async function expectValidItemAccepted(precedingItems) {
  const validItem = createUpsertItem('teams', createTeamRow());

  const { acceptedIds, conflicts } = await admin.pushItems([...precedingItems, validItem]);

  expect(acceptedIds).toContain(validItem.id);
  expect(acceptedIds.length + conflicts.length).toBe(precedingItems.length + 1);
}

it.each(EXTREME_VALUES.map((value) => [JSON.stringify(value).slice(0, 30), value]))(
  'accepts a valid item beside items that hold %s in each field in turn',
  (_description, value) =>
    expectValidItemAccepted(PROPERTY_PATHS.map((path) => createMutatedItem(path, value))),
);

it('accepts a valid item beside items with a random value in a random field', async () => {
  const mutations = fc.array(
    fc.tuple(fc.constantFrom(...PROPERTY_PATHS), fc.jsonValue({ stringUnit: 'binary' })),
    {
      minLength: 20,
    },
  );

  await fc.assert(
    fc.asyncProperty(mutations, (generatedMutations) =>
      expectValidItemAccepted(
        generatedMutations.map(([path, value]) => createMutatedItem(path, value)),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

it('accepts a valid item beside arbitrary JSON values', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.jsonValue()), expectValidItemAccepted),
    PROPERTY_OPTIONS,
  );
});

it('accepts a valid item beside one with a __proto__ key', () =>
  expectValidItemAccepted([JSON.parse('{ "__proto__": { "table": "teams" } }')]));

it('refuses a request over 10 MB', async () => {
  const response = await admin.sendRequest('POST', '/sync/push', {
    items: ['x'.repeat(10 * 1024 * 1024)],
  });

  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
});

it.each([
  ['500 steps', createUpsertItem('task_types', { ...createTaskTypeRow(), steps: OVERLONG_LIST })],
  [
    '500 teams',
    createUpsertItem('users', createUserRow({ id: engineer.userId, teamIds: OVERLONG_LIST })),
  ],
  ['1000 answers', createSubmitItem(job, { answers: { ...OVERLONG_LIST } })],
])('refuses more than %s before validating any of them', async (expectedLimit, item) => {
  const { conflicts } = await admin.pushItems([item]);

  expect(conflicts).toMatchObject([{ message: expect.stringContaining(expectedLimit) }]);
});
