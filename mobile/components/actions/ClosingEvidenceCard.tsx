import type { ReactNode } from 'react';
import type { ActionDetails } from '@/services/actions/actionDetails';
import { formatDateTime } from '@/services/dateFormats';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';

/** Renders nothing while the action is open. */
export function ClosingEvidenceCard({ details }: { details: ActionDetails }): ReactNode {
  const { action, closerName, evidencePhotos } = details;
  if (action.closedAt === null) return null;

  return (
    <Card title="What was done">
      <Text selectable>{action.evidenceNote}</Text>
      <PhotoGrid photos={evidencePhotos} />
      {evidencePhotos.length === 0 && (
        <IconText icon="camera-outline">Closed without a photo</IconText>
      )}
      <IconText icon="checkmark-circle-outline">
        Closed by {closerName}, {formatDateTime(action.closedAt)}
      </IconText>
    </Card>
  );
}
