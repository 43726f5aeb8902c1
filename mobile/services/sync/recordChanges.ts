import { getItemJobId, pushItemSchema } from '@fieldvouch/domain';
import type { PushItem, PushItemInput } from '@fieldvouch/domain';
import { desc, eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { outbox } from '@/database/schema';
import { runTransaction } from '../context';
import type { ServiceContext } from '../context';
import { enqueueUpload } from '../photos/uploadQueue';
import { applyItem } from './applyItem';
import { isEditedAgainBy } from './itemReplacement';
import { deleteReplacedFailures } from './replacedFailures';

type PickChangeFields<Item> = Item extends PushItemInput
  ? Pick<Item, 'table' | 'op' | 'row'>
  : never;

/** A push item without its id, time and coordinates. */
export type LocalChange = PickChangeFields<PushItemInput>;

export interface RecordOptions {
  /** Names the field being typed in, so that its autosaves collapse into one outbox entry. */
  autosaveKey?: string;
}

/** Only the newest entry is replaced, which keeps the order, and only if it was never sent. */
function deleteReplacedAutosave(
  database: SqliteDatabase,
  item: PushItem,
  autosaveKey: string,
): void {
  const newestEntry = database.select().from(outbox).orderBy(desc(outbox.sequence)).limit(1).get();
  if (
    newestEntry?.rowId === item.row.id &&
    newestEntry.autosaveKey === autosaveKey &&
    newestEntry.attempts === 0
  ) {
    database.delete(outbox).where(eq(outbox.sequence, newestEntry.sequence)).run();
  }
}

function enqueueOutboxItem(
  database: SqliteDatabase,
  item: PushItem,
  { autosaveKey }: RecordOptions,
): void {
  if (autosaveKey !== undefined) deleteReplacedAutosave(database, item, autosaveKey);
  const entries = database
    .insert(outbox)
    .values({ item, rowId: item.row.id, jobId: getItemJobId(item), autosaveKey })
    .returning()
    .all();
  deleteReplacedFailures(database, entries, isEditedAgainBy);
}

/**
 * The only way to change a synced record: writes the rows and their outbox items in one
 * transaction. Throws, having written nothing, when a row is invalid or storage is full.
 */
export function recordChanges(
  context: ServiceContext,
  changes: LocalChange[],
  options: RecordOptions = {},
): void {
  const { adapters, clock, location, signals, userId } = context;
  const stamp = { recordedAt: clock.now().toISOString(), ...location.getRecentCoordinates() };
  const items = changes.map((change) =>
    pushItemSchema.parse({ ...change, ...stamp, id: adapters.createId() }),
  );

  runTransaction(context, (transaction) => {
    for (const item of items) {
      applyItem(transaction, item, userId);
      enqueueOutboxItem(transaction, item, options);
      if (item.table === 'photos' && item.op === 'upsert') {
        enqueueUpload(transaction, item.row, userId);
      }
    }
  });
  signals.itemsEnqueued.emit(items);
}
