import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ChecklistItem } from '@/services/assets/assetChecklist';
import { formatDate } from '@/services/dateFormats';
import { IconText } from '../ui/IconText';
import { LinkRow } from '../ui/LinkRow';
import { Text } from '../ui/Text';

/** Shows the actions or the "no action" note that the job recorded for an asset. */
export function AssetDecision({ item: { check, actions } }: { item: ChecklistItem }): ReactNode {
  return (
    <>
      {actions.map((action) => (
        <LinkRow
          key={action.id}
          title="Action raised"
          onPress={() => router.navigate(`/actions/${action.id}`)}
        >
          <Text variant="secondary">
            {action.closedAt === null
              ? `Due ${formatDate(action.due)}`
              : `Closed ${formatDate(action.closedAt)}`}
          </Text>
        </LinkRow>
      ))}
      {check?.noActionNote && (
        <IconText icon="document-text-outline">No action: {check.noActionNote}</IconText>
      )}
    </>
  );
}
