import { formatEnumValue } from '../../../format/text';
import { getDisplayValue, type Row } from '../../../sql/rows/cells';
import { findLabelColumnName } from '../../../sql/rows/relationQueries';
import { getColumn, type TableDefinition } from '../../../sql/rows/tableDefinition';

/** English plural endings and their singular forms. The first match applies. */
const SINGULAR_ENDINGS: [RegExp, string][] = [
  [/(ss|us|is|ics|news|series|species|alias)$/, '$1'],
  [/(movie|cookie|cache)s$/, '$1'],
  [/(ss|x|ch|sh|status|bonus|campus|alias)es$/, '$1'],
  [/ies$/, 'y'],
  [/people$/, 'person'],
  [/s$/, ''],
];

/** `order_items` and `OrderItems` become `Order item`. */
export function formatRowNoun(tableName: string): string {
  const words = tableName.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  const ending = SINGULAR_ENDINGS.find(([pattern]) => pattern.test(words));
  return formatEnumValue((ending ? words.replace(...ending) : words).replace(/^_+/, '')) || 'Row';
}

/** The row's name where it has one, and otherwise its noun and key, as in `Order 3000`. */
export function getRowTitle(table: TableDefinition, row: Row): string {
  const labelName = findLabelColumnName(table.columns.filter(({ kind }) => kind === 'text').map(({ name }) => name));
  const label = labelName && getDisplayValue(row[getColumn(table, labelName).index]);
  const keyText = table.keyColumns.map(({ index }) => row[index]).join(', ');
  return label || `${formatRowNoun(table.tableName)} ${keyText}`.trim();
}
