import { teamRowSchema } from '@fieldvouch/domain';
import type { Team } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { selectActiveUsers } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecordId } from '@/hooks/useRecordId';
import { useServiceContext } from '@/hooks/useSession';
import { saveTeam } from '@/services/setup/teams';
import { FormCard } from '../forms/FormCard';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { createArchiveRemoval } from './archiveRemoval';

export function TeamForm({ team }: { team: Team | null }): ReactNode {
  const context = useServiceContext();
  const id = useRecordId(team?.id);
  const memberNames = useLiveQuery(selectActiveUsers)
    .filter((user) => user.teamIds.includes(id))
    .map((user) => user.displayName);
  const form = useForm({
    resolver: zodResolver(teamRowSchema),
    defaultValues: { id, name: team?.name ?? '' },
  });

  return (
    <FormScreen
      title={team ? 'Edit team' : 'New team'}
      form={form}
      onSubmit={(row) => saveTeam(context, row)}
      removal={team && createArchiveRemoval(context, 'teams', team)}
    >
      <FormCard>
        <FormTextField control={form.control} name="name" label="Team name" />
        <Field label="Members" hint="Choose each person's teams in Users.">
          <Text>{memberNames.join(', ') || 'Nobody yet'}</Text>
        </Field>
      </FormCard>
    </FormScreen>
  );
}
