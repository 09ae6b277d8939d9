import { createHash } from 'node:crypto';
import { Hono, type Context } from 'hono';
import type { ProjectEnv, ProjectHostEnv, StandInContext } from '../context';
import { getSeedFunctions, getSeedSecretNames, type SeedFunction } from '../seed/edgeFunctions';
import type { Project } from '../state';

const HOUR_MS = 3_600_000;

function computeDigest(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

function findFunction(project: Project, slug: string): SeedFunction | undefined {
  return getSeedFunctions(project).find((seedFunction) => seedFunction.slug === slug);
}

/** Mounted at /v1/projects/:ref. */
export function createFunctionsManagementRouter({ now }: StandInContext): Hono<ProjectEnv> {
  const router = new Hono<ProjectEnv>();
  const startTimeMs = now();

  function serializeFunction(project: Project, seedFunction: SeedFunction): object {
    const { slug, version, verifiesJwt, status = 'ACTIVE', updatedHoursAgo } = seedFunction;
    return {
      id: computeDigest(project.ref + slug).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5'),
      slug,
      name: slug,
      status,
      version,
      created_at: Date.parse(project.createdAt),
      updated_at: startTimeMs - updatedHoursAgo * HOUR_MS,
      verify_jwt: verifiesJwt,
      entrypoint_path: `supabase/functions/${slug}/index.ts`,
    };
  }

  router.get('/functions', (c) =>
    c.json(getSeedFunctions(c.var.project).map((seedFunction) => serializeFunction(c.var.project, seedFunction))),
  );

  router.get('/functions/:slug', (c) => {
    const seedFunction = findFunction(c.var.project, c.req.param('slug'));
    if (!seedFunction) return c.json({ message: 'Function not found' }, 404);
    return c.json(serializeFunction(c.var.project, seedFunction));
  });

  router.get('/secrets', (c) =>
    c.json(
      getSeedSecretNames(c.var.project).map((name) => ({
        name,
        value: computeDigest(name),
        updated_at: c.var.project.createdAt,
      })),
    ),
  );

  return router;
}

function sendPlatformError(c: Context, status: 401 | 404, code: string, message: string): Response {
  return c.json({ code, message }, status, { 'sb-error-code': code });
}

/** Mounted at /functions/v1 of a project host. */
export function createFunctionsRouter(context: StandInContext): Hono<ProjectHostEnv> {
  return new Hono<ProjectHostEnv>().all('/:slug', (c) => {
    const seedFunction = findFunction(c.var.project, c.req.param('slug'));
    if (!seedFunction) return sendPlatformError(c, 404, 'NOT_FOUND', 'Requested function was not found');
    if (!seedFunction.verifiesJwt || c.var.claims) return seedFunction.handleRequest(c, context);
    return c.req.header('authorization')
      ? sendPlatformError(c, 401, 'UNAUTHORIZED_INVALID_JWT_FORMAT', 'Invalid JWT')
      : sendPlatformError(c, 401, 'UNAUTHORIZED_NO_AUTH_HEADER', 'Missing authorization header');
  });
}
