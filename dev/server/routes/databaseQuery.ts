import { Hono, type Context } from 'hono';
import type { UnofficialStatusCode } from 'hono/utils/http-status';
import { DatabaseError, type Client } from 'pg';
import { z } from 'zod';
import type { ProjectEnv, StandInContext } from '../context';
import { elevateManagedStatements, getOriginalIndex } from '../database/managedStatements';
import { getLastRows } from '../database/ProjectDatabases';
import { formatSqlError } from '../database/sqlErrorText';
import { parseRequestBody } from '../requestBody';
import { isProjectRunning } from './projectLifecycle';

const queryBodySchema = z.object({
  query: z.string().min(1),
  parameters: z.array(z.unknown()).default([]),
  read_only: z.boolean().default(false),
});

function appendSourceComment(query: string, nowMs: number): string {
  const date = new Date(nowMs).toISOString();
  return `${query}\n\n-- source: POST /v1/projects/:ref/database/query\n-- user: pat:1\n-- date: ${date}`;
}

async function executeQuery(
  c: Context<ProjectEnv>,
  { databases, events, now }: StandInContext,
  body: z.infer<typeof queryBodySchema>,
): Promise<Response> {
  const { project } = c.var;
  if (!isProjectRunning(project)) {
    const message = 'Failed to run sql query: Connection terminated due to connection timeout';
    return c.json({ message }, 544 as UnofficialStatusCode);
  }

  const sql = appendSourceComment(body.query, now());
  const executedSql = body.read_only ? sql : elevateManagedStatements(sql);
  const fetchRows = async (client: Client): Promise<object[]> =>
    getLastRows(await client.query(executedSql, body.parameters));
  try {
    const rows = await (executedSql === sql
      ? databases.withClient(project, body.read_only ? 'readOnly' : 'owner', fetchRows)
      : databases.withClient(project, 'serviceAdmin', fetchRows, [`role=${databases.roleNames.owner}`]));
    return c.json(rows, 201);
  } catch (error) {
    if (!(error instanceof DatabaseError)) throw error;
    const { severity = 'ERROR', code = '', message, position } = error;
    events.emit('sqlError', { projectRef: project.ref, query: sql, severity, code, message });
    const errorIndex = position ? getOriginalIndex(executedSql, Number(position)) : null;
    return c.json({ message: `Failed to run sql query: ${formatSqlError(error, sql, errorIndex)}` }, 400);
  }
}

/** Mounted at /v1/projects/:ref. As on the platform, a statement keeps running when its request is aborted. */
export function createDatabaseQueryRouter(context: StandInContext): Hono<ProjectEnv> {
  const router = new Hono<ProjectEnv>();

  router.post('/database/query', async (c) => executeQuery(c, context, await parseRequestBody(c, queryBodySchema)));

  router.post('/database/query/read-only', async (c) =>
    executeQuery(c, context, { ...(await parseRequestBody(c, queryBodySchema)), read_only: true }),
  );

  return router;
}
