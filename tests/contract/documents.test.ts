import { createApprovalItems, createTestOrganisation, setUpSubmittedJob } from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { requestPublication } from '../../server/tests/support/certificates';
import { requestReportPdf } from '../../server/tests/support/reports';
import { startContractServers } from './servers';

const servers = await startContractServers();

describe.each(servers)('POST /jobs/:id/publish on the %s', (_name, server) => {
  async function setUpApprovedJob() {
    const setup = await setUpSubmittedJob(server);
    await setup.supervisor.pushAcceptedItems(createApprovalItems(setup.job));
    return setup;
  }

  it('gives the next pull the published job and its certificate', async () => {
    const { supervisor, job } = await setUpApprovedJob();

    const { body } = await requestPublication(supervisor, job);

    expect(body.certificateNumber).toBe('TEST-2027-0001');
    expect(await supervisor.pullRows()).toMatchObject({
      jobs: [{ status: 'published' }],
      certificates: [{ number: body.certificateNumber, pdfPath: body.pdfPath }],
    });
  });

  it('returns the same certificate when repeated', async () => {
    const { supervisor, job } = await setUpApprovedJob();
    const firstResponse = await requestPublication(supervisor, job);

    expect(await requestPublication(supervisor, job)).toEqual(firstResponse);
  });

  it('answers 409 for a job that is not approved', async () => {
    const { supervisor, job } = await setUpSubmittedJob(server);

    expect((await requestPublication(supervisor, job)).status).toBe(409);
  });

  it('answers 403 to an engineer', async () => {
    const { engineer, job } = await setUpApprovedJob();

    expect((await requestPublication(engineer, job)).status).toBe(403);
  });
});

describe.each(servers)('POST /reports/pdf on the %s', (_name, server) => {
  it('returns a path to a supervisor', async () => {
    const { supervisor } = await createTestOrganisation(server);

    expect(await requestReportPdf(supervisor)).toEqual({
      status: 200,
      body: { pdfPath: expect.stringMatching(/^\/reports\/[\w-]+\/pdf$/) },
    });
  });

  it('answers 400 to a reversed range', async () => {
    const { supervisor } = await createTestOrganisation(server);
    const filters = { from: '2027-03-02', to: '2027-03-01' };

    expect((await requestReportPdf(supervisor, filters)).status).toBe(400);
  });

  it('answers 403 to an engineer', async () => {
    const { engineer } = await createTestOrganisation(server);

    expect((await requestReportPdf(engineer)).status).toBe(403);
  });
});
