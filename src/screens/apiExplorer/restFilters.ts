import { z } from 'zod';

// PostgREST reads these names as query options, so a filter on such a column would be ignored.
const RESERVED_NAMES = new Set(['select', 'order', 'limit', 'offset', 'and', 'or', 'not', 'columns', 'on_conflict']);

interface FilterOperator {
  label: string;
  /** Stands between the column and the value in a filter's summary. */
  symbol: string;
  /** How the value is entered. Absent when the operator takes none. */
  valueHelp?: string;
  formatOperand: (value: string) => string;
}

function quoteText(text: string): string {
  return `"${text.replace(/["\\]/g, '\\$&')}"`;
}

function splitLines(value: string): string[] {
  return value.split(/\r?\n/).filter((line) => line !== '');
}

function createComparison(name: string, label: string, symbol: string): FilterOperator {
  return {
    label,
    symbol,
    valueHelp: 'Sent exactly as typed, without quotes.',
    formatOperand: (value) => `${name}.${value}`,
  };
}

export const FILTER_OPERATORS = {
  eq: createComparison('eq', 'equals', '='),
  neq: createComparison('neq', 'does not equal', '≠'),
  gt: createComparison('gt', 'is greater than', '>'),
  gte: createComparison('gte', 'is at least', '≥'),
  lt: createComparison('lt', 'is less than', '<'),
  lte: createComparison('lte', 'is at most', '≤'),
  contains: {
    label: 'contains',
    symbol: 'contains',
    valueHelp: 'For text columns. Ignores letter case.',
    // PostgREST turns every * of an ilike operand into %, with no escape, so only a regular expression can be literal.
    formatOperand: (value) => `imatch.${value.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`,
  },
  ilike: {
    label: 'matches a pattern',
    symbol: 'like',
    valueHelp: '* and % match any text, and _ matches one character.',
    formatOperand: (value) => `ilike.${value}`,
  },
  in: {
    label: 'is one of',
    symbol: 'in',
    valueHelp: 'One value per line.',
    formatOperand: (value) => `in.(${splitLines(value).map(quoteText).join(',')})`,
  },
  is_null: { label: 'is NULL', symbol: 'is NULL', formatOperand: () => 'is.null' },
  is_not_null: { label: 'is not NULL', symbol: 'is not NULL', formatOperand: () => 'not.is.null' },
} satisfies Record<string, FilterOperator>;

export type OperatorName = keyof typeof FILTER_OPERATORS;

export const OPERATOR_NAMES = Object.keys(FILTER_OPERATORS) as OperatorName[];

export function getOperator(operatorName: OperatorName): FilterOperator {
  return FILTER_OPERATORS[operatorName];
}

export const filterSchema = z
  .object({ columnName: z.string(), operatorName: z.enum(OPERATOR_NAMES), value: z.string() })
  // An empty value would match every row with these operators, which defeats the filter that a write requires.
  .refine(
    ({ operatorName, value }) => !['contains', 'ilike', 'in'].includes(operatorName) || splitLines(value).length > 0,
    {
      path: ['value'],
      error: 'Enter a value.',
    },
  );

export type RestFilter = z.infer<typeof filterSchema>;

/** Quotes a name that PostgREST's URL grammar would otherwise read as syntax. */
export function formatColumnName(columnName: string): string {
  return /^\w+$/.test(columnName) && !RESERVED_NAMES.has(columnName) ? columnName : quoteText(columnName);
}

export function describeFilter({ columnName, operatorName, value }: RestFilter): string {
  const { symbol, valueHelp } = getOperator(operatorName);
  if (valueHelp === undefined) return `${columnName} ${symbol}`;
  return `${columnName} ${symbol} ${operatorName === 'in' ? splitLines(value).join(', ') : value || "''"}`;
}
