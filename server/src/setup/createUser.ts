import { randomUUID } from 'node:crypto';
import type { CreateUserRequest } from '@fieldvouch/domain';
import { appendAuditEvents, createServerEvent } from '../audit/auditEvents';
import { hashPassword } from '../auth/passwordHashes';
import { runChangeTransaction } from '../database/changeTransaction';
import type { Change } from '../database/changeTransaction';
import { matchAnyId } from '../database/conditions';
import type { Executor } from '../database/connection';
import { selectRecords } from '../database/records';
import { credentials, teams, users } from '../database/schema';
import { HttpError } from '../http/errors';

interface UserCreation {
  orgId: string;
  /** Null for an organisation's first administrator. */
  createdBy: string | null;
  now: Date;
}

async function requireTeams({ transaction, orgId }: Change, teamIds: string[]): Promise<void> {
  const knownTeams = await selectRecords(
    transaction,
    orgId,
    'teams',
    matchAnyId(teams.id, teamIds),
  );
  if (knownTeams.length !== teamIds.length) {
    throw new HttpError('invalid_request', `Unknown team in teamIds: ${teamIds.join(', ')}`);
  }
}

/** Returns the id of the new user. */
export async function createUser(
  executor: Executor,
  { password, ...profile }: CreateUserRequest,
  { orgId, createdBy, now }: UserCreation,
): Promise<string> {
  const passwordHash = await hashPassword(password);
  const user = { ...profile, id: randomUUID(), active: true };

  await runChangeTransaction(executor, orgId, async (change) => {
    const { transaction, changeNumber } = change;
    await requireTeams(change, user.teamIds);
    const { rowCount } = await transaction
      .insert(users)
      .values({ ...user, formerTeamIds: [], orgId, changeNumber })
      .onConflictDoNothing({ target: users.email });
    if (rowCount === 0)
      throw new HttpError('email_in_use', `Email is already in use: email=${user.email}`);

    await transaction.insert(credentials).values({ userId: user.id, passwordHash });
    await appendAuditEvents(change, [
      createServerEvent('created', {
        entity: 'users',
        entityId: user.id,
        jobId: null,
        userId: createdBy,
        at: now.toISOString(),
        detail: { row: user },
      }),
    ]);
  });
  return user.id;
}
