import { signatureRowSchema } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from '@/hooks/useAccount';
import { useServiceContext } from '@/hooks/useSession';
import type { JobReview } from '@/services/review/jobReview';
import { approveJob } from '@/services/review/reviewDecisions';
import { FormScreen } from '../forms/FormScreen';
import { SignatureField } from '../signatures/SignatureField';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ReviewFlags } from './ReviewFlags';

const approvalFormSchema = z.object({
  svgPath: z.string().min(1, 'Sign in the box to approve').pipe(signatureRowSchema.shape.svgPath),
});

export function ApprovalForm({ review }: { review: JobReview }): ReactNode {
  const context = useServiceContext();
  const signerName = useAccount().user.displayName;
  const [isDrawing, setIsDrawing] = useState(false);
  const form = useForm({
    resolver: zodResolver(approvalFormSchema),
    defaultValues: { svgPath: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'svgPath' });

  return (
    <FormScreen
      title="Approve job"
      form={form}
      submitLabel="Sign and approve"
      onSubmit={({ svgPath }) => approveJob(context, review.job, { signerName, svgPath })}
      isScrollEnabled={!isDrawing}
    >
      <Card>
        <Text>
          You are signing as <Text variant="strong">{signerName}</Text>. An approved job cannot be
          changed or returned.
        </Text>
        <SignatureField
          onChange={(svgPath) => field.onChange(svgPath ?? '')}
          onDrawingChange={setIsDrawing}
          errorMessage={fieldState.error?.message}
        />
      </Card>
      <Card title={review.site.name}>
        <Text>{review.taskType.name}</Text>
        <ReviewFlags review={review} />
      </Card>
    </FormScreen>
  );
}
