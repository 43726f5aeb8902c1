import { createUserResponseSchema, isSameName, removesLastAdministrator } from '@fieldvouch/domain';
import type { CreateUserRequest, UserRow } from '@fieldvouch/domain';
import { selectActiveUsers } from '@/database/queries/setup';
import { getRecord, saveRecords, selectRecords } from '@/database/records';
import { ApiError } from '../api/apiError';
import { runTransaction } from '../context';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { FieldError } from '../fieldError';
import type { SyncEngine } from '../sync/syncEngine';
import { recordSetupChanges } from './setupChanges';

const LAST_ADMINISTRATOR_MESSAGE =
  'This is the only administrator. Make someone else an administrator first.';

/** Pickers and the audit trail show only the name, because only administrators receive emails. */
function requireUnusedName({ database }: ServiceContext, displayName: string): void {
  if (selectActiveUsers(database).some((user) => isSameName(user.displayName, displayName))) {
    throw new FieldError(
      'displayName',
      'Another user has this name. Add a middle name or an initial to tell them apart',
    );
  }
}

/** Calls the server directly, because a password never enters the outbox. */
export async function createUser(
  context: ServiceContext,
  syncEngine: SyncEngine,
  request: CreateUserRequest,
): Promise<void> {
  const { password, ...profile } = request;
  requireUnusedName(context, profile.displayName);
  // A chosen team can still be in the outbox, and the server must have it first.
  if (profile.teamIds.length > 0) await syncEngine.syncRecords();
  try {
    const { id } = await context.apiClient.sendRequest(
      { method: 'POST', url: '/users', data: request },
      createUserResponseSchema,
    );
    runTransaction(context, (transaction) =>
      saveRecords(transaction, 'users', [{ ...profile, id, active: true }]),
    );
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'email_in_use') throw error;
    // The account can come from an attempt whose response was lost. A pull puts it in the list.
    void syncEngine.syncRecords();
    throw new FieldError('email', 'This email is already in use');
  }
}

export function saveUser(context: ServiceContext, profile: Omit<UserRow, 'active'>): void {
  const { database } = context;
  const savedUser = getRecord(database, 'users', profile.id);
  const row = { ...profile, active: savedUser.active };
  if (!isSameName(row.displayName, savedUser.displayName)) {
    requireUnusedName(context, row.displayName);
  }
  if (removesLastAdministrator(selectRecords(database, 'users'), row)) {
    throw new FieldError('role', LAST_ADMINISTRATOR_MESSAGE);
  }
  recordSetupChanges(context, [{ table: 'users', op: 'upsert', row }]);
}

/** Self-deactivation is refused because it would revoke the token that unsent work needs. */
export function requireDeactivationAllowed(context: ServiceContext, userId: string): void {
  const { database } = context;
  const row = { ...getRecord(database, 'users', userId), active: false };
  if (removesLastAdministrator(selectRecords(database, 'users'), row)) {
    throw new UserFacingError(LAST_ADMINISTRATOR_MESSAGE);
  }
  if (userId === context.userId) {
    throw new UserFacingError('Ask another administrator to deactivate your account.');
  }
}

export function setUserActive(context: ServiceContext, userId: string, active: boolean): void {
  if (!active) requireDeactivationAllowed(context, userId);
  const row = { ...getRecord(context.database, 'users', userId), active };
  recordSetupChanges(context, [{ table: 'users', op: 'upsert', row }]);
}
