import { z } from 'zod';
import {
  actionStatusSchema,
  assetResultSchema,
  jobStatusSchema,
  pushMessageKindSchema,
  signatureKindSchema,
} from './enums';

export const jobSchema = z.object({
  id: z.string(),
  scheduleId: z.string().nullable(),
  siteId: z.string(),
  taskTypeId: z.string(),
  /** Pinned by Start. Before Start it is the version that was newest at generation. */
  taskTypeVersion: z.number(),
  assigneeUserId: z.string().nullable(),
  assigneeTeamId: z.string().nullable(),
  due: z.string(),
  status: jobStatusSchema,
  /** Starts at 1 and increases only on a status transition. */
  version: z.number(),
  startedAt: z.string().nullable(),
  startLat: z.number().nullable(),
  startLng: z.number().nullable(),
  /** Device time of the first accepted sign-off. Decides whether the job was on time. */
  firstSignedAt: z.string().nullable(),
  /** Server time of the latest Submit. */
  submittedAt: z.string().nullable(),
  submittedBy: z.string().nullable(),
  /** True when the latest sign-off has no coordinates. */
  noLocation: z.boolean(),
  score: z.number().nullable(),
  returnReason: z.string().nullable(),
  approvedAt: z.string().nullable(),
  approvedBy: z.string().nullable(),
  updatedAt: z.string(),
});
export type Job = z.infer<typeof jobSchema>;

const jobRowFields = {
  id: z.string(),
  jobId: z.string(),
  jobVersion: z.number(),
  authorId: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
};

export const stepAnswerSchema = z.object({
  ...jobRowFields,
  stepId: z.string(),
  value: z.string(),
  riskLevelId: z.string().nullable(),
  note: z.string().nullable(),
  noActionNote: z.string().nullable(),
  answeredAt: z.string(),
});
export type StepAnswer = z.infer<typeof stepAnswerSchema>;

export const assetCheckSchema = z.object({
  ...jobRowFields,
  assetId: z.string(),
  result: assetResultSchema,
  noActionNote: z.string().nullable(),
  checkedAt: z.string(),
});
export type AssetCheck = z.infer<typeof assetCheckSchema>;

export const photoSchema = z.object({
  ...jobRowFields,
  /** Null on a photo of an action. */
  jobVersion: z.number().nullable(),
  stepAnswerId: z.string().nullable(),
  assetCheckId: z.string().nullable(),
  actionId: z.string().nullable(),
  isClosingEvidence: z.boolean(),
  takenAt: z.string(),
  /** Null until the server has the file. */
  remotePath: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export const signatureSchema = z.object({
  ...jobRowFields,
  kind: signatureKindSchema,
  signerName: z.string(),
  svgPath: z.string(),
  signedAt: z.string(),
});
export type Signature = z.infer<typeof signatureSchema>;

export const remedialActionSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  stepAnswerId: z.string().nullable(),
  stepKey: z.string().nullable(),
  assetId: z.string().nullable(),
  description: z.string(),
  riskLevelId: z.string().nullable(),
  ownerUserId: z.string(),
  due: z.string(),
  status: actionStatusSchema,
  closedAt: z.string().nullable(),
  closedBy: z.string().nullable(),
  evidenceNote: z.string().nullable(),
  authorId: z.string(),
  createdAt: z.string(),
  // Copied from the job at creation, so that the action can be shown without the job.
  siteId: z.string(),
  taskTypeId: z.string(),
  taskTypeName: z.string(),
  stepPrompt: z.string().nullable(),
});
export type RemedialAction = z.infer<typeof remedialActionSchema>;

export const certificateSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  number: z.string(),
  pdfPath: z.string(),
  publishedAt: z.string(),
});
export type Certificate = z.infer<typeof certificateSchema>;

export const pushPayloadSchema = z.object({
  jobId: z.string(),
  siteName: z.string(),
  taskTypeName: z.string(),
  /** `job_assigned`: the number of jobs that the message covers; `jobId` is the earliest. */
  jobCount: z.number().optional(),
  /** `job_returned` only. */
  returnReason: z.string().optional(),
  /** `action_assigned` only. */
  actionId: z.string().optional(),
  /** `action_assigned` only. */
  description: z.string().optional(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export const pushMessageSchema = z.object({
  id: z.string(),
  kind: pushMessageKindSchema,
  payload: pushPayloadSchema,
  createdAt: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
