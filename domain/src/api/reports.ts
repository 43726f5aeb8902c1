import { z } from 'zod';
import { jobStatusSchema } from '../schemas/enums';
import { allowNull, dateSchema, idSchema } from '../schemas/fields';
import { auditEventSchema } from './audit';

/** Filters that match more jobs are answered with 413 `payload_too_large`. */
export const MAX_REPORT_JOB_COUNT = 20_000;

/**
 * Query of `GET /reports` and body of `POST /reports/pdf`. `from` and `to` are inclusive due dates
 * in the organisation's time zone. `teamId` matches the jobs assigned to that team.
 */
export const reportFiltersSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    siteId: allowNull(idSchema),
    teamId: allowNull(idSchema),
    taskTypeId: allowNull(idSchema),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'Choose a date on or after the From date',
  });
export type ReportFilters = z.infer<typeof reportFiltersSchema>;

/** A job is `late` once its due time has passed without a sign-off, even if it has one now. */
const timelinessSchema = z.enum(['on_time', 'late', 'not_due']);
export type Timeliness = z.infer<typeof timelinessSchema>;

const reportJobSchema = z.object({
  id: z.string(),
  siteName: z.string(),
  customerName: z.string(),
  taskTypeName: z.string(),
  assigneeName: z.string(),
  due: z.string(),
  /** `due` in the organisation's time zone, as `YYYY-MM-DD HH:mm`. */
  dueWallTime: z.string(),
  /** The first sign-off, in the format of `dueWallTime`. */
  signedWallTime: z.string().nullable(),
  status: jobStatusSchema,
  isOverdue: z.boolean(),
  timeliness: timelinessSchema,
  score: z.number().nullable(),
  openActionCount: z.number(),
  certificateNumber: z.string().nullable(),
});
export type ReportJob = z.infer<typeof reportJobSchema>;

const riskCountSchema = z.object({
  /** Null for the actions that have no risk level. */
  riskLevel: z.object({ id: z.string(), label: z.string(), score: z.number() }).nullable(),
  actionCount: z.number(),
});
export type RiskCount = z.infer<typeof riskCountSchema>;

const reportMetricsSchema = z.object({
  jobCount: z.number(),
  onTimeJobCount: z.number(),
  lateJobCount: z.number(),
  /** On time / (on time + late) × 100, or null when that sum is 0. */
  onTimePercentage: z.number().nullable(),
  overdueJobCount: z.number(),
  scoredJobCount: z.number(),
  /** The mean over the jobs that have a score, or null when none has. */
  averageScore: z.number().nullable(),
  openActionCount: z.number(),
  /** Highest score first. */
  openActionsByRisk: z.array(riskCountSchema),
});
export type ReportMetrics = z.infer<typeof reportMetricsSchema>;

/** A report without its jobs. */
export const reportSummarySchema = z.object({
  generatedAt: z.string(),
  organisation: z.object({ name: z.string(), timeZone: z.string() }),
  filters: reportFiltersSchema,
  /** Each is null when its filter is not set. */
  filterNames: z.object({
    site: z.string().nullable(),
    team: z.string().nullable(),
    taskType: z.string().nullable(),
  }),
  metrics: reportMetricsSchema,
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

/** Response of `GET /reports`. `jobs` are in order of due time. */
export const reportSchema = reportSummarySchema.extend({ jobs: z.array(reportJobSchema) });
export type Report = z.infer<typeof reportSchema>;

/** Response of `POST /reports/pdf`. */
export const reportPdfResponseSchema = z.object({ pdfPath: z.string() });
export type ReportPdfResponse = z.infer<typeof reportPdfResponseSchema>;

const activityEntrySchema = z.object({
  event: auditEventSchema,
  /** Of the event's job. Both are null when it has none. */
  siteName: z.string().nullable(),
  taskTypeName: z.string().nullable(),
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

/** Response of `GET /reports/activity`. Newest first. */
export const activityResponseSchema = z.object({ entries: z.array(activityEntrySchema) });
