import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StepForm } from '@/components/setup/taskTypes/StepForm';

export default function StepDraftScreen(): ReactNode {
  const { stepKey } = useLocalSearchParams<{ stepKey: string }>();
  return <StepForm stepKey={stepKey} />;
}
