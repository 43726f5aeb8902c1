import { desc, eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { outbox } from '../schema';

export type RowSyncState = 'synced' | 'pending' | 'rejected';

/** Returns the state of the newest outbox entry that changes the row. */
export function getRowSyncState(database: SqliteDatabase, rowId: string): RowSyncState {
  const entry = database
    .select({ conflict: outbox.conflict })
    .from(outbox)
    .where(eq(outbox.rowId, rowId))
    .orderBy(desc(outbox.sequence))
    .limit(1)
    .get();
  if (!entry) return 'synced';
  return entry.conflict === null ? 'pending' : 'rejected';
}
