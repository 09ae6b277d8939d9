import { getTokenEnd, readToken, type Token } from '../tokenizer';

export interface TextRange {
  start: number;
  end: number;
}

/** A token other than whitespace or a comment. */
export interface SyntaxToken extends Token {
  /** A lower-cased word or a symbol. Empty for literals, quoted names and a word after a dot, which is a name. */
  keyword: string;
  /** Number of enclosing parentheses. A parenthesis has the depth of the text around it. */
  depth: number;
}

/** The range excludes the comments around the statement and its semicolon. */
export interface ParsedStatement extends TextRange {
  tokens: SyntaxToken[];
}

function getKeyword(token: Token, previousToken: SyntaxToken | undefined): string {
  if (token.type === 'symbol') return token.text;
  return token.type === 'word' && previousToken?.keyword !== '.' ? token.text.toLowerCase() : '';
}

/** Index of the object type in `create [or replace] <type>`, or -1 for any other statement. */
export function getCreatedTypeIndex(tokens: SyntaxToken[]): number {
  if (tokens[0]?.keyword !== 'create') return -1;
  return tokens[1]?.keyword === 'or' ? 3 : 1;
}

export function isRoutineDefinition(tokens: SyntaxToken[]): boolean {
  const objectType = tokens[getCreatedTypeIndex(tokens)]?.keyword;
  return objectType === 'function' || objectType === 'procedure';
}

function createStatement(tokens: SyntaxToken[]): ParsedStatement[] {
  const [firstToken] = tokens;
  const lastToken = tokens.at(-1);
  return firstToken && lastToken ? [{ start: firstToken.start, end: getTokenEnd(lastToken), tokens }] : [];
}

/**
 * Yields the non-empty statements of `sql`. A semicolon belongs to a statement only inside BEGIN ATOMIC ... END and
 * inside the action list of a rule. Lazy, so that a caller can scan a large text without retaining its tokens.
 */
export function* iterateStatements(sql: string): Generator<ParsedStatement> {
  let tokens: SyntaxToken[] = [];
  let depth = 0;
  let atomicBodyIndex = -1;

  for (let offset = 0; offset < sql.length;) {
    const token = readToken(sql, offset);
    const { type, text, start, isUnterminated } = token;
    offset += text.length;
    if (type === 'whitespace' || (type === 'comment' && !isUnterminated)) continue;

    const previousToken = tokens[tokens.length - 1];
    const keyword = getKeyword(token, previousToken);
    if (keyword === ';' && atomicBodyIndex === -1) {
      const isInRuleActions = depth > 0 && tokens[getCreatedTypeIndex(tokens)]?.keyword === 'rule';
      if (!isInRuleActions) {
        yield* createStatement(tokens);
        tokens = [];
        depth = 0;
        continue;
      }
    }

    // The END of a body stands where a statement would start, which the END of a CASE never does.
    if (keyword === 'end' && (previousToken?.keyword === ';' || tokens.length === atomicBodyIndex)) {
      atomicBodyIndex = -1;
    } else if (keyword === 'atomic' && previousToken?.keyword === 'begin' && depth === 0) {
      if (atomicBodyIndex === -1 && isRoutineDefinition(tokens)) atomicBodyIndex = tokens.length + 1;
    }

    if (keyword === ')') depth -= 1;
    tokens.push({ type, text, start, isUnterminated, keyword, depth });
    if (keyword === '(') depth += 1;
  }
  yield* createStatement(tokens);
}

export function splitStatements(sql: string): ParsedStatement[] {
  return [...iterateStatements(sql)];
}

export function hasKeyword(tokens: SyntaxToken[], ...keywords: string[]): boolean {
  return tokens.some(({ keyword }) => keywords.includes(keyword));
}

/** True when `keyword` occurs outside parentheses and is not a column label. */
export function hasTopLevelKeyword(tokens: SyntaxToken[], keyword: string): boolean {
  return tokens.some(
    (token, index) => token.keyword === keyword && token.depth === 0 && tokens[index - 1]?.keyword !== 'as',
  );
}

/** True when `tokens` hold a `U&` string or name, whose escapes the app does not decode. */
export function hasUnicodeEscapes(tokens: SyntaxToken[]): boolean {
  return tokens.some((token, index) => token.text.toLowerCase() === 'u' && tokens[index + 1]?.keyword === '&');
}
