import { z } from 'zod';

import type { SqlStatement } from '../sql/statement';
import type { Transport } from './http';
import type { ManagementClient } from './managementClient';
import { createProjectHost, type ProjectHost } from './projectHost';
import { createProjectKeyProvider, type ProjectKeyCache, type ProjectKeyProvider } from './projectKeys';

export const SQL_TIMEOUT_MS = 60_000;

interface SqlOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type RunSql = <Row>(statement: SqlStatement, rowSchema: z.ZodType<Row>, options?: SqlOptions) => Promise<Row[]>;

export interface ProjectClient {
  ref: string;
  /** The project's path on the Management API: `/v1/projects/{ref}`. */
  path: string;
  management: ManagementClient;
  host: ProjectHost;
  keys: ProjectKeyProvider;
  /** Runs with `read_only: true`, which a token with read permission alone may do, and possibly as another role. */
  readSql: RunSql;
  /** Runs as the project's owner role: for writes, and for reads that depend on `current_user`. */
  executeSql: RunSql;
}

export function createProjectClient(
  transport: Transport,
  management: ManagementClient,
  ref: string,
  keyCache: ProjectKeyCache,
): ProjectClient {
  const path = `/v1/projects/${ref}`;
  const keys = createProjectKeyProvider(management, ref, keyCache);

  const createSqlRunner =
    (flags: { read_only?: true }): RunSql =>
    (statement, rowSchema, options) =>
      management.request(
        {
          method: 'POST',
          path: `${path}/database/query`,
          body: { ...statement, ...flags },
          timeoutMs: SQL_TIMEOUT_MS,
          ...options,
        },
        z.array(rowSchema),
      );

  return {
    ref,
    path,
    management,
    keys,
    host: createProjectHost(transport, ref, keys),
    readSql: createSqlRunner({ read_only: true }),
    executeSql: createSqlRunner({}),
  };
}
