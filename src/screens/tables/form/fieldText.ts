import { formatCheck } from '../../../api/rowWriteError';
import { getDisplayValue, type Cell } from '../../../sql/rows/cells';
import type { WriteValue } from '../../../sql/rows/rowStatements';
import { findForeignKey, formatTableName, type Column, type TableDefinition } from '../../../sql/rows/tableDefinition';
import type { FieldDraft } from './rowDraft';

/** `int8 · primary key`, or `int8 → customers`. */
export function describeColumnType(table: TableDefinition, column: Column): string {
  const foreignKey = findForeignKey(table, column);
  const target = foreignKey ? ` → ${formatTableName(foreignKey, table.schemaName)}` : '';
  const isPrimaryKey = table.keyColumns.some(({ name }) => name === column.name);
  return `${column.typeLabel}${target}${isPrimaryKey ? ' · primary key' : ''}`;
}

/** The column's comment and the rules that its values must meet. */
export function getColumnHelp(table: TableDefinition, column: Column): string | undefined {
  const rules = table.constraints
    .filter(({ columnNames }) => columnNames.includes(column.name))
    .flatMap(({ type, columnNames, definition }) => {
      const otherNames = columnNames.filter((name) => name !== column.name).join(', ');
      if (type === 'u') return [otherNames ? `Unique together with ${otherNames}` : 'Unique'];
      return type === 'c' ? [`Rule: ${formatCheck(definition)}`] : [];
    });
  const formula = column.generation === 'expression' && `Computed as ${column.defaultExpression}`;
  return [column.comment, formula, rules.join(' · ')].filter(Boolean).join('\n') || undefined;
}

/** What an input without text stands for. */
export function getPlaceholder(column: Column, { mode }: FieldDraft): string {
  if (mode === 'null') return 'NULL';
  if (mode === 'text') return 'empty';
  if (column.generation) return 'Set by the database';
  if (column.defaultExpression !== null) return `DEFAULT ${column.defaultExpression.replace(/::[\w ."[\]]+$/, '')}`;
  return column.isNullable ? 'DEFAULT NULL' : 'Required';
}

/** Quotes text that could be mistaken for NULL, DEFAULT or nothing. */
export function formatValue(value: Cell | WriteValue, maxLength: number): string {
  if (value !== null && typeof value === 'object' && 'isDefault' in value) return 'DEFAULT';
  const text = getDisplayValue(value);
  if (text === null) return 'NULL';
  if (text.length > maxLength) return `${text.slice(0, maxLength)}…`;
  return /^(?:NULL|DEFAULT|)$|^\s|\s$/.test(text) ? `"${text}"` : text;
}
