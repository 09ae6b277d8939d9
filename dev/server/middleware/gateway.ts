import type { Context, MiddlewareHandler } from 'hono';
import type { UnofficialStatusCode } from 'hono/utils/http-status';
import type { ProjectHostEnv, StandInContext } from '../context';
import { verifyJwt, type JwtClaims } from '../jwt';
import type { ProjectKeys } from '../projectKeys';
import { isProjectPaused } from '../state';

export type ServiceName = 'auth' | 'storage' | 'rest' | 'functions';

const KEY_HINT = 'Double check the provided API key for typos. This API key might also be owned by another project.';
/** Public and signed object URLs, which need no key. */
const PUBLIC_STORAGE_PATH = /\/storage\/v1\/(object|render\/image)\/(public|sign)\//;

function getApiKeyProblem(apiKey: string, keys: ProjectKeys): string | null {
  if (apiKey.startsWith('sb_')) return [keys.publishable, keys.secret].includes(apiKey) ? null : 'Unregistered API key';
  if (apiKey.split('.').length !== 3) return 'Invalid API key';
  return keys.isLegacyEnabled ? null : 'Legacy API keys are disabled';
}

/** The gateway derives a JWT from an `sb_` key, unless the Authorization header holds a different credential. */
function getClaims(apiKey: string | undefined, bearer: string | undefined, keys: ProjectKeys): JwtClaims | null {
  if (apiKey?.startsWith('sb_') && (bearer ?? apiKey) === apiKey) {
    return { role: apiKey === keys.secret ? 'service_role' : 'anon' };
  }
  return bearer === undefined ? null : verifyJwt(bearer, keys.jwtSecret);
}

/** Each service reports an unverifiable JWT in its own way. */
function refuseJwt(c: Context, serviceName: ServiceName): Response {
  switch (serviceName) {
    case 'auth':
      return c.json({ code: 403, error_code: 'bad_jwt', msg: 'invalid JWT: token signature is invalid' }, 403);
    case 'storage': {
      const message = 'signature verification failed';
      return c.json({ statusCode: '403', code: 'AccessDenied', error: 'Unauthorized', message }, 400);
    }
    case 'rest':
      return c.json({ code: 'PGRST301', message: 'No suitable key or wrong key type', details: null, hint: null }, 401);
    case 'functions':
      c.header('sb-error-code', 'UNAUTHORIZED_LEGACY_JWT');
      return c.json({ code: 'UNAUTHORIZED_LEGACY_JWT', message: 'Invalid JWT' }, 401);
  }
}

function authenticateRequest(c: Context<ProjectHostEnv>, serviceName: ServiceName): Response | JwtClaims | null {
  const { keys } = c.var.project;
  const apiKey = c.req.header('apikey');
  const bearer = /^Bearer (.+)$/i.exec(c.req.header('authorization') ?? '')?.[1];

  if (apiKey !== undefined) {
    const problem = getApiKeyProblem(apiKey, keys);
    if (problem) return c.json({ message: problem, hint: KEY_HINT }, 401);
    if (!apiKey.startsWith('sb_') && !verifyJwt(apiKey, keys.jwtSecret)) return refuseJwt(c, serviceName);
  } else if (serviceName === 'auth' || serviceName === 'rest') {
    return c.json({ message: 'No API key found in request', hint: 'No `apikey` request header was found.' }, 401);
  }

  const claims = getClaims(apiKey, bearer, keys);
  // Whether a function needs a JWT depends on its verify_jwt setting, which its router knows.
  if (claims || serviceName === 'functions') return claims;
  if (bearer !== undefined) return refuseJwt(c, serviceName);
  if (serviceName === 'rest') return { role: 'anon' };
  if (serviceName === 'auth') {
    return c.json({ code: 401, error_code: 'no_authorization', msg: 'This endpoint requires a Bearer token' }, 401);
  }
  const isPublicRead = c.req.method !== 'POST' && PUBLIC_STORAGE_PATH.test(c.req.path);
  return isPublicRead ? null : refuseJwt(c, serviceName);
}

/** Resolves the project and the caller's role for one service of a project host. */
export function createGateway(context: StandInContext, serviceName: ServiceName): MiddlewareHandler<ProjectHostEnv> {
  return async (c, next) => {
    const project = context.state.projects.find(({ ref }) => ref === c.req.param('ref'));
    if (!project) return c.text('Project not specified.', 404);
    if (isProjectPaused(project)) return c.text('Project paused.', 540 as UnofficialStatusCode);
    c.set('project', project);

    const outcome = authenticateRequest(c, serviceName);
    if (outcome === null || 'role' in outcome) {
      c.set('claims', outcome);
      c.set('keyRole', outcome?.role ?? null);
      await next();
    } else {
      c.res = outcome;
    }
    const path = c.req.path.replace(`/hosts/${project.ref}`, '');
    context.events.emit('request', { projectRef: project.ref, method: c.req.method, path, status: c.res.status });
  };
}
