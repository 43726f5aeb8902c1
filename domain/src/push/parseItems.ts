import { z } from 'zod';
import { pushItemSchema } from '../api/push';
import type { Conflict, PushItem } from '../api/push';
import { idSchema } from '../schemas/fields';

/** `receivedId` is the item id as the client wrote it, which the response must echo. */
export type ParsedItem =
  | { receivedId: string; item: PushItem }
  | { receivedId: string; item: null; conflict: Conflict; jobId: string | null };

const optionalIdSchema = idSchema.optional().catch(undefined);

/** Reads whatever identifiers a malformed item still has. */
const malformedItemSchema = z
  .object({
    id: z.string().catch(''),
    table: z.unknown().optional(),
    row: z.object({ id: optionalIdSchema, jobId: optionalIdSchema }).catch({}),
  })
  .catch({ id: '', row: {} });

function parseItem(receivedItem: unknown): ParsedItem {
  const result = pushItemSchema.safeParse(receivedItem);
  if (result.success) return { receivedId: (receivedItem as PushItem).id, item: result.data };

  const { id, table, row } = malformedItemSchema.parse(receivedItem);
  const [issue] = result.error.issues;
  const message = `Invalid item at "${issue?.path.join('.')}": ${issue?.message}`;
  return {
    receivedId: id,
    item: null,
    conflict: { id, code: 'invalid', reason: 'malformed_item', message },
    jobId: (table === 'jobs' ? row.id : row.jobId) ?? null,
  };
}

export function parsePushItems(receivedItems: unknown[]): ParsedItem[] {
  return receivedItems.map(parseItem);
}
