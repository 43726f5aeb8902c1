import { instantSchema } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { JobSummary } from '@/database/queries/jobs';
import { useCommand } from '@/hooks/useCommand';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useAdapters } from '@/hooks/useRuntime';
import { useServiceContext } from '@/hooks/useSession';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import {
  assigneeValueSchema,
  getAssigneeValue,
  selectAssigneeOptions,
} from '@/services/schedules/assignees';
import { deleteJob, editJob } from '@/services/schedules/jobEdits';
import { FormChoiceField } from '../forms/FormChoiceField';
import { JobStatusPill } from '../jobs/JobStatusPill';
import { closeScreen } from '../layout/navigation';
import { ScrollScreen } from '../layout/Screen';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DateTimeFields } from './DateTimeFields';

const jobEditFormSchema = z.object({ due: instantSchema, assignment: assigneeValueSchema });

export function JobEditForm({ job, siteName, taskTypeName }: JobSummary): ReactNode {
  const context = useServiceContext();
  const adapters = useAdapters();
  const assigneeOptions = useLiveQuery(selectAssigneeOptions);
  const form = useForm({
    resolver: zodResolver(jobEditFormSchema),
    defaultValues: { due: job.due, assignment: getAssigneeValue(job, assigneeOptions) },
  });
  const { control } = form;
  const due = useController({ control, name: 'due' });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  const saveCommand = useSubmitCommand(form, (edit) => {
    editJob(context, job.id, edit);
    allowExit();
    closeScreen();
  });
  const deleteCommand = useCommand(async () => {
    const isConfirmed = await adapters.requestConfirmation({
      title: 'Delete this job?',
      message: "It will not be created again. The schedule's other jobs are kept.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteJob(context, job.id);
    allowExit();
    closeScreen();
  });

  return (
    <ScrollScreen
      title="Move or reassign"
      footer={
        <>
          <ErrorBanner message={saveCommand.errorMessage} />
          <Button label="Save" isPending={saveCommand.isPending} onPress={saveCommand.run} />
        </>
      }
    >
      <Card title={siteName}>
        <Text>{taskTypeName}</Text>
        <JobStatusPill status={job.status} />
        <Text variant="secondary">Changes here apply to this job only.</Text>
      </Card>
      <Card>
        <DateTimeFields
          labelPrefix="Due"
          value={due.field.value}
          onChange={due.field.onChange}
          errorMessage={due.fieldState.error?.message}
        />
        <FormChoiceField
          control={control}
          name="assignment"
          label="Assign to"
          options={assigneeOptions}
        />
      </Card>
      <ErrorBanner message={deleteCommand.errorMessage} />
      {job.status === 'scheduled' && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete job"
          onPress={deleteCommand.run}
        />
      )}
    </ScrollScreen>
  );
}
