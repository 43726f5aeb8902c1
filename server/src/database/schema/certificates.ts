import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Verdict } from '../../certificates/outcome';
import { instant, recordColumns } from './columns';
import { jobs } from './jobs';

export const customers = pgTable(
  'customers',
  {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    /** `sites.customerName` with letter case and spacing normalised. */
    nameKey: text().notNull(),
    name: text().notNull(),
    portalToken: text().notNull().unique(),
  },
  (table) => [unique().on(table.orgId, table.nameKey)],
);

export const certificates = pgTable(
  'certificates',
  {
    ...recordColumns,
    jobId: uuid()
      .notNull()
      .unique()
      .references(() => jobs.id),
    /** The customer that the site had at publication. */
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    year: integer().notNull(),
    sequence: integer().notNull(),
    number: text().notNull(),
    // As printed in the PDF, so that later changes to Setup or to actions do not alter the portal.
    title: text().notNull(),
    siteName: text().notNull(),
    inspectedAt: instant().notNull(),
    verdict: text().$type<Verdict>().notNull(),
    outcomeSummary: text().notNull(),
    pdfPath: text().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [unique().on(table.orgId, table.year, table.sequence), index().on(table.customerId)],
);
