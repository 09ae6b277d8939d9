import { formatCount, formatQuantity } from '../../format/counts';
import type { Column, Relation, SchemaGraph, Table } from './schemaGraph';

const MAX_LISTED_TABLE_COUNT = 3;

export function describeGraph(schemaName: string, { tables, foreignKeys }: SchemaGraph): string {
  const tableCount = tables.filter(({ isExternal }) => !isExternal).length;
  return `${schemaName} · ${formatQuantity(tableCount, 'table')} · ${formatQuantity(foreignKeys.length, 'link')}`;
}

export function describeTable({ kind, columns }: Table): string {
  return `${kind} · ${formatQuantity(columns.length, 'column')}`;
}

export function describeColumn({ typeName, isPrimaryKey, isForeignKey, isUnique, isNullable }: Column): string {
  const facts = [
    typeName,
    isPrimaryKey && 'primary key',
    isForeignKey && 'foreign key',
    isUnique && 'unique',
    isNullable && 'nullable',
  ];
  return facts.filter(Boolean).join(' · ');
}

/** `orders, reviews, carts and 2 more`, with each of `tables` named once. */
export function formatTableList(tables: Table[]): string {
  const labels = [...new Set(tables.map(({ label }) => label))];
  const remainingCount = labels.length - MAX_LISTED_TABLE_COUNT;
  const list = labels.slice(0, MAX_LISTED_TABLE_COUNT).join(', ');
  return remainingCount > 0 ? `${list} and ${formatCount(remainingCount)} more` : list;
}

function formatKeyColumns(table: Table, columnNames: string[]): string {
  return columnNames.length === 1 ? `${table.label}.${columnNames[0]}` : `${table.label} (${columnNames.join(', ')})`;
}

/** Both ends of a relation, such as `orders.customer_id` and `customers.id`, with composite columns in key order. */
export function formatRelationEnds({ foreignKey: { columnPairs }, source, target }: Relation): {
  sourceText: string;
  targetText: string;
} {
  const sourceColumnNames = columnPairs.map(([name]) => name);
  const targetColumnNames = columnPairs.map(([, name]) => name);
  return {
    sourceText: formatKeyColumns(source, sourceColumnNames),
    targetText: formatKeyColumns(target, targetColumnNames),
  };
}
