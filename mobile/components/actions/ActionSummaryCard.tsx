import type { ReactNode } from 'react';
import { tones } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import type { ActionDetails } from '@/services/actions/actionDetails';
import { formatDate, formatDateTime, formatDaysOverdue } from '@/services/dateFormats';
import { PhotoGrid } from '../photos/PhotoGrid';
import { RiskPill } from '../risks/RiskPill';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { WrapRow } from '../ui/WrapRow';
import { ActionDescription } from './ActionDescription';
import { ActionStatusPill } from './ActionStatusPill';

export function ActionSummaryCard({ details }: { details: ActionDetails }): ReactNode {
  const { action, riskLevel, ownerName, authorName, findingPhotos } = details;
  const now = useNow();
  const overdueText = action.status === 'open' ? formatDaysOverdue(action.due, now) : null;

  return (
    <Card>
      <WrapRow>
        <ActionStatusPill action={action} now={now} />
        {riskLevel && <RiskPill riskLevel={riskLevel} />}
      </WrapRow>
      <ActionDescription description={action.description} selectable />
      <PhotoGrid photos={findingPhotos} />
      <IconText icon="person-outline">Owner: {ownerName}</IconText>
      {overdueText === null ? (
        <IconText icon="time-outline">Due {formatDate(action.due)}</IconText>
      ) : (
        <IconText icon="alarm-outline" color={tones.fail.foreground}>
          Due {formatDate(action.due)}, {overdueText}
        </IconText>
      )}
      <IconText icon="flag-outline">
        Raised by {authorName}, {formatDateTime(action.createdAt)}
      </IconText>
    </Card>
  );
}
