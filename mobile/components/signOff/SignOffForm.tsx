import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { JobDetails } from '@/database/queries/jobs';
import { useCommand } from '@/hooks/useCommand';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServiceContext } from '@/hooks/useSession';
import { useSignOffForm } from '@/hooks/useSignOffForm';
import { findSubmitBlockers, getBlockerMessage } from '@/services/jobs/submitBlockers';
import { submitJob } from '@/services/jobs/submitJob';
import type { SignOff } from '@/services/jobs/submitJob';
import { FormTextField } from '../forms/FormTextField';
import { ReturnReasonBanner } from '../jobs/ReturnReasonBanner';
import { DoubleTapGuard } from '../layout/DoubleTapGuard';
import { ScrollScreen } from '../layout/Screen';
import { SignatureField } from '../signatures/SignatureField';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { OutdatedSignOffBanner } from './OutdatedSignOffBanner';
import { ScoreCard } from './ScoreCard';
import { SignOffStamp } from './SignOffStamp';
import { SignOffSummary } from './SignOffSummary';

export function SignOffForm({ details }: { details: JobDetails }): ReactNode {
  const { job } = details;
  const context = useServiceContext();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const [wasSubmitBlocked, setWasSubmitBlocked] = useState(false);
  const { form, padKey, hasJobChanged, setSignature } = useSignOffForm(details);
  const blockerMessage = getBlockerMessage(useLiveQuery(findSubmitBlockers, details));

  async function submitSignOff(signOff: SignOff): Promise<void> {
    await submitJob(context, job.id, signOff);
    if (router.canDismiss()) router.dismissAll();
    router.push(`/jobs/${job.id}/receipt`);
  }

  const submitCommand = useCommand(async () => {
    Keyboard.dismiss();
    setWasSubmitBlocked(blockerMessage !== null);
    if (blockerMessage !== null) scrollView.current?.scrollTo({ y: 0 });
    else await form.handleSubmit(submitSignOff, () => scrollView.current?.scrollToEnd())();
  });

  return (
    <ScrollScreen
      title="Sign-off"
      scrollViewRef={scrollView}
      isScrollEnabled={!isDrawing}
      footer={
        <>
          <ErrorBanner message={wasSubmitBlocked ? blockerMessage : submitCommand.errorMessage} />
          <DoubleTapGuard>
            <Button
              label="Submit"
              isPending={submitCommand.isPending}
              onPress={submitCommand.run}
            />
          </DoubleTapGuard>
        </>
      }
    >
      <OutdatedSignOffBanner jobId={job.id} />
      <ReturnReasonBanner job={job} />
      <ScoreCard details={details} />
      <SignOffSummary details={details} />
      <Card title="Signature">
        <FormTextField
          control={form.control}
          name="signerName"
          label="Signer name"
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
        />
        {hasJobChanged && (
          <Banner
            tone="warning"
            title="This job has changed"
            message="Check the summary above, then sign."
          />
        )}
        <SignatureField
          key={padKey}
          onChange={setSignature}
          onDrawingChange={setIsDrawing}
          errorMessage={form.formState.errors.svgPath?.message}
        />
        <SignOffStamp />
      </Card>
    </ScrollScreen>
  );
}
