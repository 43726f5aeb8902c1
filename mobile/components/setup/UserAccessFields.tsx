import { ROLE_LABELS, roleSchema } from '@fieldvouch/domain';
import type { Role, UserRow } from '@fieldvouch/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { selectTeamChoices } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { FormChoiceField } from '../forms/FormChoiceField';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { WrapRow } from '../ui/WrapRow';

const ROLE_OPTIONS = roleSchema.options.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

const ROLE_HINTS: Record<Role, string> = {
  engineer: 'Completes jobs and raises actions.',
  supervisor: 'Completes, schedules, reviews and publishes jobs, and sees reports.',
  admin: 'Does all that a supervisor does, and manages Setup.',
};

/** The role and teams of the user form in the enclosing `FormProvider`. */
export function UserAccessFields(): ReactNode {
  const { control } = useFormContext<Pick<UserRow, 'role' | 'teamIds'>>();
  const role = useWatch({ control, name: 'role' });
  const { value: teamIds, onChange: setTeamIds } = useController({
    control,
    name: 'teamIds',
  }).field;
  const [initialTeamIds] = useState(teamIds);
  const teams = useLiveQuery(selectTeamChoices, initialTeamIds);

  function toggleTeam(teamId: string): void {
    setTeamIds(
      teamIds.includes(teamId) ? teamIds.filter((id) => id !== teamId) : [...teamIds, teamId],
    );
  }

  return (
    <>
      <FormChoiceField
        control={control}
        name="role"
        label="Role"
        hint={ROLE_HINTS[role]}
        options={ROLE_OPTIONS}
      />
      <Field
        label="Teams (optional)"
        hint={teams.length === 0 ? 'There are no teams yet. Add them in Setup.' : undefined}
      >
        <WrapRow>
          {teams.map(({ id, name, archivedAt }) => (
            <Chip
              key={id}
              role="checkbox"
              label={archivedAt === null ? name : `${name} (archived)`}
              isSelected={teamIds.includes(id)}
              onPress={() => toggleTeam(id)}
            />
          ))}
        </WrapRow>
      </Field>
    </>
  );
}
