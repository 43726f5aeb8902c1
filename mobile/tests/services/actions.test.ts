import {
  createActionItem,
  createAnswerItem,
  createPhotoItem,
  createStartItem,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { findActionDetails } from '@/services/actions/actionDetails';
import { createAssignmentSchema } from '@/services/actions/actionForms';
import { filterActions, selectListedActions } from '@/services/actions/actionList';
import { closeAction, reassignAction } from '@/services/actions/updateAction';
import { capturePhoto } from '../support/phoneOperations';
import { createTestPhone, signInOnPhone } from '../support/testPhone';

const CLOSURE_FIELDS = { status: 'closed', evidenceNote: 'Refitted' };

const server = new InMemoryServer();
let organisation;
let engineer;
let teammate;
let supervisor;
let job;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ engineer, teammate, supervisor } = organisation);
  job = await scheduleTestJob(organisation);
});

function signInAs(client) {
  return signInOnPhone(createTestPhone(server), client);
}

/** Raises an action on the engineer's job as the supervisor, and returns its row. */
async function pushAction(overrides = {}) {
  const item = createActionItem(job, { ownerUserId: engineer.userId, ...overrides });
  await supervisor.pushAcceptedItems([item]);
  return item.row;
}

describe('action list', () => {
  async function listDescriptions(client, filter, searchText = '') {
    const { database } = await signInAs(client);
    const actionsByFilter = filterActions(
      selectListedActions(database),
      searchText,
      new Date('2027-03-10T09:00:00Z'),
    );
    return actionsByFilter[filter].map((action) => action.description);
  }

  it("includes another user's action from the engineer's job", async () => {
    await pushAction({ description: 'Lid', ownerUserId: teammate.userId });

    expect(await listDescriptions(engineer, 'open')).toEqual(['Lid']);
  });

  it("includes only an engineer's own actions from another user's job", async () => {
    await pushAction({ description: 'Own', ownerUserId: teammate.userId });
    await pushAction({ description: 'Other', ownerUserId: engineer.userId });

    expect(await listDescriptions(teammate, 'open')).toEqual(['Own']);
  });

  it('includes every action for a user with supervisor rights', async () => {
    await pushAction({ description: 'Lid' });

    expect(await listDescriptions(organisation.admin, 'open')).toEqual(['Lid']);
  });

  it('sorts open actions by due date, then by highest risk', async () => {
    const [, lowRisk, , , criticalRisk] = organisation.riskLevels;
    await pushAction({ description: 'Later', due: '2027-03-12', riskLevelId: criticalRisk.id });
    await pushAction({ description: 'No risk', due: '2027-03-11' });
    await pushAction({ description: 'Low', due: '2027-03-11', riskLevelId: lowRisk.id });
    await pushAction({ description: 'Critical', due: '2027-03-11', riskLevelId: criticalRisk.id });

    expect(await listDescriptions(engineer, 'open')).toEqual([
      'Critical',
      'Low',
      'No risk',
      'Later',
    ]);
  });

  it('lists as overdue only open actions that were due before today', async () => {
    await pushAction({ description: 'Yesterday', due: '2027-03-09' });
    await pushAction({ description: 'Today', due: '2027-03-10' });
    await pushAction({ description: 'Closed', due: '2027-03-09', ...CLOSURE_FIELDS });

    expect(await listDescriptions(engineer, 'overdue')).toEqual(['Yesterday']);
  });

  it('sorts closed actions latest first', async () => {
    await pushAction({ description: 'First', closedAt: '2027-03-01T09:00:00Z', ...CLOSURE_FIELDS });
    await pushAction({
      description: 'Second',
      closedAt: '2027-03-02T09:00:00Z',
      ...CLOSURE_FIELDS,
    });

    expect(await listDescriptions(engineer, 'closed')).toEqual(['Second', 'First']);
  });

  it('searches the site and the owner', async () => {
    await pushAction({ description: 'Lid', ownerUserId: teammate.userId });
    await pushAction({ description: 'Valve', ownerUserId: engineer.userId });

    expect(await listDescriptions(engineer, 'open', ' RIVERSIDE tom')).toEqual(['Lid']);
  });
});

describe('findActionDetails', () => {
  let action;
  let stepPhoto;

  beforeEach(async () => {
    const answerItem = createAnswerItem(job, job.steps[0], { value: 'fail' });
    const photoItem = createPhotoItem(job, { stepAnswerId: answerItem.row.id });
    await engineer.pushAcceptedItems([createStartItem(job), answerItem, photoItem]);
    action = await pushAction({ stepAnswerId: answerItem.row.id });
    stepPhoto = photoItem.row;
  });

  it('returns the source step with its photos', async () => {
    const { database } = await signInAs(engineer);

    expect(findActionDetails(database, action.id).sourceStep).toMatchObject({
      stepNumber: 1,
      outcome: { result: 'fail', photos: [{ id: stepPhoto.id }] },
    });
  });

  it('names the site and step on a phone that does not store the job', async () => {
    const { database } = await signInAs(teammate);

    expect(findActionDetails(database, action.id)).toMatchObject({
      job: null,
      site: { name: 'Riverside Court' },
      action: { stepPrompt: 'The tank lid is on' },
    });
  });
});

describe('closeAction', () => {
  const closure = { evidenceNote: 'Refitted', photos: [] };

  it('sends an offline closure and its photo on reconnect', async () => {
    const action = await pushAction();
    const phone = await signInAs(engineer);
    const photo = await capturePhoto(phone);
    phone.network.setConnected(false);
    closeAction(phone.context, action.id, { evidenceNote: 'Refitted', photos: [photo] });
    await phone.syncAll();

    phone.network.setConnected(true);
    await phone.syncAll();

    const rows = await supervisor.pullRows();
    expect(rows.remedial_actions).toMatchObject([
      { status: 'closed', closedBy: engineer.userId, evidenceNote: 'Refitted' },
    ]);
    expect(rows.photos[0]).toMatchObject({
      isClosingEvidence: true,
      remotePath: `/photos/${photo.id}`,
    });
  });

  it("lets a supervisor close another user's action", async () => {
    const action = await pushAction();
    const phone = await signInAs(supervisor);

    closeAction(phone.context, action.id, closure);
    await phone.syncAll();

    expect((await engineer.pullRows()).remedial_actions).toMatchObject([
      { closedBy: supervisor.userId },
    ]);
  });

  it('refuses an engineer who is not the owner', async () => {
    const action = await pushAction({ ownerUserId: teammate.userId });
    const { context } = await signInAs(engineer);

    expect(() => closeAction(context, action.id, closure)).toThrow(
      'Only Tom Reilly or a supervisor',
    );
  });

  it('names the user who closed the action first', async () => {
    const action = await pushAction();
    await supervisor.pushAcceptedItems([
      createUpsertItem('remedial_actions', { ...action, ...CLOSURE_FIELDS }),
    ]);
    const { context } = await signInAs(engineer);

    expect(() => closeAction(context, action.id, closure)).toThrow(
      'Sam Whitfield has already closed',
    );
  });
});

describe('reassignAction', () => {
  it("sends a supervisor's new owner and due date", async () => {
    const action = await pushAction();
    const phone = await signInAs(supervisor);
    const assignment = { ownerUserId: teammate.userId, due: '2027-04-01' };

    reassignAction(phone.context, action.id, assignment);
    await phone.syncAll();

    expect((await teammate.pullRows()).remedial_actions).toMatchObject([assignment]);
  });

  it('writes nothing when the owner and due date are unchanged', async () => {
    const action = await pushAction();
    const { context, database } = await signInAs(supervisor);

    reassignAction(context, action.id, { ownerUserId: action.ownerUserId, due: action.due });

    expect(countUnsyncedWork(database).totalCount).toBe(0);
  });

  it('refuses an engineer', async () => {
    const action = await pushAction();
    const { context } = await signInAs(engineer);

    expect(() => reassignAction(context, action.id, { ...action, due: '2027-04-01' })).toThrow(
      'Only a supervisor',
    );
  });

  it.each([
    ['2027-03-01', true],
    ['2027-03-09', false],
    ['2027-03-10', true],
  ])('validates the due date %s of an action overdue since 2027-03-01 as %s', (due, isValid) => {
    const schema = createAssignmentSchema('2027-03-01', new Date('2027-03-10T09:00:00Z'));

    expect(schema.safeParse({ ownerUserId: engineer.userId, due }).success).toBe(isValid);
  });
});
