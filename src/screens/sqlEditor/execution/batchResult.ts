import { z } from 'zod';

import { ApiError } from '../../../api/apiError';
import { NO_ROWS_COLUMN, type Batch } from '../../../sql/editor/batch';
import { parseRecordLiteral } from '../../../sql/editor/recordLiteral';
import { MAX_ROW_COUNT } from '../../../sql/editor/resultWrapper';
import { parseQueryPlan, type QueryPlan } from './queryPlan';

export interface RowsResult {
  type: 'rows';
  columnNames: string[];
  /** PostgreSQL's text form of each value. */
  rows: (string | null)[][];
  /** The number of rows that the statement produced; null when evaluation stopped at the cap. */
  rowCount: number | null;
  mayHaveSideEffects: boolean;
}

export type BatchResult =
  | RowsResult
  | { type: 'count'; rowCount: number }
  | { type: 'plan'; plan: QueryPlan }
  | { type: 'text'; text: string }
  | { type: 'empty' };

export const responseRowSchema = z.record(z.string(), z.unknown());

type ResponseRow = z.infer<typeof responseRowSchema>;

const summarySchema = z.object({
  rowCount: z.number(),
  mayHaveSideEffects: z.boolean(),
  columnNames: z.array(z.string()),
  recordLiterals: z.array(z.string()),
});

const countSchema = z.object({ changedRowCount: z.number() });

function parseWrapperRow<Row>(schema: z.ZodType<Row>, row: ResponseRow | undefined): Row {
  const { data } = schema.safeParse(row);
  if (data === undefined) throw new ApiError('invalid_response', 'Response body lacks the row of the result wrapper');
  return data;
}

function parseSummary(row: ResponseRow | undefined): RowsResult {
  const { rowCount, mayHaveSideEffects, columnNames, recordLiterals } = parseWrapperRow(summarySchema, row);
  return {
    type: 'rows',
    columnNames,
    // `()` is both a row without columns and a row of one NULL.
    rows: recordLiterals.map((literal) => parseRecordLiteral(literal).slice(0, columnNames.length)),
    rowCount: mayHaveSideEffects || rowCount <= MAX_ROW_COUNT ? rowCount : null,
    mayHaveSideEffects,
  };
}

function formatJsonValue(value: unknown): string | null {
  return value === null || typeof value === 'string' ? value : JSON.stringify(value);
}

/** For SHOW, EXPLAIN, CALL, FETCH and EXECUTE, which PostgreSQL does not allow inside another query. */
function parseRawRows(rows: ResponseRow[]): BatchResult {
  const [firstRow] = rows;
  if (!firstRow || NO_ROWS_COLUMN in firstRow) return { type: 'empty' };
  const plan = parseQueryPlan(firstRow);
  if (plan) return { type: 'plan', plan };
  if ('QUERY PLAN' in firstRow) return { type: 'text', text: rows.map((row) => row['QUERY PLAN']).join('\n') };

  const columnNames = Object.keys(firstRow);
  return {
    type: 'rows',
    columnNames,
    rows: rows.slice(0, MAX_ROW_COUNT).map((row) => columnNames.map((name) => formatJsonValue(row[name]))),
    rowCount: rows.length,
    mayHaveSideEffects: true,
  };
}

export function parseBatchResult({ responseShape }: Batch, rows: ResponseRow[]): BatchResult {
  if (responseShape === 'summary') return parseSummary(rows[0]);
  if (responseShape === 'raw') return parseRawRows(rows);
  return { type: 'count', rowCount: parseWrapperRow(countSchema, rows[0]).changedRowCount };
}
