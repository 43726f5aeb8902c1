import { isSameName } from '@fieldvouch/domain';
import type { TeamRow } from '@fieldvouch/domain';
import { selectActiveTeams } from '@/database/queries/setup';
import type { ServiceContext } from '../context';
import { FieldError } from '../fieldError';
import { recordSetupChanges } from './setupChanges';

export function saveTeam(context: ServiceContext, row: TeamRow): void {
  const isDuplicate = selectActiveTeams(context.database).some(
    (team) => team.id !== row.id && isSameName(team.name, row.name),
  );
  if (isDuplicate) throw new FieldError('name', 'Another team has this name');
  recordSetupChanges(context, [{ table: 'teams', op: 'upsert', row }]);
}
