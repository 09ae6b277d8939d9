import { Hono, type Context } from 'hono';
import { DatabaseError, type Client } from 'pg';
import type { ProjectEnv, ProjectHostEnv, StandInContext } from '../context';
import { MAX_ROW_COUNT } from './rest/queryParameters';
import { convertDatabaseError, RestError } from './rest/RestError';
import { executeFunctionCall, executeTableOperation, type RestOperation, type RestResult } from './rest/restStatements';

const EXPOSED_SCHEMAS = ['public', 'graphql_public'];
const JSON_HEADERS = { 'Content-Type': 'application/json; charset=utf-8' };

/** Mounted at /v1/projects/:ref. */
export function createRestConfigRouter(): Hono<ProjectEnv> {
  return new Hono<ProjectEnv>().get('/postgrest', (c) =>
    c.json({
      db_schema: EXPOSED_SCHEMAS.join(','),
      db_extra_search_path: 'public,extensions',
      db_pool: null,
      db_pool_max_idletime: null,
      db_pool_max_lifetime: null,
      db_pool_acquisition_timeout: null,
      max_rows: MAX_ROW_COUNT,
      jwt_secret: c.var.project.keys.jwtSecret,
    }),
  );
}

function hasPreference(c: Context, preference: string): boolean {
  return c.req.header('prefer')?.includes(preference) ?? false;
}

async function parseOperation(c: Context): Promise<RestOperation> {
  const { method } = c.req;
  const schemaName = c.req.header(method === 'GET' ? 'accept-profile' : 'content-profile') ?? 'public';
  if (!EXPOSED_SCHEMAS.includes(schemaName)) throw new RestError(406, 'PGRST106', `Invalid schema: ${schemaName}`);
  return {
    method,
    schemaName,
    objectName: c.req.param('name') ?? '',
    parameters: new URL(c.req.url).searchParams,
    body: await c.req.text(),
    returnsRows: method === 'GET' || hasPreference(c, 'return=representation'),
  };
}

/** Only a write is counted: a read answers with an unknown total. */
function formatContentRange(c: Context, { rowCount, offset }: RestResult): string {
  const range = rowCount === 0 ? '*' : `${offset}-${offset + rowCount - 1}`;
  return `${range}/${c.req.method !== 'GET' && hasPreference(c, 'count=exact') ? rowCount : '*'}`;
}

/** Mounted at /rest/v1 of a project host. Each request is one transaction as the role of its key. */
export function createRestRouter({ databases }: StandInContext): Hono<ProjectHostEnv> {
  const router = new Hono<ProjectHostEnv>();

  async function executeAsCaller(
    c: Context<ProjectHostEnv>,
    execute: (client: Client) => Promise<RestResult>,
  ): Promise<RestResult> {
    const claims = c.var.claims ?? { role: 'anon' };
    const result = await databases.withApiRole(c.var.project, claims, execute).catch((error: unknown) => {
      throw error instanceof DatabaseError ? convertDatabaseError(error, claims.role) : error;
    });
    c.header('Content-Range', formatContentRange(c, result));
    return result;
  }

  router.post('/rpc/:name', async (c) => {
    const operation = await parseOperation(c);
    const { body } = await executeAsCaller(c, (client) => executeFunctionCall(client, operation));
    return body === null ? c.body(null, 204) : c.body(body, 200, JSON_HEADERS);
  });

  router.on(['GET', 'POST', 'PATCH', 'DELETE'], '/:name', async (c) => {
    const operation = await parseOperation(c);
    const { body } = await executeAsCaller(c, (client) => executeTableOperation(client, operation));
    const isInsert = operation.method === 'POST';
    if (body === null || !operation.returnsRows) return c.body(null, isInsert ? 201 : 204);
    return c.body(body, isInsert ? 201 : 200, JSON_HEADERS);
  });

  router.onError((error, c) => {
    if (!(error instanceof RestError)) throw error;
    const { code, details, hint, message, status } = error;
    return c.json({ code, details, hint, message }, status);
  });

  return router;
}
