import type { MiddlewareHandler } from 'hono';
import type { ManagementEnv, StandInContext } from '../context';
import { sendManagementError } from './managementError';

const WINDOW_MS = 60_000;
const DEFAULT_LIMIT = 120;
const ANALYTICS_LIMIT = 10;

/** Fixed windows for each token and project or organization. Each analytics endpoint has its own counter. */
export function enforceRateLimits({ state, now }: StandInContext): MiddlewareHandler<ManagementEnv> {
  const windows = new Map<string, { endMs: number; requestCount: number }>();

  return async (c, next) => {
    const isAnalytics = c.req.path.includes('/analytics/');
    const isEnforced = state.rateLimitScope === 'all' || (state.rateLimitScope === 'analytics' && isAnalytics);
    if (!isEnforced) return next();

    const resourcePath = c.req.path.split('/').slice(0, 4).join('/');
    const windowKey = `${c.var.token} ${isAnalytics ? c.req.path : resourcePath}`;
    const nowMs = now();
    const lastWindow = windows.get(windowKey);
    const window = lastWindow && nowMs < lastWindow.endMs ? lastWindow : { endMs: nowMs + WINDOW_MS, requestCount: 0 };
    windows.set(windowKey, window);
    window.requestCount += 1;

    const limit = isAnalytics ? ANALYTICS_LIMIT : DEFAULT_LIMIT;
    c.header('X-RateLimit-Limit', String(limit));
    c.header('X-RateLimit-Remaining', String(Math.max(0, limit - window.requestCount)));
    c.header('X-RateLimit-Reset', String(Math.ceil((window.endMs - nowMs) / 1000)));
    return window.requestCount > limit ? sendManagementError(c, 429, 'ThrottlerException: Too Many Requests') : next();
  };
}
