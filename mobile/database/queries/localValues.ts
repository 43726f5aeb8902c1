import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { localValues } from '../schema';

/** Returns null when `key` is absent or its value does not match `schema`. */
export function findLocalValue<Value>(
  database: SqliteDatabase,
  key: string,
  schema: z.ZodType<Value>,
): Value | null {
  const row = database.select().from(localValues).where(eq(localValues.key, key)).get();
  return schema.safeParse(row?.value).data ?? null;
}

export function saveLocalValue(
  database: SqliteDatabase,
  row: typeof localValues.$inferInsert,
): void {
  database
    .insert(localValues)
    .values(row)
    .onConflictDoUpdate({ target: localValues.key, set: row })
    .run();
}

export function deleteLocalValue(database: SqliteDatabase, key: string): void {
  database.delete(localValues).where(eq(localValues.key, key)).run();
}
