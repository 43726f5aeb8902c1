import { readdir } from 'node:fs/promises';
import path from 'node:path';
import {
  createActionItem,
  createAnswerItem,
  createSiteRow,
  createTeamRow,
  createTestOrganisation,
  createUpsertItem,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { eq, sql } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { resumeSession } from '../../src/auth/sessions';
import { publishJob } from '../../src/certificates/publishJob';
import { organisations } from '../../src/database/schema';
import {
  addStepPhoto,
  createAnsweredJob,
  createApprovedJob,
  createTestCertificate,
  publishTestJob,
  readCertificatePages,
  requestPublication,
  submitAndApproveJob,
} from '../support/certificates';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
let organisation;

beforeEach(async () => {
  server.clock.setTime(TEST_NOW);
  organisation = await createTestOrganisation(server);
});

afterEach(() => vi.restoreAllMocks());

function listCertificateFiles() {
  return readdir(path.join(server.storageDirectory, organisation.orgId, 'certificates'));
}

async function createApprovedJobWithPhoto() {
  const job = await createAnsweredJob(organisation);
  await organisation.engineer.uploadPhoto(await addStepPhoto(organisation, job));
  await submitAndApproveJob(organisation, job);
  return job;
}

/** Bypasses the route's queue, as separate server processes do. */
async function publishConcurrently(jobs) {
  const { database, clock, dependencies } = server;
  const session = await resumeSession(database, organisation.supervisor.token, clock.now());
  return Promise.all(jobs.map((job) => publishJob(dependencies, session, job.id)));
}

describe('acceptance check 10 (Publish)', () => {
  it('creates a PDF that carries the certificate number', async () => {
    const job = await createApprovedJob(organisation);

    const { body } = await requestPublication(organisation.supervisor, job);

    const [firstPage] = await readCertificatePages(organisation, body);
    expect(body.certificateNumber).toBe('TEST-2027-0001');
    expect(firstPage).toContain('Certificate number TEST-2027-0001');
  });

  it("sends the published job and its certificate in the engineer's next pull", async () => {
    const job = await createApprovedJob(organisation);
    const { cursor } = await organisation.engineer.pullPage();

    await requestPublication(organisation.supervisor, job);

    const { rows } = await organisation.engineer.pullPage(cursor);
    expect(rows.jobs).toMatchObject([{ id: job.id, status: 'published', version: 5 }]);
    expect(rows.certificates).toMatchObject([{ jobId: job.id, number: 'TEST-2027-0001' }]);
  });

  it('makes the job read-only', async () => {
    const job = await createApprovedJob(organisation);
    await publishTestJob(organisation, job);

    const { conflicts } = await organisation.engineer.pushItems([
      createAnswerItem(job, job.steps[0], { value: 'fail', jobVersion: 5 }),
    ]);

    expect(conflicts).toMatchObject([{ code: 'version_conflict' }]);
  });
});

it('records who published the job in the audit trail', async () => {
  const { jobId } = await createTestCertificate(organisation);

  const { body } = await organisation.supervisor.sendRequest('GET', `/jobs/${jobId}/audit-events`);

  expect(body.auditEvents.at(-1)).toMatchObject({
    entity: 'jobs',
    action: 'published',
    userId: organisation.supervisor.userId,
  });
});

it('refuses a job that is not approved', async () => {
  const job = await createAnsweredJob(organisation);

  const response = await requestPublication(organisation.supervisor, job);

  expect(response).toMatchObject({ status: 409, body: { code: 'invalid_state' } });
});

it('keeps the stored file unchanged after later edits and another Publish', async () => {
  const { admin, supervisor } = organisation;
  const job = await createApprovedJob(organisation);
  const { pdfPath } = await publishTestJob(organisation, job);
  const original = await supervisor.sendRequest('GET', pdfPath);

  await admin.pushAcceptedItems([
    createUpsertItem('sites', createSiteRow({ id: job.siteId, name: 'Renamed Court' })),
    createActionItem(job, { ownerUserId: admin.userId }),
  ]);
  await requestPublication(supervisor, job);

  const { body } = await supervisor.sendRequest('GET', pdfPath);
  expect(body.equals(original.body)).toBe(true);
});

describe('numbers', () => {
  it('counts separately in each organisation', async () => {
    await createTestCertificate(organisation);

    const { number } = await createTestCertificate(await createTestOrganisation(server));

    expect(number).toBe('TEST-2027-0001');
  });

  it("restarts at New Year in the organisation's time zone", async () => {
    await server.database
      .update(organisations)
      .set({ timeZone: 'Pacific/Auckland' })
      .where(eq(organisations.id, organisation.orgId));
    const jobs = [await createApprovedJob(organisation), await createApprovedJob(organisation)];

    server.clock.setTime('2026-12-31T10:59:00.000Z');
    const first = await publishTestJob(organisation, jobs[0]);
    server.clock.setTime('2026-12-31T11:00:00.000Z');
    const second = await publishTestJob(organisation, jobs[1]);

    expect([first.number, second.number]).toEqual(['TEST-2026-0001', 'TEST-2027-0001']);
  });
});

describe('concurrency', () => {
  it('returns the same certificate to two simultaneous requests', async () => {
    const job = await createApprovedJob(organisation);

    const [first, second] = await Promise.all([
      requestPublication(organisation.supervisor, job),
      requestPublication(organisation.admin, job),
    ]);

    expect(first.body.certificateNumber).toBe('TEST-2027-0001');
    expect(second).toEqual(first);
  });

  it('stores one certificate when two servers publish the same job', async () => {
    const job = await createApprovedJob(organisation);

    const [first, second] = await publishConcurrently([job, job]);

    expect(second).toEqual(first);
    expect(await listCertificateFiles()).toHaveLength(1);
  });

  it('prints consecutive numbers when three servers publish different jobs', async () => {
    const jobs = await Promise.all([1, 2, 3].map(() => createApprovedJob(organisation)));

    const responses = await publishConcurrently(jobs);

    expect(responses.map(({ certificateNumber }) => certificateNumber).sort()).toEqual([
      'TEST-2027-0001',
      'TEST-2027-0002',
      'TEST-2027-0003',
    ]);
    for (const response of responses) {
      const [firstPage] = await readCertificatePages(organisation, response);
      expect(firstPage).toContain(response.certificateNumber);
    }
  });

  it('accepts a push while the PDF is being rendered', async () => {
    const job = await createApprovedJobWithPhoto();
    const item = createUpsertItem('teams', createTeamRow());
    const { readFile } = server.fileStore;
    let pushResponse;
    vi.spyOn(server.fileStore, 'readFile').mockImplementation(async (key) => {
      pushResponse = await organisation.admin.pushItems([item]);
      return readFile(key);
    });

    await publishTestJob(organisation, job);

    expect(pushResponse.acceptedIds).toEqual([item.id]);
  });

  it('holds no database connection while the PDF is being rendered', async () => {
    const job = await createApprovedJobWithPhoto();
    const pool = server.database.$client;
    const { readFile } = server.fileStore;
    let activeConnectionCount;
    vi.spyOn(server.fileStore, 'readFile').mockImplementation((key) => {
      activeConnectionCount = pool.totalCount - pool.idleCount;
      return readFile(key);
    });

    await publishTestJob(organisation, job);

    expect(activeConnectionCount).toBe(0);
  });
});

async function publishWithUnreadablePhoto(job) {
  vi.spyOn(server.fileStore, 'readFile').mockRejectedValueOnce(new Error('EIO'));
  return requestPublication(organisation.supervisor, job);
}

async function publishWithRejectedAuditEvent(job) {
  await server.database.execute(
    sql`alter table audit_events add constraint reject_all check (false) not valid`,
  );
  const response = await requestPublication(organisation.supervisor, job);
  await server.database.execute(sql`alter table audit_events drop constraint reject_all`);
  return response;
}

describe.each([
  ['rendering', publishWithUnreadablePhoto],
  ['the transaction', publishWithRejectedAuditEvent],
])('a failure during %s', (_stage, publishWithFailure) => {
  let job;

  beforeEach(async () => {
    job = await createApprovedJobWithPhoto();
    expect(await publishWithFailure(job)).toMatchObject({ status: 500 });
  });

  it('leaves the job approved', async () => {
    const rows = await organisation.supervisor.pullRows();

    expect(rows).toMatchObject({ jobs: [{ status: 'approved' }], certificates: [] });
  });

  it('leaves no file', async () => {
    expect(await listCertificateFiles()).toEqual([]);
  });

  it('uses no number', async () => {
    expect(await publishTestJob(organisation, job)).toMatchObject({ number: 'TEST-2027-0001' });
  });
});
