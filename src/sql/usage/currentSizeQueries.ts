import type { SqlStatement } from '../statement';

export function buildDatabaseSizeQuery(): SqlStatement {
  return { query: `select pg_catalog.pg_database_size(current_database())::float8 as "byteCount"` };
}

export function buildStorageSizeQuery(): SqlStatement {
  return {
    query: `select coalesce(sum((metadata ->> 'size')::numeric), 0)::float8 as "byteCount" from storage.objects`,
  };
}
