import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { renderRoleGuard } from '@/components/layout/roleGuard';
import { SessionProvider } from '@/components/session/SessionProvider';
import { useSessionState } from '@/hooks/useRuntime';

/** Puts the drawer beneath a screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: '(drawer)' };

// From iOS 26, a swipe anywhere on the screen goes back by default, a signature stroke included.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function SignedInLayout(): ReactNode {
  const session = useSessionState((state) => state.session);
  if (!session) return null;

  return (
    <SessionProvider session={session}>
      <Stack screenLayout={renderRoleGuard} screenOptions={SCREEN_OPTIONS} />
    </SessionProvider>
  );
}
