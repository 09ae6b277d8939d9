import { useState, type ReactElement } from 'react';

import { fetchRow } from '../../../api/tableRows';
import { FormSkeleton } from '../../../components/Skeleton';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import type { ColumnValues, Row } from '../../../sql/rows/cells';
import { getPrimaryKey, type TableDefinition } from '../../../sql/rows/tableDefinition';
import type { TableName } from '../../../sql/statement';
import { useIsOffline } from '../../../state/connection';
import { TableLoader } from '../TableLoader';
import { getRowsKey } from '../tableQueries';
import { RowEditor } from './RowEditor';
import { RowPlaceholder } from './RowPlaceholder';

export function RowScreen({ equals, ...tableName }: TableName & { equals: ColumnValues }): ReactElement {
  return (
    <TableLoader {...tableName} skeleton={<FormSkeleton />}>
      {(table) => <RowLoader table={table} equals={equals} />}
    </TableLoader>
  );
}

function RowLoader(props: { table: TableDefinition; equals: ColumnValues }): ReactElement {
  const isOffline = useIsOffline();
  // Once a row is shown, its definition stays and so does the editor, whatever a refetch brings: it may hold input.
  const [shown, setShown] = useState<{ table: TableDefinition; row: Row } | null>(null);
  const table = shown?.table ?? props.table;
  // The unique value that opened the row can pass to another row, and a save can change the primary key.
  const equals = shown && table.keyColumns.length > 0 ? getPrimaryKey(table, shown.row) : props.equals;
  const rowQuery = useProjectQuery(
    getRowsKey(table, 'row', equals),
    (client, signal) => fetchRow(client, table, equals, { signal }),
    { staleTime: 0 },
  );

  const [fetchedRow, setFetchedRow] = useState<Row | null>(null);
  if (rowQuery.data && rowQuery.data !== fetchedRow) {
    setFetchedRow(rowQuery.data);
    setShown({ table, row: rowQuery.data });
  }

  if (!shown) return <RowPlaceholder title="Row" table={table} rowQuery={rowQuery} />;
  return (
    <RowEditor
      table={table}
      row={shown.row}
      isGone={rowQuery.data === null}
      refreshError={isOffline ? null : rowQuery.error}
      onStored={(row) => setShown({ table, row })}
    />
  );
}
