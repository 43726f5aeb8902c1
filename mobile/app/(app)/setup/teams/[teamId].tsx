import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordLoader } from '@/components/setup/RecordLoader';
import { TeamForm } from '@/components/setup/TeamForm';

export default function TeamScreen(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return (
    <RecordLoader table="teams" id={teamId}>
      {(team) => <TeamForm team={team} />}
    </RecordLoader>
  );
}
