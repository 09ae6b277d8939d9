import type { TableName } from '../../sql/statement';

export type TableKind = 'table' | 'partitioned table' | 'view' | 'materialized view' | 'foreign table';

export interface Column {
  name: string;
  typeName: string;
  isPrimaryKey: boolean;
  isForeignKey: boolean;
  /** A foreign key points to this column. */
  isReferenced: boolean;
  /** Unique by itself and over all rows, apart from the primary key. */
  isUnique: boolean;
  isNullable: boolean;
}

export interface Table extends TableName {
  id: string;
  /** The table name, qualified when `isExternal`. */
  label: string;
  kind: TableKind;
  /** Belongs to another schema than the one shown. */
  isExternal: boolean;
  columns: Column[];
}

export interface ForeignKey {
  id: string;
  sourceId: string;
  targetId: string;
  columnPairs: [sourceColumnName: string, targetColumnName: string][];
  deleteAction: 'no action' | 'restrict' | 'cascade' | 'set null' | 'set default';
}

export interface SchemaGraph {
  tables: Table[];
  foreignKeys: ForeignKey[];
}

/** A table, or one of its columns. */
export interface Selection {
  tableId: string;
  columnName?: string;
}

export interface Relation {
  foreignKey: ForeignKey;
  source: Table;
  target: Table;
}

export function isAttachedTo({ sourceId, targetId }: ForeignKey, tableId: string): boolean {
  return sourceId === tableId || targetId === tableId;
}

/** Returns table `tableId`, its own foreign keys in both directions, and the tables at their other ends. */
export function getNeighborhood(graph: SchemaGraph, tableId: string): SchemaGraph {
  const foreignKeys = graph.foreignKeys.filter((foreignKey) => isAttachedTo(foreignKey, tableId));
  const tableIds = new Set([tableId, ...foreignKeys.flatMap(({ sourceId, targetId }) => [sourceId, targetId])]);
  return { tables: graph.tables.filter(({ id }) => tableIds.has(id)), foreignKeys };
}

export function listRelations({ tables, foreignKeys }: SchemaGraph): Relation[] {
  const tablesById = new Map(tables.map((table) => [table.id, table]));
  return foreignKeys.flatMap((foreignKey) => {
    const source = tablesById.get(foreignKey.sourceId);
    const target = tablesById.get(foreignKey.targetId);
    return source && target ? [{ foreignKey, source, target }] : [];
  });
}

export interface TableRelations {
  outgoing: Relation[];
  incoming: Relation[];
}

/** A self-reference is both outgoing and incoming. */
export function getTableRelations(graph: SchemaGraph, tableId: string): TableRelations {
  const relations = listRelations(getNeighborhood(graph, tableId));
  return {
    outgoing: relations.filter(({ source }) => source.id === tableId),
    incoming: relations.filter(({ target }) => target.id === tableId),
  };
}
