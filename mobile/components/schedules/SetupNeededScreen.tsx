import { hasRole } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { ScrollScreen } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';

/** Replaces the form while the organisation has no site or no task type. */
export function SetupNeededScreen({
  missingRecord,
}: {
  missingRecord: 'site' | 'task type';
}): ReactNode {
  const isAdmin = hasRole(useAccount().user, 'admin');
  return (
    <ScrollScreen title="New schedule">
      <EmptyState
        icon="settings-outline"
        title={`No ${missingRecord}s yet`}
        message={`A schedule needs a site and a task type. ${isAdmin ? 'Add them in Setup.' : 'Ask your administrator to add them.'}`}
        action={
          isAdmin ? { label: 'Open Setup', onPress: () => router.dismissTo('/setup') } : undefined
        }
      />
    </ScrollScreen>
  );
}
