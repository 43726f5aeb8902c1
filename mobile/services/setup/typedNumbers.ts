import { parseReading } from '@fieldvouch/domain';
import { z } from 'zod';

const MINUS_PATTERN = /^\s*[-−–—]/;
const OPTIONAL_PLUS_PATTERN = /^\s*\+?/;
const COORDINATE_PAIR_PATTERN = /\.\d+°?[,;\s]+[-−+]?\d+\./;

export function toggleSign(text: string): string {
  return MINUS_PATTERN.test(text)
    ? text.replace(MINUS_PATTERN, '')
    : text.replace(OPTIONAL_PLUS_PATTERN, '-');
}

/** Parses a number as a user types it. Empty text outputs null. */
export const typedNumberSchema = z.string().transform((text, context) => {
  const reading = parseReading(text);
  if (reading.kind === 'invalid') {
    context.addIssue(reading.message);
    return z.NEVER;
  }
  return reading.kind === 'empty' ? null : Number(reading.value);
});

/**
 * In degrees a comma is never a thousands separator. Map apps copy more decimal places than
 * `parseReading` accepts, so only the first ten are kept.
 */
export const typedDegreesSchema = z
  .string()
  .regex(/^[^NSEW]*$/i, 'Leave out the letters, and use a minus for south or west, like -2.5879')
  .refine(
    (text) => !COORDINATE_PAIR_PATTERN.test(text),
    'These are two numbers. Put the first in Latitude and the second in Longitude',
  )
  .overwrite((text) => text.replace(/°\s*$/, '').replace(/[.,](\d{1,10})\d*/, '.$1'))
  .pipe(typedNumberSchema);

/** Returns text that `typedNumberSchema` parses back to `value`, so never in exponent notation. */
export function formatTypedNumber(value: number | null): string {
  if (value === null) return '';
  const text = String(value);
  return text.includes('e-') ? value.toFixed(14).replace(/0+$/, '') : text;
}
