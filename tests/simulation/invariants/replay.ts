import { ne } from 'drizzle-orm';
import { expect } from 'vitest';
import { auditEvents } from '../../../server/src/database/schema';
import { selectServerEvents, selectServerRecords, sortById } from './serverState';

// Invariant: the server's rows are the result of applying each accepted item once, and one phone's
// changes to a row are applied in the order in which they were saved.

const REPLAYED_TABLES = [
  'step_answers',
  'asset_checks',
  'photos',
  'signatures',
  'remedial_actions',
];

function getChangedFields({ entity, action, detail: { row } }) {
  if (entity !== 'remedial_actions' || action === 'created') return row;
  const { status, closedAt, evidenceNote, ownerUserId, due } = row;
  return action === 'closed' ? { status, closedAt, evidenceNote } : { ownerUserId, due };
}

/** Deleting an answer or an asset check deletes its photos too. */
function isDeletedBy(row, { action, entityId }) {
  return action === 'deleted' && [row.id, row.stepAnswerId, row.assetCheckId].includes(entityId);
}

function replayEvents(tableName, events) {
  const rowsById = new Map();
  for (const event of events) {
    if (event.entity === tableName) {
      rowsById.set(event.entityId, { ...rowsById.get(event.entityId), ...getChangedFields(event) });
    }
    for (const row of rowsById.values()) if (isDeletedBy(row, event)) rowsById.delete(row.id);
  }
  return sortById([...rowsById.values()]);
}

function expectRowChangesInSavedOrder({ savedItems }, events) {
  // Transitions are ordered by their version, and a retried edit of the job may follow them.
  const appliedItems = events
    .flatMap((event) => savedItems.filter(({ id }) => id === event.id))
    .filter(({ row }) => row.version === undefined);
  for (const rowId of new Set(appliedItems.map(({ row }) => row.id))) {
    const rowItems = appliedItems.filter(({ row }) => row.id === rowId);
    const expectedItems = savedItems.filter((item) => rowItems.includes(item));
    expect(rowItems, 'items of one row, in the order applied').toEqual(expectedItems);
  }
}

export async function expectChangesAppliedOnceInOrder(world) {
  const events = await selectServerEvents(world, ne(auditEvents.action, 'conflict'));
  for (const phone of world.phones) expectRowChangesInSavedOrder(phone, events);

  // An item that is applied a second time overwrites later work and leaves no second event.
  for (const tableName of REPLAYED_TABLES) {
    const rows = await selectServerRecords(world, tableName);
    expect(rows, tableName).toMatchObject(replayEvents(tableName, events));
  }
}
