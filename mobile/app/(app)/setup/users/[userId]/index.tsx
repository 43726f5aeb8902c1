import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewUserForm } from '@/components/setup/NewUserForm';
import { RecordLoader } from '@/components/setup/RecordLoader';
import { UserForm } from '@/components/setup/UserForm';

export default function UserScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <RecordLoader table="users" id={userId}>
      {(user) => (user ? <UserForm user={user} /> : <NewUserForm />)}
    </RecordLoader>
  );
}
