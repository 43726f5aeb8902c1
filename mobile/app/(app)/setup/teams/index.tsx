import { formatCount } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SetupList } from '@/components/setup/SetupList';
import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { selectActiveTeams, selectActiveUsers } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export default function TeamsScreen(): ReactNode {
  const teams = useLiveQuery(selectActiveTeams);
  const users = useLiveQuery(selectActiveUsers);
  return (
    <SetupList
      title="Teams"
      addLabel="Add team"
      records={teams}
      getSearchFields={(team) => [team.name]}
      onOpen={(teamId) => router.navigate(`/setup/teams/${teamId}`)}
      renderCardContent={({ id, name }) => (
        <>
          <Text variant="title">{name}</Text>
          <IconText icon="people-outline">
            {formatCount(users.filter((user) => user.teamIds.includes(id)).length, 'member')}
          </IconText>
        </>
      )}
      emptyState={{
        icon: 'people-outline',
        title: 'No teams yet',
        message: 'Add a team to assign jobs that any of its members can do.',
      }}
    />
  );
}
