import * as indexedDb from 'idb-keyval';
import type { PhotoFilesAdapter } from '@/adapters/types/serviceAdapters';
import { downloadBlob } from './download';

/** Keeps each file in IndexedDB under its path. */
export const photoFiles: PhotoFilesAdapter = {
  importPhoto: async (capturedUri, path) =>
    indexedDb.set(path, await downloadBlob({ url: capturedUri, headers: {} })),
  downloadPhoto: async (source, path) => indexedDb.set(path, await downloadBlob(source)),
  async findUri(path) {
    const blob = await indexedDb.get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async createUploadBody(photoId, path) {
    const blob = await indexedDb.get<Blob>(path);
    if (!blob) throw new Error(`Photo file not found: path=${path}`);
    const body = new FormData();
    body.append('photoId', photoId);
    body.append('file', blob);
    return body;
  },
  async listPaths(directoryPath) {
    const paths = await indexedDb.keys<string>();
    return paths.filter((path) => path.startsWith(`${directoryPath}/`));
  },
  deleteFile: (path) => indexedDb.del(path),
};
