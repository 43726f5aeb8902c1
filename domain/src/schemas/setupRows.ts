import { z } from 'zod';
import {
  MAX_ASSET_TEMPLATE_COUNT,
  MAX_INTERVAL_DAYS,
  MAX_STEP_COUNT,
  MAX_USER_TEAM_COUNT,
} from '../limits';
import { answerKindSchema, roleSchema, scheduleRuleSchema } from './enums';
import {
  allowNull,
  coordinateFields,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalShortTextSchema,
  optionalTextSchema,
  requiredTextSchema,
  shortTextSchema,
  versionSchema,
} from './fields';

// A row is what a client pushes. Parsing drops every field that is not listed.

export const deleteRowSchema = z.object({ id: idSchema });

export const teamRowSchema = z.object({ id: idSchema, name: nameSchema });
export type TeamRow = z.infer<typeof teamRowSchema>;

export const userRowSchema = z.object({
  id: idSchema,
  displayName: nameSchema,
  role: roleSchema,
  teamIds: z
    .array(idSchema)
    .max(MAX_USER_TEAM_COUNT, `Choose ${MAX_USER_TEAM_COUNT} teams or fewer`)
    .transform((teamIds) => [...new Set(teamIds)]),
  active: z.boolean(),
});
export type UserRow = z.infer<typeof userRowSchema>;

export const siteRowSchema = z.object({
  id: idSchema,
  name: nameSchema,
  customerName: nameSchema,
  address: optionalTextSchema,
  ...coordinateFields,
});
export type SiteRow = z.infer<typeof siteRowSchema>;

export const riskLevelRowSchema = z.object({
  id: idSchema,
  label: nameSchema,
  score: z.int('Choose a score').min(1).max(5),
  triggersAction: z.boolean(),
});
export type RiskLevelRow = z.infer<typeof riskLevelRowSchema>;

export const limitOrderCheck = z.refine<{ min: number | null; max: number | null }>(
  ({ min, max }) => min === null || max === null || min <= max,
  { path: ['min'], error: 'The minimum is above the maximum' },
);

export const stepRowSchema = z
  .object({
    id: idSchema,
    stepKey: nameSchema,
    order: z.int32().min(0),
    prompt: requiredTextSchema,
    answerKind: answerKindSchema,
    required: z.boolean(),
    min: allowNull(z.number()),
    max: allowNull(z.number()),
    unit: optionalShortTextSchema,
    allowRisk: z.boolean(),
  })
  .check(limitOrderCheck);
export type StepRow = z.infer<typeof stepRowSchema>;

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const taskTypeRowSchema = z.object({
  id: idSchema,
  name: nameSchema,
  certificateTitle: nameSchema,
  version: versionSchema,
  steps: z
    .array(stepRowSchema)
    .max(MAX_STEP_COUNT, `Use ${MAX_STEP_COUNT} steps or fewer`)
    .refine((steps) => hasUniqueValues(steps.map((step) => step.id)), 'Duplicate id')
    .refine((steps) => hasUniqueValues(steps.map((step) => step.stepKey)), 'Duplicate stepKey'),
  assetTemplates: z
    .array(z.object({ id: idSchema, name: nameSchema }))
    .max(MAX_ASSET_TEMPLATE_COUNT, `Use ${MAX_ASSET_TEMPLATE_COUNT} asset templates or fewer`)
    .refine((templates) => hasUniqueValues(templates.map(({ id }) => id)), 'Duplicate id'),
});
export type TaskTypeRow = z.infer<typeof taskTypeRowSchema>;

export const assetRowSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  taskTypeId: idSchema,
  templateId: allowNull(idSchema),
  name: nameSchema,
  tag: shortTextSchema,
});
export type AssetRow = z.infer<typeof assetRowSchema>;

export interface Assignment {
  assigneeUserId: string | null;
  assigneeTeamId: string | null;
}

export const assignmentFields = {
  assigneeUserId: allowNull(idSchema),
  assigneeTeamId: allowNull(idSchema),
};

export const singleAssigneeCheck = z.refine<Assignment>(
  ({ assigneeUserId, assigneeTeamId }) => (assigneeUserId === null) !== (assigneeTeamId === null),
  { path: ['assigneeUserId'], error: 'Choose one engineer or one team' },
);

export const scheduleRowSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    taskTypeId: idSchema,
    ...assignmentFields,
    start: instantSchema,
    rule: scheduleRuleSchema,
    n: allowNull(
      z
        .int('Enter a whole number of days')
        .min(1, 'Enter 1 day or more')
        .max(MAX_INTERVAL_DAYS, `Enter ${MAX_INTERVAL_DAYS} days or fewer`),
    ),
    until: allowNull(dateSchema),
  })
  .check(singleAssigneeCheck)
  .refine(({ rule, n }) => rule !== 'every_n' || n !== null, {
    path: ['n'],
    error: 'Enter the number of days between visits',
  });
export type ScheduleRow = z.infer<typeof scheduleRowSchema>;
