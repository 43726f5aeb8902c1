import { readdir } from 'node:fs/promises';
import {
  createActionItem,
  createAnswerItem,
  createDeleteItem,
  createPhotoItem,
  createTestOrganisation,
  JPEG_FIXTURE,
  setUpStartedJob,
} from '@fieldvouch/fakes';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const noiseImage = sharp({
  create: {
    width: 400,
    height: 300,
    channels: 3,
    noise: { type: 'gaussian', mean: 128, sigma: 30 },
  },
});
const LARGE_JPEG = await noiseImage.clone().jpeg().toBuffer();
const PNG = await noiseImage.clone().png().toBuffer();

async function setUpPhotoRow() {
  const setup = await setUpStartedJob(server);
  const answerItem = createAnswerItem(setup.job, setup.job.steps[0]);
  const photoItem = createPhotoItem(setup.job, { stepAnswerId: answerItem.row.id });
  await setup.engineer.pushAcceptedItems([answerItem, photoItem]);
  return { ...setup, photo: photoItem.row };
}

async function setUpUploadedPhoto() {
  const setup = await setUpPhotoRow();
  const { body } = await setup.engineer.uploadPhoto(setup.photo.id);
  return { ...setup, remotePath: body.remotePath };
}

async function listStoredFiles(photo) {
  const paths = await readdir(server.storageDirectory, { recursive: true });
  return paths.filter((path) => path.includes(photo.id));
}

describe('upload', () => {
  it.each([
    ['a truncated JPEG', LARGE_JPEG.subarray(0, LARGE_JPEG.length - 500), 400],
    ['a PNG', PNG, 400],
    ['an empty file', Buffer.alloc(0), 400],
    ['a file over 10 MB', Buffer.concat([JPEG_FIXTURE, Buffer.alloc(10 * 1024 * 1024)]), 413],
  ])('refuses %s and stores nothing', async (_description, content, expectedStatus) => {
    const { engineer, photo } = await setUpPhotoRow();

    const { status } = await engineer.uploadPhoto(photo.id, content);

    expect(status).toBe(expectedStatus);
    expect(await listStoredFiles(photo)).toEqual([]);
  });

  it('keeps the first file when another is uploaded for the same photo', async () => {
    const { engineer, photo, remotePath } = await setUpUploadedPhoto();

    await engineer.uploadPhoto(photo.id, LARGE_JPEG);

    expect((await engineer.sendRequest('GET', remotePath)).body).toEqual(JPEG_FIXTURE);
  });

  it('answers 404 to another organisation', async () => {
    const { photo } = await setUpPhotoRow();
    const { admin } = await createTestOrganisation(server);

    expect((await admin.uploadPhoto(photo.id)).status).toBe(404);
  });

  it('refuses a body that is not multipart', async () => {
    const { engineer, photo } = await setUpPhotoRow();

    expect((await engineer.sendRequest('POST', '/photos', { photoId: photo.id })).status).toBe(400);
  });
});

describe('download', () => {
  it('returns the file to a supervisor', async () => {
    const { supervisor, remotePath } = await setUpUploadedPhoto();

    expect(await supervisor.sendRequest('GET', remotePath)).toEqual({
      status: 200,
      body: JPEG_FIXTURE,
    });
  });

  it('answers 403 to an unassigned engineer', async () => {
    const { teammate, remotePath } = await setUpUploadedPhoto();

    expect((await teammate.sendRequest('GET', remotePath)).status).toBe(403);
  });

  it('answers 404 to another organisation', async () => {
    const { remotePath } = await setUpUploadedPhoto();
    const { admin } = await createTestOrganisation(server);

    expect((await admin.sendRequest('GET', remotePath)).status).toBe(404);
  });

  it("returns an action's photo to any engineer of the organisation", async () => {
    const { engineer, teammate, job } = await setUpStartedJob(server);
    const actionItem = createActionItem(job, { ownerUserId: engineer.userId });
    const photoItem = createPhotoItem(job, { actionId: actionItem.row.id });
    await engineer.pushAcceptedItems([actionItem, photoItem]);
    const { body } = await engineer.uploadPhoto(photoItem.row.id);

    expect((await teammate.sendRequest('GET', body.remotePath)).status).toBe(200);
  });
});

it('deletes the file of a deleted photo', async () => {
  const { engineer, photo } = await setUpUploadedPhoto();

  await engineer.pushAcceptedItems([createDeleteItem('photos', photo)]);

  expect(await listStoredFiles(photo)).toEqual([]);
});
