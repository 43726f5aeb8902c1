import { isValidAnswerValue } from '../rules/answers';
import type { Job } from '../schemas/jobRecords';
import type { AssetCheckRow, JobRowDelete, SignatureRow, StepAnswerRow } from '../schemas/jobRows';
import { acceptUpsert } from './acceptance';
import {
  requireJobInProgress,
  requireJobState,
  requireRecord,
  requireReference,
  requireRole,
} from './checks';
import { ItemRejection } from './rejections';
import { createWrite } from './state';
import type { Acceptance, PushContext } from './state';

export function evaluateStepAnswer(context: PushContext, row: StepAnswerRow): Acceptance {
  const job = requireJobInProgress(context, row);
  const step = context.store.step_templates.get(row.stepId);
  if (step?.taskTypeId !== job.taskTypeId || step.taskTypeVersion !== job.taskTypeVersion) {
    throw new ItemRejection(
      'job_steps_mismatch',
      `Step is not in the job's task type version: stepId=${row.stepId}, taskTypeVersion=${job.taskTypeVersion}`,
    );
  }
  requireReference(context, 'risk_levels', row.riskLevelId);
  if (!isValidAnswerValue(step, row.value)) {
    throw new ItemRejection(
      'invalid_value',
      `Invalid answer value: answerKind=${step.answerKind}, value="${row.value}"`,
    );
  }
  return acceptUpsert(context, 'step_answers', { ...row, authorId: context.actor.id });
}

export function evaluateAssetCheck(context: PushContext, row: AssetCheckRow): Acceptance {
  const job = requireJobInProgress(context, row);
  if (context.store.assets.get(row.assetId)?.siteId !== job.siteId) {
    throw new ItemRejection(
      'unknown_reference',
      `Asset is not at the job's site: assetId=${row.assetId}, siteId=${job.siteId}`,
    );
  }
  return acceptUpsert(context, 'asset_checks', { ...row, authorId: context.actor.id });
}

export function evaluateSignature(context: PushContext, row: SignatureRow): Acceptance {
  if (row.kind === 'engineer') {
    requireJobInProgress(context, row);
  } else {
    requireRole(context, 'supervisor');
    requireJobState(requireRecord(context, 'jobs', row.jobId), 'submitted', row.jobVersion);
  }
  if (context.store.signatures.has(row.id)) {
    throw new ItemRejection('immutable_record', `Signature is immutable: id=${row.id}`);
  }
  return acceptUpsert(context, 'signatures', { ...row, authorId: context.actor.id });
}

/** Checks that `record` is the actor's, belongs to `job` and has not been submitted. */
export function requireOwnDraft(
  { actor }: PushContext,
  job: Job,
  record: { id: string; jobId: string; jobVersion: number | null; authorId: string },
): void {
  if (record.jobId !== job.id || record.authorId !== actor.id) {
    throw new ItemRejection(
      'not_owner',
      `User is not the author: id=${record.id}, userId=${actor.id}`,
    );
  }
  if (record.jobVersion !== job.version) {
    throw new ItemRejection(
      'immutable_record',
      `Submitted record cannot be deleted: id=${record.id}, jobVersion=${record.jobVersion}`,
    );
  }
}

/** Deletes an answer or an asset check together with its photos. */
export function evaluateJobRowDelete(
  context: PushContext,
  table: 'step_answers' | 'asset_checks',
  row: JobRowDelete,
): Acceptance {
  const { store } = context;
  const job = requireJobInProgress(context, row);
  const record = store[table].get(row.id);
  if (!record) return { action: 'deleted', writes: [] };

  const photos = [...store.photos.values()].filter(
    (photo) => photo.stepAnswerId === row.id || photo.assetCheckId === row.id,
  );
  for (const deletedRecord of [record, ...photos]) requireOwnDraft(context, job, deletedRecord);
  return {
    action: 'deleted',
    writes: [
      createWrite(store, table, row.id, null),
      ...photos.map((photo) => createWrite(store, 'photos', photo.id, null)),
    ],
  };
}
