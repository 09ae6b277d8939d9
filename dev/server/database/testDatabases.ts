import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Client } from 'pg';
import { SEED_NAMES, type SeedName } from '../seed/loadSeed';
import { dropDatabase, hasDatabase, withConnection, withSetupLock } from './connection';
import { createRoles, getRoleNames, getRolePassword } from './roles';
import { createSeededDatabase } from './seededDatabase';

const ROLE_NAMES = getRoleNames('test');
const SEED_DIRECTORY = path.join(__dirname, '..', 'seed');
const ABANDONED_AFTER_MS = 6 * 60 * 60 * 1000;

function computeSeedHash(): string {
  const hash = createHash('sha256').update(getRolePassword(ROLE_NAMES.owner));
  const seedPaths = readdirSync(SEED_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(SEED_DIRECTORY, relativePath))
    .filter((filePath) => statSync(filePath).isFile())
    .sort();
  for (const filePath of [...seedPaths, path.join(__dirname, 'roles.ts')]) hash.update(readFileSync(filePath));
  return hash.digest('hex').slice(0, 12);
}

function getTemplateName(seedName: SeedName): string {
  return `rowdeck_test_template_${computeSeedHash()}_${seedName}`;
}

/** PostgreSQL does not record when a database was created, so the comment holds the time. */
async function recordCreationTime(client: Client, databaseName: string): Promise<void> {
  await client.query(`comment on database ${databaseName} is '${new Date().toISOString()}'`);
}

async function createTemplateIfAbsent(seedName: SeedName): Promise<void> {
  const templateName = getTemplateName(seedName);
  await withSetupLock(async (client) => {
    if (await hasDatabase(client, templateName)) return;
    await createRoles(client, ROLE_NAMES);
    await createSeededDatabase(client, templateName, seedName, ROLE_NAMES);
    // CREATE DATABASE fails while a session is connected to its template.
    await client.query(`alter database ${templateName} allow_connections false`);
    await recordCreationTime(client, templateName);
  });
}

/** Recent databases are kept because they can belong to a test run in another checkout. */
async function dropAbandonedDatabases(): Promise<void> {
  await withSetupLock(async (client) => {
    const { rows } = await client.query<{ datname: string }>(
      `select datname from pg_database
       where starts_with(datname, 'rowdeck_test_') and shobj_description(oid, 'pg_database') < $1 collate "C"`,
      [new Date(Date.now() - ABANDONED_AFTER_MS).toISOString()],
    );
    for (const { datname } of rows) await dropDatabase(client, datname);
  });
}

/** Builds the template databases ahead of a test run, so that no test pays for loading a seed. */
export async function prepareTestTemplates(): Promise<void> {
  await dropAbandonedDatabases();
  for (const seedName of SEED_NAMES) await createTemplateIfAbsent(seedName);
}

/** Returns the name of a new copy of the seed's template. */
export function cloneTestDatabase(seedName: SeedName): Promise<string> {
  const templateName = getTemplateName(seedName);
  const databaseName = `rowdeck_test_${randomBytes(8).toString('hex')}`;
  return withConnection({ options: '-c synchronous_commit=off' }, async (client) => {
    if (!(await hasDatabase(client, templateName))) await createTemplateIfAbsent(seedName);
    await client.query(`create database ${databaseName} template ${templateName} owner ${ROLE_NAMES.owner}`);
    await recordCreationTime(client, databaseName);
    return databaseName;
  });
}
