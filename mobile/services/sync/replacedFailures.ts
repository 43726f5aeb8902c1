import type { PushItem } from '@fieldvouch/domain';
import { or } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { deleteEntries, selectFailedEntries } from '@/database/queries/outbox';
import type { OutboxEntry } from '@/database/queries/outbox';
import { matchAnyValue } from '@/database/records';
import { outbox } from '@/database/schema';

/** Deletes each failed entry that one of `entries` follows in the outbox and replaces. */
export function deleteReplacedFailures(
  database: SqliteDatabase,
  entries: OutboxEntry[],
  isReplacedBy: (item: PushItem, laterItem: PushItem) => boolean,
): void {
  const rowIds = entries.map((entry) => entry.rowId);
  const replacedEntries = selectFailedEntries(
    database,
    or(matchAnyValue(outbox.rowId, rowIds), matchAnyValue(outbox.jobId, rowIds)),
  ).filter(({ sequence, item }) =>
    entries.some((entry) => entry.sequence > sequence && isReplacedBy(item, entry.item)),
  );
  if (replacedEntries.length > 0) deleteEntries(database, replacedEntries);
}
