const MANAGED_SCHEMAS = new Set([
  'auth',
  'cron',
  'extensions',
  'graphql',
  'graphql_public',
  'information_schema',
  'net',
  'pgbouncer',
  'pgmq',
  'pgsodium',
  'pgsodium_masks',
  'pgtle',
  'realtime',
  'storage',
  'supabase_functions',
  'supabase_migrations',
  'vault',
]);

/** True for schemas that the platform or PostgreSQL maintains. The app does not write to their tables. */
export function isManagedSchema(schemaName: string): boolean {
  return MANAGED_SCHEMAS.has(schemaName) || schemaName.startsWith('pg_');
}
