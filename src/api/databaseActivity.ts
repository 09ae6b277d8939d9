import { z } from 'zod';

import { buildActivityQuery, buildSignalStatement, type BackendSignal } from '../sql/metrics/activityQueries';
import {
  buildSlowStatementsQuery,
  buildStatisticsSchemaQuery,
  type StatementOrder,
} from '../sql/metrics/slowStatementQueries';
import type { ProjectClient } from './projectClient';
import { UserFacingError } from './userFacingError';

const backendSchema = z.object({
  pid: z.number(),
  /** `active`, or `idle in transaction` between two statements. */
  state: z.string(),
  query: z.string(),
  roleName: z.string(),
  applicationName: z.string(),
  /** Only a superuser can signal such a backend, and the project's owner is not one. */
  isSuperuser: z.boolean(),
  transactionStart: z.string(),
  queryStart: z.string(),
  /** Time in the current state. */
  durationMs: z.number(),
  blockingPids: z.array(z.number()),
});

export type Backend = z.infer<typeof backendSchema>;

export function fetchBackends(client: ProjectClient, signal?: AbortSignal): Promise<Backend[]> {
  return client.readSql(buildActivityQuery(), backendSchema, { signal });
}

export async function signalBackend(client: ProjectClient, signal: BackendSignal, backend: Backend): Promise<void> {
  const [row] = await client.executeSql(buildSignalStatement(signal, backend), z.object({ isSignalled: z.boolean() }));
  if (!row?.isSignalled) throw new UserFacingError('It had already finished, so nothing was stopped.');
}

const slowStatementSchema = z.object({
  query: z.string(),
  roleName: z.string(),
  callCount: z.number(),
  rowCount: z.number(),
  meanMs: z.number(),
  maxMs: z.number(),
  totalMs: z.number(),
});

export type SlowStatement = z.infer<typeof slowStatementSchema>;

/** Returns null when pg_stat_statements is not installed. */
export async function fetchSlowStatements(
  client: ProjectClient,
  order: StatementOrder,
  signal?: AbortSignal,
): Promise<SlowStatement[] | null> {
  const [view] = await client.readSql(buildStatisticsSchemaQuery(), z.object({ schemaName: z.string() }), { signal });
  if (!view) return null;
  return client.readSql(buildSlowStatementsQuery(view.schemaName, order), slowStatementSchema, { signal });
}
