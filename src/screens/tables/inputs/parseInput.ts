import { formatCount, formatQuantity } from '../../../format/counts';
import { findJsonError } from '../../../format/json';
import { parseArrayLiteral, serializeArrayLiteral, type ArrayElement } from '../../../sql/rows/arrayLiteral';
import { parseDateTime, parseInterval } from './dateTimeText';
import { parseDecimal, parseInteger, parseMoney, TYPE_MODIFIER_OFFSET } from './numberInput';
import { getChoices, getElementType, type ParsedInput, type ValueType } from './valueType';

function parseText({ typeModifier }: ValueType, text: string): ParsedInput {
  const maxLength = typeModifier - TYPE_MODIFIER_OFFSET;
  const length = typeModifier < 0 ? 0 : [...text].length;
  if (typeModifier < 0 || length <= maxLength) return { value: text };
  return { error: `Use at most ${formatQuantity(maxLength, 'character')}. This has ${formatCount(length)}.` };
}

function parseUuid(text: string): ParsedInput {
  const value = text.trim();
  const isValid = /^\{?(?:[\da-f]{4}-?){7}[\da-f]{4}\}?$/i.test(value);
  return isValid ? { value } : { error: 'Enter a UUID: 32 hexadecimal digits, with or without hyphens.' };
}

/** Without the prefix, PostgreSQL stores the characters of the digits and not the bytes that they denote. */
function parseBytea(text: string): ParsedInput {
  return /^(?:0x)?(?:[\da-f]{2})+$/i.test(text.trim())
    ? { error: 'Start hexadecimal bytes with \\x, as in \\x01ff.' }
    : { value: text };
}

/** The types `"char"` and `name` cut a longer value without an error. */
function createByteLimitParser(maxByteCount: number): (text: string) => ParsedInput {
  return (text) =>
    new TextEncoder().encode(text).length <= maxByteCount
      ? { value: text }
      : { error: `Use at most ${formatQuantity(maxByteCount, 'byte')}.` };
}

const PARSERS_BY_TYPE_NAME = new Map<string | null, (text: string) => ParsedInput>([
  ['bytea', parseBytea],
  ['char', createByteLimitParser(1)],
  ['name', createByteLimitParser(63)],
  ['interval', parseInterval],
  ['money', parseMoney],
]);

function parseArray(type: ValueType, text: string): ParsedInput {
  const elements = parseArrayLiteral(text);
  if (!elements) {
    // PostgreSQL checks the nested and custom-bounds forms itself.
    const isArrayLiteral = /^\s*(?:(?:\[-?\d+:-?\d+\])+=)?\{[^]*\}\s*$/.test(text);
    return isArrayLiteral ? { value: text } : { error: 'Write a list in braces, as in {a,b}, or use the list button.' };
  }

  const parsedElements: ArrayElement[] = [];
  for (const [index, element] of elements.entries()) {
    const parsed = element === null ? null : parseInput(getElementType(type), element);
    if (parsed?.error !== undefined) return { error: `Item ${index + 1}: ${parsed.error}` };
    parsedElements.push(parsed?.value ?? null);
  }
  return { value: serializeArrayLiteral(parsedElements) };
}

/** Checks and normalizes typed `text`. The value stays text, and what this cannot judge is left to the database. */
export function parseInput(type: ValueType, text: string): ParsedInput {
  if (text.includes('\0')) return { error: 'Remove the invisible NUL character, which PostgreSQL cannot store.' };
  if (type.isArray) return parseArray(type, text);

  switch (type.kind) {
    case 'boolean':
    case 'enum': {
      // PostgreSQL writes the booleans of an array as t and f.
      const isChoice = getChoices(type)?.includes(text) || (type.kind === 'boolean' && /^[tf]$/.test(text));
      return isChoice ? { value: text } : { error: `Choose one of: ${getChoices(type)?.join(', ')}.` };
    }
    case 'integer':
      return parseInteger(type, text);
    case 'decimal':
      return parseDecimal(type, text);
    case 'text':
      return parseText(type, text);
    case 'date':
    case 'time':
    case 'timestamp':
      return parseDateTime(type, text);
    case 'uuid':
      return parseUuid(text);
    case 'json': {
      const error = findJsonError(text);
      return error ? { error } : { value: text };
    }
    case 'other':
      return PARSERS_BY_TYPE_NAME.get(type.scalarTypeName)?.(text) ?? { value: text };
  }
}
