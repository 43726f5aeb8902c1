import type { StepOutcome } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useRuntime';
import { useServiceContext } from '@/hooks/useSession';
import { clearStepAnswer } from '@/services/jobs/stepAnswers';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface Props {
  jobId: string;
  outcome: StepOutcome;
  onClear: () => void;
}

/** Renders nothing while the step has nothing to clear. */
export function ClearAnswerButton({ jobId, outcome: { step, answer }, onClear }: Props): ReactNode {
  const adapters = useAdapters();
  const context = useServiceContext();
  const clearCommand = useCommand(async () => {
    const isConfirmed = await adapters.requestConfirmation({
      title: 'Clear this answer?',
      message: 'Its risk and notes are cleared too. Photos and raised actions are kept.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    clearStepAnswer(context, { jobId, stepId: step.id });
    onClear();
  });

  if (!answer?.value && !answer?.note && !answer?.riskLevelId) return null;
  return (
    <>
      <ErrorBanner message={clearCommand.errorMessage} />
      <Button
        variant="plain"
        icon="backspace-outline"
        label="Clear answer"
        onPress={clearCommand.run}
      />
    </>
  );
}
