import { canCloseAction, hasRole } from '@fieldvouch/domain';
import type { RemedialAction } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { getAccount } from '@/database/queries/account';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { recordChanges } from '../sync/recordChanges';
import type { AssignmentValues, ClosureValues } from './actionForms';
import { createActionPhotoChanges } from './actionPhotos';
import { findAction, getUserName } from './actionQueries';

function getOpenAction(database: SqliteDatabase, actionId: string): RemedialAction {
  const action = findAction(database, actionId);
  if (!action) {
    throw new UserFacingError('This was not saved. The action is no longer on this phone.');
  }
  if (action.status === 'closed') {
    const closerName = getUserName(database, action.closedBy);
    throw new UserFacingError(`This was not saved. ${closerName} has already closed the action.`);
  }
  return action;
}

export function closeAction(
  context: ServiceContext,
  actionId: string,
  { evidenceNote, photos }: ClosureValues,
): void {
  const { database, clock } = context;
  const action = getOpenAction(database, actionId);
  if (!canCloseAction(getAccount(database).user, action)) {
    const ownerName = getUserName(database, action.ownerUserId);
    throw new UserFacingError(
      `This was not saved. Only ${ownerName} or a supervisor can close the action now.`,
    );
  }
  const closedAt = clock.now().toISOString();
  // The photos go first, so that the server never holds the closure without its evidence.
  recordChanges(context, [
    ...createActionPhotoChanges(action, photos, { isClosingEvidence: true }),
    {
      table: 'remedial_actions',
      op: 'upsert',
      row: { ...action, status: 'closed', closedAt, evidenceNote },
    },
  ]);
}

export function reassignAction(
  context: ServiceContext,
  actionId: string,
  { ownerUserId, due }: AssignmentValues,
): void {
  const action = getOpenAction(context.database, actionId);
  if (!hasRole(getAccount(context.database).user, 'supervisor')) {
    throw new UserFacingError('Only a supervisor can change the owner or the due date.');
  }
  if (ownerUserId === action.ownerUserId && due === action.due) return;
  recordChanges(context, [
    { table: 'remedial_actions', op: 'upsert', row: { ...action, ownerUserId, due } },
  ]);
}
