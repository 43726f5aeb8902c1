import { SIGNATURE_PATH_FIXTURE } from '@fieldvouch/fakes';
import { findJobDetails } from '@/database/queries/jobs';
import { selectFailedEntries } from '@/database/queries/outbox';
import { startJob } from '@/services/jobs/startJob';
import { saveStepAnswer } from '@/services/jobs/stepAnswers';
import { addStepPhoto } from '@/services/jobs/jobPhotos';
import { serialiseJobContent, submitJob } from '@/services/jobs/submitJob';
import { storeCapturedPhoto } from '@/services/photos/photoFiles';
import { loadStoredSession } from '@/services/session/session';
import { recordChanges } from '@/services/sync/recordChanges';
import { createSyncEngine } from '@/services/sync/syncEngine';

// What a user does on a signed-in test phone, through the app's own services. `job` is a `TestJob`.

export function answerStep({ context }, job, fields, { stepIndex = 0, autosaveKey } = {}) {
  const step = { jobId: job.id, stepId: job.steps[stepIndex].id };
  saveStepAnswer(context, step, fields, { autosaveKey });
}

/** Stores a file that no row refers to yet. */
export function capturePhoto({ context }) {
  const takenAt = context.clock.now().toISOString();
  return storeCapturedPhoto(context, { uri: 'file:///cache/capture.jpg', takenAt });
}

export async function photographStep(phone, job, stepIndex = 0) {
  const photo = await capturePhoto(phone);
  addStepPhoto(phone.context, { jobId: job.id, stepId: job.steps[stepIndex].id }, photo);
  return photo;
}

export function signOffJob({ context }, job) {
  return submitJob(context, job.id, {
    signerName: 'Erin Vaughan',
    svgPath: SIGNATURE_PATH_FIXTURE,
    signedContent: serialiseJobContent(findJobDetails(context.database, job.id)),
  });
}

/** Starts the job, answers each step with `fields`, and signs it off. */
export async function completeJob(phone, job, fields = { value: 'pass' }) {
  await startJob(phone.context, job.id);
  for (const stepIndex of job.steps.keys()) answerStep(phone, job, fields, { stepIndex });
  await signOffJob(phone, job);
}

/** Records `row` directly, without the checks that a screen's service would make first. */
export function recordUpsert({ context }, table, row) {
  recordChanges(context, [{ table, op: 'upsert', row }]);
}

/** Returns the phone with its storage intact and everything held in memory lost. */
export async function restartApp(phone) {
  const context = await loadStoredSession(phone);
  const syncEngine = createSyncEngine(context);
  async function syncAll() {
    await syncEngine.syncRecords();
    await syncEngine.uploadPhotos();
  }
  return { ...phone, context, database: context.database, syncEngine, syncAll };
}

export function listRequests({ network }, urlPrefix) {
  return network.requests.filter(({ url }) => url.startsWith(urlPrefix));
}

export function listFailedTables({ database }) {
  return selectFailedEntries(database).map(({ item }) => item.table);
}
