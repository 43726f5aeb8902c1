import { DrizzleQueryError } from 'drizzle-orm';
import { z } from 'zod';
import { loadEnvironmentFile } from './config';
import { getConnectionAdvice } from './database/connectionErrors';

function formatError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  if (error instanceof DrizzleQueryError) return formatError(error.cause);
  return getConnectionAdvice(error) ?? (error instanceof Error ? error.message : String(error));
}

/** Runs a command-line entry point. A failure prints its cause and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    loadEnvironmentFile();
    await command();
  } catch (error) {
    console.error(formatError(error));
    process.exit(1);
  }
}
