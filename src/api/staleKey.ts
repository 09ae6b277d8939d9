import type { ApiError } from './apiError';

export type ProjectService = 'auth' | 'storage' | 'rest' | 'functions';

const GATEWAY_MESSAGE = /^(Unregistered API key|Invalid API key|Legacy API keys are disabled)/;

/** True when `service` refused the key itself, before doing any work. Each service signals that differently. */
export function isStaleKeyError(service: ProjectService, error: ApiError, headers: Headers): boolean {
  const { status, code = '' } = error.details;
  if (status === 401 && GATEWAY_MESSAGE.test(error.message)) return true;

  switch (service) {
    case 'auth':
      return status === 401 || code === 'bad_jwt';
    case 'storage':
      return status === 401 || code === 'AccessDenied' || code === 'InvalidJWT';
    case 'rest':
      return code === 'PGRST301' || code === 'PGRST303';
    case 'functions':
      return headers.get('sb-error-code')?.startsWith('UNAUTHORIZED_') ?? false;
  }
}
