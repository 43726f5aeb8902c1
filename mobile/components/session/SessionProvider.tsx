import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useAutomaticSync } from '@/hooks/useAutomaticSync';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useNotifications } from '@/hooks/useNotifications';
import { SessionContext } from '@/hooks/useSession';
import type { Session } from '@/stores/sessionStore';

function createQueryClient(): QueryClient {
  // A request is always attempted, so that a screen shows its failure rather than waiting.
  return new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });
}

/** Provides one user's session, and a cache of server-only data that ends with it. */
export function SessionProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useAutomaticSync(session);
  useNotifications(session);
  useForegroundEffect(() => focusManager.onFocus());
  useEffect(
    () =>
      session.syncEngine.syncFinished.subscribe((failure) => {
        if (failure === null)
          void queryClient.invalidateQueries({
            predicate: ({ state }) => state.status === 'error',
          });
      }),
    [session, queryClient],
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
