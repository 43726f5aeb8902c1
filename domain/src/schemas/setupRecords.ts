import { z } from 'zod';
import { answerKindSchema, roleSchema, scheduleRuleSchema } from './enums';

// A record is a row as the server stores it and a pull returns it.

const archivableFields = { id: z.string(), archivedAt: z.string().nullable() };

export const teamSchema = z.object({ ...archivableFields, name: z.string() });
export type Team = z.infer<typeof teamSchema>;

export const userSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  role: roleSchema,
  teamIds: z.array(z.string()),
  active: z.boolean(),
  /** Null unless the reader is an administrator. */
  email: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const siteSchema = z.object({
  ...archivableFields,
  name: z.string(),
  customerName: z.string(),
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Site = z.infer<typeof siteSchema>;

export const riskLevelSchema = z.object({
  ...archivableFields,
  label: z.string(),
  score: z.number(),
  triggersAction: z.boolean(),
});
export type RiskLevel = z.infer<typeof riskLevelSchema>;

export const taskTypeSchema = z.object({
  ...archivableFields,
  name: z.string(),
  certificateTitle: z.string(),
  /** The newest version. */
  version: z.number(),
});
export type TaskType = z.infer<typeof taskTypeSchema>;

export const stepTemplateSchema = z.object({
  id: z.string(),
  taskTypeId: z.string(),
  taskTypeVersion: z.number(),
  /** Identifies the step across task type versions. */
  stepKey: z.string(),
  order: z.number(),
  prompt: z.string(),
  answerKind: answerKindSchema,
  required: z.boolean(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  unit: z.string().nullable(),
  allowRisk: z.boolean(),
});
export type StepTemplate = z.infer<typeof stepTemplateSchema>;

export const assetTemplateSchema = z.object({
  ...archivableFields,
  taskTypeId: z.string(),
  name: z.string(),
});
export type AssetTemplate = z.infer<typeof assetTemplateSchema>;

export const assetSchema = z.object({
  ...archivableFields,
  siteId: z.string(),
  taskTypeId: z.string(),
  templateId: z.string().nullable(),
  name: z.string(),
  tag: z.string(),
});
export type Asset = z.infer<typeof assetSchema>;

export const scheduleSchema = z.object({
  ...archivableFields,
  siteId: z.string(),
  taskTypeId: z.string(),
  assigneeUserId: z.string().nullable(),
  assigneeTeamId: z.string().nullable(),
  start: z.string(),
  rule: scheduleRuleSchema,
  n: z.number().nullable(),
  until: z.string().nullable(),
  createdBy: z.string(),
});
export type Schedule = z.infer<typeof scheduleSchema>;
