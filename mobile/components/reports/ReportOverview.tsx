import { formatCount } from '@fieldvouch/domain';
import type { ReportFilters } from '@fieldvouch/domain';
import type { ReactElement, ReactNode } from 'react';
import type { ReportState } from '@/hooks/useReport';
import { getUserMessage } from '@/services/errorMessages';
import { findFilterError } from '@/services/reports/reportFilters';
import { CardList } from '../layout/CardList';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { ReportFigures } from './ReportFigures';
import { ReportFilterCard } from './ReportFilterCard';
import { ReportFreshness } from './ReportFreshness';
import { ReportJobCard } from './ReportJobCard';

interface Props {
  header: ReactNode;
  filters: ReportFilters;
  onFiltersChange: (changedFilters: Partial<ReportFilters>) => void;
  reportState: ReportState;
  now: Date;
}

function renderEmptyState(filters: ReportFilters, reportState: ReportState): ReactElement {
  const { report, summary, error, retryRequest } = reportState;
  if (findFilterError(filters)) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="Check the dates"
        message="Correct them under Filters to see the report."
      />
    );
  }
  if (report) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="No jobs match"
        message="Try other dates or filters. Jobs appear here once they are scheduled."
      />
    );
  }
  if (!error) return <LoadingState message="Getting the report…" />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={summary ? 'The jobs did not load' : 'The report did not load'}
      message={getUserMessage(error)}
      action={{ label: 'Retry', onPress: retryRequest }}
    />
  );
}

/** The filters, the figures and the matching jobs, latest due first. */
export function ReportOverview({
  header,
  filters,
  onFiltersChange,
  reportState,
  now,
}: Props): ReactNode {
  const { report, summary, error } = reportState;
  const jobs = [...(report?.jobs ?? [])].reverse();
  return (
    <CardList
      data={jobs}
      keyExtractor={(job) => job.id}
      renderItem={({ item }) => <ReportJobCard job={item} now={now} />}
      ListHeaderComponent={
        <>
          {header}
          <ReportFilterCard filters={filters} onChange={onFiltersChange} />
          {summary && <ReportFreshness summary={summary} error={error} now={now} />}
          {summary && summary.metrics.jobCount > 0 && <ReportFigures metrics={summary.metrics} />}
          {jobs.length > 0 && (
            <Text variant="title" role="heading">
              {formatCount(jobs.length, 'job')}
            </Text>
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState(filters, reportState)}
    />
  );
}
