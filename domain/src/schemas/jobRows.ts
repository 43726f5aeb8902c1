import { z } from 'zod';
import { MAX_SIGNATURE_PATH_LENGTH, MAX_STEP_COUNT } from '../limits';
import { actionStatusSchema, assetResultSchema, signatureKindSchema } from './enums';
import {
  allowNull,
  coordinateFields,
  dateSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  optionalShortTextSchema,
  optionalTextSchema,
  requiredTextSchema,
  textSchema,
  versionSchema,
} from './fields';
import { assignmentFields, singleAssigneeCheck } from './setupRows';

const transitionFields = { id: idSchema, version: versionSchema };

/** Start or reopen. Only Start carries the nullable fields. */
const startRowSchema = z.object({
  ...transitionFields,
  status: z.literal('in_progress'),
  taskTypeVersion: allowNull(versionSchema),
  startedAt: allowNull(instantSchema),
  startLat: latitudeSchema,
  startLng: longitudeSchema,
});
export type StartRow = z.infer<typeof startRowSchema>;

/** A phone can hold the answers to two task type versions until one set is rejected. */
const MAX_SIGNED_ANSWER_COUNT = 2 * MAX_STEP_COUNT;

/** The size is checked first, because a million invalid entries would each allocate an issue. */
const signedAnswersSchema = z
  .custom<Record<string, string>>(
    (answers) =>
      typeof answers === 'object' && Object.keys(answers ?? {}).length <= MAX_SIGNED_ANSWER_COUNT,
    `Expected an object with at most ${MAX_SIGNED_ANSWER_COUNT} answers`,
  )
  .pipe(z.record(idSchema, textSchema));

const submitRowSchema = z.object({
  ...transitionFields,
  status: z.literal('submitted'),
  /** Maps each `stepId` to the value that the signer saw. */
  answers: allowNull(signedAnswersSchema),
});
export type SubmitRow = z.infer<typeof submitRowSchema>;

const returnRowSchema = z.object({
  ...transitionFields,
  status: z.literal('returned'),
  returnReason: requiredTextSchema,
});

const approveRowSchema = z.object({ ...transitionFields, status: z.literal('approved') });

const jobEditRowSchema = z
  .object({
    id: idSchema,
    status: z.undefined().optional(),
    due: instantSchema,
    ...assignmentFields,
  })
  .check(singleAssigneeCheck);
export type JobEditRow = z.infer<typeof jobEditRowSchema>;

/** A transition has a `status`; an edit has none. */
export const jobRowSchema = z.discriminatedUnion('status', [
  startRowSchema,
  submitRowSchema,
  returnRowSchema,
  approveRowSchema,
  jobEditRowSchema,
]);
export type JobRow = z.infer<typeof jobRowSchema>;
export type JobTransitionRow = Exclude<JobRow, JobEditRow>;

const jobRowFields = { id: idSchema, jobId: idSchema, jobVersion: versionSchema };

export const jobRowDeleteSchema = z.object(jobRowFields);
export type JobRowDelete = z.infer<typeof jobRowDeleteSchema>;

export const stepAnswerRowSchema = z.object({
  ...jobRowFields,
  stepId: idSchema,
  value: textSchema,
  riskLevelId: allowNull(idSchema),
  note: optionalTextSchema,
  noActionNote: optionalTextSchema,
  answeredAt: instantSchema,
  ...coordinateFields,
});
export type StepAnswerRow = z.infer<typeof stepAnswerRowSchema>;

export const assetCheckRowSchema = z.object({
  ...jobRowFields,
  assetId: idSchema,
  result: assetResultSchema,
  noActionNote: optionalTextSchema,
  checkedAt: instantSchema,
  ...coordinateFields,
});
export type AssetCheckRow = z.infer<typeof assetCheckRowSchema>;

/** `jobVersion` is null on a photo of an action. */
export const photoDeleteSchema = z.object({
  ...jobRowFields,
  jobVersion: allowNull(versionSchema),
});
export type PhotoDelete = z.infer<typeof photoDeleteSchema>;

export const photoRowSchema = z
  .object({
    ...photoDeleteSchema.shape,
    stepAnswerId: allowNull(idSchema),
    assetCheckId: allowNull(idSchema),
    actionId: allowNull(idSchema),
    isClosingEvidence: z.boolean().nullish().transform(Boolean),
    takenAt: instantSchema,
    ...coordinateFields,
  })
  .refine(
    (row) => [row.stepAnswerId, row.assetCheckId, row.actionId].filter(Boolean).length === 1,
    'Expected exactly one of stepAnswerId, assetCheckId and actionId',
  )
  .refine((row) => row.actionId !== null || row.jobVersion !== null, {
    path: ['jobVersion'],
    error: 'Required unless actionId is set',
  });
export type PhotoRow = z.infer<typeof photoRowSchema>;

const SVG_PATH_DATA_PATTERN = /^[Mm]\s*[-+.\d][-+.,\d\seEMmLlHhVvCcSsQqTtAaZz]+$/;

export const signatureRowSchema = z.object({
  ...jobRowFields,
  kind: signatureKindSchema,
  signerName: nameSchema,
  svgPath: z
    .string()
    .trim()
    .max(MAX_SIGNATURE_PATH_LENGTH, 'This signature is too detailed. Clear it and sign again')
    .regex(SVG_PATH_DATA_PATTERN, 'Expected SVG path data'),
  signedAt: instantSchema,
  ...coordinateFields,
});
export type SignatureRow = z.infer<typeof signatureRowSchema>;

export const remedialActionRowSchema = z
  .object({
    id: idSchema,
    jobId: idSchema,
    stepAnswerId: allowNull(idSchema),
    stepKey: optionalShortTextSchema,
    assetId: allowNull(idSchema),
    description: requiredTextSchema,
    riskLevelId: allowNull(idSchema),
    ownerUserId: idSchema,
    due: dateSchema,
    status: actionStatusSchema,
    closedAt: allowNull(instantSchema),
    evidenceNote: optionalTextSchema,
  })
  .refine((row) => row.status === 'open' || row.evidenceNote !== null, {
    path: ['evidenceNote'],
    error: 'Say what was done',
  });
export type RemedialActionRow = z.infer<typeof remedialActionRowSchema>;
