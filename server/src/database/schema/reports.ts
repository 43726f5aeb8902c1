import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** The exported PDFs in the file store. */
export const reportFiles = pgTable('report_files', {
  id: uuid().primaryKey(),
  orgId: uuid().notNull(),
  baseName: text().notNull(),
  expiresAt: instant().notNull(),
});
