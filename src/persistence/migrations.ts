import type { LocalDatabase } from '../services/stores';

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
const MIGRATIONS = [
  `
  create table preferences (key text primary key, value text not null);

  create table sql_snippets (
    id text primary key,
    credential_id text not null,
    project_ref text not null,
    title text not null,
    sql text not null,
    updated_at text not null
  );

  create table query_history (
    id text primary key,
    credential_id text not null,
    project_ref text not null,
    sql text not null,
    is_redacted integer not null,
    ran_at text not null,
    duration_ms integer not null,
    row_count integer,
    error text
  );

  create table sql_drafts (
    credential_id text not null,
    project_ref text not null,
    sql text not null,
    primary key (credential_id, project_ref)
  );

  create table daily_request_totals (
    credential_id text not null,
    project_ref text not null,
    day text not null,
    request_count integer not null,
    primary key (credential_id, project_ref, day)
  );
  `,
];

/** Tables with a `credential_id` column. Deleting a token deletes its rows in each. */
export const CREDENTIAL_TABLES = ['sql_snippets', 'query_history', 'sql_drafts', 'daily_request_totals'];

/** Returns 0 for a database that this installation has not yet used. */
export async function getDatabaseVersion(database: LocalDatabase): Promise<number> {
  const [row] = await database.query<{ user_version: number }>('pragma user_version');
  return row?.user_version ?? 0;
}

export async function migrateDatabase(database: LocalDatabase): Promise<void> {
  const version = await getDatabaseVersion(database);
  if (version > MIGRATIONS.length) {
    throw new Error(`Database version ${version} is newer than the supported version ${MIGRATIONS.length}`);
  }
  // Deleted SQL text is overwritten in the file instead of being left in free pages.
  await database.query('pragma secure_delete = on');
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await database.executeScript(`begin; ${MIGRATIONS[index]} pragma user_version = ${index + 1}; commit;`);
  }
}
