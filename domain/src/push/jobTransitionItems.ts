import type { AuditAction } from '../api/audit';
import { getTransitionFields } from '../changes/jobChanges';
import type { JobContents } from '../changes/jobChanges';
import { evaluateSteps, findMissingSteps } from '../rules/answers';
import { isJobOpen, isLegalTransition } from '../rules/transitions';
import type { SignatureKind } from '../schemas/enums';
import type { Job, Photo } from '../schemas/jobRecords';
import type { JobTransitionRow, StartRow, SubmitRow } from '../schemas/jobRows';
import { createVersionRejection, requireAssignee, requireRecord, requireRole } from './checks';
import { ItemRejection } from './rejections';
import { createWrite } from './state';
import type { Acceptance, PushContext, RecordStore, StoredJob } from './state';

function getJobContents(store: RecordStore, job: Job): JobContents {
  const belongsToJob = (row: { jobId: string }): boolean => row.jobId === job.id;
  return {
    steps: [...store.step_templates.values()].filter(
      (step) => step.taskTypeId === job.taskTypeId && step.taskTypeVersion === job.taskTypeVersion,
    ),
    answers: [...store.step_answers.values()].filter(belongsToJob),
    photos: [...store.photos.values()].filter(belongsToJob),
    signatures: [...store.signatures.values()].filter(belongsToJob),
  };
}

/**
 * Returns the photos whose missing files block Approve of the submitted `job`: those taken since
 * the latest Start or reopen.
 */
export function findPhotosBlockingApproval(job: Job, photos: Photo[]): Photo[] {
  return photos.filter(
    (photo) => photo.jobVersion === job.version - 1 && photo.remotePath === null,
  );
}

function requireSignature(job: Job, { signatures }: JobContents, kind: SignatureKind): void {
  if (
    !signatures.some((signature) => signature.kind === kind && signature.jobVersion === job.version)
  ) {
    throw new ItemRejection(
      'missing_signature',
      `Signature is missing: jobId=${job.id}, kind=${kind}, jobVersion=${job.version}`,
    );
  }
}

function requireStartable({ store }: PushContext, job: Job, row: StartRow): void {
  const newestVersion = store.task_types.get(job.taskTypeId)?.version ?? 0;
  if (row.taskTypeVersion !== null && row.taskTypeVersion > newestVersion) {
    throw new ItemRejection(
      'unknown_reference',
      `Unknown taskTypeVersion: taskTypeId=${job.taskTypeId}, newest=${newestVersion}, received=${row.taskTypeVersion}`,
    );
  }
}

function requireSignedAnswers(row: SubmitRow, contents: JobContents): void {
  if (row.answers === null) return;
  const signedValues = new Map(Object.entries(row.answers));
  const storedValues = new Map(contents.answers.map((answer) => [answer.stepId, answer.value]));
  const changedStepId = [...signedValues.keys(), ...storedValues.keys()].find(
    (stepId) => (signedValues.get(stepId) ?? '') !== (storedValues.get(stepId) ?? ''),
  );
  if (changedStepId) {
    throw new ItemRejection(
      'answers_changed',
      `Stored answer differs from the signed answer: jobId=${row.id}, stepId=${changedStepId}`,
    );
  }
}

function requireSubmittable(job: Job, row: SubmitRow, contents: JobContents): void {
  requireSignedAnswers(row, contents);
  const missingSteps = findMissingSteps(
    evaluateSteps(contents.steps, contents.answers, contents.photos),
  );
  const [firstMissingStep] = missingSteps;
  if (firstMissingStep) {
    throw new ItemRejection(
      'missing_steps',
      `Required steps are unanswered: jobId=${job.id}, count=${missingSteps.length}, first="${firstMissingStep.prompt}"`,
    );
  }
  requireSignature(job, contents, 'engineer');
}

function requireApprovable(job: Job, contents: JobContents): void {
  requireSignature(job, contents, 'approver');
  const pendingPhotoCount = findPhotosBlockingApproval(job, contents.photos).length;
  if (pendingPhotoCount > 0) {
    throw new ItemRejection(
      'photos_pending',
      `Photo files are not uploaded: jobId=${job.id}, count=${pendingPhotoCount}`,
    );
  }
}

function requireLegalTransition(job: StoredJob, row: JobTransitionRow): void {
  const expectedVersion = job.version + 1;
  if (row.version !== expectedVersion)
    throw createVersionRejection(job, expectedVersion, row.version);
  if (!isLegalTransition(job.status, row.status)) {
    throw new ItemRejection(
      isJobOpen(job) ? 'illegal_transition' : 'job_submitted',
      `Illegal transition: jobId=${job.id}, from=${job.status}, to=${row.status}`,
    );
  }
}

/** Accepts a Start or reopen that a teammate has already made. */
function acceptRepeatedStart(job: Job, row: StartRow): Acceptance {
  if (row.taskTypeVersion !== null && row.taskTypeVersion !== job.taskTypeVersion) {
    throw new ItemRejection(
      'job_steps_mismatch',
      `Pinned taskTypeVersion mismatch: jobId=${job.id}, expected=${job.taskTypeVersion}, received=${row.taskTypeVersion}`,
    );
  }
  return { action: 'joined', writes: [] };
}

function getAuditAction(job: Job, row: JobTransitionRow): AuditAction {
  if (row.status !== 'in_progress') return row.status;
  return job.status === 'returned' ? 'reopened' : 'started';
}

export function evaluateJobTransition(context: PushContext, row: JobTransitionRow): Acceptance {
  const { store, actor, now } = context;
  const job = requireRecord(context, 'jobs', row.id);
  if (row.status === 'approved' || row.status === 'returned') requireRole(context, 'supervisor');
  else requireAssignee(context, job);

  if (row.status === 'in_progress' && job.status === 'in_progress' && job.version === row.version) {
    return acceptRepeatedStart(job, row);
  }
  requireLegalTransition(job, row);

  const contents = getJobContents(store, job);
  if (row.status === 'in_progress') requireStartable(context, job, row);
  if (row.status === 'submitted') requireSubmittable(job, row, contents);
  if (row.status === 'approved') requireApprovable(job, contents);

  const fields = getTransitionFields(job, row, contents, { userId: actor.id, at: now });
  // Only a scheduled job can be deleted, so clearing deletionCause makes Start restore it.
  const updatedJob = { ...job, ...fields, deletionCause: null };
  return {
    action: getAuditAction(job, row),
    writes: [createWrite(store, 'jobs', job.id, updatedJob)],
  };
}
