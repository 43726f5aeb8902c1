import { z } from 'zod';

export const roleSchema = z.enum(['engineer', 'supervisor', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const answerKindSchema = z.enum(['passfail', 'number', 'text', 'photo']);
export type AnswerKind = z.infer<typeof answerKindSchema>;

export const scheduleRuleSchema = z.enum(['none', 'daily', 'weekly', 'monthly', 'every_n']);
export type ScheduleRule = z.infer<typeof scheduleRuleSchema>;

export const jobStatusSchema = z.enum([
  'scheduled',
  'in_progress',
  'submitted',
  'returned',
  'approved',
  'published',
]);
export type JobStatus = z.infer<typeof jobStatusSchema>;

export const assetResultSchema = z.enum(['checked', 'missing', 'defective']);
export type AssetResult = z.infer<typeof assetResultSchema>;

export const signatureKindSchema = z.enum(['engineer', 'approver']);
export type SignatureKind = z.infer<typeof signatureKindSchema>;

export const actionStatusSchema = z.enum(['open', 'closed']);
export type ActionStatus = z.infer<typeof actionStatusSchema>;

export const pushMessageKindSchema = z.enum([
  'job_assigned',
  'job_returned',
  'job_overdue',
  'action_assigned',
]);
export type PushMessageKind = z.infer<typeof pushMessageKindSchema>;
