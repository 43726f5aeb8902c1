export type ParsedReading =
  | { kind: 'empty' }
  /** `value` is the wire format: an optional minus, digits, and an optional point and digits. */
  | { kind: 'number'; value: string }
  /** `message` is shown to the user. */
  | { kind: 'invalid'; message: string };

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
const TYPED_READING_PATTERN = /^([-+]?)\s*(\d*)\s*(?:[.,]\s*(\d*))?$/;
const THOUSANDS_GROUP_PATTERN = /^[-+]?\s*[1-9]\d{0,2},\d{3}$/;
/** A double represents any decimal of up to 15 significant digits exactly enough to compare. */
const MAX_DIGIT_COUNT = 15;

export function isDecimal(value: string): boolean {
  return DECIMAL_PATTERN.test(value);
}

/** Parses typed text, accepting a decimal comma, a typographic minus and stray spaces. */
export function parseReading(text: string): ParsedReading {
  const normalisedText = text.normalize('NFKC').replace(/[−–—]/g, '-').trim();
  if (normalisedText === '' || normalisedText === '-') return { kind: 'empty' };

  if (THOUSANDS_GROUP_PATTERN.test(normalisedText)) {
    const asThousands = normalisedText.replace(',', '');
    const asDecimal = normalisedText.replace(',', '.');
    return {
      kind: 'invalid',
      message: `This could mean ${asThousands} or ${asDecimal}. Type ${asThousands}, or ${normalisedText}0 for the decimal.`,
    };
  }

  const [, sign = '', integer = '', fraction = ''] =
    TYPED_READING_PATTERN.exec(normalisedText) ?? [];
  if (integer === '' && fraction === '') {
    return {
      kind: 'invalid',
      message: 'Enter digits with at most one decimal point or comma, like 19.5',
    };
  }

  const significantInteger = integer.replace(/^0+/, '') || '0';
  if (significantInteger.length + fraction.length > MAX_DIGIT_COUNT) {
    return { kind: 'invalid', message: `Use ${MAX_DIGIT_COUNT} digits or fewer` };
  }

  const magnitude = fraction === '' ? significantInteger : `${significantInteger}.${fraction}`;
  const isNegative = sign === '-' && Number(magnitude) !== 0;
  return { kind: 'number', value: isNegative ? `-${magnitude}` : magnitude };
}
