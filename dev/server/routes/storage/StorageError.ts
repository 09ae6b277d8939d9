import type { Context } from 'hono';
import type { ZodType } from 'zod';

const ERRORS = {
  InvalidRequest: { statusCode: '400', error: 'Error', message: 'The request is not valid' },
  InvalidKey: { statusCode: '400', error: 'InvalidKey', message: 'Invalid key' },
  InvalidJWT: { statusCode: '400', error: 'InvalidJWT', message: 'The token is invalid or expired' },
  AccessDenied: { statusCode: '403', error: 'Unauthorized', message: 'new row violates row-level security policy' },
  NoSuchBucket: { statusCode: '404', error: 'Bucket not found', message: 'Bucket not found' },
  NoSuchKey: { statusCode: '404', error: 'not_found', message: 'Object not found' },
  KeyAlreadyExists: { statusCode: '409', error: 'Duplicate', message: 'The resource already exists' },
  EntityTooLarge: {
    statusCode: '413',
    error: 'Payload too large',
    message: 'The object exceeded the maximum allowed size',
  },
  InvalidMimeType: { statusCode: '415', error: 'invalid_mime_type', message: 'mime type is not supported' },
};

export class StorageError extends Error {
  constructor(
    readonly code: keyof typeof ERRORS,
    message: string = ERRORS[code].message,
  ) {
    super(message);
  }
}

/** Storage reports errors as HTTP 400 and puts the real status in body.statusCode. */
export function sendStorageError(c: Context, { code, message }: StorageError): Response {
  return c.json({ ...ERRORS[code], code, message }, 400);
}

export async function parseStorageBody<Body>(c: Context, schema: ZodType<Body>): Promise<Body> {
  const result = schema.safeParse(await c.req.json().catch(() => undefined));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new StorageError('InvalidRequest', `body/${issue?.path.join('/')} ${issue?.message}`);
}
