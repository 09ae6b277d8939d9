import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { DataGrid } from '../../../components/dataGrid/DataGrid';
import type { GridColumn } from '../../../components/dataGrid/gridLayout';
import { EmptyState } from '../../../components/EmptyState';
import type { RowsResult } from '../execution/batchResult';
import { CellSheet } from './CellSheet';

const NUMBER = /^-?\d+(?:\.\d+)?(?:e[+-]\d+)?$/;

/** The endpoint reports no column types, so a column is aligned as numeric when all of its values look so. */
function createColumns({ columnNames, rows }: RowsResult): GridColumn[] {
  return columnNames.map((name, index) => ({
    name,
    isNumeric: rows.some((row) => row[index] !== null) && rows.every((row) => NUMBER.test(row[index] ?? '0')),
  }));
}

export function ResultGrid({ result }: { result: RowsResult }): ReactElement {
  const { columnNames, rows } = result;
  const [cell, setCell] = useState<{ rowIndex: number; columnIndex: number } | null>(null);

  if (rows.length === 0) {
    return (
      <ScrollView>
        <EmptyState icon="grid-outline" title="No rows" message="The statement ran and returned nothing." />
      </ScrollView>
    );
  }
  return (
    <>
      <DataGrid
        columns={createColumns(result)}
        rows={rows}
        onPressCell={(rowIndex, columnIndex) => setCell({ rowIndex, columnIndex })}
      />
      {cell && (
        <CellSheet
          columnName={columnNames[cell.columnIndex] ?? ''}
          rowIndex={cell.rowIndex}
          value={rows[cell.rowIndex]?.[cell.columnIndex] ?? null}
          onClose={() => setCell(null)}
        />
      )}
    </>
  );
}
