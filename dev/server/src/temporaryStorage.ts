import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from './databases';

export interface TemporaryStorage {
  /** The environment variables that point a server at this storage. */
  variables: { DATABASE_URL: string; FILE_STORAGE_DIRECTORY: string };
  deleteStorage(): Promise<void>;
}

/** Creates an empty database and an empty file storage directory. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'fieldvouch-'));
  return {
    variables: { DATABASE_URL: databaseUrl, FILE_STORAGE_DIRECTORY: storageDirectory },
    async deleteStorage() {
      await dropDatabase();
      await rm(storageDirectory, { recursive: true });
    },
  };
}
