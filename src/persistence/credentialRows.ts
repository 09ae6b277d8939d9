import type { LocalDatabase } from '../services/stores';
import type { Credential } from './credentials';
import { CREDENTIAL_TABLES } from './migrations';

/** Deletes the snippets, history, drafts and totals that belong to none of `credentials`. */
export async function deleteOrphanedRows(database: LocalDatabase, credentials: Credential[]): Promise<void> {
  const credentialIds = credentials.map(({ id }) => id);
  const placeholders = credentialIds.map(() => '?').join(', ');
  for (const tableName of CREDENTIAL_TABLES) {
    await database.query(`delete from ${tableName} where credential_id not in (${placeholders})`, credentialIds);
  }
}
