import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ZodType } from 'zod';

/** Parses a Management API request body; an invalid one gets the platform's 400 `<field>: <problem>`. */
export async function parseRequestBody<Body>(c: Context, schema: ZodType<Body>): Promise<Body> {
  const result = schema.safeParse(await c.req.json().catch(() => undefined));
  if (result.success) return result.data;
  const message = result.error.issues.map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`).join(', ');
  throw new HTTPException(400, { res: c.json({ message }, 400) });
}
