import { buildContainsPattern, quoteLiteral } from '../quoting';
import { serializeArrayLiteral } from './arrayLiteral';
import { buildComparableExpression, buildTextExpression } from './columnExpressions';
import { getColumn, type Column, type TableDefinition, type ValueKind } from './tableDefinition';

export type FilterOperator =
  | '='
  | '<>'
  | '>'
  | '>='
  | '<'
  | '<='
  | 'contains'
  | 'starts_with'
  | 'has_element'
  | 'contains_json'
  | 'is_null'
  | 'is_not_null';

export interface RowFilter {
  columnName: string;
  operator: FilterOperator;
  /** Ignored by `is_null` and `is_not_null`. */
  value: string;
}

const RANGE_OPERATORS: FilterOperator[] = ['=', '<>', '>', '>=', '<', '<='];
const TEMPORAL_OPERATORS: FilterOperator[] = ['>=', '>', '<=', '<', '=', '<>', 'starts_with'];

const OPERATORS_BY_KIND: Record<ValueKind, FilterOperator[]> = {
  boolean: ['=', '<>'],
  enum: ['=', '<>'],
  integer: RANGE_OPERATORS,
  decimal: RANGE_OPERATORS,
  text: ['contains', '=', '<>', 'starts_with'],
  date: TEMPORAL_OPERATORS,
  time: TEMPORAL_OPERATORS,
  timestamp: TEMPORAL_OPERATORS,
  uuid: ['=', '<>', 'starts_with'],
  json: ['contains', 'contains_json'],
  other: ['=', '<>', 'contains'],
};

function getValueOperators({ kind, isArray, hasOrdering }: Column): FilterOperator[] {
  if (isArray) return hasOrdering ? ['has_element', 'contains'] : ['contains'];
  return kind === 'other' && hasOrdering ? [...RANGE_OPERATORS, 'contains'] : OPERATORS_BY_KIND[kind];
}

/** The operators that suit the type of `column`, the most useful first. */
export function getFilterOperators(column: Column): FilterOperator[] {
  return [...getValueOperators(column), ...(column.isNullable ? (['is_null', 'is_not_null'] as const) : [])];
}

/** ILIKE rejects a column whose collation is nondeterministic. */
function buildLikeCondition(column: Column, pattern: string): string {
  return `${buildTextExpression(column)} collate "default" ilike ${quoteLiteral(pattern)}`;
}

/** Compares the timestamp `operand` with all of the day `date`, as ranges that an index can serve. */
function buildDayCondition(operand: string, operator: FilterOperator, date: string): string | undefined {
  const start = `${quoteLiteral(date)}::date`;
  const isInDay = `(${operand} >= ${start} and ${operand} < ${start} + 1)`;
  const conditions: Partial<Record<FilterOperator, string>> = {
    '=': isInDay,
    '<>': `${isInDay} is not true`,
    '>': `${operand} >= ${start} + 1`,
    '<=': `${operand} < ${start} + 1`,
  };
  return conditions[operator];
}

function buildFilterCondition(column: Column, { operator, value }: RowFilter): string {
  const operand = buildComparableExpression(column);
  const isWholeDay = column.kind === 'timestamp' && /^\d+-\d+-\d+$/.test(value);
  const dayCondition = isWholeDay ? buildDayCondition(operand, operator, value) : undefined;
  if (dayCondition) return dayCondition;

  switch (operator) {
    case 'is_null':
      return `${operand} is null`;
    case 'is_not_null':
      return `${operand} is not null`;
    case 'contains':
      return buildLikeCondition(column, buildContainsPattern(value));
    case 'starts_with':
      return buildLikeCondition(column, buildContainsPattern(value).slice(1));
    case 'has_element':
      return `${operand} @> ${quoteLiteral(serializeArrayLiteral([value]))}`;
    case 'contains_json':
      return `${operand}::jsonb @> ${quoteLiteral(value)}`;
    case '<>':
      // "Not paid" includes the rows that have no status.
      return `${operand} is distinct from ${quoteLiteral(value)}`;
    default:
      return `${operand} ${operator} ${quoteLiteral(value)}`;
  }
}

function buildSearchCondition(table: TableDefinition, searchText: string): string {
  // iOS types an apostrophe as U+2019, in the search field and in the app that stored the text.
  const spellings = [...new Set([searchText, searchText.replaceAll('’', "'"), searchText.replaceAll("'", '’')])];
  const conditions = table.columns
    .filter(({ kind, scalarTypeName }) => kind !== 'boolean' && scalarTypeName !== 'bytea')
    .flatMap((column) => spellings.map((text) => buildLikeCondition(column, buildContainsPattern(text))));
  return `(${conditions.join(' or ') || 'false'})`;
}

export interface RowCriteria {
  filters: RowFilter[];
  /** Matched literally, in any letter case, against the text of every column except booleans and bytea. */
  searchText: string;
}

/** The conditions that a row must all meet. */
export function buildCriteriaConditions(table: TableDefinition, { filters, searchText }: RowCriteria): string[] {
  const conditions = filters.map((filter) => buildFilterCondition(getColumn(table, filter.columnName), filter));
  return searchText === '' ? conditions : [...conditions, buildSearchCondition(table, searchText)];
}
