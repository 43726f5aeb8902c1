import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { loadEnvironmentFile, readConfig } from '@fieldvouch/server/config';
import type { Config } from '@fieldvouch/server/config';

export const API_PORT = 3000;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;

/** Returns the server's configuration with a default for every variable that is not set. */
export function readDevelopmentConfig(): Config {
  loadEnvironmentFile();
  return readConfig({
    DATABASE_URL: `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/fieldvouch_dev`,
    // A phone connects over the LAN.
    HOST: '0.0.0.0',
    PORT: String(API_PORT),
    PUBLIC_URL: `http://localhost:${API_PORT}`,
    FILE_STORAGE_DIRECTORY: fileURLToPath(new URL('../../../.data/files', import.meta.url)),
    ...process.env,
  });
}
