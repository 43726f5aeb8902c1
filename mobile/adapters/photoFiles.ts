import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, downloadFile, moveFile } from './files';
import { resizePhoto } from './resizePhoto';
import type { PhotoFilesAdapter } from './types/serviceAdapters';

function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function hasJpegEndMarker(bytes: Uint8Array): boolean {
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}

export const photoFiles: PhotoFilesAdapter = {
  async importPhoto(capturedUri, path) {
    const resizedFile = new File(await resizePhoto(capturedUri));
    // On Android the library ignores a failed write, so full storage yields a truncated file.
    if (!hasJpegEndMarker(await resizedFile.bytes())) {
      resizedFile.delete();
      throw new Error(`Resized photo is truncated: path=${path}`);
    }
    moveFile(resizedFile, resolveFile(path));
  },
  downloadPhoto: async (source, path) => downloadFile(source, resolveFile(path)),
  async findUri(path) {
    const file = resolveFile(path);
    return file.exists ? file.uri : null;
  },
  async createUploadBody(photoId, path) {
    const { uri, name } = resolveFile(path);
    const body = new FormData();
    body.append('photoId', photoId);
    // React Native reads a `{ uri, name, type }` part from disk. The DOM types do not declare it.
    body.append('file', { uri, name, type: 'image/jpeg' } as unknown as Blob);
    return body;
  },
  async listPaths(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },
  deleteFile: async (path) => deleteIfPresent(resolveFile(path)),
};
