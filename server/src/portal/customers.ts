import { randomBytes, randomUUID } from 'node:crypto';
import { getNameKey } from '@fieldvouch/domain';
import type { PortalLink } from '@fieldvouch/domain';
import { and, eq } from 'drizzle-orm';
import { appendAuditEvents, createServerEvent } from '../audit/auditEvents';
import type { Session } from '../auth/sessions';
import { runChangeTransaction } from '../database/changeTransaction';
import type { Change } from '../database/changeTransaction';
import { certificates, customers, jobs, sites } from '../database/schema';
import type { Dependencies } from '../dependencies';

function createPortalToken(): string {
  // Messaging apps can drop a trailing "-" or "_" from a link, so base64url is unsuitable.
  return randomBytes(24).toString('hex');
}

export function getPortalUrl(publicUrl: string, portalToken: string): string {
  return `${publicUrl}/portal/${portalToken}`;
}

/** Returns the id of the customer called `name`, creating it with a portal link if it is new. */
export async function upsertCustomer(
  { transaction, orgId }: Change,
  name: string,
): Promise<string> {
  const [customer] = await transaction
    .insert(customers)
    .values({
      id: randomUUID(),
      orgId,
      name,
      nameKey: getNameKey(name),
      portalToken: createPortalToken(),
    })
    .onConflictDoUpdate({ target: [customers.orgId, customers.nameKey], set: { name } })
    .returning({ id: customers.id });
  if (!customer) throw new Error(`Customer upsert returned no row: orgId=${orgId}`);
  return customer.id;
}

export async function getPortalLink(
  { database, publicUrl }: Dependencies,
  certificateId: string,
): Promise<PortalLink> {
  const [row] = await database
    .select({
      customerName: customers.name,
      siteCustomerName: sites.customerName,
      portalToken: customers.portalToken,
    })
    .from(certificates)
    .innerJoin(customers, eq(customers.id, certificates.customerId))
    .innerJoin(jobs, eq(jobs.id, certificates.jobId))
    .innerJoin(sites, eq(sites.id, jobs.siteId))
    .where(eq(certificates.id, certificateId));
  if (!row) throw new Error(`Certificate not found: certificateId=${certificateId}`);
  const { portalToken, ...names } = row;
  return { ...names, url: getPortalUrl(publicUrl, portalToken) };
}

/** Returns null until a certificate has been published for `customerName`. */
export async function findPortalUrl(
  { database, publicUrl }: Dependencies,
  orgId: string,
  customerName: string,
): Promise<string | null> {
  const [customer] = await database
    .select()
    .from(customers)
    .where(and(eq(customers.orgId, orgId), eq(customers.nameKey, getNameKey(customerName))));
  return customer ? getPortalUrl(publicUrl, customer.portalToken) : null;
}

/** Revokes the customer's link and returns the new one. The audit event holds neither token. */
export async function replacePortalLink(
  dependencies: Dependencies,
  { orgId, user }: Session,
  { id: certificateId, customerId }: typeof certificates.$inferSelect,
): Promise<PortalLink> {
  const { database, clock } = dependencies;
  await runChangeTransaction(database, orgId, async (change) => {
    await change.transaction
      .update(customers)
      .set({ portalToken: createPortalToken() })
      .where(and(eq(customers.orgId, orgId), eq(customers.id, customerId)));
    await appendAuditEvents(change, [
      createServerEvent('updated', {
        entity: 'customers',
        entityId: customerId,
        jobId: null,
        userId: user.id,
        at: clock.now().toISOString(),
        detail: { row: { isPortalLinkReplaced: true } },
      }),
    ]);
  });
  return getPortalLink(dependencies, certificateId);
}
