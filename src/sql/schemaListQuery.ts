import type { SqlStatement } from './statement';

export function buildSchemaListQuery(): SqlStatement {
  return {
    query: `
      select nspname as name
      from pg_catalog.pg_namespace
      where nspname !~ '^pg_' and nspname <> 'information_schema'
      order by nspname`,
  };
}
