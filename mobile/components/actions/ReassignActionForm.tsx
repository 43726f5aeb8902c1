import type { RemedialAction } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNow } from '@/hooks/useNow';
import { useServiceContext } from '@/hooks/useSession';
import { createAssignmentSchema } from '@/services/actions/actionForms';
import { reassignAction } from '@/services/actions/updateAction';
import { FormCard } from '../forms/FormCard';
import { FormScreen } from '../forms/FormScreen';
import { ActionDescription } from './ActionDescription';
import { DueDateField, OwnerField } from './AssignmentFields';

export function ReassignActionForm({ action }: { action: RemedialAction }): ReactNode {
  const context = useServiceContext();
  const now = useNow();
  const form = useForm({
    resolver: zodResolver(createAssignmentSchema(action.due, now)),
    defaultValues: { ownerUserId: action.ownerUserId, due: action.due },
  });

  return (
    <FormScreen
      title="Change action"
      form={form}
      onSubmit={(values) => reassignAction(context, action.id, values)}
    >
      <FormCard>
        <ActionDescription description={action.description} numberOfLines={3} />
        <OwnerField control={form.control} name="ownerUserId" />
        <DueDateField control={form.control} name="due" />
      </FormCard>
    </FormScreen>
  );
}
