import { useState, type ReactElement } from 'react';

import { Sheet } from '../../../components/Sheet';
import type { Row } from '../../../sql/rows/cells';
import { formatTableName, type TableDefinition } from '../../../sql/rows/tableDefinition';
import { LockedField } from './LockedField';

interface KeylessRowSheetProps {
  table: TableDefinition;
  row: Row;
  onClose: () => void;
}

/** A row without a primary key has no address, so it is shown from the page that holds it. */
export function KeylessRowSheet({ table, row: pageRow, onClose }: KeylessRowSheetProps): ReactElement {
  const [row, setRow] = useState(pageRow);
  return (
    <Sheet title="Row" subtitle={formatTableName(table)} onClose={onClose}>
      {table.columns.map((column) => (
        <LockedField
          key={column.name}
          table={table}
          column={column}
          cell={row[column.index] ?? null}
          getRow={() => pageRow}
          onLoadFullValue={(cell) => setRow((currentRow) => currentRow.with(column.index, cell))}
        />
      ))}
    </Sheet>
  );
}
