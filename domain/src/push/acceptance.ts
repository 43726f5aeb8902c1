import { createWrite } from './state';
import type { Acceptance, PushContext, RecordWrite, StoredRecords, StoredTable } from './state';

/** Returns the acceptance of an item that inserts or replaces one record. */
export function acceptUpsert<Table extends StoredTable>(
  { store }: PushContext,
  table: Table,
  record: StoredRecords[Table],
): Acceptance {
  const write = createWrite(store, table, record.id, record) as RecordWrite;
  return { action: write.previous === null ? 'created' : 'updated', writes: [write] };
}
