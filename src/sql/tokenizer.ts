// Follows PostgreSQL's lexer (src/backend/parser/scan.l) with standard_conforming_strings on.

export type TokenType =
  | 'whitespace'
  | 'comment'
  | 'word'
  | 'quoted_identifier'
  | 'string'
  | 'dollar_string'
  | 'number'
  | 'parameter'
  | 'symbol';

export interface Token {
  type: TokenType;
  text: string;
  /** Offset of the first UTF-16 code unit in the source. */
  start: number;
  /** True when the source ends inside this string, quoted identifier or block comment. */
  isUnterminated: boolean;
}

const UNTERMINATED = -1;

/** Frequent symbols that start no other token, and so need no pattern match. */
const PLAIN_SYMBOLS = new Set('(),;=*<>+:|[]');
const DOLLAR_TAG = /\$(?:[A-Za-z_\u0080-\uffff][\w\u0080-\uffff]*)?\$/y;
const SIMPLE_TOKENS: [TokenType, RegExp][] = [
  ['whitespace', /[ \t\n\r\f\v]+/y],
  ['word', /[A-Za-z_\u0080-\uffff][\w$\u0080-\uffff]*/y],
  ['number', /0[xob][\da-f_]+|(?:\d[\d_]*(?:\.[\d_]*)?|\.\d[\d_]*)(?:e[+-]?\d+)?/iy],
  ['comment', /--[^\n\r]*/y],
  ['parameter', /\$\d+/y],
];

/** Returns the end offset of `pattern` matched exactly at `start`, or undefined. */
function matchAt(pattern: RegExp, sql: string, start: number): number | undefined {
  pattern.lastIndex = start;
  return pattern.test(sql) ? pattern.lastIndex : undefined;
}

function findQuotedEnd(sql: string, start: number, quote: string): number {
  let index = sql.indexOf(quote, start + 1);
  while (index !== -1 && sql[index + 1] === quote) index = sql.indexOf(quote, index + 2);
  return index === -1 ? UNTERMINATED : index + 1;
}

/** A string continues at the next quote when only whitespace and line comments, with a newline, precede it. */
function findContinuationQuote(sql: string, start: number): number | undefined {
  let hasNewline = false;
  let isInComment = false;
  for (let index = start; index < sql.length; index += 1) {
    const character = sql.charAt(index);
    if (character === '\n' || character === '\r') {
      hasNewline = true;
      isInComment = false;
    } else if (sql.startsWith('--', index)) {
      isInComment = true;
    } else if (!isInComment && !' \t\f\v'.includes(character)) {
      return hasNewline && character === "'" ? index : undefined;
    }
  }
  return undefined;
}

function findEscapeStringEnd(sql: string, start: number): number {
  for (let index = start + 2; index < sql.length; index += 1) {
    if (sql[index] === '\\' || sql.startsWith("''", index)) {
      index += 1;
    } else if (sql[index] === "'") {
      const continuationIndex = findContinuationQuote(sql, index + 1);
      if (continuationIndex === undefined) return index + 1;
      index = continuationIndex;
    }
  }
  return UNTERMINATED;
}

function findBlockCommentEnd(sql: string, start: number): number {
  const delimiter = /\/\*|\*\//g;
  delimiter.lastIndex = start;
  let depth = 0;
  for (let match = delimiter.exec(sql); match; match = delimiter.exec(sql)) {
    depth += match[0] === '/*' ? 1 : -1;
    if (depth === 0) return delimiter.lastIndex;
  }
  return UNTERMINATED;
}

function scanToken(sql: string, start: number): [type: TokenType, end: number] {
  const character = sql.charAt(start);
  const nextCharacter = sql[start + 1];
  if (PLAIN_SYMBOLS.has(character)) return ['symbol', start + 1];
  if (character === "'") return ['string', findQuotedEnd(sql, start, "'")];
  if (character === '"') return ['quoted_identifier', findQuotedEnd(sql, start, '"')];
  if (nextCharacter === "'" && (character === 'e' || character === 'E')) {
    return ['string', findEscapeStringEnd(sql, start)];
  }
  if (character === '/' && nextCharacter === '*') return ['comment', findBlockCommentEnd(sql, start)];

  const tagEnd = character === '$' ? matchAt(DOLLAR_TAG, sql, start) : undefined;
  if (tagEnd !== undefined) {
    const closingIndex = sql.indexOf(sql.slice(start, tagEnd), tagEnd);
    return ['dollar_string', closingIndex === -1 ? UNTERMINATED : closingIndex + tagEnd - start];
  }

  for (const [type, pattern] of SIMPLE_TOKENS) {
    const end = matchAt(pattern, sql, start);
    if (end !== undefined) return [type, end];
  }
  return ['symbol', start + 1];
}

/** Returns the token at `start`, which must be 0 or the end offset of another token. */
export function readToken(sql: string, start: number): Token {
  const [type, end] = scanToken(sql, start);
  const isUnterminated = end === UNTERMINATED;
  return { type, text: sql.slice(start, isUnterminated ? sql.length : end), start, isUnterminated };
}

export function getTokenEnd(token: Token): number {
  return token.start + token.text.length;
}

/** Splits `sql` into tokens whose texts concatenate to `sql`. Never throws, and is linear in the input length. */
export function tokenizeSql(sql: string): Token[] {
  const tokens: Token[] = [];
  for (let start = 0; start < sql.length;) {
    const token = readToken(sql, start);
    tokens.push(token);
    start += token.text.length;
  }
  return tokens;
}
