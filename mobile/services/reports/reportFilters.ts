import { getLocalDate, reportFiltersSchema } from '@fieldvouch/domain';
import type { ReportFilters } from '@fieldvouch/domain';
import { subDays } from 'date-fns/subDays';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { compareNames } from '@/database/queries/setup';
import { selectRecords } from '@/database/records';
import type { LocalRecord } from '@/database/records';
import { formatDate } from '../dateFormats';

const DEFAULT_DAY_COUNT = 30;

type FilterTable = 'sites' | 'teams' | 'task_types';

/** Returns the range that ends today, with no other filter. */
export function createDefaultFilters(now: Date): ReportFilters {
  const from = getLocalDate(subDays(now, DEFAULT_DAY_COUNT - 1));
  return { from, to: getLocalDate(now), siteId: null, teamId: null, taskTypeId: null };
}

/** Returns the first invalid field of `filters` with its message for the user, or null. */
export function findFilterError(
  filters: ReportFilters,
): { fieldName: string; message: string } | null {
  const issue = reportFiltersSchema.safeParse(filters).error?.issues[0];
  return issue ? { fieldName: String(issue.path[0]), message: issue.message } : null;
}

export function formatDateRange({ from, to }: ReportFilters): string {
  return `${formatDate(from)} to ${formatDate(to)}`;
}

/** Includes archived records, last, because their jobs remain in reports. */
export function selectFilterChoices<Table extends FilterTable>(
  database: SqliteDatabase,
  table: Table,
): LocalRecord<Table>[] {
  const records = selectRecords(database, table).sort(compareNames);
  return [
    ...records.filter((record) => record.archivedAt === null),
    ...records.filter((record) => record.archivedAt !== null),
  ];
}
