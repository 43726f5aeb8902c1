import { ROLE_LABELS } from '@fieldvouch/domain';
import type { User } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SetupList } from '@/components/setup/SetupList';
import { IconText } from '@/components/ui/IconText';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { selectActiveTeams, selectAllUsers } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';

function UserSummary({ user, teamNames }: { user: User; teamNames: string[] }): ReactNode {
  return (
    <>
      <Text variant="title">{user.displayName}</Text>
      <Text variant="secondary">{user.email}</Text>
      {teamNames.length > 0 && <IconText icon="people-outline">{teamNames.join(', ')}</IconText>}
      <WrapRow>
        <Pill label={ROLE_LABELS[user.role]} tone="information" icon="person-outline" />
        {!user.active && <Pill label="Deactivated" tone="warning" icon="ban-outline" />}
      </WrapRow>
    </>
  );
}

export default function UsersScreen(): ReactNode {
  const users = useLiveQuery(selectAllUsers);
  const teams = useLiveQuery(selectActiveTeams);

  function getTeamNames(user: User): string[] {
    return teams.filter((team) => user.teamIds.includes(team.id)).map((team) => team.name);
  }

  return (
    <SetupList
      title="Users"
      addLabel="Add user"
      records={users}
      getSearchFields={(user) => [
        user.displayName,
        user.email ?? '',
        ROLE_LABELS[user.role],
        ...getTeamNames(user),
      ]}
      onOpen={(userId) => router.navigate(`/setup/users/${userId}`)}
      renderCardContent={(user) => <UserSummary user={user} teamNames={getTeamNames(user)} />}
      emptyState={{
        icon: 'person-outline',
        title: 'No users on this phone yet',
        message: 'Connect, then pull down to get them.',
      }}
    />
  );
}
