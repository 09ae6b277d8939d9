import { findHeader, type ExchangeResponse } from '../../api/exchange';

interface InvocationExplanation {
  title: string;
  message: string;
  /** True when the function's logs can show the cause. */
  hasLogs: boolean;
}

const EXPLANATIONS_BY_CODE: Record<string, InvocationExplanation> = {
  NOT_FOUND: { title: 'Function not found', message: 'It may have been deleted or renamed.', hasLogs: false },
  BOOT_ERROR: { title: "The function couldn't start", message: 'Its code or an import failed to load.', hasLogs: true },
  WORKER_ERROR: { title: 'The function crashed', message: 'It threw an error that nothing caught.', hasLogs: true },
  IDLE_TIMEOUT: { title: 'The function timed out', message: 'It sent no answer for 150 seconds.', hasLogs: true },
  WORKER_RESOURCE_LIMIT: {
    title: 'The function hit a limit',
    message: 'It used too much memory or CPU time.',
    hasLogs: true,
  },
};

/** Tells the platform's failures, which set `sb-error-code`, from the function's own. */
export function explainInvocation(response: ExchangeResponse): InvocationExplanation | null {
  const code = findHeader(response, 'sb-error-code') ?? '';
  if (code.startsWith('UNAUTHORIZED_')) {
    return {
      title: 'Stopped before the function ran',
      message: 'The platform refused the credentials. Check the Authorization header, or invoke again if keys changed.',
      hasLogs: false,
    };
  }
  if (code === 'EDGE_FUNCTION_ERROR') {
    return { title: 'The function returned an error', message: 'It ran once and was not retried.', hasLogs: true };
  }
  if (code === '' && response.status === 401) {
    return {
      title: 'The request was refused',
      message: 'The function may expect its own header. If keys just changed, invoke again.',
      hasLogs: true,
    };
  }
  return EXPLANATIONS_BY_CODE[code] ?? null;
}
