import { createTestOrganisation } from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import { createTestCertificate } from '../support/certificates';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const otherOrganisation = await createTestOrganisation(server);
const { id, jobId, pdfPath } = await createTestCertificate(organisation);
const linkPath = `/certificates/${id}/portal-link`;

describe.each([
  { name: 'publishing', method: 'POST', url: `/jobs/${jobId}/publish`, assigneeStatus: 403 },
  { name: 'downloading the PDF', method: 'GET', url: pdfPath, assigneeStatus: 200 },
  { name: 'reading the portal link', method: 'GET', url: linkPath, assigneeStatus: 403 },
  { name: 'replacing the portal link', method: 'POST', url: linkPath, assigneeStatus: 403 },
])('$name', ({ method, url, assigneeStatus }) => {
  it.each([
    [200, 'a supervisor', organisation.supervisor.token],
    [assigneeStatus, 'the assigned engineer', organisation.engineer.token],
    [403, 'an unassigned engineer', organisation.teammate.token],
    [404, "another organisation's administrator", otherOrganisation.admin.token],
    [401, 'a request without a token', undefined],
  ])('answers %i to %s', async (expectedStatus, _user, token) => {
    const { status } = await server.handleRequest({ method, url, token });

    expect(status).toBe(expectedStatus);
  });
});
