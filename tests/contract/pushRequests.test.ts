import {
  createAnswerItem,
  createCompletionItems,
  createSignatureItem,
  createStartItem,
  createSubmitItem,
  createTeamRow,
  createTestOrganisation,
  createUpsertItem,
  setUpScheduledJob,
  setUpStartedJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startContractServers } from './servers';

describe.each(await startContractServers())('a push to the %s', (_name, server) => {
  it('answers 409 when an item has a version conflict', async () => {
    const { engineer, job } = await setUpScheduledJob(server);
    const items = [createStartItem(job, { version: 7 })];

    expect((await engineer.sendRequest('POST', '/sync/push', { items })).status).toBe(409);
  });

  it('answers 200 when an item is only invalid', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const items = [createAnswerItem(job, job.steps[0], { value: 'maybe' })];

    const response = await engineer.sendRequest('POST', '/sync/push', { items });

    expect(response).toMatchObject({ status: 200, body: { conflicts: [{ code: 'invalid' }] } });
  });

  it('commits the accepted items of a request that has a conflict', async () => {
    const { engineer, job } = await setUpScheduledJob(server);

    await engineer.pushItems([createStartItem(job, { version: 7 }), createStartItem(job)]);

    expect((await engineer.pullRows()).jobs).toMatchObject([{ status: 'in_progress' }]);
  });

  it('accepts a repeated request again', async () => {
    const { engineer, job } = await setUpScheduledJob(server);
    const items = createCompletionItems(job);
    await engineer.pushAcceptedItems(items);

    const response = await engineer.pushItems(items);

    expect(response).toEqual({ acceptedIds: items.map(({ id }) => id), conflicts: [] });
  });

  it('does not let a repeated item undo a later one', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const firstItem = createAnswerItem(job, job.steps[0], { value: 'fail' });
    await engineer.pushAcceptedItems([
      firstItem,
      createAnswerItem(job, job.steps[0], { value: 'pass' }),
    ]);

    await engineer.pushAcceptedItems([firstItem]);

    expect((await engineer.pullRows()).step_answers).toMatchObject([{ value: 'pass' }]);
  });

  it('rejects a repeated conflicting item again', async () => {
    const { engineer, job } = await setUpScheduledJob(server);
    const item = createStartItem(job, { version: 7 });
    await engineer.pushItems([item]);

    expect(await engineer.pushForResults([item])).toEqual(['version_conflict']);
  });

  it('takes the author from the token', async () => {
    const { engineer, teammate, job } = await setUpStartedJob(server);

    await engineer.pushAcceptedItems([
      createAnswerItem(job, job.steps[0], { authorId: teammate.userId }),
    ]);

    expect((await engineer.pullRows()).step_answers).toMatchObject([{ authorId: engineer.userId }]);
  });

  it('computes the score and the location flag itself', async () => {
    const { engineer, job } = await setUpStartedJob(server);

    await engineer.pushAcceptedItems([
      createAnswerItem(job, job.steps[0], { value: 'fail' }),
      createSignatureItem(job, { lat: null, lng: null }),
      createSubmitItem(job, { score: 100, noLocation: false }),
    ]);

    expect((await engineer.pullRows()).jobs).toMatchObject([{ score: 0, noLocation: true }]);
  });

  it.each([
    [500, 200],
    [501, 400],
  ])('answers %i items with status %i', async (itemCount, expectedStatus) => {
    const { admin } = await createTestOrganisation(server);
    const items = Array.from({ length: itemCount }, () =>
      createUpsertItem('teams', createTeamRow()),
    );

    expect((await admin.sendRequest('POST', '/sync/push', { items })).status).toBe(expectedStatus);
  });

  it('limits a name to 200 characters', async () => {
    const { admin } = await createTestOrganisation(server);
    const items = [200, 201].map((length) =>
      createUpsertItem('teams', createTeamRow({ name: 'a'.repeat(length) })),
    );

    expect(await admin.pushForResults(items)).toEqual(['accepted', 'invalid']);
  });

  it('limits a note to 4,000 characters', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const items = [4000, 4001].map((length) =>
      createAnswerItem(job, job.steps[0], { note: 'a'.repeat(length) }),
    );

    expect(await engineer.pushForResults(items)).toEqual(['accepted', 'invalid']);
  });

  it.each([
    ['markup', '<svg onload="alert(1)"><path d="M0 0L9 9"/></svg>'],
    ['more than 100 KB', `M0 0${'L10 10'.repeat(20_000)}`],
    ['no path', ''],
  ])('rejects a signature that holds %s', async (_description, svgPath) => {
    const { engineer, job } = await setUpStartedJob(server);

    expect(await engineer.pushForResults([createSignatureItem(job, { svgPath })])).toEqual([
      'invalid',
    ]);
  });
});
