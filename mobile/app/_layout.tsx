import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { FailureScreen } from '@/components/layout/FailureScreen';
import { useSessionState } from '@/hooks/useRuntime';

export { FailureScreen as ErrorBoundary };

export default function RootLayout(): ReactNode {
  const status = useSessionState((state) => state.status);
  const restoreSession = useSessionState((state) => state.restoreSession);
  useEffect(() => void restoreSession(), [restoreSession]);
  useEffect(() => {
    if (status !== 'restoring') SplashScreen.hide();
  }, [status]);

  if (status === 'restoring') return null;
  if (status === 'unreadable') return <FailureScreen retry={restoreSession} />;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={status === 'signed_in'}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={status !== 'signed_in'}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
