import fc from 'fast-check';

import { arrangeGraph, buildDiagram } from '../diagram';
import type { Column, ForeignKey, SchemaGraph, Table } from '../schemaGraph';

export function createColumn(name: string, overrides: Partial<Column> = {}): Column {
  const flags = { isPrimaryKey: false, isForeignKey: false, isReferenced: false, isUnique: false, isNullable: false };
  return { name, typeName: 'text', ...flags, ...overrides };
}

export function createPlainColumns(count: number) {
  return Array.from({ length: count }, (_, index) => createColumn(`plain_${index}`));
}

export function createTable(name: string, columns: Column[], overrides: Partial<Table> = {}): Table {
  return {
    id: name,
    schemaName: 'public',
    tableName: name,
    label: name,
    kind: 'table',
    isExternal: false,
    columns,
    ...overrides,
  };
}

/** Table `t<index>` has an id, `plainColumnCounts[index]` other columns, and a column for each of its `indexPairs`. */
export function createGraph(plainColumnCounts: number[], indexPairs: [number, number][]): SchemaGraph {
  const foreignKeys = indexPairs.map(([source, target], index): ForeignKey => ({
    id: `key_${index}`,
    sourceId: `t${source}`,
    targetId: `t${target}`,
    columnPairs: [[`key_${index}`, 'id']],
    deleteAction: 'no action',
  }));
  const tables = plainColumnCounts.map((count, index) =>
    createTable(`t${index}`, [
      createColumn('id', { isPrimaryKey: true }),
      ...createPlainColumns(count),
      ...foreignKeys
        .filter(({ sourceId }) => sourceId === `t${index}`)
        .map(({ id }) => createColumn(id, { isForeignKey: true })),
    ]),
  );
  return { tables, foreignKeys };
}

export async function createDiagram(graph: SchemaGraph, expandedIds: string[] = []) {
  return buildDiagram(await arrangeGraph(graph), expandedIds);
}

/** Pairs of indexes below `count`, with self-references, cycles and repeats. */
export function arbitraryIndexPairs(count: number) {
  const index = fc.nat(count - 1);
  return fc.array(fc.tuple(index, index), { maxLength: 3 * count, size: 'max' });
}

export const arbitraryGraph = fc
  .array(fc.nat(14), { minLength: 1, maxLength: 25, size: 'max' })
  .chain((counts) => arbitraryIndexPairs(counts.length).map((pairs) => createGraph(counts, pairs)));
