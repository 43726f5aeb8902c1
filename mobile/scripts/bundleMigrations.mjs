// Copies drizzle-kit's SQL files into one JSON module, which Metro, Jest and Node can all import.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'database/migrations' });
const statements = migrations.map((migration) => migration.sql);
writeFileSync('database/migrations/statements.json', `${JSON.stringify(statements, null, 2)}\n`);
