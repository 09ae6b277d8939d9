import { buildDeleteActionExpression } from '../deleteAction';
import { quoteIdentifier, quoteQualifiedName } from '../quoting';
import { MAX_REFERENCE_COUNT } from '../rows/relationQueries';
import type { SqlStatement, TableName } from '../statement';

interface ReferencingColumn extends TableName {
  columnName: string;
  /** The column of auth.users that `columnName` holds. */
  referencedColumnName: string;
}

/** Lists the foreign keys to auth.users from outside the auth schema. Its unique keys have one column each. */
export function buildUserForeignKeyQuery(): SqlStatement {
  return {
    query: `
      select distinct namespace.nspname as "schemaName",
        class.relname as "tableName",
        attribute.attname as "columnName",
        referenced.attname as "referencedColumnName",
        ${buildDeleteActionExpression('foreign_key')} as "deleteAction"
      from pg_catalog.pg_constraint foreign_key
      join pg_catalog.pg_class class on class.oid = foreign_key.conrelid
      join pg_catalog.pg_namespace namespace on namespace.oid = class.relnamespace
      join pg_catalog.pg_attribute attribute
        on attribute.attrelid = foreign_key.conrelid and attribute.attnum = foreign_key.conkey[1]
      join pg_catalog.pg_attribute referenced
        on referenced.attrelid = foreign_key.confrelid and referenced.attnum = foreign_key.confkey[1]
      where foreign_key.contype = 'f' and foreign_key.confrelid = 'auth.users'::regclass
        and foreign_key.conparentid = 0 and namespace.nspname <> 'auth'
      order by 1, 2, 3`,
  };
}

/** Returns one row for each of `columns`, in order, or no rows when the user does not exist. */
export function buildUserReferenceCountQuery(userId: string, columns: ReferencingColumn[]): SqlStatement {
  const selects = columns.map(({ schemaName, tableName, columnName, referencedColumnName }, index) => {
    const referencedValue = `users.${quoteIdentifier(referencedColumnName)}`;
    // storage.objects.owner_id is text and has no foreign key.
    const cast = schemaName === 'storage' && columnName === 'owner_id' ? '::text' : '';
    return `
      select ${index} as index, ${referencedValue}::text as value, (
        select count(*) from (
          select from ${quoteQualifiedName(schemaName, tableName)} referencing
          where referencing.${quoteIdentifier(columnName)} = ${referencedValue}${cast}
          limit ${MAX_REFERENCE_COUNT + 1}
        ) capped
      ) as "rowCount"
      from auth.users where users.id = $1`;
  });
  return { query: `${selects.join(' union all ')} order by index`, parameters: [userId] };
}
