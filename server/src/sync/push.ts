import { evaluatePush, parsePushItems } from '@fieldvouch/domain';
import type { PushResponse } from '@fieldvouch/domain';
import { runChangeTransaction } from '../database/changeTransaction';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { getPhotoFileKey } from '../photos/photoFiles';
import { createCalendar } from '../schedules/recurrence';
import { loadKnownIds, loadRecordStore } from './loadPushState';
import { listDeletions, savePushOutcome } from './savePushOutcome';

/** Applies one push request in one transaction: load in bulk, evaluate in order, write in bulk. */
export async function processPush(
  { database, fileStore, clock }: Dependencies,
  { orgId, user }: { orgId: string; user: { id: string } },
  receivedItems: unknown[],
): Promise<PushResponse> {
  const parsedItems = parsePushItems(receivedItems);
  const items = parsedItems.flatMap((parsedItem) => parsedItem.item ?? []);

  const outcome = await runChangeTransaction(database, orgId, async (change) => {
    const store = await loadRecordStore(change, user.id, items);
    const knownIds = await loadKnownIds(change, store, items);
    const actor = store.users.get(user.id);
    if (!actor?.active)
      throw new HttpError('unauthenticated', `User is inactive: userId=${user.id}`);

    const context = {
      store,
      actor,
      now: clock.now().toISOString(),
      calendar: createCalendar(change.timeZone),
    };
    const evaluatedOutcome = evaluatePush(context, parsedItems, knownIds);
    await savePushOutcome(change, store, parsedItems, evaluatedOutcome);
    return evaluatedOutcome;
  });

  for (const { table, id } of listDeletions(outcome)) {
    if (table === 'photos') await fileStore.deleteFile(getPhotoFileKey(orgId, id));
  }
  return outcome.response;
}
