import { MAX_REPORT_JOB_COUNT, reportSchema, reportSummarySchema } from '@fieldvouch/domain';
import type { Report, ReportFilters, ReportSummary } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findLocalValue, saveLocalValue } from '@/database/queries/localValues';
import { ApiError } from '../api/apiError';
import { runTransaction } from '../context';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';

const LAST_SUMMARY_KEY = 'lastReportSummary';

const REFUSAL_MESSAGES_BY_CODE: Record<string, string> = {
  payload_too_large: `A report holds at most ${MAX_REPORT_JOB_COUNT.toLocaleString('en-GB')} jobs. Choose fewer days, or one site, team or task type.`,
  not_found: 'The server does not have this site, team or task type yet. Check Sync status.',
};

function throwRequestError(error: unknown): never {
  const message = error instanceof ApiError && REFUSAL_MESSAGES_BY_CODE[error.code ?? ''];
  throw message ? new UserFacingError(message, { cause: error }) : error;
}

/**
 * Resolves the server's report, and saves its summary for `findLastReportSummary`. Rejects with
 * `UserFacingError` when the server refuses `filters`.
 */
export async function fetchReport(
  context: ServiceContext,
  filters: ReportFilters,
): Promise<Report> {
  const report = await context.apiClient
    .sendRequest({ method: 'GET', url: '/reports', params: filters }, reportSchema)
    .catch(throwRequestError);
  const { jobs: _jobs, ...summary } = report;
  runTransaction(context, (transaction) =>
    saveLocalValue(transaction, { key: LAST_SUMMARY_KEY, value: summary }),
  );
  return report;
}

export function findLastReportSummary(database: SqliteDatabase): ReportSummary | null {
  return findLocalValue(database, LAST_SUMMARY_KEY, reportSummarySchema);
}
