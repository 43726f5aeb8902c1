import { signInResponseSchema } from '@fieldvouch/domain';
import type { SignInRequest } from '@fieldvouch/domain';
import { z } from 'zod';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { migrateDatabase } from '@/database/migrate';
import { findAccount, saveAccount } from '@/database/queries/account';
import { createApiClient } from '../api/apiClient';
import { createServiceContext } from '../context';
import type { Environment, ServiceContext } from '../context';

const SESSION_KEY = 'session';
const storedSessionSchema = z.object({ userId: z.string(), token: z.string() });

async function openUserDatabase(
  { adapters }: Environment,
  userId: string,
): Promise<SqliteDatabase> {
  const database = await adapters.openDatabase(`fieldvouch-${userId}.db`);
  migrateDatabase(database);
  return database;
}

export async function createSession(
  environment: Environment,
  credentials: SignInRequest,
): Promise<ServiceContext> {
  const response = await createApiClient(environment).sendRequest(
    { method: 'POST', url: '/auth/signin', data: credentials },
    signInResponseSchema,
  );
  const session = { userId: response.user.id, token: response.token };
  const database = await openUserDatabase(environment, session.userId);
  saveAccount(database, response);
  await environment.adapters.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  return createServiceContext(environment, session, database);
}

/** Deletes the token. The user's database and photos stay for their next sign-in. */
export function deleteStoredSession({ adapters }: Pick<Environment, 'adapters'>): Promise<void> {
  return adapters.secureStore.deleteItem(SESSION_KEY);
}

/** Returns the signed-in user's context without using the network, or null when there is none. */
export async function loadStoredSession(environment: Environment): Promise<ServiceContext | null> {
  const storedSession = await environment.adapters.secureStore.getItem(SESSION_KEY);
  if (storedSession === null) return null;

  const session = storedSessionSchema.parse(JSON.parse(storedSession));
  const database = await openUserDatabase(environment, session.userId);
  // The iOS keychain outlives an uninstall, and the database does not.
  if (!findAccount(database)) {
    await deleteStoredSession(environment);
    return null;
  }
  return createServiceContext(environment, session, database);
}

/** Signs out without waiting for the network. */
export async function endSession(context: ServiceContext): Promise<void> {
  await deleteStoredSession(context);
  context.apiClient.revokeSession();
}
