import { getScopeCutoffs } from '@fieldvouch/domain';
import { lt } from 'drizzle-orm';
import { deleteExpiredSessions } from '../auth/sessions';
import { pendingSends, pushMessages } from '../database/schema';
import type { Dependencies } from '../dependencies';

export async function deleteExpiredRows({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  const messageCutoff = getScopeCutoffs(now).pushMessageCreatedAt;
  await database.delete(pushMessages).where(lt(pushMessages.createdAt, messageCutoff));
  await database.delete(pendingSends).where(lt(pendingSends.createdAt, messageCutoff));
  await deleteExpiredSessions(database, now);
}
