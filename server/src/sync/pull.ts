import { createEmptyPulledRows, getScopeCutoffs } from '@fieldvouch/domain';
import type { PullResponse, SessionUser } from '@fieldvouch/domain';
import { and, desc, eq, lte } from 'drizzle-orm';
import { sessionUserColumns } from '../auth/sessions';
import type { Session } from '../auth/sessions';
import type { Executor } from '../database/connection';
import { auditEvents, organisations, users } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { createInitialCursor, formatCursor, resolveStartCursor } from './cursor';
import type { Cursor } from './cursor';
import { findPageEnd, selectJobRows, selectRemovedJobIds } from './pullJobs';
import type { PullContext } from './pullScope';
import { selectSetupRows } from './pullSetup';

type Page = Pick<PullResponse, 'rows' | 'removedJobIds' | 'cursor' | 'hasMore'>;

async function getUserAndChangeCounter(
  snapshot: Executor,
  userId: string,
): Promise<{ user: SessionUser; changeCounter: number }> {
  const [row] = await snapshot
    .select({ user: sessionUserColumns, changeCounter: organisations.changeCounter })
    .from(users)
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(eq(users.id, userId));
  if (!row) throw new Error(`Session user not found: userId=${userId}`);
  return row;
}

/** Returns an empty string when the organisation has no event up to `changeNumber`. */
async function getLastEventId(
  snapshot: Executor,
  orgId: string,
  changeNumber: number,
): Promise<string> {
  const [event] = await snapshot
    .select({ id: auditEvents.id })
    .from(auditEvents)
    .where(and(eq(auditEvents.orgId, orgId), lte(auditEvents.changeNumber, changeNumber)))
    .orderBy(desc(auditEvents.changeNumber), desc(auditEvents.eventIndex), auditEvents.id)
    .limit(1);
  return event?.id ?? '';
}

/** After a restore, new changes reuse the lost change numbers, so the counter alone cannot tell. */
async function hasLostChanges(
  snapshot: Executor,
  orgId: string,
  { setupPosition, lastEventId }: Cursor,
  changeCounter: number,
): Promise<boolean> {
  return (
    setupPosition > changeCounter ||
    lastEventId !== (await getLastEventId(snapshot, orgId, setupPosition))
  );
}

async function readPage(context: PullContext, changeCounter: number): Promise<Page> {
  const { snapshot, orgId, cursor } = context;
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
      lastEventId: await getLastEventId(snapshot, orgId, changeCounter),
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
  const { orgId } = session;
  const now = clock.now();
  return database.transaction(
    async (snapshot) => {
      const { user, changeCounter } = await getUserAndChangeCounter(snapshot, session.user.id);
      const isDatabaseRestored =
        receivedCursor && (await hasLostChanges(snapshot, orgId, receivedCursor, changeCounter));
      // After a restore any record on the client may be stale, so no history is omitted.
      const cursor = isDatabaseRestored
        ? createInitialCursor(user, 0)
        : resolveStartCursor(receivedCursor, user, changeCounter);

      const context = { snapshot, orgId, user, cutoffs: getScopeCutoffs(now), cursor };
      const page = await readPage(context, changeCounter);
      return { ...page, serverTime: now.toISOString(), isDatabaseRestored };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
