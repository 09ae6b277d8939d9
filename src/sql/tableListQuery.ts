import type { SqlStatement } from './statement';

/** Row counts and sizes are planner statistics, summed over partitions, so the query takes no table lock. */
export function buildTableListQuery(schemaName: string): SqlStatement {
  return {
    query: `
      with statistics as (
        select coalesce(pg_partition_root(part.oid), part.oid) as table_oid,
          sum(part.reltuples) filter (where part.reltuples >= 0) as row_count,
          sum(part.relpages + coalesce(toast.relpages, 0)) * current_setting('block_size')::int as byte_count
        from pg_catalog.pg_class part
        left join pg_catalog.pg_class toast on toast.oid = part.reltoastrelid
        where part.relkind in ('r', 'm')
        group by 1
      )
      select class.relname as name,
        class.relkind::text as kind,
        class.relrowsecurity as "hasRowSecurity",
        statistics.row_count::float8 as "estimatedRowCount",
        statistics.byte_count::float8 as "byteCount",
        exists (select from pg_catalog.pg_index where indrelid = class.oid and indisprimary) as "hasPrimaryKey"
      from pg_catalog.pg_class class
      join pg_catalog.pg_namespace namespace on namespace.oid = class.relnamespace
      left join statistics on statistics.table_oid = class.oid
      where namespace.nspname = $1 and class.relkind in ('r', 'p', 'v', 'm', 'f') and not class.relispartition
      order by class.relname`,
    parameters: [schemaName],
  };
}
