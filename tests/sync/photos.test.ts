import {
  createCompletionItems,
  createTestOrganisation,
  JPEG_FIXTURE,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { findRecord } from '@/database/records';
import { startJob } from '@/services/jobs/startJob';
import { deleteJobPhoto } from '@/services/jobs/jobPhotos';
import { resolvePhotoUri } from '@/services/photos/photoFiles';
import { discardFailedWork, retryWork } from '@/services/sync/failedWork';
import { recordChanges } from '@/services/sync/recordChanges';
import { selectWorkGroups } from '@/services/sync/unsyncedWork';
import {
  answerStep,
  listRequests,
  photographStep,
  restartApp,
} from '@/tests/support/phoneOperations';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { startTestServer } from '../../server/tests/support/testServer';

const MINUTE_MS = 60_000;

const server = await startTestServer();
let organisation;
let job;
let phone;

beforeEach(async () => {
  server.clock.setTime(TEST_NOW);
  organisation = await createTestOrganisation(server);
  job = await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });
  phone = await signInOnPhone(createTestPhone(server), organisation.engineer);
  await startJob(phone.context, job.id);
  answerStep(phone, job, { value: 'pass' });
});

function takePhotos(photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => photographStep(phone, job)));
}

/** Returns the content of each photo file that the server has. */
async function downloadReceivedFiles() {
  const { supervisor } = organisation;
  const { photos } = await supervisor.pullRows();
  const remotePaths = photos.flatMap((photo) => photo.remotePath ?? []);
  const responses = await Promise.all(
    remotePaths.map((path) => supervisor.sendRequest('GET', path)),
  );
  return responses.map((response) => response.body);
}

async function restartAndCleanUp() {
  await (await restartApp(phone)).syncAll();
}

describe('one photo that times out on every attempt', () => {
  beforeEach(async () => {
    const [slowPhoto] = await takePhotos(3);
    phone.network.selectFault = ({ url, body }) =>
      url === '/photos' && body.get('photoId') === slowPhoto.id ? 'timeout' : null;
    await phone.syncAll();
  });

  it('lets the other photos upload', async () => {
    expect(await downloadReceivedFiles()).toHaveLength(2);
  });

  it('is listed with its last error', () => {
    expect(selectWorkGroups(phone.database)).toMatchObject([
      {
        state: 'pending',
        messages: ["Can't reach the server. The connection is too slow just now."],
      },
    ]);
  });
});

it('sends answers and receives new jobs while an upload hangs', async () => {
  await takePhotos(1);
  const uploadStarted = new Promise((resolve) => {
    phone.network.interceptNextRequest('/photos', () => new Promise(() => resolve()));
  });
  await phone.syncEngine.syncRecords();
  await uploadStarted;
  answerStep(phone, job, { value: 'na' });
  const newJob = await scheduleTestJob(organisation);

  await phone.syncEngine.syncRecords();

  expect((await organisation.supervisor.pullRows()).step_answers).toMatchObject([{ value: 'na' }]);
  expect(findRecord(phone.database, 'jobs', newJob.id)).not.toBeNull();
});

describe('a connection that drops during the fifth of 20 photos', () => {
  beforeEach(async () => {
    await takePhotos(20);
    phone.network.selectFault = async ({ body }) => {
      if (listRequests(phone, '/photos').length < 5) return null;
      await organisation.engineer.uploadPhoto(body.get('photoId'), JPEG_FIXTURE.subarray(0, -8));
      phone.network.clearFaults();
      phone.network.setConnected(false);
      return 'lost_request';
    };
    await phone.syncAll();
  });

  it('stores four complete files and no truncated one', async () => {
    expect(await downloadReceivedFiles()).toEqual(Array(4).fill(JPEG_FIXTURE));
  });

  it('delivers all 20 intact after the reconnect', async () => {
    phone.network.setConnected(true);

    await phone.syncAll();

    expect(await downloadReceivedFiles()).toEqual(Array(20).fill(JPEG_FIXTURE));
  });
});

describe('an app update that moves the document directory with three photos queued', () => {
  let photos;

  beforeEach(async () => {
    photos = await takePhotos(3);
    phone.adapters.photoFiles.findUri = async (path) =>
      phone.files.has(path) ? `file:///moved/${path}` : null;
    phone = await restartApp(phone);
  });

  it('displays all three', async () => {
    const uris = await Promise.all(
      photos.map(({ id }) => resolvePhotoUri(phone.context, id, null)),
    );

    expect(uris).toEqual(Array(3).fill(expect.stringContaining('file:///moved/')));
  });

  it('uploads all three', async () => {
    await phone.syncAll();

    expect(await downloadReceivedFiles()).toHaveLength(3);
  });
});

describe('upload order', () => {
  it('holds a file back until its row is accepted', async () => {
    await takePhotos(1);
    phone.network.failEveryRequest('/sync/push', 'server_error');

    await phone.syncAll();

    expect(listRequests(phone, '/photos')).toEqual([]);
  });

  it('uploads the file of an accepted row while later pushes fail', async () => {
    await takePhotos(1);
    phone.network.failEveryRequest('/photos', 'timeout');
    await phone.syncAll();
    answerStep(phone, job, { value: 'na' });
    phone.network.failEveryRequest('/sync/push', 'server_error');
    const uploadsFinished = new Promise((resolve) =>
      phone.syncEngine.uploadsFinished.subscribe(resolve),
    );

    await phone.syncEngine.syncRecords();
    await uploadsFinished;

    expect(await downloadReceivedFiles()).toHaveLength(1);
  });
});

describe('an upload that has failed five times', () => {
  beforeEach(async () => {
    await takePhotos(1);
    phone.network.failEveryRequest('/photos', 'server_error');
    for (let syncCount = 0; syncCount < 6; syncCount += 1) await phone.syncAll();
  });

  async function countAttemptsAfter(durationMs) {
    server.clock.advanceTime(durationMs);
    await phone.syncEngine.uploadPhotos();
    return listRequests(phone, '/photos').length;
  }

  it('waits 1 minute, and then 2', async () => {
    expect(await countAttemptsAfter(0)).toBe(5);
    expect(await countAttemptsAfter(MINUTE_MS)).toBe(6);
    expect(await countAttemptsAfter(MINUTE_MS)).toBe(6);
    expect(await countAttemptsAfter(MINUTE_MS)).toBe(7);
  });

  it('is attempted at once on Retry', async () => {
    await retryWork(phone.context, phone.syncEngine);

    expect(await countAttemptsAfter(0)).toBe(6);
  });
});

describe('a photo whose file is missing', () => {
  beforeEach(async () => {
    await takePhotos(1);
    phone.files.clear();
    await phone.syncAll();
  });

  it('is listed as failed', () => {
    expect(selectWorkGroups(phone.database)).toMatchObject([
      { state: 'failed', messages: [expect.stringContaining('no longer on this phone')] },
    ]);
  });

  it('can be discarded', () => {
    discardFailedWork(phone.context, selectWorkGroups(phone.database)[0]);

    expect(countUnsyncedWork(phone.database).totalCount).toBe(0);
  });
});

describe('a photo deleted before its file is uploaded', () => {
  let photo;

  beforeEach(async () => {
    const [{ id }] = await takePhotos(1);
    phone.network.failEveryRequest('/photos', 'timeout');
    await phone.syncAll();
    phone.network.clearFaults();
    photo = findRecord(phone.database, 'photos', id);
  });

  it('leaves neither an upload nor a file', async () => {
    deleteJobPhoto(phone.context, photo);

    await restartAndCleanUp();

    expect(selectWorkGroups(phone.database)).toEqual([]);
    expect(phone.files.size).toBe(0);
  });

  it('leaves neither an upload nor a file when it is deleted with its answer', async () => {
    const row = { id: photo.stepAnswerId, jobId: job.id, jobVersion: 2 };
    recordChanges(phone.context, [{ table: 'step_answers', op: 'delete', row }]);

    await restartAndCleanUp();

    expect(selectWorkGroups(phone.database)).toEqual([]);
    expect(phone.files.size).toBe(0);
  });

  it('is still uploaded when the server rejects the delete', async () => {
    deleteJobPhoto(phone.context, photo);
    await organisation.teammate.pushAcceptedItems(createCompletionItems(job));

    await restartAndCleanUp();

    expect(await downloadReceivedFiles()).toEqual([JPEG_FIXTURE]);
  });
});

it("downloads an uploaded photo to the reviewer's phone", async () => {
  const [{ id }] = await takePhotos(1);
  await phone.syncAll();
  const reviewerPhone = await signInOnPhone(createTestPhone(server), organisation.supervisor);
  const { remotePath } = findRecord(reviewerPhone.database, 'photos', id);

  await resolvePhotoUri(reviewerPhone.context, id, remotePath);

  expect([...reviewerPhone.files.values()]).toEqual([JPEG_FIXTURE]);
});
