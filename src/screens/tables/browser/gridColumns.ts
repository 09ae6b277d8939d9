import type { GridColumn } from '../../../components/dataGrid/gridLayout';
import type { RowSort } from '../../../sql/rows/rowPageQuery';
import { findForeignKey, type Column, type TableDefinition } from '../../../sql/rows/tableDefinition';

export function getPinnedColumn(table: TableDefinition): Column | undefined {
  return table.keyColumns[0] ?? table.columns[0];
}

/** The pinned column, then the other visible columns in table order. */
export function getGridColumns(table: TableDefinition, hiddenNames: string[]): Column[] {
  const pinnedColumn = getPinnedColumn(table);
  const otherColumns = table.columns.filter(({ name }) => name !== pinnedColumn?.name && !hiddenNames.includes(name));
  return pinnedColumn ? [pinnedColumn, ...otherColumns] : [];
}

/** A tap on a key column opens its own row, even where that column is also a foreign key. */
export function isLinkColumn(table: TableDefinition, column: Column): boolean {
  return column.name !== getPinnedColumn(table)?.name && findForeignKey(table, column) !== undefined;
}

export function createGridColumn(table: TableDefinition, column: Column, sort: RowSort | null): GridColumn {
  const { name, typeLabel, kind, isArray, isKey } = column;
  const direction = sort?.isDescending ? 'descending' : 'ascending';
  return {
    name,
    typeLabel: kind === 'enum' && !isArray ? 'enum' : typeLabel.replace(/\(.*\)/, ''),
    isPrimaryKey: table.keyColumns.some((keyColumn) => keyColumn.name === name),
    isNumeric: (kind === 'integer' || kind === 'decimal') && !isArray && !isKey,
    isLink: isLinkColumn(table, column),
    sortDirection: sort?.columnName === name ? direction : undefined,
  };
}

/** Newest first where the key grows over time, and otherwise in key order. */
export function getDefaultSort({ keyColumns: [keyColumn] }: TableDefinition): RowSort | null {
  if (!keyColumn) return null;
  return { columnName: keyColumn.name, isDescending: ['integer', 'date', 'timestamp'].includes(keyColumn.kind) };
}
