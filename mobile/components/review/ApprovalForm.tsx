import { signatureRowSchema } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useSession';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import type { JobReview } from '@/services/review/jobReview';
import { approveJob } from '@/services/review/reviewDecisions';
import { closeScreen } from '../layout/navigation';
import { ScrollScreen } from '../layout/Screen';
import { SignatureField } from '../signatures/SignatureField';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ReviewFlags } from './ReviewFlags';

const approvalFormSchema = z.object({
  svgPath: z.string().min(1, 'Sign in the box to approve').pipe(signatureRowSchema.shape.svgPath),
});

export function ApprovalForm({ review }: { review: JobReview }): ReactNode {
  const context = useServiceContext();
  const navigation = useNavigation();
  const signerName = useAccount().user.displayName;
  const [isDrawing, setIsDrawing] = useState(false);
  const form = useForm({
    resolver: zodResolver(approvalFormSchema),
    defaultValues: { svgPath: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'svgPath' });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  const approveCommand = useSubmitCommand(form, async ({ svgPath }) => {
    await approveJob(context, review.job, { signerName, svgPath });
    allowExit();
    // The user can leave the screen while the location request is pending.
    if (navigation.isFocused()) closeScreen();
  });

  return (
    <ScrollScreen
      title="Approve job"
      isScrollEnabled={!isDrawing}
      footer={
        <>
          <ErrorBanner message={approveCommand.errorMessage} />
          <Button
            label="Sign and approve"
            isPending={approveCommand.isPending}
            onPress={approveCommand.run}
          />
        </>
      }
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
    </ScrollScreen>
  );
}
