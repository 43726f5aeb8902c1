import { MAX_PUSH_BYTES, MAX_PUSH_ITEM_COUNT, pushResponseSchema } from '@fieldvouch/domain';
import type { PushResponse } from '@fieldvouch/domain';
import { sql } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import {
  countSendableEntries,
  matchEntries,
  selectSendableEntries,
} from '@/database/queries/outbox';
import type { OutboxEntry } from '@/database/queries/outbox';
import { outbox } from '@/database/schema';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { runTransaction } from '../context';
import type { ServiceContext } from '../context';
import { canOverwriteOnRepeat } from './itemReplacement';
import type { SyncProgress } from './progress';
import { savePushResponse } from './savePushResponse';

/** One UTF-16 code unit takes at most three bytes in UTF-8. */
const MAX_BATCH_JSON_LENGTH = MAX_PUSH_BYTES / 3;

/** Returns the oldest sendable entries that fit in one request, and always at least one. */
function selectNextBatch(database: SqliteDatabase, maxItemCount: number): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let jsonLength = 0;
  for (const entry of selectSendableEntries(database, maxItemCount)) {
    jsonLength += JSON.stringify(entry.item).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
    // Any request can be repeated, so such an entry waits until the earlier one is answered.
    if (batch.some(({ item }) => canOverwriteOnRepeat(item, entry.item))) break;
    batch.push(entry);
  }
  return batch;
}

async function sendBatch(
  { apiClient }: ServiceContext,
  batch: OutboxEntry[],
): Promise<PushResponse> {
  const response = await apiClient.sendRequest(
    {
      method: 'POST',
      url: '/sync/push',
      data: { items: batch.map((entry) => entry.item) },
      timeout: TRANSFER_TIMEOUT_MS,
      validateStatus: (status) => status === 200 || status === 409,
    },
    pushResponseSchema,
  );
  const answeredIds = new Set([...response.acceptedIds, ...response.conflicts.map(({ id }) => id)]);
  const unansweredEntry = batch.find((entry) => !answeredIds.has(entry.item.id));
  if (unansweredEntry) {
    throw new ApiError(
      'invalid_response',
      `Push response omits an item: id=${unansweredEntry.item.id}`,
    );
  }
  return response;
}

async function pushBatch(context: ServiceContext, batch: OutboxEntry[]): Promise<void> {
  context.database
    .update(outbox)
    .set({ attempts: sql`${outbox.attempts} + 1` })
    .where(matchEntries(batch))
    .run();
  try {
    const response = await sendBatch(context, batch);
    runTransaction(context, (transaction) => savePushResponse(transaction, batch, response));
  } catch (error) {
    if (error instanceof ApiError) {
      runTransaction(context, (transaction) => {
        transaction.update(outbox).set({ lastError: error.kind }).where(matchEntries(batch)).run();
      });
    }
    throw error;
  }
}

/** A large request can time out on a weak signal, or exceed the limit of a proxy. */
function canBeCausedBySize(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'unreachable';
}

/**
 * Returns the function that pushes the sendable items in order. A failed request halves the batch
 * size and a successful one doubles it, so that the outbox drains over any connection that works.
 */
export function createOutboxPusher(
  context: ServiceContext,
  reportProgress: (progress: SyncProgress) => void,
): () => Promise<void> {
  const { database } = context;
  let maxItemCount = MAX_PUSH_ITEM_COUNT;

  return async function pushOutbox() {
    let completedCount = 0;
    let batch = selectNextBatch(database, maxItemCount);
    while (batch.length > 0) {
      const totalCount = completedCount + countSendableEntries(database);
      reportProgress({ phase: 'push', completedCount, totalCount });
      try {
        await pushBatch(context, batch);
      } catch (error) {
        if (canBeCausedBySize(error)) maxItemCount = Math.ceil(batch.length / 2);
        throw error;
      }
      completedCount += batch.length;
      maxItemCount = Math.min(maxItemCount * 2, MAX_PUSH_ITEM_COUNT);
      batch = selectNextBatch(database, maxItemCount);
    }
  };
}
