import { hasUnknownOutcome, isApiError, type SqlErrorFields } from '../../../api/apiError';
import { findSourcePosition } from '../../../sql/editor/errorPosition';
import { tokenizeSql } from '../../../sql/tokenizer';
import type { FailedRun, StopReason } from './runSql';

const QUERY_CANCELED = '57014';
const SYNTAX_ERROR = '42601';
/** The comment that the endpoint appends, which an error about unterminated input quotes. */
const ENDPOINT_SUFFIX = /\s*\n-- source: POST [^]*?(?="?$)/;
const SMART_PUNCTUATION = /[‘’“”–—\u00a0]/;

export type RunFailure =
  /** PostgreSQL confirmed that the query stopped. */
  | { type: 'stopped'; reason: StopReason }
  /** No response says what happened. */
  | { type: 'unconfirmed' }
  /** `offset` is in the SQL that was run. */
  | { type: 'sql'; sqlError: SqlErrorFields; offset: number | null }
  /** The platform refused the request. */
  | { type: 'refused' };

function findPunctuationHint(sql: string): string | undefined {
  const word = tokenizeSql(sql).find(({ type, text }) => type === 'word' && SMART_PUNCTUATION.test(text));
  const character = word && SMART_PUNCTUATION.exec(word.text)?.[0];
  if (character === undefined) return undefined;
  return character === '\u00a0'
    ? 'The SQL has a non-breaking space. Replace it with a normal space.'
    : `The SQL has a typographic ${character}. Replace it with straight quotes or plain hyphens.`;
}

export function classifyFailure({ batch, error, stopReason }: FailedRun, sql: string): RunFailure {
  const sqlError = isApiError(error, 'sql') ? error.details.sqlError : undefined;
  if (hasUnknownOutcome(error) || !isApiError(error)) return { type: 'unconfirmed' };
  if (!sqlError) return { type: 'refused' };
  if (sqlError.sqlState === QUERY_CANCELED && stopReason !== null) return { type: 'stopped', reason: stopReason };

  const position = sqlError.position && findSourcePosition(batch, sqlError.position);
  const isIncomplete = sqlError.sqlState === SYNTAX_ERROR && position?.isInInsertion;
  const message = isIncomplete ? 'syntax error at end of statement' : sqlError.message.replace(ENDPOINT_SUFFIX, '');
  return {
    type: 'sql',
    sqlError: { ...sqlError, message, hint: (position && findPunctuationHint(sql)) ?? sqlError.hint },
    offset: position ? Math.min(position.offset, sql.length) : null,
  };
}
