import { randomUUID } from 'node:crypto';
import { createTestOrganisation, TEST_NOW } from '@fieldvouch/fakes';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { getCertificateFileKey } from '../../src/certificates/certificateFiles';
import { findPortalUrl } from '../../src/portal/customers';
import { createApprovedJob, createTestCertificate, publishTestJob } from '../support/certificates';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
let organisation;

beforeEach(async () => {
  server.clock.setTime(TEST_NOW);
  organisation = await createTestOrganisation(server);
});

function getDownloadPath({ portalPath, id }) {
  return `${portalPath}/certificates/${id}`;
}

/** Returns the site headings and certificate numbers on the page, in order. */
async function readListing({ portalPath }) {
  const { body } = await server.app.inject(portalPath);
  return body.match(/(?<=<h2[^>]*>)[^<]+|(?<=<span>)TEST-[\d-]+/g);
}

async function replaceLink({ id }) {
  const { body } = await organisation.supervisor.sendRequest(
    'POST',
    `/certificates/${id}/portal-link`,
  );
  return { portalPath: new URL(body.url).pathname };
}

describe('the list', () => {
  it('groups certificates by site, newest first', async () => {
    const site = { id: randomUUID(), name: 'Wharf House' };
    await createTestCertificate(organisation, { site });
    await createTestCertificate(organisation, { site: { name: 'Abbey Court' } });
    const certificate = await createTestCertificate(organisation, { site });

    expect(await readListing(certificate)).toEqual([
      'Abbey Court',
      'TEST-2027-0002',
      'Wharf House',
      'TEST-2027-0003',
      'TEST-2027-0001',
    ]);
  });

  it('lists the later inspection first when the earlier one is published after it', async () => {
    const site = { id: randomUUID() };
    const earlierJob = await createApprovedJob(organisation, { site });
    server.clock.setTime('2027-03-17T09:00:00.000Z');
    const later = await createTestCertificate(organisation, { site });

    const earlier = await publishTestJob(organisation, earlierJob);

    expect(await readListing(later)).toEqual(['Riverside Court', later.number, earlier.number]);
  });

  it('shows a failed inspection as failed', async () => {
    const steps = [{}, { answer: { value: 'fail' } }];
    const { portalPath } = await createTestCertificate(organisation, { steps });

    const { body } = await server.app.inject(portalPath);

    expect(body).toMatch(/Failed<\/strong>\s*<span>1 check failed</);
    expect(body).not.toMatch(/passed/i);
  });

  it('treats names that differ in case, spacing or apostrophe as one customer', async () => {
    const first = await createTestCertificate(organisation, {
      site: { customerName: "St Anne's Trust" },
    });
    const second = await createTestCertificate(organisation, {
      site: { customerName: ' st  anne’s TRUST' },
    });

    expect(second.portalUrl).toBe(first.portalUrl);
  });

  it("omits another organisation's customer of the same name", async () => {
    await createTestCertificate(await createTestOrganisation(server));
    const certificate = await createTestCertificate(organisation);

    expect(await readListing(certificate)).toEqual(['Riverside Court', 'TEST-2027-0001']);
  });

  it('keeps a certificate with its customer when the site passes to another', async () => {
    const id = randomUUID();
    const first = await createTestCertificate(organisation, { site: { id } });

    const second = await createTestCertificate(organisation, {
      site: { id, name: 'Severn House', customerName: 'Severn Homes' },
    });

    expect(await readListing(first)).toEqual(['Riverside Court', 'TEST-2027-0001']);
    expect(await readListing(second)).toEqual(['Severn House', 'TEST-2027-0002']);
  });

  it("omits another customer's site of the same name", async () => {
    await createTestCertificate(organisation, { site: { customerName: 'Avon Housing Trust' } });
    const certificate = await createTestCertificate(organisation);

    expect(await readListing(certificate)).toEqual(['Riverside Court', 'TEST-2027-0002']);
  });

  it("escapes users' text", async () => {
    const text = '<script>"&';
    const { portalPath } = await createTestCertificate(organisation, {
      site: { name: text, customerName: text },
      taskType: { certificateTitle: text },
    });

    const { body } = await server.app.inject(portalPath);

    expect(body).not.toContain('<script>');
    expect(body).toContain('<h3>&lt;script&gt;&quot;&amp;</h3>');
  });

  it('opens with a trailing slash', async () => {
    const { portalPath } = await createTestCertificate(organisation);

    expect((await server.app.inject(`${portalPath}/`)).statusCode).toBe(200);
  });
});

it('downloads the stored PDF under its certificate number', async () => {
  const certificate = await createTestCertificate(organisation);
  const stored = await organisation.supervisor.sendRequest('GET', certificate.pdfPath);

  const { headers, rawPayload } = await server.app.inject(getDownloadPath(certificate));

  expect(headers['content-disposition']).toBe('attachment; filename="TEST-2027-0001.pdf"');
  expect(rawPayload.equals(stored.body)).toBe(true);
});

it("finds a portal URL by the customer's name", async () => {
  const { portalUrl } = await createTestCertificate(organisation);

  expect(await findPortalUrl(server.dependencies, organisation.orgId, 'Avon Housing')).toBe(
    portalUrl,
  );
});

it('lists the same certificates under a replacement link', async () => {
  const newLink = await replaceLink(await createTestCertificate(organisation));

  expect(await readListing(newLink)).toEqual(['Riverside Court', 'TEST-2027-0001']);
});

describe('404', () => {
  it('answers a revoked link and its downloads', async () => {
    const certificate = await createTestCertificate(organisation);

    await replaceLink(certificate);

    expect((await server.app.inject(certificate.portalPath)).statusCode).toBe(404);
    expect((await server.app.inject(getDownloadPath(certificate))).statusCode).toBe(404);
  });

  it("answers another customer's certificate", async () => {
    const { portalPath } = await createTestCertificate(organisation);
    const { id } = await createTestCertificate(organisation, { site: { customerName: 'Severn' } });

    expect((await server.app.inject(getDownloadPath({ portalPath, id }))).statusCode).toBe(404);
  });

  it('answers an unpublished job', async () => {
    const { portalPath } = await createTestCertificate(organisation);
    const { id } = await createApprovedJob(organisation);

    expect((await server.app.inject(getDownloadPath({ portalPath, id }))).statusCode).toBe(404);
  });

  it.each(['/portal', '/portal/', '/portal/%00', '/portal/ab/certificates/..%2F', '/portal/ab/cd'])(
    'answers the malformed link %s with a page that says what to do',
    async (url) => {
      const { statusCode, body } = await server.app.inject(url);

      expect(statusCode).toBe(404);
      expect(body).toContain('for your current link');
    },
  );
});

describe('the token', () => {
  function readLogs() {
    return server.logLines.splice(0).join('');
  }

  function getToken({ portalPath }) {
    return portalPath.split('/').at(-1);
  }

  it('is kept from referrers, search engines and caches', async () => {
    const certificate = await createTestCertificate(organisation);

    for (const url of [certificate.portalPath, getDownloadPath(certificate), '/portal/ab/cd']) {
      expect((await server.app.inject(url)).headers).toMatchObject({
        'referrer-policy': 'no-referrer',
        'x-robots-tag': 'noindex, nofollow, noarchive',
        'cache-control': 'no-store',
      });
    }
  });

  it('is not logged for valid, unknown or malformed URLs', async () => {
    const certificate = await createTestCertificate(organisation);

    await server.app.inject(getDownloadPath(certificate));
    await server.app.inject({ method: 'POST', url: certificate.portalPath });
    for (const suffix of ['', '.', '/unknown', '/certificates/1', '/%zz', 'a'.repeat(200)]) {
      await server.app.inject(`${certificate.portalPath}${suffix}`);
    }

    const logs = readLogs();
    expect(logs).toContain('/portal/:token');
    expect(logs).not.toContain(getToken(certificate));
  });

  it('is not logged when its query fails', async () => {
    const certificate = await createTestCertificate(organisation);

    await server.database.execute(sql`alter table customers rename to renamed_customers`);
    await server.app.inject(certificate.portalPath);
    await server.database.execute(sql`alter table renamed_customers rename to customers`);

    const logs = readLogs();
    expect(logs).toContain('does not exist');
    expect(logs).not.toContain(getToken(certificate));
  });
});

it('shows an error page rather than a download when the file cannot be read', async () => {
  const certificate = await createTestCertificate(organisation);
  await server.fileStore.deleteFile(getCertificateFileKey(organisation.orgId, certificate.id));

  const { statusCode, headers, body } = await server.app.inject(getDownloadPath(certificate));

  expect(statusCode).toBe(500);
  expect(headers['content-disposition']).toBeUndefined();
  expect(body).toContain('Try again in a few minutes');
});
