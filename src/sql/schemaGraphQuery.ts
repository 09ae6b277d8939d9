import type { SqlStatement } from './statement';

/**
 * Returns one row: the tables of `schemaName`, the foreign keys that start or end there, and the tables of other schemas
 * at the far end of those keys. A partition counts as its root table.
 *
 * Key columns are returned by name, because a partition numbers its columns independently of its root. Details come from
 * correlated index lookups, whose plan does not depend on catalog statistics, which are stale after a migration.
 */
export function buildSchemaGraphQuery(schemaName: string): SqlStatement {
  return {
    query: `
      with local_tables as (
        select oid
        from pg_catalog.pg_class
        where relnamespace = (select oid from pg_catalog.pg_namespace where nspname = $1)
          and relkind in ('r', 'p', 'v', 'm', 'f') and not relispartition
      ),
      foreign_keys as (
        select * from (
          select conname, conrelid, conkey, confrelid, confkey, confdeltype,
            coalesce(pg_partition_root(conrelid)::oid, conrelid) as source_oid,
            coalesce(pg_partition_root(confrelid)::oid, confrelid) as target_oid
          from pg_catalog.pg_constraint
          where contype = 'f' and conparentid = 0
        ) declared_keys
        where source_oid in (select oid from local_tables) or target_oid in (select oid from local_tables)
      ),
      table_rows as (
        select class.oid::text as id,
          (select nspname from pg_catalog.pg_namespace where oid = class.relnamespace) as "schemaName",
          class.relname as "tableName",
          class.relkind as kind,
          array(
            select json_build_array(attnum, attname, format_type(atttypid, null), attnotnull)
            from pg_catalog.pg_attribute
            where attrelid = class.oid and attnum > 0 and not attisdropped
            order by attnum
          ) as columns,
          array(
            select unnest(indkey[0:indnkeyatts - 1])
            from pg_catalog.pg_index
            where indrelid = class.oid and indisprimary
          ) as "primaryKeyNumbers",
          array(
            select indkey[0]
            from pg_catalog.pg_index
            where indrelid = class.oid and indisunique and indisvalid and indnkeyatts = 1 and indpred is null
              and not indisprimary
          ) as "uniqueNumbers"
        from pg_catalog.pg_class class
        where class.oid = any (array(
          select oid from local_tables
          union select source_oid from foreign_keys
          union select target_oid from foreign_keys
        ))
      ),
      foreign_key_rows as (
        select source_oid::text as "sourceId",
          target_oid::text as "targetId",
          confdeltype as "deleteAction",
          array(
            select json_build_array(
              (select attname from pg_catalog.pg_attribute where attrelid = conrelid and attnum = conkey[key_index]),
              (select attname from pg_catalog.pg_attribute where attrelid = confrelid and attnum = confkey[key_index])
            )
            from generate_series(1, cardinality(conkey)) key_index
            order by key_index
          ) as "columnPairs"
        from foreign_keys
        order by conname, source_oid
      )
      select
        (select coalesce(json_agg(table_rows order by "tableName", "schemaName"), '[]') from table_rows) as tables,
        (select coalesce(json_agg(foreign_key_rows), '[]') from foreign_key_rows) as "foreignKeys"`,
    parameters: [schemaName],
  };
}
