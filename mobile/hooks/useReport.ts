import type { Report, ReportFilters, ReportSummary } from '@fieldvouch/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { UserFacingError } from '@/services/errorMessages';
import { fetchReport, findLastReportSummary } from '@/services/reports/fetchReport';
import { findFilterError } from '@/services/reports/reportFilters';
import { useLiveQuery } from './useLiveQuery';
import { useRefetchAfterSync } from './useRefetchAfterSync';
import { useServiceContext } from './useSession';

export interface ReportState {
  /** The report of the current filters. It stays when a later request fails. */
  report: Report | null;
  /** The figures to show: those of `report`, or the last loaded ones when the request failed. */
  summary: ReportSummary | null;
  error: Error | null;
  /** Requests the report again. A failure appears as `error`. */
  retryRequest: () => void;
  /** Like `retryRequest`, but resolves the new report and rejects on failure. */
  reloadReport: () => Promise<Report>;
}

/** Loads the report on focus, after each sync and when `filters` change. */
export function useReport(filters: ReportFilters): ReportState {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const options = { queryKey: ['report', filters], queryFn: () => fetchReport(context, filters) };
  const {
    data: report = null,
    error,
    refetch,
  } = useQuery({
    ...options,
    enabled: isFocused && findFilterError(filters) === null,
  });
  // Unlike refetch, this sends no request while the query is disabled or already loading.
  useRefetchAfterSync(
    useCallback(
      () => queryClient.invalidateQueries({ queryKey: ['report'] }, { cancelRefetch: false }),
      [queryClient],
    ),
  );

  const lastSummary = useLiveQuery(findLastReportSummary);
  const isServerUnavailable = error !== null && !(error instanceof UserFacingError);
  return {
    report,
    summary: report ?? (isServerUnavailable ? lastSummary : null),
    error,
    retryRequest: () => void refetch(),
    reloadReport: () => queryClient.fetchQuery(options),
  };
}
