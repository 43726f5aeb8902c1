import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ActionPrompt } from '@/components/actions/ActionPrompt';
import { UnavailableScreen } from '@/components/layout/UnavailableScreen';
import { getAccount } from '@/database/queries/account';
import { useServiceContext } from '@/hooks/useSession';
import { findActionSubject } from '@/services/actions/actionSubjects';
import type { ActionTarget } from '@/services/actions/actionSubjects';
import { canRaiseAction } from '@/services/actions/raiseAction';

export default function RaiseActionScreen(): ReactNode {
  const target = useLocalSearchParams<ActionTarget>();
  const { database } = useServiceContext();
  // Read once, so that a pull cannot replace the form while the user is typing.
  const [subject] = useState(() => findActionSubject(database, target));
  const [{ user }] = useState(() => getAccount(database));

  if (!subject) {
    return (
      <UnavailableScreen
        title="Nothing to raise an action on"
        message="The answer was cleared, or the job is no longer on this phone."
      />
    );
  }
  if (!canRaiseAction(user, subject.job)) {
    return (
      <UnavailableScreen
        title="This job is not assigned to you"
        message="Tell your supervisor what you found, or raise it on one of your own jobs."
      />
    );
  }
  return <ActionPrompt subject={subject} />;
}
