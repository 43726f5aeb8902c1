import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditableJobGate } from '@/components/jobs/EditableJobGate';
import { StepRunner } from '@/components/steps/StepRunner';

export default function StepRunnerScreen(): ReactNode {
  const { stepId, from } = useLocalSearchParams<{ stepId?: string; from?: 'sign-off' }>();
  return (
    <EditableJobGate>
      {(details) => (
        <StepRunner
          details={details}
          requestedStepId={stepId}
          isFromSignOff={from === 'sign-off'}
        />
      )}
    </EditableJobGate>
  );
}
