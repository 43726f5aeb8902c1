import { parseArgs } from 'node:util';
import { runCommand } from '../command';
import { readDatabaseUrl } from '../config';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createOrganisation, newOrganisationSchema } from './createOrganisation';
import type { NewOrganisation } from './createOrganisation';

const OPTIONS = {
  name: { type: 'string' },
  'certificate-prefix': { type: 'string' },
  'time-zone': { type: 'string' },
  'admin-email': { type: 'string' },
  'admin-name': { type: 'string' },
} as const;

function readArguments(): NewOrganisation {
  const { values } = parseArgs({ options: OPTIONS });
  const missingNames = Object.keys(OPTIONS).filter((name) => !(name in values));
  if (missingNames.length > 0) {
    throw new Error(`Missing options: ${missingNames.map((name) => `--${name}`).join(', ')}`);
  }
  if (!process.env.ADMIN_PASSWORD) {
    throw new Error("Set ADMIN_PASSWORD to the first administrator's password.");
  }
  return newOrganisationSchema.parse({
    name: values.name,
    certificatePrefix: values['certificate-prefix'],
    timeZone: values['time-zone'],
    adminEmail: values['admin-email'],
    adminName: values['admin-name'],
    adminPassword: process.env.ADMIN_PASSWORD,
  });
}

await runCommand(async () => {
  const organisation = readArguments();
  const database = connectDatabase(readDatabaseUrl(process.env), console.error);
  try {
    await migrateDatabase(database);
    await createOrganisation(database, organisation, new Date());
    console.log(`Created "${organisation.name}". Sign in as ${organisation.adminEmail}.`);
  } finally {
    await database.$client.end();
  }
});
