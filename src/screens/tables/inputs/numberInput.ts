import { formatQuantity } from '../../../format/counts';
import type { ParsedInput, ValueType } from './valueType';

const INTEGER_BIT_COUNTS: Record<string, number> = { int2: 16, int4: 32, int8: 64 };
const DECIMAL = /^[+-]?(?:(\d*)\.?(\d*))(e[+-]?\d+)?$/i;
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

/** PostgreSQL would round excess decimals without notice. */
function findPrecisionError(typeModifier: number, integerDigits: string, decimalDigits: string): string | null {
  const precision = (typeModifier - TYPE_MODIFIER_OFFSET) >> 16;
  const scale = (typeModifier - TYPE_MODIFIER_OFFSET) & 0xffff;
  // Covers a column without a modifier, and the negative or oversized scales that the database checks alone.
  if (typeModifier < 0 || scale > precision) return null;

  if (decimalDigits.replace(/0+$/, '').length > scale) return `Use at most ${formatQuantity(scale, 'decimal place')}.`;
  if (integerDigits.replace(/^0+/, '').length > precision - scale) {
    return `Use at most ${formatQuantity(precision - scale, 'digit')} before the decimal point.`;
  }
  return null;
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
  const [, integerDigits = '', decimalDigits = '', exponent] = DECIMAL.exec(value) ?? [];
  if (integerDigits + decimalDigits === '') return { error: 'Enter a number, such as 12.5.' };

  const error = exponent ? null : findPrecisionError(typeModifier, integerDigits, decimalDigits);
  return error ? { error } : { value };
}
