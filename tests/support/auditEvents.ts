/** Returns the events of the job and of its rows, oldest first, as the `TestClient` reads them. */
export async function fetchAuditEvents(client, jobId) {
  const { body } = await client.sendRequest('GET', `/jobs/${jobId}/audit-events`);
  return body.auditEvents;
}
