import { textSchema } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getAssigneeName } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServiceContext } from '@/hooks/useSession';
import type { JobReview } from '@/services/review/jobReview';
import { returnJob } from '@/services/review/reviewDecisions';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const returnFormSchema = z.object({ returnReason: textSchema.min(1, 'Say what needs to change') });

export function ReturnForm({ review: { job, site, taskType } }: { review: JobReview }): ReactNode {
  const context = useServiceContext();
  const assigneeName = useLiveQuery(getAssigneeName, job);
  const form = useForm({
    resolver: zodResolver(returnFormSchema),
    defaultValues: { returnReason: '' },
  });

  return (
    <FormScreen
      title="Return job"
      form={form}
      submitLabel="Return job"
      onSubmit={({ returnReason }) => returnJob(context, job, returnReason)}
    >
      <Card title={site.name}>
        <Text>{taskType.name}</Text>
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="returnReason"
          label="Reason"
          hint={`${assigneeName} will see this, correct the job and sign it off again.`}
          multiline
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}
