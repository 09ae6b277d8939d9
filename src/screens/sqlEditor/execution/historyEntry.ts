import type { SqlErrorFields } from '../../../api/apiError';
import { describeError } from '../../../components/errorDescription';
import type { HistoryEntry } from '../../../persistence/queryHistory';
import { redactSecrets } from '../../../sql/editor/secretRedaction';
import { getRollbackLabel } from '../results/resultSummary';
import { classifyFailure } from './runFailure';
import type { FailedRun, SqlRun } from './runSql';

const MAX_ERROR_LENGTH = 300;

/** DETAIL is never stored, and a message only as far as it cannot quote a row value or a secret. */
function getStorableMessage({ sqlState, message, context, position }: SqlErrorFields, sql: string): string {
  if (context !== undefined) return 'Error in a function or code block';
  // An error with a position is raised while parsing, and a constraint violation names only the constraint.
  if (position !== undefined || sqlState.startsWith('23')) return message;

  const quotedTexts = message.split('"').filter((_text, index) => index % 2 === 1);
  const isDataException = sqlState.startsWith('22');
  if (!isDataException && quotedTexts.every((text) => sql.includes(text))) return message;
  const leadingWords = /^[a-z ]*/i.exec(message)?.[0] ?? '';
  return leadingWords === message ? message : `${leadingWords.trim()} …`.trim();
}

function getStorableError(run: FailedRun, sql: string, isRedacted: boolean): string {
  const failure = classifyFailure(run, sql);
  if (failure.type === 'stopped') return failure.reason === 'timeout' ? 'Timed out' : 'Cancelled';
  if (failure.type === 'unconfirmed') return 'No answer. It may have completed.';
  if (failure.type === 'refused') return describeError(run.error).title;

  const message = isRedacted ? 'The database refused this' : getStorableMessage(failure.sqlError, sql);
  return `${message.slice(0, MAX_ERROR_LENGTH)} (${failure.sqlError.sqlState})`;
}

function getOutcome(run: SqlRun, sql: string, isRedacted: boolean): Pick<HistoryEntry, 'rowCount' | 'error'> {
  if (run.status === 'failed') return { rowCount: null, error: getStorableError(run, sql, isRedacted) };
  const { transactionOutcome, isModification } = run.batch;
  const rollbackLabel = getRollbackLabel(run.batch);
  if (transactionOutcome === 'left_open') return { rowCount: null, error: `${rollbackLabel}: no COMMIT` };
  if (transactionOutcome === 'rolled_back' && isModification) return { rowCount: null, error: rollbackLabel };
  return { rowCount: 'rowCount' in run.result ? run.result.rowCount : null, error: null };
}

export function createHistoryEntry(sql: string, run: SqlRun): Omit<HistoryEntry, 'id' | 'ranAt'> {
  const redactedSql = redactSecrets(sql);
  const isRedacted = redactedSql !== sql;
  return { sql: redactedSql, isRedacted, durationMs: run.durationMs, ...getOutcome(run, sql, isRedacted) };
}
