import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const ENVIRONMENT_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('Required: a postgres:// URL')
    .trim()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().trim().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65535).default(3000),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'Required: the http(s) URL that customers use',
  }),
  FILE_STORAGE_DIRECTORY: z.string('Required: the directory for photos and PDFs').trim().min(1),
});

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl: string;
  fileStorageDirectory: string;
}

/** Adds the variables in the root `.env` file, if it exists. Variables already set take priority. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE_PATH)) process.loadEnvFile(ENVIRONMENT_FILE_PATH);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return databaseEnvironmentSchema.parse(environment).DATABASE_URL;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = environmentSchema.parse(environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    fileStorageDirectory: path.resolve(variables.FILE_STORAGE_DIRECTORY),
  };
}
