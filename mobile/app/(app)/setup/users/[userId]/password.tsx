import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordLoader, RecordUnavailableScreen } from '@/components/setup/RecordLoader';
import { ResetPasswordForm } from '@/components/setup/ResetPasswordForm';

export default function ResetPasswordScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <RecordLoader table="users" id={userId}>
      {(user) => (user ? <ResetPasswordForm user={user} /> : <RecordUnavailableScreen />)}
    </RecordLoader>
  );
}
