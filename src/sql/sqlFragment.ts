import { tokenizeSql } from './tokenizer';

const MAX_IDENTIFIER_BYTE_COUNT = 63;

/** Returns null when `text` cannot escape the parentheses of `wrapExpression`, and otherwise the reason in the user's words. */
export function findExpressionError(text: string): string | null {
  const tokens = tokenizeSql(text);
  if (tokens.at(-1)?.isUnterminated) return 'A quote or comment is not closed.';
  if (tokens.every(({ type }) => type === 'whitespace' || type === 'comment'))
    return 'Write an expression, such as true.';
  if (tokens.some(({ type, text }) => type === 'word' && /[‘’“”]/.test(text)))
    return 'Use straight quotes instead of curly quotes.';

  let depth = 0;
  for (const token of tokens) {
    if (token.text === '(') depth += 1;
    if (token.text === ')') depth -= 1;
    if (depth < 0) return 'Write one expression. There is a ) without a matching (.';
    if (token.text === ';') return 'Write one expression, without a semicolon.';
  }
  return depth === 0 ? null : 'A ( is not closed.';
}

/** Parenthesizes an expression that passed `findExpressionError`. A line break ends any trailing line comment. */
export function wrapExpression(text: string): string {
  const error = findExpressionError(text);
  if (error !== null) throw new Error(`Parameter text is not a single expression: ${error}`);
  return text.includes('--') ? `(${text}\n)` : `(${text})`;
}

/** PostgreSQL silently truncates a longer name. */
export function findIdentifierError(name: string): string | null {
  if (name.trim() === '') return 'Enter a name.';
  const isTooLong = new TextEncoder().encode(name).length > MAX_IDENTIFIER_BYTE_COUNT;
  return isTooLong ? `Use a shorter name. The limit is ${MAX_IDENTIFIER_BYTE_COUNT} bytes.` : null;
}
