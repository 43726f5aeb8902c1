import type { ReactNode } from 'react';
import { EditableJobGate } from '@/components/jobs/EditableJobGate';
import { StepOverview } from '@/components/steps/StepOverview';

export default function StepOverviewScreen(): ReactNode {
  return <EditableJobGate>{(details) => <StepOverview details={details} />}</EditableJobGate>;
}
