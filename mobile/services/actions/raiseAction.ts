import { hasRole, isAssignee } from '@fieldvouch/domain';
import type { Job, SessionUser } from '@fieldvouch/domain';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { getJobAccess, requireEditableJob } from '../jobs/jobAccess';
import { recordChanges } from '../sync/recordChanges';
import type { LocalChange } from '../sync/recordChanges';
import type { PromptValues } from './actionForms';
import { createActionPhotoChanges } from './actionPhotos';
import { findAction } from './actionQueries';
import { findActionSubject } from './actionSubjects';
import type { ActionSubject, ActionTarget } from './actionSubjects';

type NewAction = Omit<PromptValues, 'decision' | 'noActionNote'> & { id: string };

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

/** Works in any job status. Does nothing when the action `id` exists already. */
export function raiseAction(
  context: ServiceContext,
  target: ActionTarget,
  { photos, ...fields }: NewAction,
): void {
  if (findAction(context.database, fields.id)) return;

  // If a teammate has cleared the answer or check meanwhile, the action is saved as a hazard.
  const subject =
    findActionSubject(context.database, target) ??
    findActionSubject(context.database, { jobId: target.jobId });
  if (!subject) {
    throw new UserFacingError(
      'This was not saved, because the job is no longer on this phone. Tell your supervisor what you found.',
    );
  }
  const row = {
    ...fields,
    jobId: subject.job.id,
    status: 'open' as const,
    stepAnswerId: subject.kind === 'step' ? subject.answer.id : null,
    stepKey: subject.kind === 'step' ? subject.step.stepKey : null,
    assetId: subject.kind === 'asset' ? subject.asset.id : null,
  };
  const isJobEditable =
    subject.job.status === 'in_progress' &&
    getJobAccess(context.database, row.jobId) === 'assignee';
  const decisionChanges = isJobEditable
    ? createDecisionChanges(subject, { noActionNote: null, riskLevelId: row.riskLevelId })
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
