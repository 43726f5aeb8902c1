import type { RiskLevel, StepOutcome } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import type { JobDetails } from '@/database/queries/jobs';
import type { AnswerEditor } from '@/hooks/useAnswerEditor';
import { usePermission } from '@/hooks/usePermission';
import { useAdapters } from '@/hooks/useRuntime';
import { RiskField } from '../risks/RiskField';
import { Card } from '../ui/Card';
import { AnswerInput } from './AnswerInput';
import { AnswerTextField } from './AnswerTextField';
import { ClearAnswerButton } from './ClearAnswerButton';
import { OverwrittenAnswerBanner } from './OverwrittenAnswerBanner';
import { StepDecision } from './StepDecision';
import { StepPhotos } from './StepPhotos';
import { StepPrompt } from './StepPrompt';

interface Props {
  details: JobDetails;
  outcome: StepOutcome;
  editor: AnswerEditor;
  /** Called once a fail or a risk that triggers an action is saved. */
  onFinding: () => void;
  onOpenPrompt: () => void;
}

export function StepForm({ details, outcome, editor, onFinding, onOpenPrompt }: Props): ReactNode {
  const { job } = details;
  const { step, answer } = outcome;
  const { fields } = editor;
  const adapters = useAdapters();
  const isCameraDenied = usePermission('camera').status === 'denied';
  const isPhotoStep = step.answerKind === 'photo';
  const areControlsHidden = isPhotoStep && isCameraDenied && answer === null;
  // AnswerInput shows the note of a reading that was not taken, as its reason.
  const isReadingNotTaken = step.answerKind === 'number' && fields.value === 'na';

  function toggleRisk({ id, triggersAction }: RiskLevel): void {
    const riskLevelId = id === fields.riskLevelId ? null : id;
    adapters.playHaptic('selection');
    if (editor.saveEdits({ riskLevelId }) && riskLevelId !== null && triggersAction) onFinding();
  }

  return (
    <>
      {editor.hasUnsavedEdits && editor.saveErrorMessage === null && (
        <OverwrittenAnswerBanner outcome={outcome} onAccept={editor.resetEdits} />
      )}
      <Card style={styles.card}>
        <StepPrompt jobId={job.id} step={step} />
        <AnswerInput step={step} editor={editor} onFail={onFinding} />
        {isPhotoStep && <StepPhotos job={job} outcome={outcome} />}
      </Card>
      <StepDecision details={details} outcome={outcome} onOpenPrompt={onOpenPrompt} />
      {!areControlsHidden && (
        <Card style={styles.card}>
          {step.allowRisk && (
            <RiskField
              label="Risk (optional)"
              riskLevelId={fields.riskLevelId}
              onSelect={toggleRisk}
            />
          )}
          {!isReadingNotTaken && (
            <AnswerTextField editor={editor} fieldName="note" label="Note (optional)" />
          )}
          {!isPhotoStep && <StepPhotos job={job} outcome={outcome} />}
        </Card>
      )}
      <ClearAnswerButton jobId={job.id} outcome={outcome} onClear={editor.resetEdits} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
