import type { Context } from 'hono';

const V2_ERROR_CODES = { 401: 'unauthorized', 403: 'forbidden', 404: 'not_found', 429: 'rate_limit_exceeded' };

/** Answers with the error body of the API version that the request addressed. */
export function sendManagementError(
  c: Context,
  status: keyof typeof V2_ERROR_CODES,
  message: string,
  v1Details?: object,
): Response {
  if (c.req.path.startsWith('/v2/')) return c.json({ error: { code: V2_ERROR_CODES[status], message } }, status);
  return c.json({ message, error: v1Details }, status);
}
