import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler, Next } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { StandInContext } from '../context';
import { sendManagementError } from './managementError';
import { describeRequest, type RecordedRequest } from './requestLog';

export const FAULT_EFFECT_NAMES = [
  'unauthorized',
  'forbidden',
  'rate_limited',
  'rate_limited_reset_only',
  'server_error',
  'hang',
  'drop_connection',
  'drop_response',
  'html',
  'malformed',
] as const;

export type FaultEffect =
  | (typeof FAULT_EFFECT_NAMES)[number]
  /** A string body is sent as it is; any other value is sent as JSON. */
  | { status: number; body: unknown; headers?: Record<string, string> }
  | { delayMs: number };

export interface Fault {
  /** A substring of, or a pattern for, the path with its query string. */
  path: string | RegExp;
  method?: string;
  bodyIncludes?: string;
  /** How many requests are affected. The default is all until the faults are cleared. */
  count?: number;
  effect: FaultEffect;
}

type FaultEnv = { Bindings: HttpBindings };

const HANG_DURATION_MS = 60_000;
const RETRY_AFTER_SECONDS = '30';
const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>';

export function matchesRequest(fault: Omit<Fault, 'effect'>, request: RecordedRequest): boolean {
  const { path, method = request.method, bodyIncludes = '', count } = fault;
  const matchesPath = typeof path === 'string' ? request.path.includes(path) : request.path.search(path) !== -1;
  return count !== 0 && matchesPath && method.toUpperCase() === request.method && request.body.includes(bodyIncludes);
}

function dropConnection(c: Context<FaultEnv>): Response {
  c.env.incoming.socket.destroy();
  return c.body(null);
}

async function applyEffect(
  c: Context<FaultEnv>,
  next: Next,
  effect: FaultEffect,
  wait: StandInContext['wait'],
): Promise<Response | void> {
  if (typeof effect === 'object') {
    if ('delayMs' in effect) return wait(effect.delayMs).then(next);
    const status = effect.status as ContentfulStatusCode;
    const { body, headers } = effect;
    return typeof body === 'string' ? c.text(body, status, headers) : c.json(body, status, headers);
  }
  switch (effect) {
    case 'unauthorized':
      return sendManagementError(c, 401, 'Unauthorized');
    case 'forbidden':
      return sendManagementError(
        c,
        403,
        'Your account does not have the necessary privileges to access this endpoint.',
      );
    case 'rate_limited':
    case 'rate_limited_reset_only':
      c.header(effect === 'rate_limited' ? 'Retry-After' : 'X-RateLimit-Reset', RETRY_AFTER_SECONDS);
      return sendManagementError(c, 429, 'ThrottlerException: Too Many Requests');
    case 'server_error':
      return c.json({ message: 'Internal server error' }, 500);
    case 'hang':
      await wait(HANG_DURATION_MS);
      return dropConnection(c);
    case 'drop_connection':
      return dropConnection(c);
    case 'drop_response':
      await next();
      return dropConnection(c);
    case 'html':
      return c.html(CAPTIVE_PORTAL_PAGE);
    case 'malformed':
      return c.json({ unexpected: true });
  }
}

/** Applies the first entry of `faults` that matches a request. */
export function injectFaults(context: StandInContext, faults: Fault[]): MiddlewareHandler<FaultEnv> {
  return async (c, next) => {
    const request = await describeRequest(c);
    const fault = faults.find((candidate) => matchesRequest(candidate, request));
    if (!fault) return next();
    if (fault.count !== undefined) fault.count -= 1;
    return applyEffect(c, next, fault.effect, context.wait);
  };
}
