import { sql } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import migrations from './migrations/statements.json';

/** Applies each pending migration in its own transaction. `user_version` counts those applied. */
export function migrateDatabase(database: SqliteDatabase): void {
  const appliedCount = database.values<[number]>(sql`pragma user_version`)[0]?.[0] ?? 0;
  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    database.transaction((transaction) => {
      for (const statement of statements) transaction.run(sql.raw(statement));
      transaction.run(sql.raw(`pragma user_version = ${index + 1}`));
    });
  }
}
