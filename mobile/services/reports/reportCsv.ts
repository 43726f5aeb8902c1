import { formatPercentage, JOB_STATUS_LABELS, TIMELINESS_LABELS } from '@fieldvouch/domain';
import type { Report, ReportJob } from '@fieldvouch/domain';
import { unparse } from 'papaparse';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/**
 * A matching cell gets an apostrophe in front. papaparse's default pattern misses a formula that
 * contains a line break.
 */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

type Column = [header: string, getValue: (job: ReportJob) => string | number | null];

function listColumns(timeZone: string): Column[] {
  return [
    ['Site', (job) => job.siteName],
    ['Customer', (job) => job.customerName],
    ['Task type', (job) => job.taskTypeName],
    ['Assigned to', (job) => job.assigneeName],
    [`Due (${timeZone})`, (job) => job.dueWallTime],
    [`First signed off (${timeZone})`, (job) => job.signedWallTime],
    ['Status', (job) => JOB_STATUS_LABELS[job.status]],
    ['Timing', (job) => TIMELINESS_LABELS[job.timeliness]],
    ['Overdue', (job) => (job.isOverdue ? 'Yes' : 'No')],
    ['Score', (job) => (job.score === null ? null : formatPercentage(job.score))],
    ['Open actions', (job) => job.openActionCount],
    ['Certificate', (job) => job.certificateNumber],
  ];
}

/** Returns a header and one row for each job. */
export function formatReportCsv({ organisation, jobs }: Report): string {
  const columns = listColumns(organisation.timeZone);
  const headerRow = columns.map(([header]) => header);
  const jobRows = jobs.map((job) => columns.map(([, getValue]) => getValue(job)));
  return BYTE_ORDER_MARK + unparse([headerRow, ...jobRows], { escapeFormulae: FORMULA_PATTERN });
}
