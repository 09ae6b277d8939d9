import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SelectField } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';
import type { RowSort } from '../../../sql/rows/rowPageQuery';
import type { TableDefinition } from '../../../sql/rows/tableDefinition';
import { getColumnOptions } from './columnOptions';

const DIRECTIONS = [
  { value: 'ascending', label: 'Ascending' },
  { value: 'descending', label: 'Descending' },
] as const;

interface SortSheetProps {
  table: TableDefinition;
  sort: RowSort | null;
  onChange: (sort: RowSort) => void;
  onClose: () => void;
}

export function SortSheet({ table, sort, onChange, onClose }: SortSheetProps): ReactElement {
  return (
    <Sheet title="Sort" subtitle={table.tableName} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <SelectField
        isMono
        label="Column"
        help="You can also tap a column's header."
        options={getColumnOptions(table)}
        value={sort?.columnName}
        onChange={(columnName) => onChange({ columnName, isDescending: sort?.isDescending ?? false })}
      />
      {sort && (
        <SegmentedControl
          options={DIRECTIONS}
          value={sort.isDescending ? 'descending' : 'ascending'}
          onChange={(direction) => onChange({ ...sort, isDescending: direction === 'descending' })}
        />
      )}
    </Sheet>
  );
}
