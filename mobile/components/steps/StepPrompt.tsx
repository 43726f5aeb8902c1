import type { StepTemplate } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { formatShortDate } from '@/services/dateFormats';
import { findPreviousAnswer } from '@/services/jobs/previousAnswer';
import { truncateText } from '@/services/textExcerpts';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';

export function StepPrompt({ jobId, step }: { jobId: string; step: StepTemplate }): ReactNode {
  const now = useNow();
  const previousAnswer = useLiveQuery(findPreviousAnswer, jobId, step.stepKey);
  return (
    <>
      {!step.required && <Text variant="label">Optional step</Text>}
      <Text variant="prompt" role="heading">
        {step.prompt}
      </Text>
      {previousAnswer && (
        <IconText icon="time-outline">
          Last time: {truncateText(previousAnswer.text)},{' '}
          {formatShortDate(previousAnswer.answeredAt, now)}
        </IconText>
      )}
    </>
  );
}
