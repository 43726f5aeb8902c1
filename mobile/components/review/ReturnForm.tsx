import { textSchema } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getAssigneeName } from '@/database/queries/setup';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServiceContext } from '@/hooks/useSession';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import type { JobReview } from '@/services/review/jobReview';
import { returnJob } from '@/services/review/reviewDecisions';
import { FormTextField } from '../forms/FormTextField';
import { ScrollScreen } from '../layout/Screen';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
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
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  const returnCommand = useSubmitCommand(form, ({ returnReason }) => {
    returnJob(context, job, returnReason);
    allowExit();
    router.dismissTo(`/review/${job.id}`);
  });

  return (
    <ScrollScreen
      title="Return job"
      footer={
        <>
          <ErrorBanner message={returnCommand.errorMessage} />
          <Button
            label="Return job"
            isPending={returnCommand.isPending}
            onPress={returnCommand.run}
          />
        </>
      }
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
    </ScrollScreen>
  );
}
