import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { certificates, customers, jobs, organisations } from '../database/schema';
import { HttpError } from '../http/errors';

type StoredCertificate = typeof certificates.$inferSelect;

export interface PortalCustomer {
  id: string;
  name: string;
  organisationName: string;
  timeZone: string;
}

export interface PortalSite {
  /** As on the first of `certificates`. The site may since have passed to another customer. */
  name: string;
  /** Latest inspection first, so that an old pass published late cannot precede a new failure. */
  certificates: StoredCertificate[];
}

export async function requirePortalCustomer(
  executor: Executor,
  portalToken: string,
): Promise<PortalCustomer> {
  const [customer] = await executor
    .select({
      id: customers.id,
      name: customers.name,
      organisationName: organisations.name,
      timeZone: organisations.timeZone,
    })
    .from(customers)
    .innerJoin(organisations, eq(organisations.id, customers.orgId))
    .where(eq(customers.portalToken, portalToken));
  if (!customer) throw new HttpError('not_found', 'Portal token is unknown or revoked');
  return customer;
}

export async function requireCustomerCertificate(
  executor: Executor,
  customerId: string,
  certificateId: string,
): Promise<StoredCertificate> {
  const [certificate] = await executor
    .select()
    .from(certificates)
    .where(and(eq(certificates.customerId, customerId), eq(certificates.id, certificateId)));
  if (!certificate) {
    throw new HttpError('not_found', `Certificate not found: certificateId=${certificateId}`);
  }
  return certificate;
}

/** Returns the customer's certificates grouped by site, with the sites in name order. */
export async function selectPortalSites(
  executor: Executor,
  customerId: string,
): Promise<PortalSite[]> {
  const rows = await executor
    .select({ siteId: jobs.siteId, certificate: getTableColumns(certificates) })
    .from(certificates)
    .innerJoin(jobs, eq(jobs.id, certificates.jobId))
    .where(eq(certificates.customerId, customerId))
    .orderBy(desc(jobs.submittedAt), desc(certificates.year), desc(certificates.sequence));

  const sitesById = new Map<string, PortalSite>();
  for (const { siteId, certificate } of rows) {
    const site = sitesById.get(siteId) ?? { name: certificate.siteName, certificates: [] };
    site.certificates.push(certificate);
    sitesById.set(siteId, site);
  }
  return [...sitesById.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en-GB', { numeric: true }),
  );
}
