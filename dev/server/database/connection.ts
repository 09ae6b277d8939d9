import { Client, type ClientConfig } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 15_000;

export interface ServerAddress {
  host: string;
  port: number;
  user: string;
  password: string;
  database: string;
  ssl: ClientConfig['ssl'];
}

/** Parses DATABASE_URL with the rules of node-postgres. Constructing a Client opens no connection. */
export function getServerAddress(): ServerAddress {
  const client = new Client({ connectionString: process.env.DATABASE_URL || DEFAULT_DATABASE_URL });
  const { host, port, user = '', password, database = '', ssl } = client;
  return { host, port, user, password: password ?? '', database, ssl };
}

/** Opens one connection for `action` and closes it afterwards. `config` overrides the superuser's address. */
export async function withConnection<T>(config: ClientConfig, action: (client: Client) => Promise<T>): Promise<T> {
  const client = new Client({ ...getServerAddress(), connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...config });
  // A terminated backend also rejects the pending query; without a listener the event would end the process.
  client.on('error', () => {});
  try {
    await client.connect();
    return await action(client);
  } finally {
    await client.end();
  }
}

/** Runs `action` as the superuser while no other stand-in process changes roles or loads a seed. */
export function withSetupLock<T>(action: (client: Client) => Promise<T>): Promise<T> {
  return withConnection({}, async (client) => {
    await client.query(`select pg_advisory_lock(hashtext('rowdeck_setup'))`);
    return action(client);
  });
}

export async function hasDatabase(client: Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
  return rowCount === 1;
}

export async function dropDatabase(client: Client, databaseName: string): Promise<void> {
  await client.query(`drop database if exists ${client.escapeIdentifier(databaseName)} with (force)`);
}
