import {
  createActionItem,
  createAnswerItem,
  createApprovalItems,
  createAssetCheckItem,
  createAssetRow,
  createClosureItem,
  createDeleteItem,
  createJobEditItem,
  createPhotoItem,
  createReturnItem,
  createScheduleRow,
  createSignatureItem,
  createStartItem,
  createSubmitItem,
  createTaskTypeRow,
  createUpsertItem,
  createUserRow,
  setUpStartedJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Returns an organisation with a record in every table. `teammate` is not assigned to its job. */
async function setUpRecords() {
  const setup = await setUpStartedJob(server);
  const { engineer, job } = setup;
  const asset = createAssetRow({ siteId: job.siteId, taskTypeId: job.taskTypeId });
  const answerItem = createAnswerItem(job, job.steps[0]);
  const items = {
    answerItem,
    checkItem: createAssetCheckItem(job, asset),
    photoItem: createPhotoItem(job, { stepAnswerId: answerItem.row.id }),
    signatureItem: createSignatureItem(job),
    actionItem: createActionItem(job, { ownerUserId: engineer.userId }),
  };
  await engineer.pushAcceptedItems([createUpsertItem('assets', asset), ...Object.values(items)]);
  return { ...setup, ...items, asset };
}

// Every item below is rejected, so the tests can share these records.
const own = await setUpRecords();
const other = await setUpRecords();
const { job, site, team, asset, riskLevels, engineer, actionItem, answerItem } = own;

const ADMIN_ITEMS = Object.entries({
  'editing a team': createUpsertItem('teams', team),
  'archiving a team': createDeleteItem('teams', team),
  'editing a user': createUpsertItem(
    'users',
    createUserRow({ id: engineer.userId, role: 'admin' }),
  ),
  'editing a site': createUpsertItem('sites', site),
  'archiving a site': createDeleteItem('sites', site),
  'editing a risk level': createUpsertItem('risk_levels', riskLevels[0]),
  'archiving a risk level': createDeleteItem('risk_levels', riskLevels[0]),
  'editing a task type': createUpsertItem('task_types', createTaskTypeRow({ id: job.taskTypeId })),
  'archiving a task type': createDeleteItem('task_types', job.taskType),
  'editing an asset': createUpsertItem('assets', asset),
  'archiving an asset': createDeleteItem('assets', asset),
});

const SUPERVISOR_ITEMS = Object.entries({
  'editing a schedule': createUpsertItem('schedules', job.schedule),
  'deleting a schedule': createDeleteItem('schedules', job.schedule),
  'editing a job': createJobEditItem(job),
  'deleting a job': createDeleteItem('jobs', job),
  'returning a job': createReturnItem(job),
  "adding an approver's signature": createApprovalItems(job)[0],
  'approving a job': createApprovalItems(job)[1],
  'editing an action': createUpsertItem('remedial_actions', actionItem.row),
});

const ASSIGNEE_ITEMS = Object.entries({
  'starting a job': createStartItem(job),
  'submitting a job': createSubmitItem(job),
  'answering a step': createAnswerItem(job, job.steps[0]),
  'deleting an answer': createDeleteItem('step_answers', answerItem.row),
  'checking an asset': createAssetCheckItem(job, asset),
  'deleting an asset check': createDeleteItem('asset_checks', own.checkItem.row),
  "adding a step's photo": createPhotoItem(job, { stepAnswerId: answerItem.row.id }),
  "adding an action's photo": createPhotoItem(job, { actionId: actionItem.row.id }),
  'deleting a photo': createDeleteItem('photos', own.photoItem.row),
  "adding an engineer's signature": createSignatureItem(job),
  'raising an action': createActionItem(job, { ownerUserId: engineer.userId }),
  'closing an action': createClosureItem(actionItem),
});

describe('within the organisation', () => {
  it.each(ADMIN_ITEMS)('forbids a supervisor %s', async (_description, item) => {
    expect(await own.supervisor.pushForResults([item])).toEqual(['forbidden']);
  });

  it.each([...ADMIN_ITEMS, ...SUPERVISOR_ITEMS])(
    'forbids the assignee %s',
    async (_description, item) => {
      expect(await own.engineer.pushForResults([item])).toEqual(['forbidden']);
    },
  );

  it.each(ASSIGNEE_ITEMS)('forbids an unassigned engineer %s', async (_description, item) => {
    expect(await own.teammate.pushForResults([item])).toEqual(['forbidden']);
  });
});

describe('from another organisation', () => {
  it.each([...ADMIN_ITEMS, ...SUPERVISOR_ITEMS, ...ASSIGNEE_ITEMS])(
    'rejects an administrator %s',
    async (_description, item) => {
      const { cursor } = await own.admin.pullPage();

      const { acceptedIds } = await other.admin.pushItems([item]);

      expect(acceptedIds).toEqual([]);
      expect((await own.admin.pullPage(cursor)).cursor).toBe(cursor);
    },
  );

  it.each(
    Object.entries({
      asset: createUpsertItem('assets', { ...other.asset, id: asset.id }),
      schedule: createUpsertItem('schedules', { ...other.job.schedule, id: job.scheduleId }),
      step: createUpsertItem('task_types', createTaskTypeRow({ steps: [{ id: job.steps[0].id }] })),
      action: createUpsertItem('remedial_actions', {
        ...other.actionItem.row,
        id: actionItem.row.id,
      }),
      photo: createPhotoItem(other.job, {
        id: own.photoItem.row.id,
        actionId: other.actionItem.row.id,
      }),
    }),
  )('forbids reusing the id of its %s', async (_description, item) => {
    expect(await other.admin.pushForResults([item])).toEqual(['forbidden']);
  });

  it('forbids reusing the id of its signature', async () => {
    const item = createSignatureItem(other.job, { id: own.signatureItem.row.id });

    expect(await other.engineer.pushForResults([item])).toEqual(['forbidden']);
  });

  it.each([
    ['site', { siteId: site.id }],
    ['task type', { taskTypeId: job.taskTypeId }],
    ['user', { assigneeUserId: engineer.userId }],
    ['team', { assigneeUserId: null, assigneeTeamId: team.id }],
  ])('rejects a schedule that refers to its %s', async (_description, reference) => {
    const { siteId, taskTypeId, assigneeUserId } = other.job;
    const row = createScheduleRow({ siteId, taskTypeId, assigneeUserId, ...reference });

    expect(await other.admin.pushForResults([createUpsertItem('schedules', row)])).toEqual([
      'invalid',
    ]);
  });

  it('rejects an action that is assigned to its user', async () => {
    const item = createActionItem(other.job, { ownerUserId: engineer.userId });

    expect(await other.admin.pushForResults([item])).toEqual(['invalid']);
  });
});
