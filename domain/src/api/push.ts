import { z } from 'zod';
import { MAX_PUSH_ITEM_COUNT } from '../limits';
import { coordinateFields, idSchema, instantSchema } from '../schemas/fields';
import {
  assetCheckRowSchema,
  jobRowDeleteSchema,
  jobRowSchema,
  photoDeleteSchema,
  photoRowSchema,
  remedialActionRowSchema,
  signatureRowSchema,
  stepAnswerRowSchema,
} from '../schemas/jobRows';
import {
  assetRowSchema,
  deleteRowSchema,
  riskLevelRowSchema,
  scheduleRowSchema,
  siteRowSchema,
  taskTypeRowSchema,
  teamRowSchema,
  userRowSchema,
} from '../schemas/setupRows';

const itemFields = { id: idSchema, recordedAt: instantSchema, ...coordinateFields };
const upsertFields = { ...itemFields, op: z.literal('upsert') };
const deleteFields = { ...itemFields, op: z.literal('delete') };

/** Setup tables on which a `delete` sets `archivedAt`. */
const archivableTableSchema = z.enum(['teams', 'sites', 'risk_levels', 'task_types', 'assets']);
export type ArchivableTable = z.infer<typeof archivableTableSchema>;

export const pushItemSchema = z.discriminatedUnion('op', [
  z.discriminatedUnion('table', [
    z.object({ ...upsertFields, table: z.literal('teams'), row: teamRowSchema }),
    z.object({ ...upsertFields, table: z.literal('users'), row: userRowSchema }),
    z.object({ ...upsertFields, table: z.literal('sites'), row: siteRowSchema }),
    z.object({ ...upsertFields, table: z.literal('risk_levels'), row: riskLevelRowSchema }),
    z.object({ ...upsertFields, table: z.literal('task_types'), row: taskTypeRowSchema }),
    z.object({ ...upsertFields, table: z.literal('assets'), row: assetRowSchema }),
    z.object({ ...upsertFields, table: z.literal('schedules'), row: scheduleRowSchema }),
    z.object({ ...upsertFields, table: z.literal('jobs'), row: jobRowSchema }),
    z.object({ ...upsertFields, table: z.literal('step_answers'), row: stepAnswerRowSchema }),
    z.object({ ...upsertFields, table: z.literal('asset_checks'), row: assetCheckRowSchema }),
    z.object({ ...upsertFields, table: z.literal('photos'), row: photoRowSchema }),
    z.object({ ...upsertFields, table: z.literal('signatures'), row: signatureRowSchema }),
    z.object({
      ...upsertFields,
      table: z.literal('remedial_actions'),
      row: remedialActionRowSchema,
    }),
  ]),
  z.discriminatedUnion('table', [
    z.object({ ...deleteFields, table: archivableTableSchema, row: deleteRowSchema }),
    z.object({ ...deleteFields, table: z.literal('schedules'), row: deleteRowSchema }),
    z.object({ ...deleteFields, table: z.literal('jobs'), row: deleteRowSchema }),
    z.object({ ...deleteFields, table: z.literal('step_answers'), row: jobRowDeleteSchema }),
    z.object({ ...deleteFields, table: z.literal('asset_checks'), row: jobRowDeleteSchema }),
    z.object({ ...deleteFields, table: z.literal('photos'), row: photoDeleteSchema }),
  ]),
]);
export type PushItem = z.infer<typeof pushItemSchema>;
export type PushItemInput = z.input<typeof pushItemSchema>;
export type UpsertItem = Extract<PushItem, { op: 'upsert' }>;
export type DeleteItem = Extract<PushItem, { op: 'delete' }>;
export type PushTable = PushItem['table'];

/** Items stay unparsed here: each is validated separately, so that none blocks another. */
export const pushRequestSchema = z.object({
  items: z.array(z.unknown()).max(MAX_PUSH_ITEM_COUNT),
});

export const conflictSchema = z.object({
  id: z.string(),
  code: z.enum(['version_conflict', 'forbidden', 'invalid']),
  /** A `RejectionReason`. Typed as a string so that a newer server can add reasons. */
  reason: z.string(),
  message: z.string(),
});
export type Conflict = z.infer<typeof conflictSchema>;
export type ConflictCode = Conflict['code'];

export const pushResponseSchema = z.object({
  acceptedIds: z.array(z.string()),
  conflicts: z.array(conflictSchema),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** Returns the id of the job that `item` belongs to, or null for a setup or schedule item. */
export function getItemJobId(item: PushItem): string | null {
  if (item.table === 'jobs') return item.row.id;
  return 'jobId' in item.row ? item.row.jobId : null;
}

/** Accepted items are committed with either status code. */
export function getPushStatusCode({ conflicts }: PushResponse): 200 | 409 {
  return conflicts.some((conflict) => conflict.code === 'version_conflict') ? 409 : 200;
}
