import { MAX_PUSH_BYTES, MAX_PUSH_ITEM_COUNT, pushResponseSchema } from '@fieldvouch/domain';
import type { PushResponse } from '@fieldvouch/domain';
import { eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectPendingEntries } from '@/database/queries/outbox';
import type { OutboxEntry } from '@/database/queries/outbox';
import { matchAnyValue } from '@/database/records';
import { outbox } from '@/database/schema';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { runTransaction } from '../context';
import type { ServiceContext } from '../context';

/** One UTF-16 code unit takes at most three bytes in UTF-8. */
const MAX_BATCH_JSON_LENGTH = MAX_PUSH_BYTES / 3;

/** Returns the oldest pending entries that fit in one request, and always at least one. */
function selectNextBatch(database: SqliteDatabase): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let jsonLength = 0;
  for (const entry of selectPendingEntries(database, MAX_PUSH_ITEM_COUNT)) {
    jsonLength += JSON.stringify(entry.item).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.push(entry);
  }
  return batch;
}

function matchEntries(entries: OutboxEntry[]): SQL {
  const sequences = entries.map((entry) => entry.sequence);
  return matchAnyValue(outbox.sequence, sequences);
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

function savePushResponse(
  database: SqliteDatabase,
  batch: OutboxEntry[],
  response: PushResponse,
): void {
  const acceptedIds = new Set(response.acceptedIds);
  database
    .delete(outbox)
    .where(matchEntries(batch.filter((entry) => acceptedIds.has(entry.item.id))))
    .run();

  const conflictsById = new Map(response.conflicts.map((conflict) => [conflict.id, conflict]));
  for (const { item, sequence } of batch) {
    const conflict = conflictsById.get(item.id);
    if (conflict)
      database
        .update(outbox)
        .set({ conflict, lastError: null })
        .where(eq(outbox.sequence, sequence))
        .run();
  }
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

/** Pushes the pending items in order. An item leaves the outbox only once it is accepted. */
export async function pushOutbox(context: ServiceContext): Promise<void> {
  let batch = selectNextBatch(context.database);
  while (batch.length > 0) {
    await pushBatch(context, batch);
    batch = selectNextBatch(context.database);
  }
}
