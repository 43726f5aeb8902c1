import { formatFilterNames } from '@fieldvouch/domain';
import type { ReportSummary } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useSession';
import { formatRelativeDateTime } from '@/services/dateFormats';
import { getUserMessage } from '@/services/errorMessages';
import { formatDateRange } from '@/services/reports/reportFilters';
import { Banner } from '../ui/Banner';
import { IconText } from '../ui/IconText';

interface Props {
  summary: ReportSummary;
  /** The failure of the latest request. */
  error: Error | null;
  now: Date;
}

/** Says when the figures were computed. Stale ones also name their filters, which may be others. */
export function ReportFreshness({ summary, error, now }: Props): ReactNode {
  const isOnline = useIsOnline();
  const time = formatRelativeDateTime(summary.generatedAt, now);
  if (isOnline && !error) return <IconText icon="refresh-outline">Updated {time}</IconText>;

  const advice = isOnline ? getUserMessage(error) : 'Connect to update them.';
  return (
    <Banner
      tone="warning"
      title={`Figures from ${time}`}
      message={`${formatDateRange(summary.filters)} · ${formatFilterNames(summary.filterNames)}. ${advice}`}
    />
  );
}
