import { formatCount } from '@fieldvouch/domain';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { useCommand } from './useCommand';
import type { Command } from './useCommand';
import { useAdapters, useSessionState } from './useRuntime';
import { useServiceContext } from './useSession';

/** Asks first, because signing in again needs a connection. */
export function useSignOut(): Command<[]> {
  const adapters = useAdapters();
  const { database } = useServiceContext();
  const signOut = useSessionState((state) => state.signOut);

  return useCommand(async () => {
    const { totalCount } = countUnsyncedWork(database);
    const isConfirmed = await adapters.requestConfirmation({
      title:
        totalCount > 0
          ? `Sign out with ${formatCount(totalCount, 'unsynced change')}?`
          : 'Sign out?',
      message:
        totalCount > 0
          ? 'The office does not have this work yet. It stays on this phone, and is sent when you sign in here again.'
          : 'Your reminders stop, and you need a connection to sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut();
  });
}
