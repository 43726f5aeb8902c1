import { formatAnswerValue, isDecimal } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { ActionSubject } from '@/services/actions/actionSubjects';
import { formatAssetName } from '@/services/assets/jobAssets';
import { AssetResultPill, StepResultPill } from '../jobs/ResultPills';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

/** Shows the finding that the action prompt is about. */
export function SubjectCard({ subject }: { subject: ActionSubject }): ReactNode {
  if (subject.kind === 'hazard') {
    return (
      <Card>
        <Text variant="strong">Hazard at {subject.site.name}</Text>
        <Text variant="secondary">For anything unsafe that no step of this job covers.</Text>
      </Card>
    );
  }
  if (subject.kind === 'asset') {
    return (
      <Card>
        <Text variant="strong">{formatAssetName(subject.asset)}</Text>
        <AssetResultPill result={subject.check.result} />
      </Card>
    );
  }
  const { step, answer, result } = subject;
  return (
    <Card>
      <Text variant="strong">{step.prompt}</Text>
      <WrapRow>
        <StepResultPill result={result} />
        {step.answerKind === 'number' && isDecimal(answer.value) && (
          <Text variant="strong">{formatAnswerValue(step, answer.value)}</Text>
        )}
      </WrapRow>
    </Card>
  );
}
