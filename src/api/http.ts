import type { AppServices } from '../services/appServices';
import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 20_000;

export type Transport = Pick<AppServices, 'platform' | 'fetch' | 'clock'>;
export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface HttpRequest {
  /** Relative to the host. Dynamic segments must already be percent-encoded. */
  path: string;
  method?: HttpMethod;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent unchanged, in place of `body`. Set Content-Type in `headers`. */
  rawBody?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Replaces `Response.text()`, for a caller that limits how much it reads. */
  readBody?: (response: Response) => Promise<string>;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  text: string;
}

function buildUrl(baseUrl: string, { path, query = {} }: HttpRequest): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${encodeURIComponent(name)}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${baseUrl}${path}?${pairs.join('&')}` : `${baseUrl}${path}`;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    const rejectAborted = (): void => reject(new Error('Body read was aborted'));
    if (signal.aborted) rejectAborted();
    else signal.addEventListener('abort', rejectAborted);
  });
}

/** Sends `request` once. Resolves for any HTTP status; rejects with kind `timeout`, `aborted` or `network`. */
export async function sendHttpRequest(
  transport: Transport,
  baseUrl: string,
  request: HttpRequest,
): Promise<HttpResponse> {
  const { method = 'GET', body, rawBody, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const timeoutController = new AbortController();
  const cancelTimeout = transport.clock.schedule(() => timeoutController.abort(), timeoutMs);
  const requestSignal = signal ? AbortSignal.any([signal, timeoutController.signal]) : timeoutController.signal;

  try {
    const response = await transport.fetch(buildUrl(baseUrl, request), {
      method,
      headers: { ...(body !== undefined && { 'Content-Type': 'application/json' }), ...request.headers },
      body: body === undefined ? rawBody : JSON.stringify(body),
      credentials: 'omit',
      // A redirect would carry the apikey header to a third host.
      redirect: 'manual',
      signal: requestSignal,
    });
    // After an abort, expo/fetch can leave a body read pending forever, or resolve it with the part that has arrived.
    const text = await Promise.race([
      rejectOnAbort(requestSignal),
      request.readBody ? request.readBody(response) : response.text(),
    ]);
    return { status: response.status, headers: response.headers, text };
  } catch (error) {
    // expo/fetch names an abort "Error", so the signals identify it.
    if (signal?.aborted) throw new ApiError('aborted', `${method} request was aborted`);
    if (timeoutController.signal.aborted) throw new ApiError('timeout', `No response within ${timeoutMs / 1000} s`);
    throw new ApiError('network', error instanceof Error ? error.message : String(error));
  } finally {
    cancelTimeout();
    // On iOS, cancelling a body stream discards the remaining bytes and keeps downloading them.
    if (request.readBody) timeoutController.abort();
  }
}
