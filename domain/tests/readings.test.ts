import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { isDecimal, parseReading } from '../src';

it.each([
  ['19.5', '19.5'],
  ['19,5', '19.5'],
  [' 19 , 5 ', '19.5'],
  ['19.', '19'],
  ['.5', '0.5'],
  ['007', '7'],
  ['+4', '4'],
  ['−21', '-21'],
  ['- 21', '-21'],
  ['-0', '0'],
  ['0,125', '0.125'],
  ['５８', '58'],
  ['\u00a058\u00a0', '58'],
])('parses "%s" as %s', (text, expectedValue) => {
  expect(parseReading(text)).toEqual({ kind: 'number', value: expectedValue });
});

it.each(['', '  ', '-'])('parses "%s" as empty rather than 0', (text) => {
  expect(parseReading(text)).toEqual({ kind: 'empty' });
});

it.each(['1,2.3', '1.2.3', '1 000', '1e3', '0x10', 'NaN', '--5', '5-', '.', '1234567890123456'])(
  'refuses "%s"',
  (text) => {
    expect(parseReading(text).kind).toBe('invalid');
  },
);

it('names both meanings of a comma before three digits', () => {
  expect(parseReading('1,250').message).toContain('1250 or 1.250');
});

it('outputs only the wire format', () => {
  const typedText = fc.string({ unit: fc.constantFrom(...'0123456789.,-+ ') });

  fc.assert(
    fc.property(typedText, (text) => {
      const reading = parseReading(text);
      return reading.kind !== 'number' || isDecimal(reading.value);
    }),
    { seed: 20270310, numRuns: 2000 },
  );
});
