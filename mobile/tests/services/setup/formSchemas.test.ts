import { createSiteRow } from '@fieldvouch/fakes';
import { describe, expect, it } from 'vitest';
import {
  changePasswordFormSchema,
  siteFormSchema,
  stepFormSchema,
} from '@/services/setup/formSchemas';
import { formatTypedNumber, typedNumberSchema } from '@/services/setup/typedNumbers';

function parseStep(overrides) {
  return stepFormSchema.safeParse({
    stepKey: 'freezer',
    prompt: 'Freezer temperature',
    answerKind: 'number',
    min: '',
    max: '',
    unit: '',
    required: true,
    allowRisk: true,
    position: '1',
    ...overrides,
  });
}

function parseSite(lat, lng) {
  return siteFormSchema.safeParse({ ...createSiteRow(), lat, lng });
}

function getFirstError({ error }) {
  const [{ path, message }] = error.issues;
  return { [path[0]]: message };
}

describe('stepFormSchema', () => {
  it.each([
    ['19,5', 19.5],
    [' −21 ', -21],
    ['0', 0],
    ['', null],
  ])('parses the limit "%s" as %s', (text, expectedLimit) => {
    expect(parseStep({ max: text }).data.max).toBe(expectedLimit);
  });

  it('names both meanings of an ambiguous comma', () => {
    expect(getFirstError(parseStep({ max: '1,500' })).max).toContain('1500 or 1.500');
  });

  it('rejects a minimum above the maximum', () => {
    expect(getFirstError(parseStep({ min: '10', max: '9' }))).toEqual({
      min: 'The minimum is above the maximum',
    });
  });

  it('accepts equal limits', () => {
    expect(parseStep({ min: '5', max: '5,0' }).data).toMatchObject({ min: 5, max: 5 });
  });

  it('drops the limits and unit of a step that is not a number', () => {
    const { data } = parseStep({ answerKind: 'text', min: 'abc', max: '1', unit: '°C' });

    expect(data).toMatchObject({ min: null, max: null, unit: null });
  });

  it.each(['', '0', '1.5'])('rejects the position "%s"', (position) => {
    expect(getFirstError(parseStep({ position }))).toEqual({
      position: 'Enter a whole number, 1 or more',
    });
  });
});

describe('siteFormSchema', () => {
  it.each([
    ['-2,587', -2.587],
    [' −2.5879° ', -2.5879],
    ['-2.5879123456789012', -2.5879123456],
  ])('parses the longitude "%s" as %s', (text, expectedLongitude) => {
    expect(parseSite('51', text).data.lng).toBe(expectedLongitude);
  });

  it('parses empty coordinates as null rather than zero', () => {
    expect(parseSite('', ' ').data).toMatchObject({ lat: null, lng: null });
  });

  it('asks for a minus instead of a compass letter', () => {
    expect(getFirstError(parseSite('51', '2.5879° W')).lng).toContain('minus for south or west');
  });

  it.each(['51.4545, -2.5879', '51.4545,2.5879', '51.4545° −2.5879°'])(
    'asks to split the pasted pair "%s"',
    (text) => {
      expect(getFirstError(parseSite(text, '')).lat).toContain('two numbers');
    },
  );

  it('rejects a latitude above 90', () => {
    expect(getFirstError(parseSite('90.1', '0'))).toEqual({ lat: 'Latitude is from -90 to 90' });
  });

  it('rejects a latitude without a longitude', () => {
    expect(getFirstError(parseSite('51', ''))).toEqual({
      lng: 'Enter the longitude too, or clear the latitude',
    });
  });
});

describe('formatTypedNumber', () => {
  it.each([null, 0, -21.5, 0.0000001])('gives text that parses back to %s', (value) => {
    expect(typedNumberSchema.parse(formatTypedNumber(value))).toBe(value);
  });
});

describe('changePasswordFormSchema', () => {
  it('rejects a repetition that differs from the new password', () => {
    const result = changePasswordFormSchema.safeParse({
      currentPassword: 'old-password',
      newPassword: 'new-password',
      repeatedPassword: 'new-passwrod',
    });

    expect(getFirstError(result)).toEqual({
      repeatedPassword: 'This is not the same as the new password',
    });
  });
});
