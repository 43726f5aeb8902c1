import type { JobStatus, PushItem, SignatureKind } from '@fieldvouch/domain';

const SIGNED_STATUSES: Record<SignatureKind, JobStatus> = {
  engineer: 'submitted',
  approver: 'approved',
};

function getStatus({ row }: PushItem): string | undefined {
  return 'status' in row ? row.status : undefined;
}

function isEmptyAnswer({ table, op, row }: PushItem): boolean {
  return table === 'step_answers' && op === 'upsert' && !row.value && !row.note && !row.riskLevelId;
}

/** Returns true when `laterItem` edits or deletes the same row, so that `item` is outdated. */
export function isEditedAgainBy(item: PushItem, laterItem: PushItem): boolean {
  if (laterItem.row.id !== item.row.id) return false;
  // Each transition or task type version builds on the previous one rather than replacing it.
  if ('version' in item.row) return false;
  // Taking a photo creates an empty answer to hold it, which is no edit of the earlier answer.
  if (item.op === 'upsert' && !isEmptyAnswer(item) && isEmptyAnswer(laterItem)) return false;
  return getStatus(laterItem) === getStatus(item);
}

/** Returns true when `laterItem` repeats the transition that `item` made or signed. */
export function isTransitionRepeatedBy(item: PushItem, laterItem: PushItem): boolean {
  const status = getStatus(laterItem);
  if (laterItem.table !== 'jobs' || status === undefined) return false;
  return item.table === 'signatures'
    ? item.row.jobId === laterItem.row.id && SIGNED_STATUSES[item.row.kind] === status
    : item.row.id === laterItem.row.id && getStatus(item) === status;
}

/**
 * Returns true when the server could reject `item`, accept `laterItem`, and then accept a repeat of
 * `item` over it. For example, saving an answer makes the user its author, who may delete it.
 */
export function canOverwriteOnRepeat(item: PushItem, laterItem: PushItem): boolean {
  if (!isEditedAgainBy(item, laterItem)) return false;
  // Two saves of an answer or a check at one `jobVersion` are accepted or rejected together.
  return !('jobVersion' in item.row && item.op === laterItem.op);
}
