import { escapeIdentifier } from 'pg';
import { RestError } from './RestError';

export const MAX_ROW_COUNT = 1000;

const RESERVED_PARAMETERS = new Set(['select', 'order', 'limit', 'offset', 'columns', 'on_conflict']);
const SQL_OPERATORS = new Map(
  Object.entries({
    eq: '=',
    neq: '<>',
    gt: '>',
    gte: '>=',
    lt: '<',
    lte: '<=',
    like: 'like',
    ilike: 'ilike',
    match: '~',
    imatch: '~*',
  }),
);
const LIST_ITEM = /(?:"(?:[^"\\]|\\.)*"|[^,])+/gs;
const QUOTED_TEXT = /^"((?:[^"\\]|\\.)*)"$/s;
const UNQUOTED_NAME = /^[\p{L}\d_$ -]+$/u;
const ORDER_TERM = /^(.+?)(?:\.(asc|desc))?(?:\.nulls(first|last))?$/s;
const FILTER = /^(not\.)?(\w+)\.(.*)$/s;

/** SQL fragments. Each clause is empty when the request does not ask for it. */
export interface QueryClauses {
  selectList: string;
  where: string;
  orderBy: string;
  limit: number;
  offset: number;
}

/** Adds a bound parameter and returns its placeholder. */
export type BindValue = (value: string | string[]) => string;

function createSyntaxError(text: string): RestError {
  return new RestError(400, 'PGRST100', `failed to parse (${text})`);
}

function splitList(text: string): string[] {
  return text.match(LIST_ITEM) ?? [];
}

function unquoteText(text: string): string | undefined {
  return QUOTED_TEXT.exec(text)?.[1]?.replace(/\\(.)/gs, '$1');
}

function translateColumnName(text: string): string {
  const columnName = unquoteText(text) ?? UNQUOTED_NAME.exec(text)?.[0].trim();
  if (columnName === undefined) throw createSyntaxError(text);
  return escapeIdentifier(columnName);
}

function translateComparison(operator: string, operand: string, bindValue: BindValue): string {
  if (operator === 'is' && /^(null|true|false)$/.test(operand)) return `is ${operand}`;
  if (operator === 'in' && /^\(.*\)$/s.test(operand)) {
    return `= any(${bindValue(splitList(operand.slice(1, -1)).map((item) => unquoteText(item) ?? item))})`;
  }
  const sqlOperator = SQL_OPERATORS.get(operator);
  if (!sqlOperator) throw createSyntaxError(`${operator}.${operand}`);
  return `${sqlOperator} ${bindValue(operator.endsWith('like') ? operand.replaceAll('*', '%') : operand)}`;
}

function translateFilter(name: string, value: string, bindValue: BindValue): string {
  const [, negation, operator = '', operand = ''] = FILTER.exec(value) ?? [];
  return `${negation ? 'not ' : ''}(${translateColumnName(name)} ${translateComparison(operator, operand, bindValue)})`;
}

function translateOrderTerm(term: string): string {
  const [, name = '', direction = 'asc', nullPosition] = ORDER_TERM.exec(term) ?? [];
  return `${translateColumnName(name)} ${direction}${nullPosition ? ` nulls ${nullPosition}` : ''}`;
}

function parseCount(text: string | null): number | undefined {
  return text !== null && /^\d+$/.test(text) ? Number(text) : undefined;
}

/** Translates the part of PostgREST's URL grammar that has no embedding, JSON paths or logic trees. */
export function translateQueryParameters(parameters: URLSearchParams, bindValue: BindValue): QueryClauses {
  const conditions = [...parameters]
    .filter(([name]) => !RESERVED_PARAMETERS.has(name))
    .map(([name, value]) => translateFilter(name, value, bindValue));
  const orderTerms = splitList(parameters.get('order') ?? '').map(translateOrderTerm);

  return {
    selectList: splitList(parameters.get('select') ?? '*')
      .map((item) => (item === '*' ? item : translateColumnName(item)))
      .join(', '),
    where: conditions.length > 0 ? `where ${conditions.join(' and ')}` : '',
    orderBy: orderTerms.length > 0 ? `order by ${orderTerms.join(', ')}` : '',
    limit: Math.min(parseCount(parameters.get('limit')) ?? MAX_ROW_COUNT, MAX_ROW_COUNT),
    offset: parseCount(parameters.get('offset')) ?? 0,
  };
}
