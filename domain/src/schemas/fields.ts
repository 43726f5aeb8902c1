import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits';

// Forms validate with these schemas too, so the messages are written for users.

/** Removes NUL and replaces unpaired surrogates, which PostgreSQL cannot store, then trims. */
export function normaliseText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\ud800-\udfff]/gu, '\ufffd')
    .trim();
}

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normaliseText).max(maxLength, `Use ${maxLength} characters or fewer`);
}

/** Accepts an absent or null value and outputs null for both. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const idSchema = z.uuid().toLowerCase();
export const versionSchema = z.int32().min(1);
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1, 'Fill this in');
export const textSchema = createTextSchema(MAX_TEXT_LENGTH);
export const requiredTextSchema = textSchema.min(1, 'Fill this in');
export const optionalShortTextSchema = allowNull(shortTextSchema).transform((text) => text || null);
export const optionalTextSchema = allowNull(textSchema).transform((text) => text || null);

const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const UNSUPPORTED_YEAR_MESSAGE = 'Choose a year from 1900 to 2999';

/** Calendar date as `YYYY-MM-DD`. */
export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN, UNSUPPORTED_YEAR_MESSAGE);

/** ISO 8601 instant. The output has the `toISOString` format, so instants sort as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(SUPPORTED_YEAR_PATTERN, UNSUPPORTED_YEAR_MESSAGE)
  .transform((instant) => new Date(instant).toISOString());

export const latitudeSchema = allowNull(
  z.number().min(-90, 'Latitude is from -90 to 90').max(90, 'Latitude is from -90 to 90'),
);
export const longitudeSchema = allowNull(
  z.number().min(-180, 'Longitude is from -180 to 180').max(180, 'Longitude is from -180 to 180'),
);
export const coordinateFields = { lat: latitudeSchema, lng: longitudeSchema };

export interface Coordinates {
  lat: number | null;
  lng: number | null;
}
