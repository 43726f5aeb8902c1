import type { SignInResponse } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { account } from '../schema';

export type Account = typeof account.$inferSelect;

/** Returns null for a database file that no sign-in has initialised. */
export function findAccount(database: SqliteDatabase): Account | null {
  return database.select().from(account).get() ?? null;
}

export function getAccount(database: SqliteDatabase): Account {
  const storedAccount = findAccount(database);
  if (!storedAccount) throw new Error('Table "account" is empty');
  return storedAccount;
}

export function saveAccount(
  database: SqliteDatabase,
  { user, organisation }: SignInResponse,
): void {
  database
    .insert(account)
    .values({ userId: user.id, user, organisation })
    .onConflictDoUpdate({ target: account.userId, set: { user, organisation } })
    .run();
}
