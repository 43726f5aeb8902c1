import { randomUUID } from 'node:crypto';
import {
  createAnswerItem,
  createApprovalItems,
  createPhotoItem,
  createReturnItem,
  createSignatureItem,
  createSubmitItem,
  setUpStartedJob,
} from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { startContractServers } from './servers';

describe.each(await startContractServers())('photo files on the %s', (_name, server) => {
  /** Returns a submitted job whose one photo has no file yet. */
  async function setUpPendingPhoto() {
    const fixture = await setUpStartedJob(server);
    const { engineer, job } = fixture;
    const answerItem = createAnswerItem(job, job.steps[0]);
    const photoItem = createPhotoItem(job, { stepAnswerId: answerItem.row.id });
    await engineer.pushAcceptedItems([
      answerItem,
      photoItem,
      createSignatureItem(job),
      createSubmitItem(job),
    ]);
    return { ...fixture, photoId: photoItem.row.id };
  }

  it('gives the next pull the path of an uploaded file', async () => {
    const { engineer, supervisor, photoId } = await setUpPendingPhoto();
    const { cursor } = await supervisor.pullPage();

    const { body } = await engineer.uploadPhoto(photoId);

    expect((await supervisor.pullPage(cursor)).rows.photos).toMatchObject([
      { remotePath: body.remotePath },
    ]);
  });

  it('answers a repeated upload as it did the first', async () => {
    const { engineer, photoId } = await setUpPendingPhoto();
    await engineer.uploadPhoto(photoId);

    expect(await engineer.uploadPhoto(photoId)).toEqual({
      status: 200,
      body: { remotePath: `/photos/${photoId}` },
    });
  });

  it('rejects a file that has no photo row', async () => {
    const { engineer } = await setUpPendingPhoto();

    expect((await engineer.uploadPhoto(randomUUID())).status).toBe(404);
  });

  it("rejects a file from anyone but the photo's author", async () => {
    const { supervisor, photoId } = await setUpPendingPhoto();

    expect((await supervisor.uploadPhoto(photoId)).status).toBe(403);
  });

  it('rejects Approve until the file arrives', async () => {
    const { supervisor, job } = await setUpPendingPhoto();

    const { conflicts } = await supervisor.pushItems(createApprovalItems(job));

    expect(conflicts).toMatchObject([{ code: 'invalid', reason: 'photos_pending' }]);
  });

  it('accepts the same Approve once the file has arrived', async () => {
    const { engineer, supervisor, job, photoId } = await setUpPendingPhoto();
    const items = createApprovalItems(job);
    await supervisor.pushItems(items);

    await engineer.uploadPhoto(photoId);

    expect(await supervisor.pushForResults(items)).toEqual(['accepted', 'accepted']);
  });

  it('accepts Return while a file is missing', async () => {
    const { supervisor, job } = await setUpPendingPhoto();

    expect(await supervisor.pushForResults([createReturnItem(job)])).toEqual(['accepted']);
  });
});
