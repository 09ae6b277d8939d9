import type { LocalDatabase } from '../services/stores';
import type { ProjectScope } from './projectScope';

export const MAX_HISTORY_ENTRY_COUNT = 100;

const IN_SCOPE = 'credential_id = ?1 and project_ref = ?2';

export interface HistoryEntry {
  id: string;
  sql: string;
  isRedacted: boolean;
  /** ISO 8601. */
  ranAt: string;
  durationMs: number;
  /** Rows returned or changed; null when unknown. */
  rowCount: number | null;
  error: string | null;
}

/** Newest first. The order is that of insertion, because the user can change the clock. */
export async function listHistoryEntries(database: LocalDatabase, scope: ProjectScope): Promise<HistoryEntry[]> {
  const rows = await database.query<Omit<HistoryEntry, 'isRedacted'> & { isRedacted: number }>(
    `select id, sql, is_redacted as isRedacted, ran_at as ranAt, duration_ms as durationMs, row_count as rowCount, error
     from query_history where ${IN_SCOPE} order by rowid desc`,
    [scope.credentialId, scope.ref],
  );
  return rows.map((row) => ({ ...row, isRedacted: row.isRedacted === 1 }));
}

export async function addHistoryEntry(
  database: LocalDatabase,
  scope: ProjectScope,
  entry: HistoryEntry,
): Promise<void> {
  const { id, sql, isRedacted, ranAt, durationMs, rowCount, error } = entry;
  await database.query(
    `insert into query_history (credential_id, project_ref, id, sql, is_redacted, ran_at, duration_ms, row_count, error)
     values (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [scope.credentialId, scope.ref, id, sql, Number(isRedacted), ranAt, durationMs, rowCount, error],
  );
  await database.query(
    `delete from query_history where rowid in (
       select rowid from query_history where ${IN_SCOPE} order by rowid desc limit -1 offset ${MAX_HISTORY_ENTRY_COUNT}
     )`,
    [scope.credentialId, scope.ref],
  );
}

export async function clearHistory(database: LocalDatabase, scope: ProjectScope): Promise<void> {
  await database.query(`delete from query_history where ${IN_SCOPE}`, [scope.credentialId, scope.ref]);
}
