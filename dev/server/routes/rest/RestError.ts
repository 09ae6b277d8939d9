import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { DatabaseError } from 'pg';
import type { ApiRole } from '../../jwt';

const STATUSES_BY_SQL_STATE: Record<string, ContentfulStatusCode> = {
  '23503': 409,
  '23505': 409,
  '25006': 405,
  '42883': 404,
  '42P01': 404,
  '57014': 500,
};

export class RestError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly details: string | null = null,
    readonly hint: string | null = null,
  ) {
    super(message);
  }
}

export function convertDatabaseError({ code = '', message, detail, hint }: DatabaseError, role: ApiRole): RestError {
  const deniedStatus = role === 'anon' ? 401 : 403;
  const status = code === '42501' ? deniedStatus : (STATUSES_BY_SQL_STATE[code] ?? 400);
  return new RestError(status, code, message, detail, hint);
}
