import { getStepAnswerId } from '@fieldvouch/domain';
import {
  createActionItem,
  createAnswerItem,
  createApprovalItems,
  createAssetCheckItem,
  createAssetRow,
  createPhotoItem,
  createSignatureItem,
  createSiteRow,
  createStartItem,
  createSubmitItem,
  createTaskTypeRow,
  createUpsertItem,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { readPdfPages } from './pdfText';

export const HOT_WATER_STEP = { prompt: 'Hot water', answerKind: 'number', min: 50, unit: '°C' };
export const FAILED_STEP = { answer: { value: 'fail' } };

/** Returns a started job at a new site. A step's `answer` overrides the default of a pass. */
export async function createAnsweredJob(organisation, { steps = [{}], site, taskType } = {}) {
  const siteRow = createSiteRow(site);
  await organisation.admin.pushAcceptedItems([createUpsertItem('sites', siteRow)]);
  const job = await scheduleTestJob(
    { ...organisation, site: siteRow },
    {
      taskType: createTaskTypeRow({ ...taskType, steps }),
    },
  );
  await organisation.engineer.pushAcceptedItems([
    createStartItem(job),
    ...job.steps.map((step) => createAnswerItem(job, step, step.answer)),
  ]);
  return job;
}

/** Pushes a photo row for the job's first step, without its file, and returns the photo's id. */
export async function addStepPhoto({ engineer }, job, overrides = {}) {
  const stepAnswerId = getStepAnswerId(job.id, job.steps[0].id);
  const item = createPhotoItem(job, { stepAnswerId, ...overrides });
  await engineer.pushAcceptedItems([item]);
  return item.row.id;
}

export async function submitAndApproveJob({ engineer, supervisor }, job, signature = {}) {
  await engineer.pushAcceptedItems([createSignatureItem(job, signature), createSubmitItem(job)]);
  await supervisor.pushAcceptedItems(createApprovalItems(job));
}

export async function createApprovedJob(organisation, options) {
  const job = await createAnsweredJob(organisation, options);
  await submitAndApproveJob(organisation, job);
  return job;
}

export function requestPublication(client, job) {
  return client.sendRequest('POST', `/jobs/${job.id}/publish`);
}

/** Publishes `job` and returns its pulled certificate, with its customer's portal URL and path. */
export async function publishTestJob({ supervisor }, job) {
  const { status } = await requestPublication(supervisor, job);
  if (status !== 200) throw new Error(`Publication failed: status=${status}`);
  const { certificates } = await supervisor.pullRows();
  const certificate = certificates.find(({ jobId }) => jobId === job.id);
  const { body } = await supervisor.sendRequest(
    'GET',
    `/certificates/${certificate.id}/portal-link`,
  );
  return { ...certificate, portalUrl: body.url, portalPath: new URL(body.url).pathname };
}

export async function createTestCertificate(organisation, options) {
  return publishTestJob(organisation, await createApprovedJob(organisation, options));
}

export async function readCertificatePages({ supervisor }, { pdfPath }) {
  const { body } = await supervisor.sendRequest('GET', pdfPath);
  return readPdfPages(body);
}

export async function publishAndReadPages(organisation, job, signature) {
  await submitAndApproveJob(organisation, job, signature);
  return readCertificatePages(organisation, await publishTestJob(organisation, job));
}

export async function createCertificatePages(organisation, options) {
  return publishAndReadPages(organisation, await createAnsweredJob(organisation, options));
}

export async function addAction(organisation, job, overrides) {
  const item = createActionItem(job, { ownerUserId: organisation.teammate.userId, ...overrides });
  await organisation.engineer.pushAcceptedItems([item]);
  return item.row;
}

export async function addClosedAction(organisation, job) {
  const action = await addAction(organisation, job);
  const closure = { status: 'closed', closedAt: TEST_NOW, evidenceNote: 'New lid fitted' };
  await organisation.teammate.pushAcceptedItems([createActionItem(job, { ...action, ...closure })]);
}

/** Without `result` the asset stays unchecked. */
export async function addAsset(organisation, job, result) {
  const asset = createAssetRow({ siteId: job.siteId, taskTypeId: job.taskTypeId });
  await organisation.engineer.pushAcceptedItems([
    createUpsertItem('assets', asset),
    ...(result ? [createAssetCheckItem(job, asset, { result })] : []),
  ]);
}
