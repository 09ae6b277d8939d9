import type { Option } from '../../../components/OptionSheet';
import type { TableDefinition } from '../../../sql/rows/tableDefinition';

export function getColumnOptions(table: TableDefinition): Option<string>[] {
  return table.columns.map(({ name, typeLabel }) => ({ value: name, label: name, metadata: typeLabel }));
}
