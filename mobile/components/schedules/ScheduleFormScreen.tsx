import { getLocalDate } from '@fieldvouch/domain';
import type { ScheduleRow } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useServiceContext } from '@/hooks/useSession';
import { selectAssigneeOptions } from '@/services/schedules/assignees';
import { saveSchedule } from '@/services/schedules/scheduleChanges';
import { createScheduleFormSchema } from '@/services/schedules/scheduleForm';
import type { ScheduleFormValues } from '@/services/schedules/scheduleForm';
import { FormCard } from '../forms/FormCard';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { RecurrenceFields } from './RecurrenceFields';

interface Props {
  title: string;
  defaultValues: ScheduleFormValues;
  /** Renders the site and task type, which only a new schedule can choose. */
  renderSubject: (control: Control<ScheduleFormValues, unknown, ScheduleRow>) => ReactNode;
  onClose?: () => void;
}

export function ScheduleFormScreen({
  title,
  defaultValues,
  renderSubject,
  onClose,
}: Props): ReactNode {
  const context = useServiceContext();
  const now = useNow();
  const assigneeOptions = useLiveQuery(selectAssigneeOptions);
  const form = useForm({
    resolver: zodResolver(createScheduleFormSchema(getLocalDate(now))),
    defaultValues,
  });
  const { control } = form;

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={(row) => saveSchedule(context, row)}
      onClose={onClose}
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
    </FormScreen>
  );
}
