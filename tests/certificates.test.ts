import {
  createApprovalItems,
  createSignatureItem,
  createSiteRow,
  createSubmitItem,
  createTestOrganisation,
  createUpsertItem,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { getRecord } from '@/database/records';
import { publishJob } from '@/services/certificates/publishJob';
import {
  replacePortalLink,
  shareCertificatePdf,
  sharePortalLink,
} from '@/services/certificates/shareCertificate';
import { getUserMessage } from '@/services/errorMessages';
import { recordChanges } from '@/services/sync/recordChanges';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { createAnsweredJob, createTestCertificate } from '../server/tests/support/certificates';
import { readPdfPages } from '../server/tests/support/pdfText';
import { startTestServer } from '../server/tests/support/testServer';

const server = await startTestServer();
let organisation;
let phone;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  phone = await signInOnPhone(createTestPhone(server), organisation.supervisor);
});

describe('publishing from a phone', () => {
  let job;

  beforeEach(async () => {
    job = await createAnsweredJob(organisation);
    await organisation.engineer.pushAcceptedItems([
      createSignatureItem(job),
      createSubmitItem(job),
    ]);
    await phone.syncAll();
  });

  it('publishes a job whose approval is still in the outbox', async () => {
    recordChanges(phone.context, createApprovalItems(job));

    await publishJob(phone.context, phone.syncEngine, job.id);

    expect(getRecord(phone.database, 'jobs', job.id).status).toBe('published');
  });

  it('refers the user to Sync status when the server has no approval', async () => {
    const message = await publishJob(phone.context, phone.syncEngine, job.id).catch(getUserMessage);

    expect(message).toContain('Check Sync status');
  });

  it('says that the server is unreachable when offline', async () => {
    phone.network.setConnected(false);

    const message = await publishJob(phone.context, phone.syncEngine, job.id).catch(getUserMessage);

    expect(message).toContain("Can't reach the server");
  });
});

describe('sharing from a phone', () => {
  let certificate;

  beforeEach(async () => {
    certificate = await createTestCertificate(organisation);
  });

  it('shares the PDF under its certificate number', async () => {
    await shareCertificatePdf(phone.context, certificate);

    const [{ name, content }] = phone.shares;
    expect(name).toBe('TEST-2027-0001.pdf');
    expect((await readPdfPages(content))[0]).toContain('TEST-2027-0001');
  });

  it('says that the PDF did not download when offline', async () => {
    phone.network.setConnected(false);

    const message = await shareCertificatePdf(phone.context, certificate).catch(getUserMessage);

    expect(message).toContain("The PDF didn't download");
  });

  it("shares the portal link with the customer's name", async () => {
    await sharePortalLink(phone.context, certificate);

    expect(phone.shares).toEqual([
      { content: `Certificates for Avon Housing: ${certificate.portalUrl}` },
    ]);
  });

  it('shares the new link after a replacement', async () => {
    const { url } = await replacePortalLink(phone.context, certificate);

    await sharePortalLink(phone.context, certificate);

    expect(url).not.toBe(certificate.portalUrl);
    expect(phone.shares[0].content).toContain(url);
  });
});

describe('the portal link of a site that has passed to another customer', () => {
  let certificate;

  beforeEach(async () => {
    const site = createSiteRow();
    certificate = await createTestCertificate(organisation, { site });
    await organisation.admin.pushAcceptedItems([
      createUpsertItem('sites', { ...site, customerName: 'Severn Homes' }),
    ]);
  });

  it('is not shared without confirmation', async () => {
    await sharePortalLink(phone.context, certificate, async () => false);

    expect(phone.shares).toEqual([]);
  });

  it("is shared under the former customer's name after confirmation", async () => {
    await sharePortalLink(phone.context, certificate, async () => true);

    expect(phone.shares[0].content).toContain('Certificates for Avon Housing');
  });
});
