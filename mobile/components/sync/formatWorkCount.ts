import { formatCount } from '@fieldvouch/domain';
import type { WorkGroup } from '@/services/sync/unsyncedWork';

/** Returns "3 changes and 1 photo", without a part whose count is 0. */
export function formatWorkCount(groups: WorkGroup[]): string {
  const changeCount = groups.flatMap((group) => group.entries).length;
  const photoCount = groups.flatMap((group) => group.uploads).length;
  return [
    ...(changeCount > 0 ? [formatCount(changeCount, 'change')] : []),
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
  ].join(' and ');
}
