import { randomUUID } from 'node:crypto';
import {
  createActionItem,
  createApprovalItems,
  createClosureItem,
  createPhotoItem,
  createUpsertItem,
  createUserRow,
  setUpScheduledJob,
  setUpSubmittedJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startContractServers } from './servers';

describe.each(await startContractServers())('remedial actions on the %s', (_name, server) => {
  async function setUpOpenAction() {
    const fixture = await setUpScheduledJob(server);
    const actionItem = createActionItem(fixture.job, { ownerUserId: fixture.engineer.userId });
    await fixture.engineer.pushAcceptedItems([actionItem]);
    return { ...fixture, actionItem };
  }

  it('accepts an action, its photo and its closure after the job is approved', async () => {
    const { engineer, supervisor, job } = await setUpSubmittedJob(server);
    await supervisor.pushAcceptedItems(createApprovalItems(job));
    const actionItem = createActionItem(job, { ownerUserId: engineer.userId });

    const results = await engineer.pushForResults([
      actionItem,
      createPhotoItem(job, { actionId: actionItem.row.id }),
      createClosureItem(actionItem),
    ]);

    expect(results).toEqual(['accepted', 'accepted', 'accepted']);
  });

  it('accepts an action whose answer does not exist', async () => {
    const { engineer, job } = await setUpScheduledJob(server);
    const item = createActionItem(job, {
      ownerUserId: engineer.userId,
      stepAnswerId: randomUUID(),
    });

    expect(await engineer.pushForResults([item])).toEqual(['accepted']);
  });

  it('accepts an action whose owner was deactivated meanwhile', async () => {
    const { admin, engineer, teammate, job } = await setUpScheduledJob(server);
    await admin.pushAcceptedItems([
      createUpsertItem('users', createUserRow({ id: teammate.userId, active: false })),
    ]);

    const results = await engineer.pushForResults([
      createActionItem(job, { ownerUserId: teammate.userId }),
    ]);

    expect(results).toEqual(['accepted']);
  });

  it('keeps a newer due date when an offline closure arrives', async () => {
    const { engineer, supervisor, actionItem } = await setUpOpenAction();
    await supervisor.pushAcceptedItems([
      createUpsertItem('remedial_actions', { ...actionItem.row, due: '2027-04-01' }),
    ]);

    await engineer.pushAcceptedItems([createClosureItem(actionItem)]);

    expect((await engineer.pullRows()).remedial_actions).toMatchObject([
      { status: 'closed', closedBy: engineer.userId, due: '2027-04-01' },
    ]);
  });

  it('changes only the owner and the due date in an edit', async () => {
    const { supervisor, teammate, actionItem } = await setUpOpenAction();
    const edit = { ownerUserId: teammate.userId, due: '2027-04-01' };

    await supervisor.pushAcceptedItems([
      createUpsertItem('remedial_actions', { ...actionItem.row, ...edit, description: 'Reworded' }),
    ]);

    expect((await supervisor.pullRows()).remedial_actions).toMatchObject([
      { ...edit, description: 'Refit the tank lid' },
    ]);
  });

  it('rejects a closure or an edit of a closed action', async () => {
    const { engineer, supervisor, actionItem } = await setUpOpenAction();
    await engineer.pushAcceptedItems([createClosureItem(actionItem)]);

    const results = await supervisor.pushForResults([
      createClosureItem(actionItem),
      createUpsertItem('remedial_actions', actionItem.row),
    ]);

    expect(results).toEqual(['version_conflict', 'version_conflict']);
  });

  it('rejects a closure without a note', async () => {
    const { engineer, actionItem } = await setUpOpenAction();

    expect(
      await engineer.pushForResults([createClosureItem(actionItem, { evidenceNote: ' ' })]),
    ).toEqual(['invalid']);
  });
});
