import { expect } from 'vitest';
import { getPhotoPath } from '@/services/photos/photoFiles';
import { selectWorkGroups } from '@/services/sync/unsyncedWork';
import { selectServerEvents, selectServerRecords } from './serverState';

// Invariant: every saved change was applied, replaced by its author's later edit, discarded by
// its author, or is listed in Sync status.

const SIGNED_STATUSES = { engineer: 'submitted', approver: 'approved' };

function isReplacedAutosave(item, nextItem) {
  const isSameAnswer = item.table === 'step_answers' && nextItem?.row.id === item.row.id;
  return isSameAnswer && nextItem.row.value === item.row.value;
}

function isEmptyAnswer({ value, note }) {
  return value === '' && note === null;
}

function isRedoneBy({ table, op, row }, { row: laterRow }) {
  if (table === 'signatures') {
    return laterRow.id === row.jobId && laterRow.status === SIGNED_STATUSES[row.kind];
  }
  // Taking a photo creates an empty answer, which is no edit of the rejected one.
  if (op === 'upsert' && isEmptyAnswer(laterRow) && !isEmptyAnswer(row)) return false;
  return laterRow.id === row.id && laterRow.status === row.status;
}

function expectItemsAccountedFor({ server }, phone, eventsById) {
  const groups = selectWorkGroups(phone.database);
  expect(
    groups.filter(({ state }) => state === 'pending'),
    'pending work',
  ).toEqual([]);
  const listedItemIds = groups.flatMap(({ entries }) => entries.map(({ item }) => item.id));

  for (const [index, item] of phone.savedItems.entries()) {
    const label = JSON.stringify(item);
    if (eventsById.has(item.id)) {
      expect(eventsById.get(item.id).userId, `author of ${label}`).toBe(phone.client.userId);
      expect(listedItemIds, `applied, but listed as failed: ${label}`).not.toContain(item.id);
    } else if (listedItemIds.includes(item.id)) {
      if (item.table !== 'photos' || item.op !== 'upsert') continue;
      const path = getPhotoPath(phone.client.userId, item.row.id);
      expect(phone.device.files.has(path), `file of ${label}`).toBe(true);
    } else {
      const laterItems = phone.savedItems.slice(index + 1);
      const isAccountedFor = server.rejectedItemIds.has(item.id)
        ? phone.discardedItemIds.has(item.id) || laterItems.some((later) => isRedoneBy(item, later))
        : isReplacedAutosave(item, laterItems[0]);
      expect(isAccountedFor, `lost: ${label}`).toBe(true);
    }
  }
}

export async function expectEveryChangeAccountedFor(world) {
  const events = await selectServerEvents(world);
  const eventsById = new Map(events.map((event) => [event.id, event]));
  for (const phone of world.phones) expectItemsAccountedFor(world, phone, eventsById);

  const photos = await selectServerRecords(world, 'photos');
  expect(
    photos.filter(({ remotePath }) => remotePath === null),
    'photos with no file',
  ).toEqual([]);
}
