import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { ZodType } from 'zod';

export class AuthError extends Error {
  readonly status: ContentfulStatusCode;
  readonly code: string;

  constructor(status: ContentfulStatusCode, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** The body's shape depends on the API version that the request names. */
export function sendAuthError(c: Context, { status, code, message }: AuthError): Response {
  const apiVersion = c.req.header('x-supabase-api-version');
  if (apiVersion === undefined) return c.json({ code: status, error_code: code, msg: message }, status);
  return c.json({ code, message }, status, { 'X-Supabase-Api-Version': apiVersion });
}

/** An absent body counts as an empty object. */
export async function parseAuthBody<Body>(c: Context, schema: ZodType<Body>): Promise<Body> {
  const result = schema.safeParse(await c.req.json().catch(() => ({})));
  if (!result.success) throw new AuthError(400, 'validation_failed', result.error.issues[0]?.message ?? 'Invalid body');
  return result.data;
}
