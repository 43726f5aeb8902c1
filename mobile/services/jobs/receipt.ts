import { formatCount } from '@fieldvouch/domain';
import type { RemedialAction } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import type { JobDetails } from '@/database/queries/jobs';
import { findRecord } from '@/database/records';
import { outbox } from '@/database/schema';

const URGENT_RISK_SCORE = 5;

export type DeliveryState = 'rejected' | 'unsent' | 'photos_pending' | 'delivered';

/** How much of a job the server has. */
export interface Receipt {
  state: DeliveryState;
  photoCount: number;
  receivedPhotoCount: number;
  /** Open actions with the highest risk score that are still in the outbox. */
  unsentUrgentActions: RemedialAction[];
}

export function getReceipt(
  database: SqliteDatabase,
  { job, photos, actions }: JobDetails,
): Receipt {
  const entries = database
    .select({ rowId: outbox.rowId, conflict: outbox.conflict })
    .from(outbox)
    .where(eq(outbox.jobId, job.id))
    .all();
  const receivedPhotoCount = photos.filter(({ remotePath }) => remotePath !== null).length;

  function getState(): DeliveryState {
    if (entries.some(({ conflict }) => conflict !== null)) return 'rejected';
    if (entries.length > 0) return 'unsent';
    return receivedPhotoCount < photos.length ? 'photos_pending' : 'delivered';
  }

  return {
    state: getState(),
    photoCount: photos.length,
    receivedPhotoCount,
    unsentUrgentActions: actions.filter(
      ({ id, status, riskLevelId }) =>
        status === 'open' &&
        entries.some(({ rowId }) => rowId === id) &&
        findRecord(database, 'risk_levels', riskLevelId)?.score === URGENT_RISK_SCORE,
    ),
  };
}

export function formatReceiptTitle({ state, photoCount, receivedPhotoCount }: Receipt): string {
  if (state === 'rejected') return 'The office did not accept part of this job';
  if (state === 'unsent') return 'Saved on this phone';
  if (photoCount === 0) return 'The office has all answers';
  return `The office has all answers and ${receivedPhotoCount} of ${formatCount(photoCount, 'photo')}`;
}

/** Returns true while the outbox holds a Submit that the server rejected for a changed answer. */
export function hasOutdatedSignOff(database: SqliteDatabase, jobId: string): boolean {
  return database
    .select({ conflict: outbox.conflict })
    .from(outbox)
    .where(eq(outbox.rowId, jobId))
    .all()
    .some(({ conflict }) => conflict?.reason === 'answers_changed');
}
