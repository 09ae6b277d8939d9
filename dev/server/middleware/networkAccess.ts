import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Refuses other origins, and other Host values, which a web page could reach through DNS rebinding. */
export const requireLoopback: MiddlewareHandler = async (c, next) => {
  const hostOrigin = `http://${c.req.header('host')}`;
  const origins = [hostOrigin, c.req.header('origin') ?? hostOrigin];
  if (origins.every((origin) => LOOPBACK_ORIGIN.test(origin))) return next();
  return c.json({ message: 'The Host and Origin headers must name a loopback address.' }, 403);
};

export const allowBrowserPreview: MiddlewareHandler = cors({
  origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
  maxAge: 600,
  exposeHeaders: [
    'Retry-After',
    'X-RateLimit-Limit',
    'X-RateLimit-Remaining',
    'X-RateLimit-Reset',
    'X-Total-Count',
    'Content-Range',
    'sb-error-code',
  ],
});
