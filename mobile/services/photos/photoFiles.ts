import type { Coordinates } from '@fieldvouch/domain';
import type { ServiceContext } from '../context';

/** The camera's temporary file. */
export interface Capture {
  uri: string;
  takenAt: string;
}

/** A file in permanent storage. Spread it into a `photos` row to attach and upload it. */
export interface CapturedPhoto extends Coordinates {
  id: string;
  takenAt: string;
}

export function getPhotoDirectory(userId: string): string {
  return `photos/${userId}`;
}

export function getPhotoPath(userId: string, photoId: string): string {
  return `${getPhotoDirectory(userId)}/${photoId}.jpg`;
}

export function getPhotoIdFromPath(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'));
}

/** Copies the camera's temporary file to permanent storage, and adds the most recent coordinates. */
export async function storeCapturedPhoto(
  { adapters, location, photoPathsInUse, userId }: ServiceContext,
  capture: Capture,
): Promise<CapturedPhoto> {
  const id = adapters.createId();
  const path = getPhotoPath(userId, id);
  photoPathsInUse.add(path);
  await adapters.photoFiles.importPhoto(capture.uri, path);
  return { id, takenAt: capture.takenAt, ...location.getRecentCoordinates() };
}

/** Returns the URI of the local file, downloading it if needed, or null when no copy exists yet. */
export async function resolvePhotoUri(
  { adapters, apiClient, photoPathsInUse, userId }: ServiceContext,
  photoId: string,
  remotePath: string | null,
): Promise<string | null> {
  const path = getPhotoPath(userId, photoId);
  photoPathsInUse.add(path);
  const localUri = await adapters.photoFiles.findUri(path);
  if (localUri !== null || remotePath === null) return localUri;

  await adapters.photoFiles.downloadPhoto(apiClient.getDownloadSource(remotePath), path);
  return adapters.photoFiles.findUri(path);
}
