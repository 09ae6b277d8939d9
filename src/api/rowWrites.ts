import { z } from 'zod';

import type { ColumnValues, Row } from '../sql/rows/cells';
import {
  buildDeleteStatement,
  buildInsertStatement,
  buildUpdateStatement,
  type Assignment,
  type ColumnChange,
} from '../sql/rows/rowStatements';
import type { TableDefinition } from '../sql/rows/tableDefinition';
import type { ProjectClient } from './projectClient';
import { explainRowWriteError } from './rowWriteError';
import { fetchRow, rowSchema } from './tableRows';
import { UserFacingError } from './userFacingError';

const ROW_GONE_MESSAGE = 'This row no longer exists. It was deleted, or its key was changed.';
const SUPPRESSED_MESSAGE = 'The database skipped this change. A trigger, rule or policy on the table intercepted it.';

/** An update changed nothing, because some of its columns were changed by someone else. */
export class RowConflictError extends UserFacingError {
  constructor(
    readonly currentRow: Row,
    /** All changes of the update, including those without a conflict. */
    readonly changes: ColumnChange[],
  ) {
    super('Someone else changed this row first. Nothing was saved.');
  }

  get conflictingChanges(): ColumnChange[] {
    return this.changes.filter(({ column, previousValue }) => this.currentRow[column.index] !== previousValue);
  }
}

/** Returns the row as stored. All of `changes` apply, or none. */
export async function updateRow(
  client: ProjectClient,
  table: TableDefinition,
  key: ColumnValues,
  changes: ColumnChange[],
): Promise<Row> {
  const [storedRow] = await client
    .executeSql(buildUpdateStatement(table, key, changes), rowSchema)
    .catch((error: Error) => {
      throw explainRowWriteError(error, table, changes);
    });
  if (storedRow) return storedRow;

  // The outcome is known by now, so a failure of this read must not be reported as a write that may have applied.
  const currentRow = await fetchRow(client, table, key, { fullColumns: changes.map(({ column }) => column) }).catch(
    (error: unknown) => {
      throw new UserFacingError('This row was changed or deleted since you opened it. Nothing was saved.', error);
    },
  );
  if (!currentRow) throw new UserFacingError(ROW_GONE_MESSAGE);
  // An earlier attempt whose response was lost has already stored these values.
  if (changes.every(({ column, value }) => currentRow[column.index] === value)) return currentRow;
  const conflict = new RowConflictError(currentRow, changes);
  throw conflict.conflictingChanges.length > 0 ? conflict : new UserFacingError(SUPPRESSED_MESSAGE);
}

export async function insertRow(
  client: ProjectClient,
  table: TableDefinition,
  assignments: Assignment[],
): Promise<Row> {
  const [storedRow] = await client
    .executeSql(buildInsertStatement(table, assignments), rowSchema)
    .catch((error: Error) => {
      throw explainRowWriteError(error, table, assignments);
    });
  if (!storedRow) throw new UserFacingError(SUPPRESSED_MESSAGE);
  return storedRow;
}

export async function deleteRow(client: ProjectClient, table: TableDefinition, key: ColumnValues): Promise<void> {
  const deletedRows = await client.executeSql(buildDeleteStatement(table, key), z.unknown()).catch((error: Error) => {
    throw explainRowWriteError(error, table, []);
  });
  if (deletedRows.length > 0) return;
  const currentRow = await fetchRow(client, table, key).catch((error: unknown) => {
    throw new UserFacingError('The database deleted no row. It may be gone already.', error);
  });
  throw new UserFacingError(currentRow ? SUPPRESSED_MESSAGE : ROW_GONE_MESSAGE);
}
