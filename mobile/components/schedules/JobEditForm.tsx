import { instantSchema } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { JobSummary } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServiceContext } from '@/hooks/useSession';
import {
  assigneeValueSchema,
  getAssigneeValue,
  selectAssigneeOptions,
} from '@/services/schedules/assignees';
import { deleteJob, editJob } from '@/services/schedules/jobEdits';
import type { JobEdit } from '@/services/schedules/jobEdits';
import { FormCard } from '../forms/FormCard';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormScreen } from '../forms/FormScreen';
import type { Removal } from '../forms/RemovalButton';
import { JobStatusPill } from '../jobs/JobStatusPill';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DateTimeFields } from './DateTimeFields';

const jobEditFormSchema = z.object({ due: instantSchema, assignment: assigneeValueSchema });

export function JobEditForm({ job, siteName, taskTypeName }: JobSummary): ReactNode {
  const context = useServiceContext();
  const assigneeOptions = useLiveQuery(selectAssigneeOptions);
  const form = useForm({
    resolver: zodResolver(jobEditFormSchema),
    defaultValues: { due: job.due, assignment: getAssigneeValue(job, assigneeOptions) },
  });
  const { dirtyFields } = form.formState;
  const due = useController({ control: form.control, name: 'due' });
  const removal: Removal = {
    label: 'Delete job',
    createConfirmation: () => ({
      title: 'Delete this job?',
      message: "It will not be created again. The schedule's other jobs are kept.",
      confirmLabel: 'Delete',
    }),
    removeRecord: () => deleteJob(context, job.id),
  };

  /** An untouched field must not undo a change that was pulled while the form was open. */
  function saveEditedFields(edit: JobEdit): void {
    editJob(context, job.id, {
      due: dirtyFields.due ? edit.due : undefined,
      assignment: dirtyFields.assignment ? edit.assignment : undefined,
    });
  }

  return (
    <FormScreen
      title="Move or reassign"
      form={form}
      onSubmit={saveEditedFields}
      removal={job.status === 'scheduled' ? removal : null}
    >
      <Card title={siteName}>
        <Text>{taskTypeName}</Text>
        <JobStatusPill status={job.status} />
        <Text variant="secondary">Changes here apply to this job only.</Text>
      </Card>
      <FormCard>
        <DateTimeFields
          labelPrefix="Due"
          value={due.field.value}
          onChange={due.field.onChange}
          errorMessage={due.fieldState.error?.message}
        />
        <FormChoiceField
          control={form.control}
          name="assignment"
          label="Assign to"
          options={assigneeOptions}
        />
      </FormCard>
    </FormScreen>
  );
}
