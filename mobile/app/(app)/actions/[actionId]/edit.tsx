import { hasRole } from '@fieldvouch/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ReassignActionForm } from '@/components/actions/ReassignActionForm';
import { useAccount } from '@/hooks/useAccount';
import { useServiceContext } from '@/hooks/useSession';
import { findAction } from '@/services/actions/actionQueries';

export default function EditActionScreen(): ReactNode {
  const { actionId } = useLocalSearchParams<{ actionId: string }>();
  const { database } = useServiceContext();
  const { user } = useAccount();
  // Read once, so that a pull cannot replace the form while the user is editing.
  const [action] = useState(() => findAction(database, actionId));

  if (action?.status !== 'open' || !hasRole(user, 'supervisor')) {
    return <Redirect href={`/actions/${actionId}`} />;
  }
  return <ReassignActionForm action={action} />;
}
