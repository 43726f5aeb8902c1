import type {
  ReportFilters,
  ReportMetrics,
  ReportSummary,
  RiskCount,
  Timeliness,
} from './api/reports';
import { formatCount, formatPercentage } from './labels';

// Text for users that the Reports screen, the CSV and the PDF must word identically.

export const TIMELINESS_LABELS: Record<Timeliness, string> = {
  on_time: 'On time',
  late: 'Late',
  not_due: 'Not yet due',
};

export const UNSET_FILTER_LABELS = {
  site: 'All sites',
  team: 'All teams and engineers',
  taskType: 'All task types',
};

export interface ReportFigure {
  label: string;
  value: string;
  /** What `value` was computed from. */
  basis: string;
}

function formatOptionalPercentage(percentage: number | null): string {
  return percentage === null ? '–' : formatPercentage(percentage);
}

export function listReportFigures(metrics: ReportMetrics): ReportFigure[] {
  const { jobCount, onTimeJobCount, lateJobCount, overdueJobCount } = metrics;
  return [
    {
      label: 'Done on time',
      value: formatOptionalPercentage(metrics.onTimePercentage),
      basis: `${onTimeJobCount} of ${onTimeJobCount + lateJobCount} done or due`,
    },
    {
      label: 'Overdue jobs',
      value: String(overdueJobCount),
      basis: `of ${formatCount(jobCount, 'job')}`,
    },
    {
      label: 'Open actions',
      value: String(metrics.openActionCount),
      basis: 'raised on these jobs',
    },
    {
      label: 'Average score',
      value: formatOptionalPercentage(metrics.averageScore),
      basis: `over ${formatCount(metrics.scoredJobCount, 'scored job')}`,
    },
  ];
}

export function getRiskCountLabel({ riskLevel }: RiskCount): string {
  return riskLevel?.label ?? 'No risk level';
}

/** Returns "Riverside Court · Water team · All task types". */
export function formatFilterNames({ site, team, taskType }: ReportSummary['filterNames']): string {
  return [
    site ?? UNSET_FILTER_LABELS.site,
    team ?? UNSET_FILTER_LABELS.team,
    taskType ?? UNSET_FILTER_LABELS.taskType,
  ].join(' · ');
}

/** Returns the name of an exported file, without its extension. */
export function getReportBaseName({ from, to }: Pick<ReportFilters, 'from' | 'to'>): string {
  return `report-${from}-to-${to}`;
}
