import { hasRole, isAssignee } from '@fieldvouch/domain';
import type { Job, SessionUser } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { jobs } from '@/database/schema';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { getJobAccess, requireEditableJob } from '../jobs/jobAccess';
import { recordChanges } from '../sync/recordChanges';
import type { LocalChange } from '../sync/recordChanges';
import type { PromptValues } from './actionForms';
import { createActionPhotoChanges } from './actionPhotos';
import { findAction } from './actionQueries';
import { findActionSubject, getSubjectTarget } from './actionSubjects';
import type { ActionSubject, ActionTarget } from './actionSubjects';

type NewAction = Omit<PromptValues, 'decision' | 'defaultDue' | 'noActionNote'> & { id: string };

export function canRaiseAction(user: SessionUser, job: Job): boolean {
  return isAssignee(user, job) || hasRole(user, 'supervisor');
}

/**
 * Returns the change that stores `noActionNote` on the subject's answer or check, or no change when
 * it is stored already. A step that allows a risk and has none also takes `riskLevelId`.
 */
function createDecisionChanges(
  subject: ActionSubject,
  { noActionNote, riskLevelId }: { noActionNote: string | null; riskLevelId: string | null },
): LocalChange[] {
  if (subject.kind === 'hazard') return [];
  const fields = { jobVersion: subject.job.version, noActionNote };

  if (subject.kind === 'asset') {
    if (subject.check.noActionNote === noActionNote) return [];
    return [{ table: 'asset_checks', op: 'upsert', row: { ...subject.check, ...fields } }];
  }
  const { step, answer } = subject;
  const row = {
    ...answer,
    ...fields,
    riskLevelId: answer.riskLevelId ?? (step.allowRisk ? riskLevelId : null),
  };
  if (row.noActionNote === answer.noActionNote && row.riskLevelId === answer.riskLevelId) return [];
  return [{ table: 'step_answers', op: 'upsert', row }];
}

/** Returns `subject` as it is stored now, or null when the user can no longer change it. */
function findEditableSubject(
  database: SqliteDatabase,
  subject: ActionSubject,
): ActionSubject | null {
  const storedSubject = findActionSubject(database, getSubjectTarget(subject));
  const isEditable =
    storedSubject?.job.status === 'in_progress' &&
    getJobAccess(database, subject.job.id) === 'assignee';
  return isEditable ? storedSubject : null;
}

/**
 * Saves an action on `subject` whatever has happened to its job, answer or check since it was read.
 * Does nothing when the action `id` exists already.
 */
export function raiseAction(
  context: ServiceContext,
  subject: ActionSubject,
  { photos, ...fields }: NewAction,
): void {
  const { database } = context;
  const { job } = subject;
  if (findAction(database, fields.id)) return;

  // The action needs its job's row, which a pull may have pruned. It is pruned again after the push.
  database
    .insert(jobs)
    .values({ ...job, isRemoved: true })
    .onConflictDoNothing()
    .run();
  const row = {
    ...fields,
    jobId: job.id,
    status: 'open' as const,
    stepAnswerId: subject.kind === 'step' ? subject.answer.id : null,
    stepKey: subject.kind === 'step' ? subject.step.stepKey : null,
    assetId: subject.kind === 'asset' ? subject.asset.id : null,
  };
  const editableSubject = findEditableSubject(database, subject);
  const decisionChanges = editableSubject
    ? createDecisionChanges(editableSubject, { noActionNote: null, riskLevelId: row.riskLevelId })
    : [];
  recordChanges(context, [
    ...decisionChanges,
    { table: 'remedial_actions', op: 'upsert', row },
    ...createActionPhotoChanges(row, photos, { isClosingEvidence: false }),
  ]);
}

export function saveNoActionNote(
  context: ServiceContext,
  target: ActionTarget,
  noActionNote: string,
): void {
  requireEditableJob(context.database, target.jobId);
  const subject = findActionSubject(context.database, target);
  if (!subject) throw new UserFacingError('This result was cleared, so it needs no note.');
  recordChanges(context, createDecisionChanges(subject, { noActionNote, riskLevelId: null }));
}
