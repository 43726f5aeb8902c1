import { getAccount } from '@/database/queries/account';
import type { Account } from '@/database/queries/account';
import { useLiveQuery } from './useLiveQuery';

/** Returns the signed-in user and organisation. A pull updates the user's role and teams. */
export function useAccount(): Account {
  return useLiveQuery(getAccount);
}
