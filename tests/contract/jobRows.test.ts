import { randomUUID } from 'node:crypto';
import {
  createAnswerItem,
  createAssetCheckItem,
  createAssetRow,
  createDeleteItem,
  createPhotoItem,
  createReopenItem,
  createReturnItem,
  createSignatureItem,
  createSiteRow,
  createStartItem,
  createTaskTypeRow,
  createUpsertItem,
  setUpStartedJob,
  setUpSubmittedJob,
  setUpTeamJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startContractServers } from './servers';

describe.each(await startContractServers())("a job's rows on the %s", (_name, server) => {
  it('lets the latest answer win while the job is in progress', async () => {
    const { engineer, teammate, job } = await setUpTeamJob(server);
    await engineer.pushAcceptedItems([
      createStartItem(job),
      createAnswerItem(job, job.steps[0], { value: 'pass' }),
    ]);

    await teammate.pushAcceptedItems([createAnswerItem(job, job.steps[0], { value: 'fail' })]);

    expect((await engineer.pullRows()).step_answers).toMatchObject([
      { value: 'fail', authorId: teammate.userId },
    ]);
  });

  it('rejects every change to the rows of a submitted job', async () => {
    const { engineer, job } = await setUpSubmittedJob(server);
    const asset = createAssetRow({ siteId: job.siteId, taskTypeId: job.taskTypeId });
    await engineer.pushAcceptedItems([createUpsertItem('assets', asset)]);
    const answerItem = createAnswerItem(job, job.steps[0], { jobVersion: 3 });

    const results = await engineer.pushForResults([
      answerItem,
      createDeleteItem('step_answers', answerItem.row),
      createAssetCheckItem(job, asset, { jobVersion: 3 }),
      createPhotoItem(job, { stepAnswerId: answerItem.row.id, jobVersion: 3 }),
      createSignatureItem(job, { jobVersion: 3 }),
    ]);

    expect(results).toEqual(Array(5).fill('version_conflict'));
  });

  it('rejects an answer recorded before the job was returned and reopened', async () => {
    const { engineer, supervisor, job } = await setUpSubmittedJob(server);
    await supervisor.pushAcceptedItems([createReturnItem(job)]);
    await engineer.pushAcceptedItems([createReopenItem(job)]);

    const results = await engineer.pushForResults([
      createAnswerItem(job, job.steps[0], { jobVersion: 2 }),
    ]);

    expect(results).toEqual(['version_conflict']);
  });

  it('rejects an answer to a step of another task type version', async () => {
    const { admin, engineer, job } = await setUpStartedJob(server);
    const newVersion = createTaskTypeRow({ id: job.taskTypeId, version: 2 });
    await admin.pushAcceptedItems([createUpsertItem('task_types', newVersion)]);

    const results = await engineer.pushForResults([createAnswerItem(job, newVersion.steps[0])]);

    expect(results).toEqual(['version_conflict']);
  });

  it('rejects an answer whose id does not derive from its job and step', async () => {
    const { engineer, job } = await setUpStartedJob(server);

    const results = await engineer.pushForResults([
      createAnswerItem(job, job.steps[0], { id: randomUUID() }),
    ]);

    expect(results).toEqual(['invalid']);
  });

  it('rejects a check of an asset at another site', async () => {
    const { admin, engineer, job } = await setUpStartedJob(server);
    const otherSite = createSiteRow();
    const asset = createAssetRow({ siteId: otherSite.id, taskTypeId: job.taskTypeId });
    await admin.pushAcceptedItems([
      createUpsertItem('sites', otherSite),
      createUpsertItem('assets', asset),
    ]);

    expect(await engineer.pushForResults([createAssetCheckItem(job, asset)])).toEqual(['invalid']);
  });

  it('deletes a draft answer together with its photos', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const answerItem = createAnswerItem(job, job.steps[0]);
    await engineer.pushAcceptedItems([
      answerItem,
      createPhotoItem(job, { stepAnswerId: answerItem.row.id }),
    ]);

    await engineer.pushAcceptedItems([createDeleteItem('step_answers', answerItem.row)]);

    expect(await engineer.pullRows()).toMatchObject({ step_answers: [], photos: [] });
  });

  it('keeps an answer that is deleted and given again in one request', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const answerItem = createAnswerItem(job, job.steps[0], { value: 'pass' });
    await engineer.pushAcceptedItems([answerItem]);

    await engineer.pushAcceptedItems([
      createDeleteItem('step_answers', answerItem.row),
      createAnswerItem(job, job.steps[0], { value: 'fail' }),
    ]);

    expect((await engineer.pullRows()).step_answers).toMatchObject([{ value: 'fail' }]);
  });

  it("rejects deleting a teammate's answer", async () => {
    const { engineer, teammate, job } = await setUpTeamJob(server);
    const answerItem = createAnswerItem(job, job.steps[0]);
    await engineer.pushAcceptedItems([createStartItem(job), answerItem]);

    expect(
      await teammate.pushForResults([createDeleteItem('step_answers', answerItem.row)]),
    ).toEqual(['forbidden']);
  });

  it('rejects replacing a signature', async () => {
    const { engineer, job } = await setUpStartedJob(server);
    const signatureItem = createSignatureItem(job);

    const results = await engineer.pushForResults([
      signatureItem,
      createSignatureItem(job, { id: signatureItem.row.id, signerName: 'Someone else' }),
    ]);

    expect(results).toEqual(['accepted', 'version_conflict']);
  });

  it("rejects an approver's signature before the job is submitted", async () => {
    const { supervisor, job } = await setUpStartedJob(server);

    const results = await supervisor.pushForResults([
      createSignatureItem(job, { kind: 'approver' }),
    ]);

    expect(results).toEqual(['version_conflict']);
  });
});
