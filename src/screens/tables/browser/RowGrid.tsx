import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DataGrid } from '../../../components/dataGrid/DataGrid';
import { useProject } from '../../../hooks/useProject';
import { getDisplayValue, type Row } from '../../../sql/rows/cells';
import type { RowSort } from '../../../sql/rows/rowPageQuery';
import {
  findForeignKey,
  getPrimaryKey,
  getRelatedValues,
  type TableDefinition,
} from '../../../sql/rows/tableDefinition';
import { KeylessRowSheet } from '../form/KeylessRowSheet';
import { buildReferencedRowRoute, buildRowRoute } from '../tableRoutes';
import { createGridColumn, getGridColumns, isLinkColumn } from './gridColumns';
import { PAGER_CLEARANCE } from './Pager';
import { useHiddenColumns } from './useHiddenColumns';

interface RowGridProps {
  table: TableDefinition;
  rows: Row[];
  pageKey: string;
  sort: RowSort | null;
  onChangeSort: (sort: RowSort) => void;
  onRefresh: () => unknown;
}

export function RowGrid({ table, rows, pageKey, sort, onChangeSort, onRefresh }: RowGridProps): ReactElement {
  const { ref } = useProject();
  const [hiddenNames] = useHiddenColumns(table);
  const [keylessRow, setKeylessRow] = useState<Row | null>(null);
  const columns = getGridColumns(table, hiddenNames);

  function openCell(rowIndex: number, columnIndex: number): void {
    const [row, column] = [rows[rowIndex], columns[columnIndex]];
    if (!row || !column) return;
    const foreignKey = isLinkColumn(table, column) ? findForeignKey(table, column) : undefined;
    const relatedValues = foreignKey && getRelatedValues(table, row, foreignKey);

    if (foreignKey && relatedValues) router.push(buildReferencedRowRoute(ref, foreignKey, relatedValues));
    else if (table.keyColumns.length > 0) router.push(buildRowRoute(ref, table, getPrimaryKey(table, row)));
    else setKeylessRow(row);
  }

  function sortByColumn(columnIndex: number): void {
    const columnName = columns[columnIndex]?.name;
    if (columnName !== undefined)
      onChangeSort({ columnName, isDescending: sort?.columnName === columnName && !sort.isDescending });
  }

  return (
    <>
      <DataGrid
        columns={columns.map((column) => createGridColumn(table, column, sort))}
        rows={rows.map((row) => columns.map(({ index }) => getDisplayValue(row[index])))}
        pageKey={pageKey}
        onPressCell={openCell}
        onPressHeader={sortByColumn}
        onRefresh={onRefresh}
        extraBottomPadding={PAGER_CLEARANCE}
      />
      {keylessRow && <KeylessRowSheet table={table} row={keylessRow} onClose={() => setKeylessRow(null)} />}
    </>
  );
}
