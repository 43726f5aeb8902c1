import type { Assignment } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { getAssigneeName } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { IconText } from '../ui/IconText';

export function AssigneeText({ assignment }: { assignment: Assignment }): ReactNode {
  const assigneeName = useLiveQuery(getAssigneeName, assignment);
  return (
    <IconText icon={assignment.assigneeTeamId === null ? 'person-outline' : 'people-outline'}>
      {assigneeName}
    </IconText>
  );
}
