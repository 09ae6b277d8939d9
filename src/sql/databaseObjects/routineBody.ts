import { findExpressionError } from '../sqlFragment';
import { tokenizeSql, type Token } from '../tokenizer';

function listSignificantTokens(sql: string): Token[] {
  return tokenizeSql(sql).filter(({ type }) => type !== 'whitespace' && type !== 'comment');
}

/** Dollar-quotes `body` with a tag that it neither contains nor forms together with the closing tag. */
export function quoteRoutineBody(body: string): string {
  let tag = '$body$';
  for (let suffix = 1; (body + tag).indexOf(tag) < body.length; suffix += 1) tag = `$body${suffix}$`;
  return `${tag}${body}${tag}`;
}

/** Returns `body` up to its last token that is neither a comment nor a semicolon. */
export function trimStandardBody(body: string): string {
  const lastToken = listSignificantTokens(body).findLast(({ text }) => text !== ';');
  return lastToken ? body.slice(0, lastToken.start + lastToken.text.length) : '';
}

/**
 * An SQL-standard body is not quoted, so it must be one RETURN expression or one BEGIN ATOMIC block, or it could end
 * the statement and start another. Returns null for such a body, and otherwise the reason in the user's words.
 */
export function findStandardBodyError(body: string): string | null {
  if (tokenizeSql(body).at(-1)?.isUnterminated) return 'A quote or comment is not closed.';
  const trimmedBody = trimStandardBody(body);
  const words = listSignificantTokens(trimmedBody).map(({ text }) => text.toLowerCase());
  if (words[0] === 'return') return findExpressionError(trimmedBody);
  if (words[0] !== 'begin' || words[1] !== 'atomic') return 'Start with RETURN or with BEGIN ATOMIC.';

  // PostgreSQL closes the block at the first END that starts a statement. The END of a CASE never does.
  const endIndex = words.findIndex((word, index) => word === 'end' && (index === 2 || words[index - 1] === ';'));
  if (endIndex === -1) return 'Finish the last statement with a semicolon, then close the block with END.';
  return endIndex === words.length - 1 ? null : 'Remove what follows the END of the block.';
}

interface RoutineSource {
  /** The output of pg_get_functiondef. */
  definition: string;
  body: string;
  hasStandardBody: boolean;
}

/** Returns the routine's CREATE OR REPLACE statement with `newBody`. The text before the body has every attribute. */
export function replaceRoutineBody({ definition, body, hasStandardBody }: RoutineSource, newBody: string): string {
  if (hasStandardBody) {
    const error = findStandardBodyError(newBody);
    if (error !== null) throw new Error(`Parameter newBody is not a single SQL-standard body: ${error}`);
    return definition.slice(0, definition.lastIndexOf(body)) + trimStandardBody(newBody);
  }
  const bodyToken = listSignificantTokens(definition).at(-1);
  if (bodyToken?.type !== 'dollar_string') throw new Error('Parameter definition does not end with a quoted body');
  return definition.slice(0, bodyToken.start) + quoteRoutineBody(newBody);
}
