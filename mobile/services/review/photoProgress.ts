import { formatCount } from '@fieldvouch/domain';
import type { Photo } from '@fieldvouch/domain';

/**
 * Returns "4 of 20 photos received" for the photos of a job's steps and assets, or null when the
 * server has every file.
 */
export function describePhotoProgress(photos: Photo[]): string | null {
  const jobPhotos = photos.filter((photo) => photo.actionId === null);
  const receivedCount = jobPhotos.filter((photo) => photo.remotePath !== null).length;
  if (receivedCount === jobPhotos.length) return null;
  return `${receivedCount} of ${formatCount(jobPhotos.length, 'photo')} received`;
}
