import { quoteIdentifier } from '../quoting';
import type { SqlStatement } from '../statement';
import type { TableDefinition } from './tableDefinition';

// The platform's default rounds float8 to 15 digits. A batch cannot take parameters, so values are quoted literals.
const EXACT_FLOATS = 'extra_float_digits = 3';
const READ_TIMEOUT_MS = 30_000;

/** The schemas in which the platform's roles find unqualified names. */
export const DEFAULT_SEARCH_PATH = ['pg_catalog', 'public', 'extensions'];

function buildBatch(settings: string[], sql: string): SqlStatement {
  return { query: `${settings.map((setting) => `set local ${setting};`).join(' ')}\n${sql}` };
}

/** Aborting a request does not stop its query, so every read has a server-side timeout. */
export function buildReadBatch(table: TableDefinition, sql: string, timeoutMs = READ_TIMEOUT_MS): SqlStatement {
  // ORDER BY finds an extension type's operators anywhere, but `>` only on the search path. Paging needs both to agree.
  const typeSchemaNames = table.columns.map((column) => column.baseTypeSchemaName);
  const searchPath = [...new Set([...DEFAULT_SEARCH_PATH, ...typeSchemaNames])].map(quoteIdentifier);
  // Without a key, pages rely on every scan returning rows in the same order.
  const stableScans = ['synchronize_seqscans = off', 'max_parallel_workers_per_gather = 0'];

  return buildBatch(
    [
      EXACT_FLOATS,
      'jit = off',
      `statement_timeout = ${timeoutMs}`,
      `search_path = ${searchPath.join(', ')}`,
      ...(table.keyColumns.length === 0 ? stableScans : []),
    ],
    sql,
  );
}

/** A write that waits for a lock fails before the request times out, and so cannot commit unnoticed later. */
export function buildWriteBatch(sql: string): SqlStatement {
  return buildBatch([EXACT_FLOATS, `lock_timeout = '10s'`], sql);
}
