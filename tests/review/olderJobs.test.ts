import { createApprovalItems, setUpSubmittedJob } from '@fieldvouch/fakes';
import { beforeEach, expect, it } from 'vitest';
import { fetchJobReview, findJobReview } from '@/services/review/jobReview';
import { fetchUnpublishedJobs, selectReviewQueue } from '@/services/review/reviewQueue';
import { createTestPhone, signInOnPhone } from '../../mobile/tests/support/testPhone';
import { startTestServer } from '../../server/tests/support/testServer';

const server = await startTestServer();
const EIGHT_DAYS_MS = 8 * 24 * 60 * 60_000;
let job;
let phone;

beforeEach(async () => {
  const setup = await setUpSubmittedJob(server);
  await setup.supervisor.pushAcceptedItems(createApprovalItems(setup.job));
  job = setup.job;
  phone = await signInOnPhone(createTestPhone(server), setup.supervisor);
});

async function listJobsToPublish() {
  return selectReviewQueue(phone.database, await fetchUnpublishedJobs(phone.context)).approved;
}

it('loads a job from the server once it has left the phone', async () => {
  server.clock.advanceTime(EIGHT_DAYS_MS);
  await phone.syncAll();

  expect(findJobReview(phone.database, job.id)).toBeNull();
  expect(await fetchJobReview(phone.context, job.id)).toMatchObject({
    job: { status: 'approved' },
    site: { name: 'Riverside Court' },
    outcomes: [{ step: { prompt: 'The tank lid is on' }, result: 'pass' }],
  });
});

it('still offers to publish an approved job that has left the phone', async () => {
  server.clock.advanceTime(EIGHT_DAYS_MS);
  await phone.syncAll();

  expect(await listJobsToPublish()).toMatchObject([
    { job: { id: job.id }, siteName: 'Riverside Court' },
  ]);
});

it('lists an approved job once while both the phone and the server return it', async () => {
  expect(await listJobsToPublish()).toHaveLength(1);
});
