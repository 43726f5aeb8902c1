import { Redirect, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { useRecentCoordinates } from '@/hooks/useRecentCoordinates';
import { useServiceContext } from '@/hooks/useSession';
import { findResumeStepId, saveResumeStepId } from '@/services/jobs/resumeStep';
import { StepScreen } from './StepScreen';

interface Props {
  details: JobDetails;
  /** Defaults to the step where the user left off. */
  requestedStepId?: string;
  isFromSignOff: boolean;
}

export function StepRunner({ details, requestedStepId, isFromSignOff }: Props): ReactNode {
  const { database } = useServiceContext();
  const { id: jobId, version } = details.job;
  const [resumeStepId] = useState(() => findResumeStepId(database, details));
  const outcome =
    details.outcomes.find(({ step }) => step.id === (requestedStepId ?? resumeStepId)) ??
    details.outcomes[0];
  const stepId = outcome?.step.id;

  useRecentCoordinates();
  useFocusEffect(
    useCallback(() => {
      if (stepId) saveResumeStepId(database, { id: jobId, version }, stepId);
    }, [database, jobId, version, stepId]),
  );

  if (!outcome) return <Redirect href={`/jobs/${jobId}/sign-off`} />;
  return (
    <StepScreen
      key={`${jobId}:${stepId}`}
      details={details}
      outcome={outcome}
      isFromSignOff={isFromSignOff}
    />
  );
}
