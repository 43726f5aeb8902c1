import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionState } from '@/hooks/useRuntime';

export default function NotFoundScreen(): ReactNode {
  const isSignedIn = useSessionState((state) => state.status === 'signed_in');
  return <Redirect href={isSignedIn ? '/' : '/sign-in'} />;
}
