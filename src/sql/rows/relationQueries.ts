import { buildDeleteActionExpression } from '../deleteAction';
import { quoteIdentifier, quoteLiteral, quoteQualifiedName } from '../quoting';
import type { SqlStatement, TableName } from '../statement';
import { buildReadBatch } from './batches';
import type { ColumnValues, Row } from './cells';
import { getColumn, getRelatedValues, type Relation, type TableDefinition } from './tableDefinition';

/** Counting stops one row above this. */
export const MAX_REFERENCE_COUNT = 1000;
const REFERENCE_TIMEOUT_MS = 5000;
const MAX_LABEL_LENGTH = 80;

const LABEL_NAME_PATTERNS = [
  /^(full_?|display_?)?name$/i,
  /^(title|subject|label)$/i,
  /^(user_?name|email)$/i,
  /name$/i,
];

/** The column whose value best names a row for a person. */
export function findLabelColumnName(textColumnNames: string[]): string | undefined {
  return LABEL_NAME_PATTERNS.flatMap((pattern) => textColumnNames.filter((name) => pattern.test(name)))[0];
}

function buildRelatedSource(table: TableDefinition, relation: Relation, relatedValues: ColumnValues): string {
  const conditions = relatedValues.map(([name, value], index) => {
    const { kind, baseType } = getColumn(table, relation.columnNames[index] ?? name);
    // The other end can be a domain over the enum, or a narrower integer type that the value does not fit.
    const columnCast = kind === 'enum' ? `::${baseType}` : '';
    const valueCast = kind === 'text' ? '' : `::${baseType}`;
    return `${quoteIdentifier(name)}${columnCast} = ${quoteLiteral(value)}${valueCast}`;
  });
  return `${quoteQualifiedName(relation.schemaName, relation.tableName)} where ${conditions.join(' and ')}`;
}

/** The label of the row that `foreignKey` points to. */
export function buildLabelQuery(
  table: TableDefinition,
  foreignKey: Relation,
  relatedValues: ColumnValues,
  labelColumnName: string,
): SqlStatement {
  const label = `substr(${quoteIdentifier(labelColumnName)}::text, 1, ${MAX_LABEL_LENGTH})`;
  const source = buildRelatedSource(table, foreignKey, relatedValues);
  return buildReadBatch(table, `select ${label} as label from ${source} limit 1`, REFERENCE_TIMEOUT_MS);
}

/** For each of `table.references`, the number of rows that point to `row`, up to MAX_REFERENCE_COUNT + 1. */
export function buildReferenceCountQuery(table: TableDefinition, row: Row): SqlStatement {
  const counts = table.references.map((reference) => {
    const relatedValues = getRelatedValues(table, row, reference);
    if (!relatedValues) return '0';
    const source = buildRelatedSource(table, reference, relatedValues);
    return `(select count(*) from (select from ${source} limit ${MAX_REFERENCE_COUNT + 1}) as matches)`;
  });
  return buildReadBatch(table, `select to_json(array[${counts.join(', ')}]::int[]) as counts`, REFERENCE_TIMEOUT_MS);
}

/** The foreign keys that a delete in `cascadedTables` reaches, through any number of further cascades. */
export function buildIndirectReferenceQuery(cascadedTables: TableName[]): SqlStatement {
  return {
    query: `
      with recursive cascaded (table_oid) as (
        select name::regclass::oid from json_array_elements_text($1::json) as name
        union
        select conrelid from cascaded join pg_catalog.pg_constraint on confrelid = table_oid
        where confdeltype = 'c' and conparentid = 0
      )
      select distinct nspname as "schemaName", relname as "tableName",
        ${buildDeleteActionExpression('key')} as "deleteAction"
      from cascaded
      join pg_catalog.pg_constraint key on confrelid = table_oid and conparentid = 0
      join pg_catalog.pg_class class on class.oid = conrelid
      join pg_catalog.pg_namespace namespace on namespace.oid = relnamespace
      order by 1, 2, 3`,
    parameters: [
      JSON.stringify(cascadedTables.map(({ schemaName, tableName }) => quoteQualifiedName(schemaName, tableName))),
    ],
  };
}
