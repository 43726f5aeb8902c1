import { and, eq } from 'drizzle-orm';
import { selectRecords } from '../../../server/src/database/records';
import { auditEvents } from '../../../server/src/database/schema';

// Reads PostgreSQL directly, so that no invariant depends on the pull alone.

export function sortById(records) {
  return records.toSorted((left, right) => left.id.localeCompare(right.id));
}

export async function selectServerRecords({ server, organisation }, tableName) {
  return sortById(await selectRecords(server.testServer.database, organisation.orgId, tableName));
}

/** Returns the organisation's events that match `condition`, in commit order. */
export function selectServerEvents({ server, organisation }, condition) {
  return server.testServer.database
    .select()
    .from(auditEvents)
    .where(and(eq(auditEvents.orgId, organisation.orgId), condition))
    .orderBy(auditEvents.changeNumber, auditEvents.eventIndex);
}
