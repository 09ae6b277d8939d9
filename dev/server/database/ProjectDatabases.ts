import type { Client, QueryResult, QueryResultRow } from 'pg';
import type { JwtClaims } from '../jwt';
import type { Project, StandInMode } from '../state';
import { dropDatabase, withConnection } from './connection';
import { openDevDatabase } from './devDatabases';
import { getRoleNames, getRolePassword, type RoleNames } from './roles';
import { cloneTestDatabase } from './testDatabases';
import { createTypeParsers } from './typeParsers';

/** `admin` is the superuser of DATABASE_URL; RoleNames describes the others. */
export type DatabaseLogin = keyof RoleNames | 'admin';

const TYPE_PARSERS = createTypeParsers();
const PROJECT_SETTINGS = [
  'timezone=UTC',
  'datestyle=ISO,MDY',
  'statement_timeout=120s',
  'extra_float_digits=0',
  'search_path="$user",public,extensions',
  'jit=off',
];

/** Returns the rows of the last statement that produced any, as the query endpoint does. */
export function getLastRows<Row extends QueryResultRow>(results: QueryResult<Row> | QueryResult<Row>[]): Row[] {
  return [results].flat().findLast((result) => result.rows.length > 0)?.rows ?? [];
}

/** Gives each project a database on first use. Every call has its own connection, so none stays idle. */
export class ProjectDatabases {
  readonly roleNames: RoleNames;
  private readonly mode: StandInMode;
  private readonly databaseNames = new Map<string, Promise<string>>();
  private isClosed = false;

  constructor(mode: StandInMode) {
    this.mode = mode;
    this.roleNames = getRoleNames(mode);
  }

  /** `settings` are additional `name=value` pairs for the session. */
  async withClient<T>(
    project: Project,
    login: DatabaseLogin,
    action: (client: Client) => Promise<T>,
    settings: string[] = [],
  ): Promise<T> {
    const user = login === 'admin' ? undefined : this.roleNames[login];
    const loginSettings = login === 'readOnly' ? ['default_transaction_read_only=on'] : [];
    const config = {
      ...(user && { user, password: getRolePassword(user) }),
      database: await this.getDatabaseName(project),
      application_name: 'mgmt-api',
      options: [...PROJECT_SETTINGS, ...loginSettings, ...settings].map((setting) => `-c ${setting}`).join(' '),
      types: TYPE_PARSERS,
    };
    return withConnection(config, action);
  }

  executeSql<Row extends QueryResultRow>(
    project: Project,
    login: DatabaseLogin,
    sql: string,
    parameters?: unknown[],
  ): Promise<Row[]> {
    return this.withClient(project, login, async (client) => getLastRows(await client.query<Row>(sql, parameters)));
  }

  /** Runs `action` in one transaction as the API role `claims.role`, subject to its grants and policies. */
  withApiRole<T>(project: Project, claims: JwtClaims, action: (client: Client) => Promise<T>): Promise<T> {
    return this.withClient(project, 'owner', async (client) => {
      await client.query('begin');
      await client.query(`select set_config('role', $1, true), set_config('request.jwt.claims', $2, true)`, [
        claims.role,
        JSON.stringify(claims),
      ]);
      const result = await action(client);
      await client.query('commit');
      return result;
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    const outcomes = await Promise.allSettled(this.databaseNames.values());
    const databaseNames = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
    if (this.mode === 'dev' || databaseNames.length === 0) return;
    await withConnection({}, async (client) => {
      for (const databaseName of databaseNames) await dropDatabase(client, databaseName);
    });
  }

  private getDatabaseName(project: Project): Promise<string> {
    if (this.isClosed) throw new Error('The stand-in is closed.');
    const databaseName =
      this.databaseNames.get(project.ref) ??
      (this.mode === 'dev' ? openDevDatabase(project) : cloneTestDatabase(project.seedName));
    this.databaseNames.set(project.ref, databaseName);
    return databaseName;
  }
}
