import { evaluateAnswer, getStepAnswerId, normaliseText, requiresAction } from '@fieldvouch/domain';
import type { Job, StepAnswer, StepAnswerRow } from '@fieldvouch/domain';
import { and, eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord, getRecord, selectRecords } from '@/database/records';
import { photos } from '@/database/schema';
import type { ServiceContext } from '../context';
import { recordChanges } from '../sync/recordChanges';
import type { RecordOptions } from '../sync/recordChanges';
import { requireEditableJob } from './jobAccess';

export interface StepReference {
  jobId: string;
  stepId: string;
}

/** The fields that the Step Runner edits. `value` has the wire format. */
export interface AnswerFields {
  value: string;
  note: string;
  riskLevelId: string | null;
}

export function getAnswerFields(answer: StepAnswer | null): AnswerFields {
  return {
    value: answer?.value ?? '',
    note: answer?.note ?? '',
    riskLevelId: answer?.riskLevelId ?? null,
  };
}

/** Returns true when saving `edits` would change `answer`. */
export function hasAnswerChanges(answer: StepAnswer | null, edits: Partial<AnswerFields>): boolean {
  const stored = getAnswerFields(answer);
  const edited = { ...stored, ...edits };
  return (
    normaliseText(edited.value) !== stored.value ||
    normaliseText(edited.note) !== stored.note ||
    edited.riskLevelId !== stored.riskLevelId
  );
}

/** Returns an answer row with no content, stamped with the current time and coordinates. */
export function createEmptyAnswerRow(
  { clock, location }: ServiceContext,
  job: Job,
  stepId: string,
): StepAnswerRow {
  return {
    id: getStepAnswerId(job.id, stepId),
    jobId: job.id,
    jobVersion: job.version,
    stepId,
    value: '',
    riskLevelId: null,
    note: null,
    noActionNote: null,
    answeredAt: clock.now().toISOString(),
    ...location.getRecentCoordinates(),
  };
}

/** A "no action" note covers one finding, so a new failing value or triggering risk voids it. */
function getRetainedNoActionNote(
  database: SqliteDatabase,
  answer: StepAnswer,
  { value, riskLevelId }: AnswerFields,
): string | null {
  const result = evaluateAnswer(getRecord(database, 'step_templates', answer.stepId), value);
  const riskLevel = findRecord(database, 'risk_levels', riskLevelId);
  const isNewFinding =
    (value !== answer.value && result === 'fail') ||
    (riskLevelId !== answer.riskLevelId && riskLevel?.triggersAction === true);
  return requiresAction(result, riskLevel) && !isNewFinding ? answer.noActionNote : null;
}

/** Applies `edits` to the stored answer. Writes nothing when they change nothing. */
export function saveStepAnswer(
  context: ServiceContext,
  { jobId, stepId }: StepReference,
  edits: Partial<AnswerFields>,
  options?: RecordOptions,
): void {
  const { database, userId } = context;
  const emptyRow = createEmptyAnswerRow(context, requireEditableJob(database, jobId), stepId);
  const answer = findRecord(database, 'step_answers', emptyRow.id);
  if (!hasAnswerChanges(answer, edits)) return;

  const fields = { ...getAnswerFields(answer), ...edits };
  // A note or risk added later does not change when and where the user recorded the value.
  const originalStamp = answer?.authorId === userId &&
    answer.value === fields.value && {
      answeredAt: answer.answeredAt,
      lat: answer.lat,
      lng: answer.lng,
    };
  const noActionNote = answer && getRetainedNoActionNote(database, answer, fields);
  const row = { ...emptyRow, ...fields, ...originalStamp, noActionNote };
  recordChanges(context, [{ table: 'step_answers', op: 'upsert', row }], options);
}

/**
 * Removes the value, risk and notes, and keeps the photos. The row is deleted when it is the user's
 * own draft and has no photo; otherwise it is emptied.
 */
export function clearStepAnswer(context: ServiceContext, { jobId, stepId }: StepReference): void {
  const { database, userId } = context;
  const job = requireEditableJob(database, jobId);
  const row = createEmptyAnswerRow(context, job, stepId);
  const answer = findRecord(database, 'step_answers', row.id);
  if (!answer) return;

  const isStepPhoto = and(eq(photos.jobId, jobId), eq(photos.stepAnswerId, answer.id));
  const isDeletable =
    answer.authorId === userId &&
    job.firstSignedAt === null &&
    selectRecords(database, 'photos', isStepPhoto).length === 0;
  recordChanges(context, [{ table: 'step_answers', op: isDeletable ? 'delete' : 'upsert', row }]);
}
