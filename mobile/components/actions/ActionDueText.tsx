import type { RemedialAction } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { tones } from '@/constants/theme';
import { formatDaysOverdue, formatRelativeDate } from '@/services/dateFormats';
import { IconText } from '../ui/IconText';

/** Shows when an open action is due, or when a closed one was closed. */
export function ActionDueText({ action, now }: { action: RemedialAction; now: Date }): ReactNode {
  if (action.closedAt !== null) {
    return (
      <IconText icon="time-outline">Closed {formatRelativeDate(action.closedAt, now)}</IconText>
    );
  }
  const overdueText = formatDaysOverdue(action.due, now);
  if (overdueText === null) {
    return <IconText icon="time-outline">Due {formatRelativeDate(action.due, now)}</IconText>;
  }
  return (
    <IconText icon="alarm-outline" color={tones.fail.foreground}>
      {overdueText}
    </IconText>
  );
}
