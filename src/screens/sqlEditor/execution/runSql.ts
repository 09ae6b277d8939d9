import { z } from 'zod';

import { isApiError } from '../../../api/apiError';
import { SQL_TIMEOUT_MS, type ProjectClient } from '../../../api/projectClient';
import type { Clock } from '../../../services/clock';
import { buildBatch, type Batch } from '../../../sql/editor/batch';
import { buildCancelQuery } from '../../../sql/editor/cancelQuery';
import { parseBatchResult, responseRowSchema, type BatchResult } from './batchResult';

/** How long the request stays open after a cancel, because only its response confirms that the query stopped. */
export const CANCEL_TIMEOUT_MS = 8000;
const CANCEL_INTERVAL_MS = 1500;
const WRAPPER_REFUSAL = /\brules?\b|\bRETURNING\b/i;
const FEATURE_NOT_SUPPORTED = '0A000';
const SYNTAX_ERROR = '42601';

export type StopReason = 'cancelled' | 'timeout';

export interface RunRequest {
  client: ProjectClient;
  clock: Clock;
  sql: string;
  runId: string;
  isReadOnly: boolean;
  /** Stops the query on the server. */
  cancelSignal: AbortSignal;
}

interface RunFacts {
  batch: Batch;
  durationMs: number;
  /** Set when a stop was requested, whether or not it took effect. */
  stopReason: StopReason | null;
}

export type SucceededRun = RunFacts & { status: 'succeeded'; result: BatchResult };
export type FailedRun = RunFacts & { status: 'failed'; error: Error };
export type SqlRun = SucceededRun | FailedRun;

/**
 * Tables with rules, some foreign tables and MERGE before PostgreSQL 17 refuse the wrapper that counts rows. PostgreSQL
 * reports that before it executes the statement (an error from a running trigger has a context), so sending it unwrapped
 * repeats nothing.
 */
function isWrapperRefusal(batch: Batch, error: unknown): boolean {
  const sqlError = isApiError(error, 'sql') ? error.details.sqlError : undefined;
  const refusalSqlState = batch.isMerge ? SYNTAX_ERROR : FEATURE_NOT_SUPPORTED;
  if (sqlError?.sqlState !== refusalSqlState || sqlError.context !== undefined) return false;
  const isOnlyStatement = batch.statementCount === 1 && batch.isModification;
  return isOnlyStatement && batch.responseShape !== 'raw' && WRAPPER_REFUSAL.test(sqlError.message);
}

/** Sends `sql` as one batch, and cancels its backend on `cancelSignal` or after SQL_TIMEOUT_MS. Never rejects. */
export async function runSql({ client, clock, sql, runId, isReadOnly, cancelSignal }: RunRequest): Promise<SqlRun> {
  const sendSql = isReadOnly ? client.readSql : client.executeSql;
  const marker = `rowdeck:${runId}`;
  const startTime = clock.getMonotonicTime();
  const requestController = new AbortController();
  const timerCancellers = [clock.schedule(() => stopQuery('timeout'), SQL_TIMEOUT_MS)];
  let stopReason: StopReason | null = null;

  // Repeated, because a cancel that arrives before the batch has started finds no backend.
  function sendCancelRequests(): void {
    // A failed cancel needs no report of its own: the batch then ends as unconfirmed.
    sendSql(buildCancelQuery(marker), z.unknown()).catch(() => undefined);
    timerCancellers.push(clock.schedule(sendCancelRequests, CANCEL_INTERVAL_MS));
  }

  function stopQuery(reason: StopReason): void {
    if (stopReason !== null) return;
    stopReason = reason;
    timerCancellers.push(clock.schedule(() => requestController.abort(), CANCEL_TIMEOUT_MS));
    sendCancelRequests();
  }

  async function sendBatch(isWrapperAllowed: boolean): Promise<SqlRun> {
    const batch = buildBatch(sql, { marker, timeoutMs: SQL_TIMEOUT_MS, isWrapperAllowed });
    const getFacts = (): RunFacts => ({
      batch,
      stopReason,
      durationMs: Math.round(clock.getMonotonicTime() - startTime),
    });
    try {
      const rows = await sendSql({ query: batch.query }, responseRowSchema, {
        signal: requestController.signal,
        timeoutMs: SQL_TIMEOUT_MS + CANCEL_TIMEOUT_MS,
      });
      return { ...getFacts(), status: 'succeeded', result: parseBatchResult(batch, rows) };
    } catch (error) {
      if (stopReason === null && isWrapperRefusal(batch, error)) return sendBatch(false);
      return { ...getFacts(), status: 'failed', error: error instanceof Error ? error : new Error(String(error)) };
    }
  }

  const handleCancel = (): void => stopQuery('cancelled');
  cancelSignal.addEventListener('abort', handleCancel);
  const run = await sendBatch(true);
  cancelSignal.removeEventListener('abort', handleCancel);
  for (const cancelTimer of timerCancellers) cancelTimer();
  return run;
}
