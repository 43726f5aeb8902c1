import { evaluatePush, parsePushItems } from '@fieldvouch/domain';
import type { PushResponse } from '@fieldvouch/domain';
import { runChangeTransaction } from '../database/changeTransaction';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { listAnnouncements } from '../notifications/announcements';
import { startSendAttempts } from '../notifications/attemptSends';
import { recordSends } from '../notifications/recordSends';
import { getPhotoFileKey } from '../photos/photoFiles';
import { createCalendar } from '../schedules/recurrence';
import { loadPushState } from './loadPushState';
import { listDeletions, savePushOutcome } from './savePushOutcome';

/** Applies one push request in one transaction: load in bulk, evaluate in order, write in bulk. */
export async function processPush(
  dependencies: Dependencies,
  { orgId, user }: { orgId: string; user: { id: string } },
  receivedItems: unknown[],
): Promise<PushResponse> {
  const { database, fileStore, clock } = dependencies;
  const parsedItems = parsePushItems(receivedItems);
  const items = parsedItems.flatMap((parsedItem) => parsedItem.item ?? []);

  const { outcome, sends } = await runChangeTransaction(database, orgId, async (change) => {
    const state = await loadPushState(change, user.id, items);
    const { store } = state;
    const actor = store.users.get(user.id);
    if (!actor?.active)
      throw new HttpError('unauthenticated', `User is inactive: userId=${user.id}`);

    const context = {
      store,
      actor,
      now: clock.now().toISOString(),
      calendar: createCalendar(change.timeZone),
    };
    const evaluatedOutcome = evaluatePush(context, parsedItems, state);
    await savePushOutcome(change, state, parsedItems, evaluatedOutcome);
    const announcements = listAnnouncements(evaluatedOutcome.appliedItems, actor.id);
    return {
      outcome: evaluatedOutcome,
      sends: await recordSends(change.transaction, announcements, context.now),
    };
  });

  await startSendAttempts(dependencies, sends);
  for (const { table, id } of listDeletions(outcome)) {
    if (table === 'photos') await fileStore.deleteFile(getPhotoFileKey(orgId, id));
  }
  return outcome.response;
}
