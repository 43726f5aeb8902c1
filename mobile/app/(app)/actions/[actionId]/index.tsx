import { canCloseAction, hasRole } from '@fieldvouch/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionSourceCard } from '@/components/actions/ActionSourceCard';
import { ActionSummaryCard } from '@/components/actions/ActionSummaryCard';
import { ActionUnavailableScreen } from '@/components/actions/ActionUnavailableScreen';
import { ClosingEvidenceCard } from '@/components/actions/ClosingEvidenceCard';
import { ScrollScreen } from '@/components/layout/Screen';
import { StepAnswerCard } from '@/components/steps/StepAnswerCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { findActionDetails } from '@/services/actions/actionDetails';

export default function ActionScreen(): ReactNode {
  const { actionId } = useLocalSearchParams<{ actionId: string }>();
  const { user } = useAccount();
  const details = useLiveQuery(findActionDetails, actionId);
  if (!details) return <ActionUnavailableScreen />;

  const isOpen = details.action.status === 'open';
  const canClose = canCloseAction(user, details.action);
  return (
    <ScrollScreen
      title="Action"
      footer={
        isOpen &&
        canClose && (
          <Button
            label="Close action"
            onPress={() => router.navigate(`/actions/${actionId}/close`)}
          />
        )
      }
    >
      <ActionSummaryCard details={details} />
      {isOpen && hasRole(user, 'supervisor') && (
        <Button
          variant="secondary"
          icon="create-outline"
          label="Change owner or due date"
          onPress={() => router.navigate(`/actions/${actionId}/edit`)}
        />
      )}
      {isOpen && !canClose && (
        <Banner
          tone="neutral"
          message={`${details.ownerName} or a supervisor can close this action.`}
        />
      )}
      <ClosingEvidenceCard details={details} />
      <ActionSourceCard details={details} />
      {details.sourceStep && <StepAnswerCard {...details.sourceStep} />}
    </ScrollScreen>
  );
}
