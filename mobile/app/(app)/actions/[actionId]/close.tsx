import { canCloseAction } from '@fieldvouch/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { CloseActionForm } from '@/components/actions/CloseActionForm';
import { useAccount } from '@/hooks/useAccount';
import { useServiceContext } from '@/hooks/useSession';
import { findAction } from '@/services/actions/actionQueries';

export default function CloseActionScreen(): ReactNode {
  const { actionId } = useLocalSearchParams<{ actionId: string }>();
  const { database } = useServiceContext();
  const { user } = useAccount();
  // Read once, so that a pull cannot replace the form while the user is typing.
  const [action] = useState(() => findAction(database, actionId));

  if (action?.status !== 'open' || !canCloseAction(user, action)) {
    return <Redirect href={`/actions/${actionId}`} />;
  }
  return <CloseActionForm action={action} />;
}
