import type { Project } from '../state';
import { dropDatabase, getServerAddress, hasDatabase, withConnection, withSetupLock } from './connection';
import { createRoles, getRoleNames } from './roles';
import { createSeededDatabase } from './seededDatabase';

const ROLE_NAMES = getRoleNames('dev');
const MIN_SERVER_VERSION = 150_000;

/** Returns the name of the project's database, which is seeded on first use and kept between runs. */
export function openDevDatabase(project: Project): Promise<string> {
  const databaseName = `rowdeck_dev_${project.ref}`;
  return withSetupLock(async (client) => {
    await createRoles(client, ROLE_NAMES);
    if (!(await hasDatabase(client, databaseName))) {
      await createSeededDatabase(client, databaseName, project.seedName, ROLE_NAMES);
    }
    return databaseName;
  });
}

export function dropDevDatabases(): Promise<void> {
  return withSetupLock(async (client) => {
    const { rows } = await client.query<{ datname: string }>(
      `select datname from pg_database where starts_with(datname, 'rowdeck_dev_')`,
    );
    for (const { datname } of rows) await dropDatabase(client, datname);
  });
}

/** Throws one message, without the password, unless DATABASE_URL names a superuser on a supported server. */
export async function checkDatabaseServer(): Promise<void> {
  const problem = await withConnection({}, async (client) => {
    const { rows } = await client.query<{ version: number; is_superuser: boolean }>(
      `select current_setting('server_version_num')::int as version, current_setting('is_superuser')::bool as is_superuser`,
    );
    if (!rows[0]?.is_superuser) return 'the role is not a superuser';
    return rows[0].version < MIN_SERVER_VERSION ? 'the server is older than version 15' : null;
  }).catch((error: NodeJS.ErrnoException) => error.message || error.code);
  if (problem === null) return;

  const { user, host, port, database } = getServerAddress();
  throw new Error(
    `Cannot use PostgreSQL at postgres://${user}@${host}:${port}/${database} (${problem}). ` +
      'Set DATABASE_URL as the "PostgreSQL" section of README.md describes.',
  );
}
