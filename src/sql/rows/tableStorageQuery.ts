import type { SqlStatement, TableName } from '../statement';

/** The sizes and indexes of a table, summed over its partitions, as one row. */
export function buildTableStorageQuery({ schemaName, tableName }: TableName): SqlStatement {
  return {
    query: `
      with target as (select format('%I.%I', $1::text, $2::text)::regclass as table_oid),
      parts as (select table_oid as part_oid from target union select relid from target, pg_partition_tree(table_oid))
      select sum(pg_table_size(part_oid))::float8 as "tableByteCount",
        sum(pg_indexes_size(part_oid))::float8 as "indexByteCount",
        (
          select coalesce(json_agg(json_build_object(
            'name', relname,
            'definition', pg_get_indexdef(indexrelid, 0, true),
            'isValid', indisvalid,
            'byteCount', coalesce(
              (select sum(pg_relation_size(relid)) from pg_partition_tree(indexrelid)), pg_relation_size(indexrelid))
          ) order by not indisprimary, relname), '[]')
          from target
          join pg_catalog.pg_index on indrelid = table_oid
          join pg_catalog.pg_class class on class.oid = indexrelid
        ) as indexes
      from parts`,
    parameters: [schemaName, tableName],
  };
}
