type Row = Record<string, unknown>;
type Expression = (row: Row) => unknown;

interface ClickHouseQuery {
  matchesRow: (row: Row) => boolean;
  projectRow: (row: Row) => Row;
  limit: number;
}

const TOKEN = /'(?:\\[^]|''|[^'\\])*'|\w+|>=|\S/g;

const FUNCTIONS: Record<string, (...values: unknown[]) => unknown> = {
  concat: (...values) => values.join(''),
  multiIf: (...values) => values.find((_, index) => index % 2 === 1 && values[index - 1]) ?? values.at(-1),
  positionCaseInsensitiveUTF8: (text, part) => String(text).toLowerCase().indexOf(String(part).toLowerCase()) + 1,
  substringUTF8: (text, start, length) => [...String(text)].splice(Number(start) - 1, Number(length)).join(''),
  toInt32OrZero: (text) => Number(text) || 0,
  toUnixTimestamp64Milli: (timestampMs) => timestampMs,
  upper: (text) => String(text).toUpperCase(),
};

const COMPARISONS: Record<string, (left: unknown, right: unknown) => boolean> = {
  '=': (left, right) => left === right,
  '>': (left, right) => Number(left) > Number(right),
  '>=': (left, right) => Number(left) >= Number(right),
};

/** Parses the subset of ClickHouse SQL that the app sends to the `logs` table. Throws a SyntaxError for anything else. */
export function parseClickHouseQuery(sql: string): ClickHouseQuery {
  const tokens: string[] = sql.match(TOKEN) ?? [];

  function acceptToken(token: string): boolean {
    return tokens[0] === token && tokens.shift() !== undefined;
  }

  function readToken(expectedToken?: string): string {
    const token = tokens.shift();
    if (token !== undefined && token === (expectedToken ?? token)) return token;
    throw new SyntaxError(`Syntax error at "${token ?? 'end of query'}"`);
  }

  function parseList<Item>(parseItem: () => Item, separator = ','): Item[] {
    const items = [parseItem()];
    while (acceptToken(separator)) items.push(parseItem());
    return items;
  }

  function parseArguments(): Expression[] {
    readToken('(');
    const expressions = parseList(parseDisjunction);
    readToken(')');
    return expressions;
  }

  function parseOperand(): Expression {
    const token = readToken();
    if (/^'[^]*'$/.test(token)) {
      const text = token.slice(1, -1).replace(/\\([^])|'(')/g, '$1$2');
      return () => text;
    }
    if (/^\d+$/.test(token)) return () => Number(token);
    if (acceptToken('[')) {
      const key = parseOperand();
      readToken(']');
      return (row) => (row[token] as Row)[String(key(row))] ?? '';
    }
    if (tokens[0] !== '(') return (row) => row[token];

    const callFunction = FUNCTIONS[token];
    if (!callFunction) throw new SyntaxError(`Unknown function ${token}`);
    const parameters = parseArguments();
    return (row) => callFunction(...parameters.map((parameter) => parameter(row)));
  }

  function parseComparison(): Expression {
    const left = parseOperand();
    if (acceptToken('in')) {
      const candidates = parseArguments();
      return (row) => candidates.some((candidate) => candidate(row) === left(row));
    }
    const compare = COMPARISONS[tokens[0] ?? ''];
    if (!compare) return left;
    readToken();
    const right = parseOperand();
    return (row) => compare(left(row), right(row));
  }

  function parseConjunction(): Expression {
    const operands = parseList(parseComparison, 'and');
    return operands.reduce((left, right) => (row) => left(row) && right(row));
  }

  function parseDisjunction(): Expression {
    const operands = parseList(parseConjunction, 'or');
    return operands.reduce((left, right) => (row) => left(row) || right(row));
  }

  function parseColumn(): [name: string, expression: Expression] {
    const firstToken = tokens[0] ?? '';
    const expression = parseDisjunction();
    return [acceptToken('as') ? readToken() : firstToken, expression];
  }

  readToken('select');
  const columns = parseList(parseColumn);
  ['from', 'logs', 'where'].forEach((token) => readToken(token));
  const condition = parseDisjunction();
  if (acceptToken('order')) ['by', 'timestamp', 'desc'].forEach((token) => readToken(token));
  readToken('limit');
  const limit = Number(readToken());
  if (tokens.length > 0) throw new SyntaxError(`Syntax error at "${tokens[0]}"`);

  return {
    matchesRow: (row) => Boolean(condition(row)),
    projectRow: (row) => Object.fromEntries(columns.map(([name, expression]) => [name, expression(row)])),
    limit,
  };
}
