import { formatQuantity } from '../../../format/counts';
import type { ParsedInput, ValueType } from './valueType';

const INTEGER_BIT_COUNTS: Record<string, number> = { int2: 16, int4: 32, int8: 64 };
const DECIMAL = /^[+-]?(?:(\d*)\.?(\d*))(?:e([+-]?\d+))?$/i;
const SPECIAL_DECIMAL = /^(?:nan|[+-]?inf(?:inity)?)$/i;
/** atttypmod counts the 4-byte header of a variable-length value. */
export const TYPE_MODIFIER_OFFSET = 4;

/** Maps the Arabic and Persian keypads and typographic minus signs to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .trim()
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/^[\u2212\u2013]/, '-');
}

export function parseInteger({ scalarTypeName }: ValueType, text: string): ParsedInput {
  const value = normalizeDigits(text);
  if (value.includes(',')) return { error: 'Enter a whole number without a comma.' };
  if (!/^[+-]?\d+$/.test(value)) return { error: 'Enter a whole number.' };

  const limit = BigInt(1) << BigInt((INTEGER_BIT_COUNTS[scalarTypeName ?? ''] ?? 64) - 1);
  const integer = BigInt(value);
  return integer >= -limit && integer < limit
    ? { value }
    : { error: `Enter a number from ${-limit} to ${limit - BigInt(1)}.` };
}

/** The precision and scale of `numeric(p, s)`. The scale is a signed 11-bit field. */
function decodeNumericModifier(typeModifier: number): { precision: number; scale: number } {
  const bits = typeModifier - TYPE_MODIFIER_OFFSET;
  return { precision: bits >> 16, scale: ((bits & 0x7ff) ^ 0x400) - 0x400 };
}

/** PostgreSQL would round excess decimals without notice. `pointIndex` is the number of `digits` before the point. */
function findPrecisionError(typeModifier: number, digits: string, pointIndex: number): string | null {
  const firstDigitIndex = digits.search(/[1-9]/);
  if (typeModifier < 0 || firstDigitIndex === -1) return null;
  const { precision, scale } = decodeNumericModifier(typeModifier);

  if (digits.replace(/0+$/, '').length - pointIndex > scale) {
    if (scale < 0) return `Enter a multiple of 1${'0'.repeat(-scale)}.`;
    return scale === 0 ? 'Enter a whole number.' : `Use at most ${formatQuantity(scale, 'decimal place')}.`;
  }
  if (pointIndex - firstDigitIndex <= precision - scale) return null;
  return precision > scale
    ? `Use at most ${formatQuantity(precision - scale, 'digit')} before the decimal point.`
    : `Enter a number below ${10 ** (precision - scale)}.`;
}

export function parseDecimal({ typeModifier }: ValueType, text: string): ParsedInput {
  const typedValue = normalizeDigits(text);
  if (SPECIAL_DECIMAL.test(typedValue)) return { value: typedValue };
  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(typedValue)) {
    const [wholeNumber, fraction] = [typedValue.replace(',', ''), typedValue.replace(',', '.')];
    return { error: `The comma could mean two things. Enter ${wholeNumber} or ${fraction}.` };
  }

  const value = /^[+-]?\d*,\d+$/.test(typedValue) ? typedValue.replace(',', '.') : typedValue;
  if (value.includes(',')) return { error: 'Leave out the comma and use a point for decimals, as in 1234.5.' };
  const [, integerDigits = '', decimalDigits = '', exponent = '0'] = DECIMAL.exec(value) ?? [];
  if (integerDigits + decimalDigits === '') return { error: 'Enter a number, such as 12.5.' };

  const pointIndex = integerDigits.length + Number(exponent);
  const error = findPrecisionError(typeModifier, integerDigits + decimalDigits, pointIndex);
  return error ? { error } : { value };
}

/** The money type skips every comma, so it would store 12,5 as 125 and 1.234,56 as 1.23. */
export function parseMoney(text: string): ParsedInput {
  const amount = /[\d.,]+/.exec(text)?.[0] ?? '';
  if (!/^(?:\d{1,3}(?:,\d{3})+|\d*)(?:\.\d*)?$/.test(amount))
    return { error: 'Use a point for decimals, not a comma.' };
  return /\.\d{2}0*[1-9]/.test(amount) ? { error: 'Use at most 2 decimal places.' } : { value: text };
}
