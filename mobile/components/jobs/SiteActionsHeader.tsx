import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  jobId: string;
  actionCount: number;
  canRaiseAction: boolean;
}

/** Precedes the cards of the site's open actions. */
export function SiteActionsHeader({ jobId, actionCount, canRaiseAction }: Props): ReactNode {
  return (
    <Card title="Actions">
      <Text variant="secondary">{actionCount === 0 ? 'None' : actionCount} open at this site</Text>
      {canRaiseAction && (
        <Button
          variant="secondary"
          icon="warning-outline"
          label="Raise action"
          onPress={() => router.navigate(`/jobs/${jobId}/raise-action`)}
        />
      )}
    </Card>
  );
}
