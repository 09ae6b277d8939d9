import { z } from 'zod';

import { deleteActionSchema } from '../deleteAction';
import { isManagedSchema } from '../managedSchemas';
import type { TableName } from '../statement';
import type { ColumnValues, Row } from './cells';

const KINDS_BY_TYPE_NAME = {
  bool: 'boolean',
  int2: 'integer',
  int4: 'integer',
  int8: 'integer',
  numeric: 'decimal',
  float4: 'decimal',
  float8: 'decimal',
  text: 'text',
  varchar: 'text',
  bpchar: 'text',
  citext: 'text',
  date: 'date',
  time: 'time',
  timetz: 'time',
  timestamp: 'timestamp',
  timestamptz: 'timestamp',
  uuid: 'uuid',
  json: 'json',
  jsonb: 'json',
} as const;

type KnownTypeName = keyof typeof KINDS_BY_TYPE_NAME;
export type ValueKind = (typeof KINDS_BY_TYPE_NAME)[KnownTypeName] | 'enum' | 'other';

/**
 * Password hashes, tokens and Vault values, in the platform's own schemas. The `parent` of a refresh token is
 * another token, and the `headers` of queued HTTP requests hold API keys.
 */
const SECRET_COLUMN_NAME =
  /passw(?:or)?d|token|^parent$|secret|nonce|otp|hmac|raw_key|_hash$|code_(?:challenge|verifier)|^auth\w*_code$|^headers$/;

const columnSchema = z.object({
  name: z.string(),
  typeLabel: z.string(),
  /** The quoted type under any domains, without a length: a cast to `varchar(n)` would truncate. */
  baseType: z.string(),
  baseTypeSchemaName: z.string(),
  isDomain: z.boolean(),
  isArray: z.boolean(),
  /** pg_type.typname of the base type or of its elements; null for a user-defined type. */
  scalarTypeName: z.string().nullable(),
  /** pg_attribute.atttypmod, which encodes a length or a precision and scale; -1 without one. */
  typeModifier: z.number(),
  enumLabels: z.array(z.string()).nullable(),
  /** False for a type without comparison operators, such as json or point. */
  hasOrdering: z.boolean(),
  isNullable: z.boolean(),
  defaultExpression: z.string().nullable(),
  generation: z.enum(['identity', 'expression']).nullable(),
  comment: z.string().nullable(),
});

const constraintSchema = z.object({
  name: z.string(),
  /** pg_constraint.contype: primary key, unique, foreign key, check or exclusion. */
  type: z.enum(['p', 'u', 'f', 'c', 'x']),
  columnNames: z.array(z.string()),
  definition: z.string(),
});

/** A foreign key seen from one of its ends. `columnNames` are this table's; the other fields describe the other end. */
const relationSchema = z.object({
  name: z.string(),
  columnNames: z.array(z.string()),
  schemaName: z.string(),
  tableName: z.string(),
  otherColumnNames: z.array(z.string()),
  otherTextColumnNames: z.array(z.string()),
  deleteAction: deleteActionSchema,
});

export const catalogTableSchema = z.object({
  schemaName: z.string(),
  tableName: z.string(),
  /** pg_class.relkind: table, partitioned table, view, materialized view or foreign table. */
  kind: z.enum(['r', 'p', 'v', 'm', 'f']),
  comment: z.string().nullable(),
  hasRowSecurity: z.boolean(),
  /** True for the parent of `inherits` tables, across which its primary key is not unique. */
  isInherited: z.boolean(),
  columns: z.array(columnSchema),
  constraints: z.array(constraintSchema),
  foreignKeys: z.array(relationSchema),
  references: z.array(relationSchema),
});

type CatalogTable = z.infer<typeof catalogTableSchema>;
export type CatalogColumn = z.infer<typeof columnSchema>;
export type Relation = z.infer<typeof relationSchema>;

export interface Column extends CatalogColumn {
  /** Position in `TableDefinition.columns` and in a Row. */
  index: number;
  /** For an array, the kind of its elements. */
  kind: ValueKind;
  /** Part of the primary key or of either end of a foreign key. Such a value is never cut to a preview. */
  isKey: boolean;
}

export interface TableDefinition extends Omit<CatalogTable, 'columns'> {
  /** The columns that queries may select. */
  columns: Column[];
  /** `columns` and the secret ones. */
  declaredColumns: CatalogColumn[];
  /** Empty when no key identifies a row. */
  keyColumns: Column[];
}

function getValueKind({ enumLabels, scalarTypeName }: CatalogColumn): ValueKind {
  if (enumLabels) return 'enum';
  const isKnown = scalarTypeName !== null && Object.hasOwn(KINDS_BY_TYPE_NAME, scalarTypeName);
  return isKnown ? KINDS_BY_TYPE_NAME[scalarTypeName as KnownTypeName] : 'other';
}

export function createTableDefinition(table: CatalogTable): TableDefinition {
  const primaryKeyNames = table.constraints.find(({ type }) => type === 'p')?.columnNames ?? [];
  const relations = [...table.foreignKeys, ...table.references];
  const keyNames = new Set([...primaryKeyNames, ...relations.flatMap(({ columnNames }) => columnNames)]);
  const isManaged = isManagedSchema(table.schemaName);

  const columns = table.columns
    .map((column) => ({ ...column, kind: getValueKind(column), isKey: keyNames.has(column.name) }))
    .filter(({ name, kind, isKey }) => !(isManaged && !isKey && kind !== 'timestamp' && SECRET_COLUMN_NAME.test(name)))
    .map((column, index) => ({ ...column, index }));
  const keyColumns = table.isInherited ? [] : primaryKeyNames.map((name) => getColumn({ columns }, name));

  return { ...table, columns, declaredColumns: table.columns, keyColumns };
}

export function getColumn({ columns }: Pick<TableDefinition, 'columns'>, columnName: string): Column {
  const column = columns.find(({ name }) => name === columnName);
  if (!column) throw new Error(`Column "${columnName}" does not exist in this table`);
  return column;
}

/** Pairs `targetNames` with the values that `row` has in `columnNames`. Null when one of the values is NULL. */
export function getColumnValues(
  table: TableDefinition,
  row: Row,
  columnNames: string[],
  targetNames = columnNames,
): ColumnValues | null {
  const pairs = columnNames.flatMap((name, index): ColumnValues => {
    const cell = row[getColumn(table, name).index];
    return typeof cell === 'string' ? [[targetNames[index] ?? name, cell]] : [];
  });
  return pairs.length === columnNames.length ? pairs : null;
}

/** The values that the rows at the other end of `relation` have. */
export function getRelatedValues(table: TableDefinition, row: Row, relation: Relation): ColumnValues | null {
  return getColumnValues(table, row, relation.columnNames, relation.otherColumnNames);
}

export function getPrimaryKey(table: TableDefinition, row: Row): ColumnValues {
  const columnNames = table.keyColumns.map(({ name }) => name);
  const key = columnNames.length > 0 ? getColumnValues(table, row, columnNames) : null;
  if (!key) throw new Error(`Row of "${table.tableName}" has no primary key value`);
  return key;
}

/** The foreign key of `column` that has the fewest columns. */
export function findForeignKey(table: TableDefinition, column: Column): Relation | undefined {
  return table.foreignKeys
    .filter(({ columnNames }) => columnNames.includes(column.name))
    .sort((a, b) => a.columnNames.length - b.columnNames.length)[0];
}

/** Omits the schema when it is `currentSchemaName`. */
export function formatTableName({ schemaName, tableName }: TableName, currentSchemaName?: string): string {
  return schemaName === currentSchemaName ? tableName : `${schemaName}.${tableName}`;
}
