import type { LocalDatabase } from '../services/stores';
import { containsSecret } from '../sql/editor/secretRedaction';
import type { ProjectScope } from './projectScope';

export async function readSqlDraft(database: LocalDatabase, { credentialId, ref }: ProjectScope): Promise<string> {
  const [row] = await database.query<{ sql: string }>(
    'select sql from sql_drafts where credential_id = ? and project_ref = ?',
    [credentialId, ref],
  );
  return row?.sql ?? '';
}

/** SQL with a secret empties the draft, because the previous draft may hold that secret without its keyword. */
export async function writeSqlDraft(
  database: LocalDatabase,
  { credentialId, ref }: ProjectScope,
  sql: string,
): Promise<void> {
  await database.query('insert or replace into sql_drafts (credential_id, project_ref, sql) values (?, ?, ?)', [
    credentialId,
    ref,
    containsSecret(sql) ? '' : sql,
  ]);
}
