import type { Client } from 'pg';
import { loadSeed, type SeedName } from '../seed/loadSeed';
import { dropDatabase, withConnection } from './connection';
import type { RoleNames } from './roles';

/**
 * Loads the seed under a temporary name and renames the result, so that an interrupted load never leaves a partial
 * database under `databaseName`. The caller holds the setup lock on `client`.
 */
export async function createSeededDatabase(
  client: Client,
  databaseName: string,
  seedName: SeedName,
  roleNames: RoleNames,
): Promise<void> {
  const temporaryName = `${databaseName}_loading`;
  await dropDatabase(client, temporaryName);
  await client.query(`create database ${temporaryName} template template0 encoding 'UTF8' owner ${roleNames.owner}`);
  await withConnection({ database: temporaryName, options: '-c timezone=UTC -c jit=off' }, (seedClient) =>
    loadSeed(seedClient, seedName, roleNames),
  );
  await client.query(`alter database ${temporaryName} rename to ${databaseName}`);
}
