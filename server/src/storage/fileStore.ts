import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

/** A `key` is a relative path that the server builds from ids, never from user text. */
export interface FileStore {
  /** Resolves once the whole file is stored. A partial file is never visible under `key`. */
  writeFile(key: string, content: Buffer | AsyncIterable<Buffer>): Promise<void>;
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
      const temporaryPath = `${resolvePath(key)}.${randomUUID()}.tmp`;
      try {
        await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
        await rename(temporaryPath, resolvePath(key));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    readFile: (key) => readFile(resolvePath(key)),
    streamFile: (key) => createReadStream(resolvePath(key)),
    deleteFile: (key) => rm(resolvePath(key), { force: true }),
  };
}
