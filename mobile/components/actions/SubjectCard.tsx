import type { ReactNode } from 'react';
import type { ActionSubject } from '@/services/actions/actionSubjects';
import { formatAssetName } from '@/services/assets/jobAssets';
import { AssetResultPill } from '../jobs/ResultPills';
import { StepState } from '../steps/StepState';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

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
  return (
    <Card>
      <Text variant="strong">{subject.step.prompt}</Text>
      <StepState outcome={subject} />
    </Card>
  );
}
