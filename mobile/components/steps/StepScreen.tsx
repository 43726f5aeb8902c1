import { findMissingSteps } from '@fieldvouch/domain';
import type { StepOutcome } from '@fieldvouch/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import type { JobDetails } from '@/database/queries/jobs';
import { useAnswerEditor } from '@/hooks/useAnswerEditor';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePermission } from '@/hooks/usePermission';
import { useServiceContext } from '@/hooks/useSession';
import { formatStepNames, isStepUndecided } from '@/services/jobs/submitBlockers';
import { DoubleTapGuard } from '../layout/DoubleTapGuard';
import { closeScreen } from '../layout/navigation';
import { ScrollScreen } from '../layout/Screen';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RunnerProgress } from './RunnerProgress';
import { StepForm } from './StepForm';

interface Props {
  details: JobDetails;
  outcome: StepOutcome;
  /** Sign-off opened this step, so the primary button returns there. */
  isFromSignOff: boolean;
}

/** One step and its navigation buttons. Its `key` must change with the step. */
export function StepScreen({ details, outcome, isFromSignOff }: Props): ReactNode {
  const { job, outcomes } = details;
  const { database } = useServiceContext();
  const editor = useAnswerEditor(job.id, outcome);
  const isCameraDenied = usePermission('camera').status === 'denied';
  const [refusalCause, setRefusalCause] = useState<'input' | 'camera' | null>(null);
  useDiscardGuard(editor.hasUnsavedEdits || editor.readingErrorMessage !== null);

  const stepId = outcome.step.id;
  const stepIndex = outcomes.indexOf(outcome);
  const previousStep = outcomes[stepIndex - 1]?.step;
  const nextStep = outcomes[stepIndex + 1]?.step;
  const missingPhotoSteps = findMissingSteps(outcomes).filter(
    (step) => step.answerKind === 'photo',
  );
  const refusalMessages = {
    input: editor.incompleteInputMessage,
    camera:
      isCameraDenied && missingPhotoSteps.length > 0
        ? `Camera needed for ${formatStepNames(missingPhotoSteps)}. Allow it in Settings to finish.`
        : null,
  };

  function openActionPrompt(): void {
    if (!editor.saveEdits()) return;
    Keyboard.dismiss();
    router.navigate(`/jobs/${job.id}/raise-action?stepId=${stepId}`);
  }

  function requestDecision(): void {
    if (isStepUndecided(database, job.id, stepId)) openActionPrompt();
  }

  /** Calls `navigate` only when everything that the user entered is complete and saved. */
  function leaveStep(navigate: () => void): void {
    if (!editor.saveEdits()) return;
    if (refusalMessages.input !== null) return setRefusalCause('input');
    Keyboard.dismiss();
    editor.resetEdits();
    navigate();
  }

  function openNextScreen(): void {
    if (isStepUndecided(database, job.id, stepId)) openActionPrompt();
    else if (isFromSignOff) closeScreen();
    else if (nextStep) router.setParams({ stepId: nextStep.id });
    else if (refusalMessages.camera !== null) setRefusalCause('camera');
    else router.navigate(`/jobs/${job.id}/sign-off`);
  }

  const sequenceLabel = nextStep ? 'Next' : 'Finish';
  return (
    <ScrollScreen
      title={`Step ${stepIndex + 1} of ${outcomes.length}`}
      footer={
        <>
          <ErrorBanner
            message={editor.saveErrorMessage ?? (refusalCause && refusalMessages[refusalCause])}
          />
          <DoubleTapGuard style={styles.buttons}>
            {!isFromSignOff && (
              <Button
                variant="secondary"
                label="Back"
                isDisabled={!previousStep}
                onPress={() => leaveStep(() => router.setParams({ stepId: previousStep?.id }))}
                style={styles.backButton}
              />
            )}
            <Button
              label={isFromSignOff ? 'Return to Sign-off' : sequenceLabel}
              onPress={() => leaveStep(openNextScreen)}
              style={styles.forwardButton}
            />
          </DoubleTapGuard>
        </>
      }
    >
      <RunnerProgress
        details={details}
        onOpenOverview={() => leaveStep(() => router.navigate(`/jobs/${job.id}/overview`))}
      />
      <StepForm
        details={details}
        outcome={outcome}
        editor={editor}
        onFinding={requestDecision}
        onOpenPrompt={openActionPrompt}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  backButton: { flexGrow: 1 },
  forwardButton: { flexGrow: 4, flexShrink: 1 },
});
