export interface StarterSnippet {
  title: string;
  description: string;
  sql: string;
}

/** Read-only queries that work in every project. */
export const STARTER_SNIPPETS: StarterSnippet[] = [
  {
    title: 'Largest tables',
    description: 'Size on disk, with indexes',
    sql: `select relname as name, schemaname,
  pg_size_pretty(
    pg_total_relation_size(relid)
  ) as size
from pg_stat_user_tables
order by
  pg_total_relation_size(relid) desc
limit 20;`,
  },
  {
    title: 'Running queries',
    description: 'Longest first, with what blocks them',
    sql: `select pid, usename, state,
  now() - query_start as duration,
  pg_blocking_pids(pid) as blocked_by,
  query
from pg_stat_activity
where state <> 'idle'
  and pid <> pg_backend_pid()
order by duration desc;`,
  },
  {
    title: 'Newest users',
    description: 'The last 20 sign-ups',
    sql: `select email, created_at,
  last_sign_in_at
from auth.users
order by created_at desc
limit 20;`,
  },
  {
    title: 'Tables without RLS',
    description: 'Public tables that no policy protects',
    sql: `select tablename, tableowner
from pg_tables
where schemaname = 'public'
  and not rowsecurity
order by tablename;`,
  },
  {
    title: 'Unused indexes',
    description: 'Never scanned, largest first',
    sql: `select indexrelname as name, relname,
  pg_size_pretty(
    pg_relation_size(indexrelid)
  ) as size
from pg_stat_user_indexes
join pg_index using (indexrelid)
where idx_scan = 0 and not indisunique
order by
  pg_relation_size(indexrelid) desc;`,
  },
];
