import {
  answerKindSchema,
  assetRowSchema,
  changePasswordRequestSchema,
  latitudeSchema,
  limitOrderCheck,
  longitudeSchema,
  siteRowSchema,
  stepRowSchema,
  taskTypeRowSchema,
} from '@fieldvouch/domain';
import { z } from 'zod';
import { typedDegreesSchema, typedNumberSchema } from './typedNumbers';

// Each schema extends the one that the server applies with what only a form needs.

export const siteFormSchema = siteRowSchema
  .extend({
    lat: typedDegreesSchema.pipe(latitudeSchema.unwrap()),
    lng: typedDegreesSchema.pipe(longitudeSchema.unwrap()),
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, {
    path: ['lat'],
    error: 'Enter the latitude too, or clear the longitude',
  })
  .refine(({ lat, lng }) => lng !== null || lat === null, {
    path: ['lng'],
    error: 'Enter the longitude too, or clear the latitude',
  });

export const assetFormSchema = assetRowSchema.extend({
  taskTypeId: z.string().min(1, 'Choose a task type'),
  templateId: z.string().transform((templateId) => templateId || null),
});

/** A step without the `id` and `order` that each saved version gives it. */
export const stepDraftSchema = z.object(stepRowSchema.shape).omit({ id: true, order: true });
export type StepDraft = z.infer<typeof stepDraftSchema>;

export const assetTemplateDraftSchema = taskTypeRowSchema.shape.assetTemplates.element;
export type AssetTemplateDraft = z.infer<typeof assetTemplateDraftSchema>;

export const taskTypeFormSchema = taskTypeRowSchema.pick({
  id: true,
  name: true,
  certificateTitle: true,
});

export interface TaskTypeDraft extends z.infer<typeof taskTypeFormSchema> {
  steps: StepDraft[];
  assetTemplates: AssetTemplateDraft[];
}

const POSITION_MESSAGE = 'Enter a whole number, 1 or more';
const positionSchema = typedNumberSchema.pipe(z.int(POSITION_MESSAGE).min(1, POSITION_MESSAGE));
/** Text left in a field that the chosen answer kind hides. */
const hiddenFieldSchema = z.string().transform(() => null);

export const stepFormSchema = z.discriminatedUnion('answerKind', [
  stepDraftSchema
    .extend({
      answerKind: answerKindSchema.extract(['number']),
      position: positionSchema,
      min: typedNumberSchema,
      max: typedNumberSchema,
    })
    .check(limitOrderCheck),
  stepDraftSchema.extend({
    answerKind: answerKindSchema.exclude(['number']),
    position: positionSchema,
    min: hiddenFieldSchema,
    max: hiddenFieldSchema,
    unit: hiddenFieldSchema,
  }),
]);

export const changePasswordFormSchema = changePasswordRequestSchema
  .extend({ repeatedPassword: z.string() })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ['repeatedPassword'],
    error: 'This is not the same as the new password',
  });
