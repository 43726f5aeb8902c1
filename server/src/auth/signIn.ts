import type { SignInRequest, SignInResponse } from '@fieldvouch/domain';
import { and, eq } from 'drizzle-orm';
import { credentials, organisations, users } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { clearPasswordAttempts, countPasswordAttempt } from './passwordAttempts';
import { verifyPassword } from './passwordHashes';
import { createSession, sessionUserColumns } from './sessions';

/** An unknown account, an inactive one and a wrong password all throw the same 403. */
export async function signInUser(
  { database, clock }: Dependencies,
  { email, password }: SignInRequest,
): Promise<SignInResponse> {
  await countPasswordAttempt(database, email, clock.now());
  const [account] = await database
    .select({
      passwordHash: credentials.passwordHash,
      user: sessionUserColumns,
      organisation: {
        id: organisations.id,
        name: organisations.name,
        timeZone: organisations.timeZone,
      },
    })
    .from(users)
    .innerJoin(credentials, eq(credentials.userId, users.id))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(and(eq(users.email, email), eq(users.active, true)));

  const isPasswordCorrect = await verifyPassword(password, account?.passwordHash);
  if (!account || !isPasswordCorrect) {
    throw new HttpError('access_denied', 'No active account matches the email and password');
  }
  await clearPasswordAttempts(database, email);
  const token = await createSession(database, account.user.id, clock.now());
  return { token, user: account.user, organisation: account.organisation };
}
