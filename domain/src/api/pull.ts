import { z } from 'zod';
import {
  assetCheckSchema,
  certificateSchema,
  jobSchema,
  photoSchema,
  pushMessageSchema,
  remedialActionSchema,
  signatureSchema,
  stepAnswerSchema,
} from '../schemas/jobRecords';
import {
  assetSchema,
  assetTemplateSchema,
  riskLevelSchema,
  scheduleSchema,
  siteSchema,
  stepTemplateSchema,
  taskTypeSchema,
  teamSchema,
  userSchema,
} from '../schemas/setupRecords';

export const pulledRowsSchema = z.object({
  teams: z.array(teamSchema),
  users: z.array(userSchema),
  sites: z.array(siteSchema),
  risk_levels: z.array(riskLevelSchema),
  task_types: z.array(taskTypeSchema),
  step_templates: z.array(stepTemplateSchema),
  asset_templates: z.array(assetTemplateSchema),
  assets: z.array(assetSchema),
  schedules: z.array(scheduleSchema),
  jobs: z.array(jobSchema),
  step_answers: z.array(stepAnswerSchema),
  asset_checks: z.array(assetCheckSchema),
  photos: z.array(photoSchema),
  signatures: z.array(signatureSchema),
  remedial_actions: z.array(remedialActionSchema),
  certificates: z.array(certificateSchema),
  push_messages: z.array(pushMessageSchema),
});
export type PulledRows = z.infer<typeof pulledRowsSchema>;
export type PullTable = keyof PulledRows;

export const pullResponseSchema = z.object({
  rows: pulledRowsSchema,
  removedJobIds: z.array(z.string()),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Lets the client detect that its own clock is wrong. */
  serverTime: z.string(),
  /** True on the first page after a backup was restored. The client may hold lost records. */
  isDatabaseRestored: z.boolean().optional(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** The response of `GET /jobs/:id`: the job with its rows and actions. Setup tables are empty. */
export const jobResponseSchema = z.object({ rows: pulledRowsSchema });

/** The response of `GET /jobs/unpublished`: approved jobs, including those outside the pull scope. */
export const unpublishedJobsResponseSchema = z.object({ jobs: z.array(jobSchema) });
