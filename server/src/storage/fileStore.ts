import { createReadStream } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import writeFileAtomic from 'write-file-atomic';

/** A `key` is a relative path that the server builds from ids, never from user text. */
export interface FileStore {
  /** Resolves once the whole file is stored. A partial file is never visible under `key`. */
  writeFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  streamFile(key: string): Readable;
  /** Does nothing when the file is absent. */
  deleteFile(key: string): Promise<void>;
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  const resolvePath = (key: string): string => path.join(rootDirectory, key);
  return {
    async writeFile(key, content) {
      await mkdir(path.dirname(resolvePath(key)), { recursive: true, mode: 0o700 });
      await writeFileAtomic(resolvePath(key), content, { mode: 0o600 });
    },
    readFile: (key) => readFile(resolvePath(key)),
    streamFile: (key) => createReadStream(resolvePath(key)),
    deleteFile: (key) => rm(resolvePath(key), { force: true }),
  };
}
