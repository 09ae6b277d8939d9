import type { LocalDatabase } from '../services/stores';
import type { ProjectScope } from './projectScope';

export interface SqlSnippet {
  id: string;
  title: string;
  sql: string;
  /** ISO 8601. */
  updatedAt: string;
}

export function listSqlSnippets(database: LocalDatabase, { credentialId, ref }: ProjectScope): Promise<SqlSnippet[]> {
  return database.query(
    `select id, title, sql, updated_at as updatedAt from sql_snippets
     where credential_id = ? and project_ref = ? order by title collate nocase`,
    [credentialId, ref],
  );
}

/** Inserts `snippet`, or replaces the one with its id. */
export async function writeSqlSnippet(
  database: LocalDatabase,
  scope: ProjectScope,
  snippet: SqlSnippet,
): Promise<void> {
  await database.query(
    'insert or replace into sql_snippets (id, credential_id, project_ref, title, sql, updated_at) values (?, ?, ?, ?, ?, ?)',
    [snippet.id, scope.credentialId, scope.ref, snippet.title, snippet.sql, snippet.updatedAt],
  );
}

export async function deleteSqlSnippet(database: LocalDatabase, snippetId: string): Promise<void> {
  await database.query('delete from sql_snippets where id = ?', [snippetId]);
}
