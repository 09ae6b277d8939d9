import type { SqlStatement } from '../statement';

const MAX_RELATION_COUNT = 2000;

/** Names are quoted by the server, which knows its own reserved words. `public` comes first, so the limit spares it. */
export function buildCompletionCatalogQuery(): SqlStatement {
  return {
    query: `
      select quote_ident(namespace.nspname) as "schemaName",
        quote_ident(class.relname) as "tableName",
        array(
          select quote_ident(attname)
          from pg_catalog.pg_attribute
          where attrelid = class.oid and attnum > 0 and not attisdropped
          order by attnum
        ) as "columnNames"
      from pg_catalog.pg_class class
      join pg_catalog.pg_namespace namespace on namespace.oid = class.relnamespace
      where class.relkind in ('r', 'p', 'v', 'm', 'f') and not class.relispartition
        and namespace.nspname !~ '^pg_' and namespace.nspname <> 'information_schema'
      order by namespace.nspname <> 'public', namespace.nspname, class.relname
      limit ${MAX_RELATION_COUNT}`,
  };
}
