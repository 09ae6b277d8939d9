import type { SqlStatement } from '../statement';

/** Cancels the backend that runs the batch with `marker`. It must run as the same role as that batch. */
export function buildCancelQuery(marker: string): SqlStatement {
  return {
    query: `
      select pg_catalog.pg_cancel_backend(pid)
      from pg_catalog.pg_stat_activity
      where pid <> pg_catalog.pg_backend_pid() and usename = current_user and state = 'active' and strpos(query, $1) > 0`,
    parameters: [marker],
  };
}
