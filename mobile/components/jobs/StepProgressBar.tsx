import { formatCount } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { StepProgress } from '@/services/jobs/stepProgress';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function StepProgressBar({ progress }: { progress: StepProgress }): ReactNode {
  const { answeredCount, stepCount } = progress;
  return (
    <>
      <ProgressBar label="Steps answered" value={answeredCount} maximum={stepCount} />
      <Text variant="secondary">
        {answeredCount} of {formatCount(stepCount, 'step')} answered
      </Text>
    </>
  );
}
