import { quoteIdentifier, quoteLiteral, quoteQualifiedName } from '../quoting';
import type { SqlStatement } from '../statement';
import { buildReadBatch, buildWriteBatch } from './batches';
import { MAX_VALUE_BYTE_COUNT, type ColumnValues, type Row } from './cells';
import { buildCellsExpression, buildEqualsCondition, buildUnchangedCondition } from './columnExpressions';
import { getPrimaryKey, type Column, type TableDefinition } from './tableDefinition';

const FORM_PREVIEW_LENGTH = 64 * 1024;

/** The column's DEFAULT, which is neither NULL nor any text. */
export const DEFAULT_VALUE = { isDefault: true } as const;

export type WriteValue = string | null | typeof DEFAULT_VALUE;

export interface Assignment {
  column: Column;
  value: WriteValue;
}

export interface ColumnChange extends Assignment {
  /** The update applies only while the column still holds this value. */
  previousValue: string | null;
}

function getTableName({ schemaName, tableName }: TableDefinition): string {
  return quoteQualifiedName(schemaName, tableName);
}

/** The literal has no cast, so PostgreSQL rejects a value that is too long and does not truncate it. */
function buildValue({ column, value }: Assignment): string {
  if (column.generation) throw new Error(`Column "${column.name}" is generated and cannot be written`);
  return value === null || typeof value === 'string' ? quoteLiteral(value) : 'default';
}

function buildFormCells(table: TableDefinition, fullColumns: Column[]): string {
  const fullNames = new Set(fullColumns.map(({ name }) => name));
  const getMaxLength = ({ name }: Column): number => (fullNames.has(name) ? MAX_VALUE_BYTE_COUNT : FORM_PREVIEW_LENGTH);
  return `${buildCellsExpression(table.columns, getMaxLength)} as cells`;
}

/** The row that has `columnValues`. `fullColumns` are cut only above MAX_VALUE_BYTE_COUNT. */
export function buildRowQuery(table: TableDefinition, columnValues: ColumnValues, fullColumns: Column[]): SqlStatement {
  const condition = buildEqualsCondition(table, columnValues);
  const cells = buildFormCells(table, fullColumns);
  return buildReadBatch(table, `select ${cells} from ${getTableName(table)} where ${condition} limit 1`);
}

/** The value of `column` in `row`. Without a primary key, the row is found by all of its cells. */
export function buildFullValueQuery(table: TableDefinition, row: Row, column: Column): SqlStatement {
  const condition =
    table.keyColumns.length > 0
      ? buildEqualsCondition(table, getPrimaryKey(table, row))
      : table.columns.map((other) => buildUnchangedCondition(other, row[other.index] ?? null)).join(' and ');
  const cells = buildCellsExpression([column], () => MAX_VALUE_BYTE_COUNT);
  return buildReadBatch(table, `select ${cells} as cells from ${getTableName(table)} where ${condition} limit 1`);
}

/** The statement as the user sees it. `buildUpdateStatement` adds the conflict check. */
export function buildUpdateSql(table: TableDefinition, key: ColumnValues, changes: Assignment[]): string {
  const assignments = changes.map((change) => `${quoteIdentifier(change.column.name)} = ${buildValue(change)}`);
  return `update ${getTableName(table)}\nset ${assignments.join(',\n  ')}\nwhere ${buildEqualsCondition(table, key)}`;
}

/** Returns the stored row, or no row when it is gone or one of the columns no longer holds its `previousValue`. */
export function buildUpdateStatement(table: TableDefinition, key: ColumnValues, changes: ColumnChange[]): SqlStatement {
  const checks = changes.map(({ column, previousValue }) => `and ${buildUnchangedCondition(column, previousValue)}`);
  const changedColumns = changes.map(({ column }) => column);
  const returning = `returning ${buildFormCells(table, changedColumns)}`;
  return buildWriteBatch([buildUpdateSql(table, key, changes), ...checks, returning].join('\n'));
}

export function buildInsertSql(table: TableDefinition, assignments: Assignment[]): string {
  if (assignments.length === 0) return `insert into ${getTableName(table)} default values`;
  const columnNames = assignments.map(({ column }) => quoteIdentifier(column.name)).join(', ');
  return `insert into ${getTableName(table)} (${columnNames})\nvalues (${assignments.map(buildValue).join(', ')})`;
}

export function buildInsertStatement(table: TableDefinition, assignments: Assignment[]): SqlStatement {
  return buildWriteBatch(`${buildInsertSql(table, assignments)}\nreturning ${buildFormCells(table, [])}`);
}

export function buildDeleteSql(table: TableDefinition, key: ColumnValues): string {
  return `delete from ${getTableName(table)}\nwhere ${buildEqualsCondition(table, key)}`;
}

export function buildDeleteStatement(table: TableDefinition, key: ColumnValues): SqlStatement {
  return buildWriteBatch(`${buildDeleteSql(table, key)}\nreturning true as "isDeleted"`);
}
