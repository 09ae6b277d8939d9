export type ApiErrorKind =
  /** The Management API rejected the token. */
  | 'unauthorized'
  /** The token lacks a permission. */
  | 'forbidden'
  /** The project has no usable key, or its host rejects the current one. */
  | 'key_unavailable'
  | 'rate_limited'
  | 'payment_required'
  | 'project_paused'
  | 'not_found'
  /** Any other 4xx: the platform understood the request and refused it. */
  | 'rejected'
  /** PostgreSQL raised an error; `sqlError` has its fields. */
  | 'sql'
  | 'server'
  | 'timeout'
  | 'network'
  | 'aborted'
  | 'invalid_response';

export interface SqlErrorFields {
  sqlState: string;
  message: string;
  detail?: string;
  hint?: string;
  context?: string;
  /** The `LINE n:` excerpt, and the zero-based offset of the caret within that excerpt. */
  position?: { lineNumber: number; excerpt: string; caretOffset: number };
}

interface ApiErrorDetails {
  status?: number;
  /** The service's own error code, or the SQLSTATE. */
  code?: string;
  missingPermissions?: string[];
  /** Monotonic time at which a rate limit ends. */
  retryAt?: number;
  sqlError?: SqlErrorFields;
}

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function isApiError(error: unknown, ...kinds: ApiErrorKind[]): error is ApiError {
  return error instanceof ApiError && (kinds.length === 0 || kinds.includes(error.kind));
}

/** A write was accepted, and `cause` is the failure of the read that checks whether it took effect. */
export class UnverifiedWriteError extends Error {
  constructor(override readonly cause: Error) {
    super(`Verification failed: ${cause.message}`);
    this.name = 'UnverifiedWriteError';
  }
}

/** SQLSTATE class 08, except a protocol violation, is a connection that broke, possibly during the commit. */
function isBrokenDatabaseConnection(error: unknown): boolean {
  const sqlState = isApiError(error, 'sql') ? (error.details.code ?? '') : '';
  return sqlState.startsWith('08') && sqlState !== '08P01';
}

/** True when the request may have been applied although it failed. */
export function hasUnknownOutcome(error: unknown): boolean {
  if (error instanceof UnverifiedWriteError || isBrokenDatabaseConnection(error)) return true;
  return isApiError(error, 'server', 'timeout', 'network', 'aborted', 'invalid_response');
}
