import { canCloseAction } from '../rules/actions';
import type { Photo } from '../schemas/jobRecords';
import type { PhotoDelete, PhotoRow } from '../schemas/jobRows';
import { acceptUpsert } from './acceptance';
import { requireOpenAction } from './actionItems';
import { requireJobInProgress, requireRecord } from './checks';
import { requireOwnDraft } from './jobRowItems';
import { ItemRejection } from './rejections';
import { createWrite } from './state';
import type { Acceptance, PushContext } from './state';

function requireParentInJob(parent: { jobId: string } | undefined, row: PhotoRow): void {
  if (parent?.jobId !== row.jobId) {
    throw new ItemRejection(
      'unknown_reference',
      `Photo parent is not in the job: photoId=${row.id}, jobId=${row.jobId}`,
    );
  }
}

function requireJobPhotoAllowed(context: PushContext, row: PhotoRow): void {
  const { store } = context;
  requireJobInProgress(context, row);
  if (row.stepAnswerId !== null) requireParentInJob(store.step_answers.get(row.stepAnswerId), row);
  if (row.assetCheckId !== null) requireParentInJob(store.asset_checks.get(row.assetCheckId), row);
}

function requireActionPhotoAllowed(context: PushContext, row: PhotoRow, actionId: string): void {
  const { actor } = context;
  const action = requireRecord(context, 'remedial_actions', actionId);
  if (action.authorId !== actor.id && !canCloseAction(actor, action)) {
    throw new ItemRejection(
      'not_owner',
      `User is neither author nor owner of the action: actionId=${action.id}, userId=${actor.id}`,
    );
  }
  requireParentInJob(action, row);
}

export function evaluatePhoto(context: PushContext, row: PhotoRow): Acceptance {
  if (row.actionId === null) requireJobPhotoAllowed(context, row);
  else requireActionPhotoAllowed(context, row, row.actionId);
  if (context.store.photos.has(row.id)) {
    throw new ItemRejection('immutable_record', `Photo is immutable: id=${row.id}`);
  }
  return acceptUpsert(context, 'photos', {
    ...row,
    jobVersion: row.actionId === null ? row.jobVersion : null,
    remotePath: null,
    authorId: context.actor.id,
  });
}

function requireActionPhotoDeletable(context: PushContext, photo: Photo, actionId: string): void {
  if (photo.authorId !== context.actor.id) {
    throw new ItemRejection(
      'not_owner',
      `User is not the author: id=${photo.id}, userId=${context.actor.id}`,
    );
  }
  requireOpenAction(requireRecord(context, 'remedial_actions', actionId));
}

export function evaluatePhotoDelete(context: PushContext, row: PhotoDelete): Acceptance {
  const photo = context.store.photos.get(row.id);
  if (photo?.actionId && photo.jobId === row.jobId) {
    requireActionPhotoDeletable(context, photo, photo.actionId);
  } else {
    const job = requireJobInProgress(context, row);
    if (!photo) return { action: 'deleted', writes: [] };
    requireOwnDraft(context, job, photo);
  }
  return { action: 'deleted', writes: [createWrite(context.store, 'photos', row.id, null)] };
}
