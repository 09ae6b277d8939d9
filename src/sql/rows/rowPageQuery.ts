import { quoteIdentifier, quoteLiteral, quoteQualifiedName } from '../quoting';
import type { SqlStatement } from '../statement';
import { buildReadBatch } from './batches';
import { isPreview, type Cell, type Row } from './cells';
import {
  buildCellsExpression,
  buildComparableExpression,
  buildEqualsCondition,
  buildTextExpression,
} from './columnExpressions';
import { buildCriteriaConditions, type RowCriteria } from './rowFilters';
import { getColumn, getPrimaryKey, type Column, type TableDefinition } from './tableDefinition';

export const PAGE_SIZE = 50;
const GRID_PREVIEW_LENGTH = 256;
const COUNT_TIMEOUT_MS = 3000;

export interface RowSort {
  columnName: string;
  isDescending: boolean;
}

export interface RowSelection extends RowCriteria {
  /** Null is primary key order, or the table's own order without a key. */
  sort: RowSort | null;
}

/** Pages are read from either end. From the end, the query scans in the opposite order. */
export interface PagePosition {
  isFromEnd: boolean;
  /** The number of pages between this one and that end. */
  pageIndex: number;
  /** The last row that the scan passed; null for the first page. A table without a key pages by `pageIndex` alone. */
  boundaryRow: Row | null;
}

export const FIRST_PAGE: PagePosition = { isFromEnd: false, pageIndex: 0, boundaryRow: null };

function buildSource(table: TableDefinition, conditions: string[]): string {
  const tableName = quoteQualifiedName(table.schemaName, table.tableName);
  return conditions.length > 0 ? `${tableName} where ${conditions.join(' and ')}` : tableName;
}

/** The sorted column, then the primary key as tie-breaker. */
function getOrderColumns(table: TableDefinition, sort: RowSort | null): Column[] {
  if (!sort) return table.keyColumns;
  return [getColumn(table, sort.columnName), ...table.keyColumns.filter(({ name }) => name !== sort.columnName)];
}

/** Selects the rows that follow `boundaryRow`. NULL sorts above every value, as in PostgreSQL's own indexes. */
function buildKeysetCondition(
  table: TableDefinition,
  orderColumns: Column[],
  boundaryRow: Row,
  isDescending: boolean,
): string {
  const boundarySource = buildSource(table, [buildEqualsCondition(table, getPrimaryKey(table, boundaryRow))]);
  const getCell = (column: Column): Cell => boundaryRow[column.index] ?? null;

  function buildBoundaryValue(column: Column): string {
    const cell = getCell(column);
    return isPreview(cell)
      ? `(select ${buildComparableExpression(column)} from ${boundarySource})`
      : quoteLiteral(cell);
  }

  function compareColumns(columns: Column[]): string {
    const operands = columns.map(buildComparableExpression).join(', ');
    return `(${operands}) ${isDescending ? '<' : '>'} (${columns.map(buildBoundaryValue).join(', ')})`;
  }

  const [sortColumn, ...tieColumns] = orderColumns;
  if (!sortColumn?.isNullable) return compareColumns(orderColumns);

  const sortValue = buildComparableExpression(sortColumn);
  if (getCell(sortColumn) === null) {
    const remainingNulls = `(${sortValue} is null and ${compareColumns(tieColumns)})`;
    return isDescending ? `(${remainingNulls} or ${sortValue} is not null)` : remainingNulls;
  }
  if (isDescending) return compareColumns(orderColumns);

  const condition = `(${compareColumns(orderColumns)} or ${sortValue} is null)`;
  // A cut value is looked up in its row. If that row is gone, the page is empty and does not skip ahead to the NULLs.
  return isPreview(getCell(sortColumn)) ? `${condition} and exists (select from ${boundarySource})` : condition;
}

/** A subquery with up to `limit` rows in scan order. Values become text outside it, for the returned rows only. */
function buildScan(table: TableDefinition, selection: RowSelection, position: PagePosition, limit: number): string {
  const { isFromEnd, pageIndex, boundaryRow } = position;
  const hasKey = table.keyColumns.length > 0;
  const isDescending = (selection.sort?.isDescending ?? false) !== isFromEnd;
  const orderColumns = getOrderColumns(table, selection.sort);
  const orderExpressions = orderColumns.map(buildComparableExpression);
  const conditions = buildCriteriaConditions(table, selection);

  if (hasKey && boundaryRow) conditions.push(buildKeysetCondition(table, orderColumns, boundaryRow, isDescending));
  // Scan order is the only tie-breaker that every view and table has. A plain forward scan is in that order already.
  if (!hasKey && (selection.sort || isFromEnd || conditions.length > 0)) orderExpressions.push('row_number() over ()');

  const order = orderExpressions.map((expression) => `${expression} ${isDescending ? 'desc' : 'asc'}`).join(', ');
  return `(
  select ${table.columns.map(({ name }) => quoteIdentifier(name)).join(', ')}
  from ${buildSource(table, conditions)}
  ${order && `order by ${order}`}
  limit ${limit}${hasKey ? '' : ` offset ${pageIndex * PAGE_SIZE}`}
) as scan`;
}

/** One page in scan order, plus one row that shows whether another page follows. */
export function buildRowPageQuery(
  table: TableDefinition,
  selection: RowSelection,
  position: PagePosition,
): SqlStatement {
  const cells = buildCellsExpression(table.columns, () => GRID_PREVIEW_LENGTH);
  return buildReadBatch(table, `select ${cells} as cells from ${buildScan(table, selection, position, PAGE_SIZE + 1)}`);
}

export function buildRowEstimateQuery(table: TableDefinition, criteria: RowCriteria): SqlStatement {
  const source = buildSource(table, buildCriteriaConditions(table, criteria));
  return buildReadBatch(table, `explain (format json) select from ${source}`);
}

export function buildRowCountQuery(table: TableDefinition, criteria: RowCriteria): SqlStatement {
  const source = buildSource(table, buildCriteriaConditions(table, criteria));
  return buildReadBatch(table, `select count(*) as count from ${source}`, COUNT_TIMEOUT_MS);
}

export interface ExportRange {
  columns: Column[];
  selection: RowSelection;
  position: PagePosition;
  maxRowCount: number;
}

function buildExportSelect(table: TableDefinition, { columns, selection, position, maxRowCount }: ExportRange): string {
  const values = columns.map((column) => buildTextExpression(column)).join(', ');
  return `select to_json(array[${values}]::text[]) as cells from ${buildScan(table, selection, position, maxRowCount)}`;
}

/** Whole values, never previews. */
export function buildExportQuery(table: TableDefinition, range: ExportRange): SqlStatement {
  return buildReadBatch(table, buildExportSelect(table, range));
}

export function buildExportSizeQuery(table: TableDefinition, range: ExportRange): SqlStatement {
  const rows = buildExportSelect(table, range);
  return buildReadBatch(table, `select coalesce(sum(octet_length(cells::text)), 0) as count from (${rows}) as export`);
}
