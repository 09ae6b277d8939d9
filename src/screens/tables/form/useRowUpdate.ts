import { useState } from 'react';

import { RowConflictError, updateRow } from '../../../api/rowWrites';
import { useProject } from '../../../hooks/useProject';
import { useWrite, type WriteState } from '../../../hooks/useWrite';
import { isPreview, type Row } from '../../../sql/rows/cells';
import type { ColumnChange } from '../../../sql/rows/rowStatements';
import { getPrimaryKey, type TableDefinition } from '../../../sql/rows/tableDefinition';
import { useTableRefresh } from '../tableQueries';
import { getChanges, getLoadedRow, invertChanges } from './rowDraft';
import { getFields, loadRow, loadStoredRow, showWriteError, type RowForm } from './rowForm';

export interface SavedUpdate {
  changes: ColumnChange[];
  storedRow: Row;
  isUndo: boolean;
}

export interface RowUpdate {
  write: WriteState;
  /** The last update that succeeded. */
  saved: SavedUpdate | null;
  conflict: RowConflictError | null;
  save: () => void;
  undo: (() => void) | null;
  /** Accepts the database's value for the columns with `acceptedNames`, and saves the other changes over it. */
  resolveConflict: (acceptedNames: string[]) => void;
}

export function useRowUpdate(table: TableDefinition, form: RowForm, onStored: (row: Row) => void): RowUpdate {
  const { client } = useProject();
  const refreshTable = useTableRefresh(table);
  const [saved, setSaved] = useState<SavedUpdate | null>(null);

  const write = useWrite({
    async execute({ changes, isUndo }: Omit<SavedUpdate, 'storedRow'>) {
      const submittedFields = getFields(form);
      const storedRow = await updateRow(client, table, getPrimaryKey(table, getLoadedRow(submittedFields)), changes);
      loadStoredRow(form, storedRow, submittedFields);
      setSaved({ changes, storedRow, isUndo });
      onStored(storedRow);
    },
    invalidates: [['rows']],
    onError(error) {
      showWriteError(form, error);
      if (error instanceof RowConflictError) void refreshTable();
    },
  });
  const conflict = write.error instanceof RowConflictError ? write.error : null;
  const inverseChanges = saved && !saved.isUndo ? invertChanges(saved.changes, saved.storedRow) : null;

  function resolveConflict(acceptedNames: string[]): void {
    if (!conflict) return;
    const { currentRow } = conflict;
    const changes = conflict.changes.flatMap((change) => {
      const previousValue = currentRow[change.column.index] ?? null;
      return acceptedNames.includes(change.column.name) || isPreview(previousValue)
        ? []
        : [{ ...change, previousValue }];
    });

    loadRow(form, currentRow, (_draft, index) => acceptedNames.includes(table.columns[index]?.name ?? ''));
    write.clearError();
    setSaved(null);
    if (changes.length > 0) void write.run({ changes, isUndo: false });
  }

  return {
    write,
    saved,
    conflict,
    save: () =>
      void form.handleSubmit(({ fields }) => write.run({ changes: getChanges(table, fields), isUndo: false }))(),
    undo: inverseChanges && (() => void write.run({ changes: inverseChanges, isUndo: true })),
    resolveConflict,
  };
}
