import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from './Screen';

function openMyJobs(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Replaces a screen whose record is gone, or that the user may not open. */
export function UnavailableScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  return (
    <ScrollScreen title="Not available">
      <EmptyState
        icon="help-circle-outline"
        title={title}
        message={message}
        action={{ label: 'Go to My Jobs', onPress: openMyJobs }}
      />
    </ScrollScreen>
  );
}
