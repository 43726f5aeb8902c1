import { getLocalDate } from '@fieldvouch/domain';
import type { ScheduleRow } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useServiceContext } from '@/hooks/useSession';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import { selectAssigneeOptions } from '@/services/schedules/assignees';
import { saveSchedule } from '@/services/schedules/scheduleChanges';
import { createScheduleFormSchema } from '@/services/schedules/scheduleForm';
import type { ScheduleFormValues } from '@/services/schedules/scheduleForm';
import { FormCard } from '../forms/FormCard';
import { FormChoiceField } from '../forms/FormChoiceField';
import { ScrollScreen } from '../layout/Screen';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RecurrenceFields } from './RecurrenceFields';

interface Props {
  title: string;
  defaultValues: ScheduleFormValues;
  /** Renders the site and task type, which only a new schedule can choose. */
  renderSubject: (control: Control<ScheduleFormValues, unknown, ScheduleRow>) => ReactNode;
  onSaved: () => void;
}

export function ScheduleFormScreen({
  title,
  defaultValues,
  renderSubject,
  onSaved,
}: Props): ReactNode {
  const context = useServiceContext();
  const now = useNow();
  const assigneeOptions = useLiveQuery(selectAssigneeOptions);
  const form = useForm({
    resolver: zodResolver(createScheduleFormSchema(getLocalDate(now))),
    defaultValues,
  });
  const { control, formState } = form;
  const { allowExit } = useDiscardGuard(formState.isDirty);
  const saveCommand = useSubmitCommand(form, (row) => {
    saveSchedule(context, row);
    allowExit();
    onSaved();
  });
  const hasInvalidFields = !formState.isValid && formState.isSubmitted;

  return (
    <ScrollScreen
      title={title}
      footer={
        <>
          <ErrorBanner
            message={
              hasInvalidFields
                ? 'Not saved yet. Check the marked fields.'
                : saveCommand.errorMessage
            }
          />
          <Button label="Save" isPending={saveCommand.isPending} onPress={saveCommand.run} />
        </>
      }
    >
      <FormCard>
        {renderSubject(control)}
        <FormChoiceField
          control={control}
          name="assignee"
          label="Assign to"
          options={assigneeOptions}
        />
      </FormCard>
      <FormCard>
        <RecurrenceFields control={control} now={now} />
      </FormCard>
    </ScrollScreen>
  );
}
