import { createEmptyPulledRows, getScopeCutoffs } from '@fieldvouch/domain';
import type { PullResponse } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import { sessionUserColumns } from '../auth/sessions';
import type { Session } from '../auth/sessions';
import { organisations, users } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { formatCursor, resolveStartCursor } from './cursor';
import type { Cursor } from './cursor';
import { findPageEnd, selectJobRows, selectRemovedJobIds } from './pullJobs';
import type { PullContext } from './pullScope';
import { selectSetupRows } from './pullSetup';

type Page = Omit<PullResponse, 'serverTime'>;

async function readPage(context: PullContext, changeCounter: number): Promise<Page> {
  const { cursor } = context;
  if (cursor.jobsPosition >= changeCounter) {
    return {
      rows: createEmptyPulledRows(),
      removedJobIds: [],
      cursor: formatCursor(cursor),
      hasMore: false,
    };
  }

  const pageEnd = (await findPageEnd(context)) ?? changeCounter;
  return {
    rows: {
      ...createEmptyPulledRows(),
      ...(await selectSetupRows(context)),
      ...(await selectJobRows(context, pageEnd)),
    },
    removedJobIds: await selectRemovedJobIds(context, pageEnd),
    cursor: formatCursor({
      jobsPosition: pageEnd,
      setupPosition: changeCounter,
      historyPosition: Math.max(cursor.historyPosition, pageEnd),
      scopeKey: cursor.scopeKey,
    }),
    hasMore: pageEnd < changeCounter,
  };
}

/** Reads one page of changes, and the user's role and teams, from a single snapshot. */
export function processPull(
  { database, clock }: Dependencies,
  session: Session,
  receivedCursor: Cursor | undefined,
): Promise<PullResponse> {
  const now = clock.now();
  return database.transaction(
    async (snapshot) => {
      const [reader] = await snapshot
        .select({ user: sessionUserColumns, changeCounter: organisations.changeCounter })
        .from(users)
        .innerJoin(organisations, eq(organisations.id, users.orgId))
        .where(eq(users.id, session.user.id));
      if (!reader) throw new Error(`Session user not found: userId=${session.user.id}`);

      const { user, changeCounter } = reader;
      const cursor = resolveStartCursor(receivedCursor, user, changeCounter);
      const context = {
        snapshot,
        orgId: session.orgId,
        user,
        cutoffs: getScopeCutoffs(now),
        cursor,
      };
      return { ...(await readPage(context, changeCounter)), serverTime: now.toISOString() };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
