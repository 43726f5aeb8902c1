import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { Directory } from 'expo-file-system';
import { ApiError } from '@/services/api/apiError';
import type { ApiErrorKind } from '@/services/api/apiError';
import type { DownloadSource } from './types/serviceAdapters';

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Unlike `File.move`, creates the parent directories and overwrites `destination`. */
export function moveFile(source: File, destination: File): void {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  deleteIfPresent(destination);
  source.move(destination);
}

/** The library reports an HTTP error status only in its error message. */
function classifyDownloadError(message: string): ApiErrorKind {
  const status = /response has status:? (\d+)/.exec(message)?.[1];
  if (status === undefined) return 'unreachable';
  if (status === '401') return 'unauthenticated';
  return Number(status) >= 500 ? 'server_error' : 'rejected';
}

/** Downloads to a temporary file first, because Android leaves a partial file on failure. */
export async function downloadFile(
  { url, headers }: DownloadSource,
  destination: File,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.download`);
  try {
    await File.downloadFileAsync(url, temporaryFile, { headers });
  } catch (error) {
    deleteIfPresent(temporaryFile);
    const cause = String(error);
    throw new ApiError(classifyDownloadError(cause), `Download failed: url=${url}, cause=${cause}`);
  }
  moveFile(temporaryFile, destination);
}
