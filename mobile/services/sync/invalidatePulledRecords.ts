import { eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import {
  assets,
  assetTemplates,
  jobs,
  riskLevels,
  schedules,
  sites,
  stepTemplates,
  taskTypes,
  teams,
  users,
} from '@/database/schema';

/**
 * Takes every pulled record out of use, after the server's database was restored from a backup. The
 * restarted pull reinstates those that the server still has. Actions stay, as they are hazards.
 */
export function invalidatePulledRecords(database: SqliteDatabase, serverTime: string): void {
  // These are archived rather than deleted, because unsent work may refer to them.
  for (const table of [teams, sites, riskLevels, taskTypes, assetTemplates, assets, schedules]) {
    database.update(table).set({ archivedAt: serverTime }).where(eq(table.isPulled, true)).run();
  }
  database.update(users).set({ active: false }).run();
  for (const table of [stepTemplates, jobs]) database.update(table).set({ isPulled: false }).run();
}
