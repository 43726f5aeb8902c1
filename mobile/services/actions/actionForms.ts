import { calculateActionDueDate, dateSchema, getLocalDate, textSchema } from '@fieldvouch/domain';
import type { RemedialAction } from '@fieldvouch/domain';
import { z } from 'zod';
import { findRecord } from '@/database/records';
import type { ServiceContext } from '../context';
import { describeSubject } from './actionSubjects';
import type { ActionSubject } from './actionSubjects';
import { capturedPhotoSchema } from './formDrafts';

const PAST_DUE_DATE_MESSAGE = 'Choose today or a later date';

export const promptValuesSchema = z.object({
  decision: z.enum(['action', 'noAction']),
  description: textSchema,
  riskLevelId: z.string().nullable(),
  ownerUserId: z.string(),
  due: dateSchema,
  /** The due date that the risk gave when it was chosen. `due` differs once the user changes it. */
  defaultDue: dateSchema,
  photos: z.array(capturedPhotoSchema),
  noActionNote: textSchema,
});
export type PromptValues = z.infer<typeof promptValuesSchema>;

export const closureValuesSchema = z.object({
  evidenceNote: textSchema,
  photos: z.array(capturedPhotoSchema),
});
export type ClosureValues = z.infer<typeof closureValuesSchema>;

export type AssignmentValues = Pick<RemedialAction, 'ownerUserId' | 'due'>;

function findNoActionNote(subject: ActionSubject): string | null {
  if (subject.kind === 'step') return subject.answer.noActionNote;
  return subject.kind === 'asset' ? subject.check.noActionNote : null;
}

export function getDefaultPromptValues(
  { database, userId, clock }: ServiceContext,
  subject: ActionSubject,
): PromptValues {
  const riskLevelId = subject.kind === 'step' ? subject.answer.riskLevelId : null;
  const riskScore = findRecord(database, 'risk_levels', riskLevelId)?.score ?? null;
  const due = calculateActionDueDate(riskScore, clock.now());
  return {
    decision: 'action',
    description: describeSubject(subject),
    riskLevelId,
    ownerUserId: userId,
    due,
    defaultDue: due,
    photos: [],
    noActionNote: findNoActionNote(subject) ?? '',
  };
}

/** Requires only the fields of the chosen `decision`. */
export function createPromptSchema(
  hasRiskLevels: boolean,
  now: Date,
): z.ZodType<PromptValues, PromptValues> {
  return promptValuesSchema.superRefine((values, refinement) => {
    const addIssue = (field: keyof PromptValues, message: string): void =>
      refinement.addIssue({ code: 'custom', path: [field], message });

    if (values.decision === 'noAction') {
      if (values.noActionNote === '') addIssue('noActionNote', 'Say why no action is needed');
      return;
    }
    if (hasRiskLevels && values.riskLevelId === null) addIssue('riskLevelId', 'Choose a risk');
    if (values.description === '') addIssue('description', 'Say what needs putting right');
    if (values.due < getLocalDate(now)) addIssue('due', PAST_DUE_DATE_MESSAGE);
  });
}

export function createClosureSchema(
  isCameraDenied: boolean,
): z.ZodType<ClosureValues, ClosureValues> {
  return z.object({
    evidenceNote: textSchema.min(1, 'Say what was done'),
    photos: z
      .array(capturedPhotoSchema)
      .min(isCameraDenied ? 0 : 1, 'Add a photo of the finished work'),
  });
}

/** An overdue action may keep `currentDue`, so that a change of owner does not hide the delay. */
export function createAssignmentSchema(
  currentDue: string,
  now: Date,
): z.ZodType<AssignmentValues, AssignmentValues> {
  return z.object({
    ownerUserId: z.string(),
    due: dateSchema.refine(
      (due) => due === currentDue || due >= getLocalDate(now),
      PAST_DUE_DATE_MESSAGE,
    ),
  });
}
