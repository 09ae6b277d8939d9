import { z } from 'zod';

import type { ProjectClient } from '../../api/projectClient';
import { deleteActionSchema } from '../../sql/deleteAction';
import { buildSchemaGraphQuery } from '../../sql/schemaGraphQuery';
import type { ForeignKey, SchemaGraph, Table } from './schemaGraph';

const TABLE_KINDS = {
  r: 'table',
  p: 'partitioned table',
  v: 'view',
  m: 'materialized view',
  f: 'foreign table',
} as const;

const DELETE_ACTIONS = { a: 'no action', r: 'restrict', c: 'cascade', n: 'set null', d: 'set default' } as const;

const TYPE_ALIASES = new Map([
  ['bigint', 'int8'],
  ['bit varying', 'varbit'],
  ['boolean', 'bool'],
  ['character', 'char'],
  ['character varying', 'varchar'],
  ['double precision', 'float8'],
  ['integer', 'int4'],
  ['real', 'float4'],
  ['smallint', 'int2'],
  ['time with time zone', 'timetz'],
  ['time without time zone', 'time'],
  ['timestamp with time zone', 'timestamptz'],
  ['timestamp without time zone', 'timestamp'],
]);

const tableRowSchema = z.object({
  id: z.string(),
  schemaName: z.string(),
  tableName: z.string(),
  kind: z.enum(['r', 'p', 'v', 'm', 'f']),
  /** attnum, name, type and attnotnull. Tuples keep the response small. */
  columns: z.array(z.tuple([z.number(), z.string(), z.string(), z.boolean()])),
  primaryKeyNumbers: z.array(z.number()),
  uniqueNumbers: z.array(z.number()),
});

const foreignKeyRowSchema = z.object({
  sourceId: z.string(),
  targetId: z.string(),
  deleteAction: deleteActionSchema,
  columnPairs: z.array(z.tuple([z.string(), z.string()])),
});

const graphRowSchema = z.object({ tables: z.array(tableRowSchema), foreignKeys: z.array(foreignKeyRowSchema) });

/** `timestamp with time zone[]` becomes `timestamptz[]`, and `extensions.citext` becomes `citext`. */
function shortenTypeName(formattedType: string): string {
  const arraySuffix = formattedType.endsWith('[]') ? '[]' : '';
  const elementType = formattedType.slice(0, formattedType.length - arraySuffix.length);
  return (TYPE_ALIASES.get(elementType) ?? elementType.replace(/^(\w+|"([^"]|"")+")\./, '')) + arraySuffix;
}

/** Constraints with the same tables, columns and action, as on each partition of a table, are one foreign key. */
function parseForeignKeys(rows: z.infer<typeof foreignKeyRowSchema>[]): ForeignKey[] {
  const rowsById = new Map(rows.map((row) => [JSON.stringify(row), row]));
  return [...rowsById].map(([id, row]) => ({ ...row, id, deleteAction: DELETE_ACTIONS[row.deleteAction] }));
}

function parseTables(rows: z.infer<typeof tableRowSchema>[], foreignKeys: ForeignKey[], schemaName: string): Table[] {
  const sourceColumnIds = new Set<string>();
  const targetColumnIds = new Set<string>();
  for (const { sourceId, targetId, columnPairs } of foreignKeys) {
    for (const [sourceColumnName, targetColumnName] of columnPairs) {
      sourceColumnIds.add(`${sourceId}.${sourceColumnName}`);
      targetColumnIds.add(`${targetId}.${targetColumnName}`);
    }
  }

  return rows.map((row) => {
    const isExternal = row.schemaName !== schemaName;
    // The catalog calls every column of a view nullable, whatever its query returns.
    const isView = row.kind === 'v' || row.kind === 'm';
    return {
      id: row.id,
      schemaName: row.schemaName,
      tableName: row.tableName,
      label: isExternal ? `${row.schemaName}.${row.tableName}` : row.tableName,
      kind: TABLE_KINDS[row.kind],
      isExternal,
      columns: row.columns.map(([columnNumber, name, formattedType, isNotNull]) => ({
        name,
        typeName: shortenTypeName(formattedType),
        isPrimaryKey: row.primaryKeyNumbers.includes(columnNumber),
        isForeignKey: sourceColumnIds.has(`${row.id}.${name}`),
        isReferenced: targetColumnIds.has(`${row.id}.${name}`),
        isUnique: row.uniqueNumbers.includes(columnNumber),
        isNullable: !isNotNull && !isView,
      })),
    };
  });
}

export async function fetchSchemaGraph(
  client: ProjectClient,
  schemaName: string,
  signal?: AbortSignal,
): Promise<SchemaGraph> {
  const [row] = await client.readSql(buildSchemaGraphQuery(schemaName), graphRowSchema, { signal });
  if (!row) throw new Error(`The schema graph query returned no row for schemaName ${schemaName}`);
  const foreignKeys = parseForeignKeys(row.foreignKeys);
  return { tables: parseTables(row.tables, foreignKeys, schemaName), foreignKeys };
}
