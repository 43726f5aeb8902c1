import { z } from 'zod';
import { pushItemSchema } from '../api/push';
import type { Conflict, PushItem } from '../api/push';
import { getAssetCheckId, getStepAnswerId } from '../rules/ids';
import { idSchema } from '../schemas/fields';
import { createRecordStore } from './state';
import type { StoredTable } from './state';

/** The row that an item changes. A malformed item may lack any of the fields. */
export interface ItemTarget {
  table?: StoredTable;
  id?: string;
  jobId?: string;
}

/** `receivedId` is the item id as the client wrote it, which the response must echo. */
export type ParsedItem =
  | { receivedId: string; item: PushItem }
  | { receivedId: string; item: null; conflict: Conflict; target: ItemTarget };

const storedTableSchema = z.enum(Object.keys(createRecordStore()) as StoredTable[]);
const optionalIdSchema = idSchema.optional().catch(undefined);

/** Reads whatever identifiers a malformed item still has. */
const malformedItemSchema = z
  .object({
    id: z.string().catch(''),
    table: storedTableSchema.optional().catch(undefined),
    row: z.object({ id: optionalIdSchema, jobId: optionalIdSchema }).catch({}),
  })
  .catch({ id: '', row: {} });

function rejectMalformedItem(receivedItem: unknown, path: string, cause: string): ParsedItem {
  const { id, table, row } = malformedItemSchema.parse(receivedItem);
  const message = `Invalid item at "${path}": ${cause}`;
  return {
    receivedId: id,
    item: null,
    conflict: { id, code: 'invalid', reason: 'malformed_item', message },
    target: { table, ...row },
  };
}

function getExpectedRowId({ table, op, row }: PushItem): string {
  if (op === 'upsert' && table === 'step_answers') return getStepAnswerId(row.jobId, row.stepId);
  if (op === 'upsert' && table === 'asset_checks') return getAssetCheckId(row.jobId, row.assetId);
  return row.id;
}

function parseItem(receivedItem: unknown): ParsedItem {
  const { data: item, error } = pushItemSchema.safeParse(receivedItem);
  if (error) {
    const { path = [], message = '' } = error.issues[0] ?? {};
    return rejectMalformedItem(receivedItem, path.join('.'), message);
  }
  const expectedRowId = getExpectedRowId(item);
  if (item.row.id !== expectedRowId) {
    return rejectMalformedItem(receivedItem, 'row.id', `Expected ${expectedRowId}`);
  }
  return { receivedId: (receivedItem as PushItem).id, item };
}

export function parsePushItems(receivedItems: unknown[]): ParsedItem[] {
  return receivedItems.map(parseItem);
}
