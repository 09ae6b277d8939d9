import { z } from 'zod';

import { formatBytes } from '../format/bytes';
import type { Cell, ColumnValues, Row } from '../sql/rows/cells';
import type { RowCriteria } from '../sql/rows/rowFilters';
import {
  buildExportQuery,
  buildExportSizeQuery,
  buildRowCountQuery,
  buildRowEstimateQuery,
  buildRowPageQuery,
  PAGE_SIZE,
  type ExportRange,
  type PagePosition,
  type RowSelection,
} from '../sql/rows/rowPageQuery';
import { buildFullValueQuery, buildRowQuery } from '../sql/rows/rowStatements';
import type { Column, TableDefinition } from '../sql/rows/tableDefinition';
import { isApiError } from './apiError';
import type { ProjectClient } from './projectClient';
import { UserFacingError } from './userFacingError';

/** In the planner's cost units; a scan of about 200,000 narrow rows. */
const MAX_EXACT_COUNT_COST = 5000;
const MAX_EXPORT_BYTE_COUNT = 25 * 1024 * 1024;

const cellSchema = z.union([z.string(), z.null(), z.object({ preview: z.string(), byteCount: z.number() })]);
export const rowSchema = z.object({ cells: z.array(cellSchema) }).transform(({ cells }): Row => cells);
const exportRowSchema = z.object({ cells: z.array(z.string().nullable()) }).transform(({ cells }) => cells);
const countSchema = z.object({ count: z.coerce.number() }).transform(({ count }) => count);
const planSchema = z
  .object({
    'QUERY PLAN': z.tuple([z.object({ Plan: z.object({ 'Total Cost': z.number(), 'Plan Rows': z.number() }) })]),
  })
  .transform((result) => result['QUERY PLAN'][0].Plan);

export function isStatementTimeout(error: unknown): boolean {
  return isApiError(error, 'sql') && error.details.code === '57014';
}

export interface RowPage {
  position: PagePosition;
  /** In display order, from whichever end they were read. */
  rows: Row[];
  /** The next page in scan order, which is the previous page on screen when `position.isFromEnd`. */
  followingPosition: PagePosition | null;
}

export async function fetchRowPage(
  client: ProjectClient,
  table: TableDefinition,
  selection: RowSelection,
  position: PagePosition,
  signal?: AbortSignal,
): Promise<RowPage> {
  const scannedRows = await client
    .readSql(buildRowPageQuery(table, selection, position), rowSchema, { signal })
    .catch((error: unknown) => {
      if (!isStatementTimeout(error)) throw error;
      throw new UserFacingError('This took too long. Filter or sort by an indexed column.', error);
    });
  const rows = scannedRows.slice(0, PAGE_SIZE);
  const followingPosition =
    scannedRows.length > PAGE_SIZE
      ? { ...position, pageIndex: position.pageIndex + 1, boundaryRow: rows.at(-1) ?? null }
      : null;
  return { position, rows: position.isFromEnd ? rows.toReversed() : rows, followingPosition };
}

export interface RowCount {
  count: number;
  isEstimate: boolean;
}

/** Counts when the planner expects that to be cheap and it then finishes in time; otherwise returns its estimate. */
export async function fetchRowCount(
  client: ProjectClient,
  table: TableDefinition,
  criteria: RowCriteria,
  signal?: AbortSignal,
): Promise<RowCount> {
  const [plan] = await client.readSql(buildRowEstimateQuery(table, criteria), planSchema, { signal });
  const estimate = { count: plan?.['Plan Rows'] ?? 0, isEstimate: true };
  if (plan && plan['Total Cost'] > MAX_EXACT_COUNT_COST) return estimate;

  try {
    const [count = 0] = await client.readSql(buildRowCountQuery(table, criteria), countSchema, { signal });
    return { count, isEstimate: false };
  } catch (error) {
    if (isStatementTimeout(error)) return estimate;
    throw error;
  }
}

export async function fetchRow(
  client: ProjectClient,
  table: TableDefinition,
  columnValues: ColumnValues,
  { fullColumns = [], signal }: { fullColumns?: Column[]; signal?: AbortSignal } = {},
): Promise<Row | null> {
  const [row] = await client.readSql(buildRowQuery(table, columnValues, fullColumns), rowSchema, { signal });
  return row ?? null;
}

/** The result is still a preview when the value has grown beyond MAX_VALUE_BYTE_COUNT. */
export async function fetchFullValue(
  client: ProjectClient,
  table: TableDefinition,
  row: Row,
  column: Column,
): Promise<Cell> {
  const [cells] = await client.readSql(buildFullValueQuery(table, row, column), rowSchema);
  if (!cells) throw new UserFacingError('This row has changed or no longer exists.');
  return cells[0] ?? null;
}

/** Whole values in display order. The size is checked first, so that the reply cannot exhaust the phone's memory. */
export async function fetchExportRows(
  client: ProjectClient,
  table: TableDefinition,
  range: ExportRange,
): Promise<(string | null)[][]> {
  const [byteCount = 0] = await client.readSql(buildExportSizeQuery(table, range), countSchema);
  if (byteCount > MAX_EXPORT_BYTE_COUNT) {
    throw new UserFacingError(
      `These rows hold ${formatBytes(byteCount)}, and an export can hold ${formatBytes(MAX_EXPORT_BYTE_COUNT)}. ` +
        'Hide large columns or add a filter.',
    );
  }
  const rows = await client.readSql(buildExportQuery(table, range), exportRowSchema);
  return range.position.isFromEnd ? rows.toReversed() : rows;
}
