import type { RemedialAction } from '@fieldvouch/domain';
import type { CapturedPhoto } from '../photos/photoFiles';
import type { LocalChange } from '../sync/recordChanges';

export function createActionPhotoChanges(
  action: Pick<RemedialAction, 'id' | 'jobId'>,
  photos: CapturedPhoto[],
  { isClosingEvidence }: { isClosingEvidence: boolean },
): LocalChange[] {
  return photos.map((photo) => ({
    table: 'photos',
    op: 'upsert',
    row: { ...photo, jobId: action.jobId, actionId: action.id, isClosingEvidence },
  }));
}
