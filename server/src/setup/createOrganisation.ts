import { randomUUID } from 'node:crypto';
import { emailSchema, nameSchema, newPasswordSchema } from '@fieldvouch/domain';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { organisations } from '../database/schema';
import { createUser } from './createUser';

/** Outputs the canonical IANA name, whatever the letter case of the input. */
const timeZoneSchema = z
  .string()
  .trim()
  // Intl accepts abbreviations, and reads "BST" as Asia/Dhaka.
  .regex(
    /\/|^UTC$/i,
    'Expected an Area/City name like Europe/London, not an abbreviation or offset',
  )
  .transform((timeZone, context) => {
    try {
      return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    } catch {
      context.addIssue(`Unknown IANA time zone "${timeZone}", expected a name like Europe/London`);
      return z.NEVER;
    }
  });

export const newOrganisationSchema = z.object({
  name: nameSchema,
  certificatePrefix: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z\d]{1,20}$/, 'Expected 1 to 20 letters or digits'),
  timeZone: timeZoneSchema,
  adminEmail: emailSchema,
  adminName: nameSchema,
  adminPassword: newPasswordSchema,
});
export type NewOrganisation = z.infer<typeof newOrganisationSchema>;

/** Creates an empty organisation and its first administrator. */
export function createOrganisation(
  database: Database,
  { adminEmail, adminName, adminPassword, ...organisation }: NewOrganisation,
  now: Date,
): Promise<{ orgId: string; adminId: string }> {
  return database.transaction(async (transaction) => {
    const orgId = randomUUID();
    await transaction.insert(organisations).values({ id: orgId, ...organisation });
    const adminId = await createUser(
      transaction,
      {
        email: adminEmail,
        displayName: adminName,
        password: adminPassword,
        role: 'admin',
        teamIds: [],
      },
      { orgId, createdBy: null, now },
    );
    return { orgId, adminId };
  });
}
