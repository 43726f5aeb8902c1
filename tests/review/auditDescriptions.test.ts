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
  createUpsertItem,
  createUserRow,
  setUpScheduledJob,
  setUpStartedJob,
  setUpSubmittedJob,
} from '@fieldvouch/fakes';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { describeAuditEvent } from '@/services/audit/describeAuditEvent';
import { fetchJobAuditEvents } from '@/services/audit/fetchJobAuditEvents';
import { createTestPhone, signInOnPhone } from '../../mobile/tests/support/testPhone';
import { auditEvents } from '../../server/src/database/schema';
import { startTestServer } from '../../server/tests/support/testServer';

const server = await startTestServer();

/** Returns the job's history, oldest first, as the supervisor's phone describes it. */
async function describeHistory({ supervisor, job }) {
  const { context, database } = await signInOnPhone(createTestPhone(server), supervisor);
  const events = await fetchJobAuditEvents(context, job.id);
  return events.map((event) => describeAuditEvent(database, event));
}

/** Pushes `item`, and returns the summary and details of its event. */
async function pushAndDescribeItem(client, item) {
  await client.pushAcceptedItems([item]);
  const [event] = await server.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.id, item.id));
  const { database } = await signInOnPhone(createTestPhone(server), client);
  const { summary, details } = describeAuditEvent(database, event);
  return [summary, ...details];
}

describe('jobs', () => {
  it('says who did what from scheduling to approval', async () => {
    const setup = await setUpSubmittedJob(server);
    await setup.supervisor.pushAcceptedItems(createApprovalItems(setup.job));

    const history = await describeHistory(setup);

    expect(history.map(({ actorName, summary }) => `${actorName}: ${summary}`)).toEqual([
      'Sam Whitfield: Scheduled the job',
      'Erin Vaughan: Started the job',
      'Erin Vaughan: Recorded an answer',
      'Erin Vaughan: Signed off the job',
      'Erin Vaughan: Submitted the job',
      'Sam Whitfield: Signed the approval',
      'Sam Whitfield: Approved the job',
    ]);
  });

  it('shows the value that an answer replaced', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    await engineer.pushAcceptedItems([
      createAnswerItem(job, job.steps[0], { value: 'fail', note: 'Lid is off' }),
    ]);

    expect(
      await pushAndDescribeItem(engineer, createAnswerItem(job, job.steps[0], { value: 'pass' })),
    ).toEqual([
      'Changed an answer',
      'Step: The tank lid is on',
      'Answer: Pass (was Fail)',
      'Note: none (was Lid is off)',
    ]);
  });

  it('shows the value of a deleted answer', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const answer = createAnswerItem(job, job.steps[0], { value: 'fail' });
    await engineer.pushAcceptedItems([answer]);

    expect(
      await pushAndDescribeItem(engineer, createDeleteItem('step_answers', answer.row)),
    ).toEqual(['Deleted an answer', 'Step: The tank lid is on', 'Answer: Fail']);
  });

  it('names the asset and the result of a check', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const asset = createAssetRow({ siteId: job.siteId, taskTypeId: job.taskTypeId });
    await engineer.pushAcceptedItems([createUpsertItem('assets', asset)]);

    expect(
      await pushAndDescribeItem(engineer, createAssetCheckItem(job, asset, { result: 'missing' })),
    ).toEqual(['Recorded an asset check', 'Asset: Calorifier (CAL-01)', 'Result: Missing']);
  });

  it('names the step of an uploaded photo', async () => {
    const setup = await setUpStartedJob(server);
    const answerItem = createAnswerItem(setup.job, setup.job.steps[0]);
    const photoItem = createPhotoItem(setup.job, { stepAnswerId: answerItem.row.id });
    await setup.engineer.pushAcceptedItems([answerItem, photoItem]);
    await setup.engineer.uploadPhoto(photoItem.row.id);

    expect((await describeHistory(setup)).at(-1)).toMatchObject({
      summary: 'Sent a photo to the office',
      details: ['Step: The tank lid is on'],
    });
  });

  it('shows the evidence note of a closed action', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const action = createActionItem(job, { ownerUserId: engineer.userId });
    await engineer.pushAcceptedItems([action]);

    expect(await pushAndDescribeItem(engineer, createClosureItem(action))).toEqual([
      'Closed an action',
      'Action: Refit the tank lid',
      'What was done: Lid refitted',
    ]);
  });

  it('names both assignees of a reassigned job', async () => {
    const { supervisor, team, job } = await setUpScheduledJob(server);
    const edit = createJobEditItem(job, { assigneeUserId: null, assigneeTeamId: team.id });

    expect(await pushAndDescribeItem(supervisor, edit)).toEqual([
      'Changed the job',
      'Due: 10 Mar 2027, 14:00',
      'Assigned to: Water team (was Erin Vaughan)',
    ]);
  });
});

describe('rejected work', () => {
  it('shows an answer that arrived after Submit', async () => {
    const setup = await setUpSubmittedJob(server);
    const { engineer, job } = setup;
    await engineer.pushItems([
      createAnswerItem(job, job.steps[0], { value: 'fail', note: 'Lid is cracked' }),
    ]);

    expect((await describeHistory(setup)).at(-1)).toEqual({
      summary: 'Recorded an answer',
      details: ['Step: The tank lid is on', 'Answer: Fail', 'Note: Lid is cracked'],
      actorName: 'Erin Vaughan',
      conflictCause: 'The job had already been submitted or reviewed.',
    });
  });

  it('shows the reason of a Return that arrived after Approve', async () => {
    const setup = await setUpSubmittedJob(server);
    await setup.supervisor.pushAcceptedItems(createApprovalItems(setup.job));
    await setup.admin.pushItems([createReturnItem(setup.job)]);

    expect((await describeHistory(setup)).at(-1)).toMatchObject({
      summary: 'Returned the job',
      details: ['Reason: Check the lid again'],
      conflictCause: 'The job had already been submitted or reviewed.',
    });
  });

  it('shows a delete that arrived after Start', async () => {
    const setup = await setUpStartedJob(server);
    await setup.supervisor.pushItems([createDeleteItem('jobs', { id: setup.job.id })]);

    expect((await describeHistory(setup)).at(-1)).toMatchObject({
      summary: 'Deleted the job',
      conflictCause: 'The job had already been started.',
    });
  });
});

describe('setup and schedules', () => {
  it('shows the former name of a site', async () => {
    const { admin, site } = await setUpScheduledJob(server);

    expect(
      await pushAndDescribeItem(admin, createUpsertItem('sites', { ...site, name: 'Mill Court' })),
    ).toEqual([
      'Changed a site',
      'Name: Mill Court (was Riverside Court)',
      'Customer: Avon Housing',
    ]);
  });

  it('names an archived team', async () => {
    const { admin, team } = await setUpScheduledJob(server);

    expect(await pushAndDescribeItem(admin, createDeleteItem('teams', { id: team.id }))).toEqual([
      'Archived a team',
      'Name: Water team',
    ]);
  });

  it('names a deactivated user', async () => {
    const { admin, engineer } = await setUpScheduledJob(server);
    const user = createUserRow({ id: engineer.userId, active: false });

    expect(await pushAndDescribeItem(admin, createUpsertItem('users', user))).toEqual([
      'Deactivated a user',
      'Name: Erin Vaughan',
      'Role: Engineer',
    ]);
  });

  it('says what a deleted schedule covered', async () => {
    const { supervisor, job } = await setUpScheduledJob(server);

    expect(
      await pushAndDescribeItem(supervisor, createDeleteItem('schedules', { id: job.scheduleId })),
    ).toEqual([
      'Deleted a schedule',
      'Site: Riverside Court',
      'Task type: Water check',
      'When: Once, on 10 Mar 2027 at 14:00',
      'Assigned to: Erin Vaughan',
    ]);
  });
});
