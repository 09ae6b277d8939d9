import { MINUTE_MS, SECOND_MS } from '../format/dates';
import type { Clock } from '../services/clock';
import { ApiError, isApiError } from './apiError';
import type { HttpResponse } from './http';

/** Applies until a response states the limit. */
const ASSUMED_REQUEST_LIMIT = 10;
const WINDOW_MS = MINUTE_MS;
/** X-RateLimit-Reset has whole seconds and may be rounded down. */
const RESET_MARGIN_MS = SECOND_MS;

export interface RequestBudget {
  /**
   * Calls `sendRequest` after every earlier request has settled. With no request left in the window, it rejects with
   * kind `rate_limited` without calling `sendRequest`.
   */
  send(sendRequest: () => Promise<HttpResponse>, signal?: AbortSignal): Promise<HttpResponse>;
  /** Time until the next periodic request: `intervalMs` after the last request, or later if the window would run out. */
  getPollDelayMs(intervalMs: number): number;
}

function readNumericHeader(headers: Headers, name: string): number | undefined {
  const value = Number.parseInt(headers.get(name) ?? '', 10);
  return value >= 0 ? value : undefined;
}

/** Tracks one endpoint's rate limit window, so that its callers never exceed it. All times are monotonic. */
export function createRequestBudget(clock: Clock): RequestBudget {
  let requestLimit = ASSUMED_REQUEST_LIMIT;
  let remainingCount = requestLimit;
  let resetAt = -Infinity;
  let lastRequestAt = -Infinity;
  let lastRequest: Promise<unknown> = Promise.resolve();

  // Counted before sending, because a failed or aborted request uses up the limit and returns no headers.
  function countRequest(): void {
    const time = clock.getMonotonicTime();
    if (time >= resetAt) {
      remainingCount = requestLimit;
      resetAt = time + WINDOW_MS + RESET_MARGIN_MS;
    }
    if (remainingCount <= 0) {
      throw new ApiError('rate_limited', `All ${requestLimit} requests of this window are used`, { retryAt: resetAt });
    }
    remainingCount -= 1;
    lastRequestAt = time;
  }

  function recordHeaders(headers: Headers): void {
    const resetSeconds = readNumericHeader(headers, 'X-RateLimit-Reset');
    requestLimit = readNumericHeader(headers, 'X-RateLimit-Limit') ?? requestLimit;
    remainingCount = readNumericHeader(headers, 'X-RateLimit-Remaining') ?? remainingCount;
    if (resetSeconds !== undefined) resetAt = clock.getMonotonicTime() + resetSeconds * SECOND_MS + RESET_MARGIN_MS;
  }

  async function sendCounted(sendRequest: () => Promise<HttpResponse>, signal?: AbortSignal): Promise<HttpResponse> {
    if (signal?.aborted) throw new ApiError('aborted', 'Request was aborted before it was sent');
    countRequest();
    try {
      const response = await sendRequest();
      recordHeaders(response.headers);
      return response;
    } catch (error) {
      if (isApiError(error, 'rate_limited')) {
        remainingCount = 0;
        resetAt = error.details.retryAt ?? resetAt;
      }
      throw error;
    }
  }

  return {
    send(sendRequest, signal) {
      const request = lastRequest.then(() => sendCounted(sendRequest, signal));
      lastRequest = request.catch(() => undefined);
      return request;
    },
    getPollDelayMs(intervalMs) {
      if (lastRequestAt === -Infinity) return 0;
      // The extra interval is the one that ends at the reset.
      const spreadIntervalMs = (resetAt - lastRequestAt) / (remainingCount + 1);
      const pollAt = lastRequestAt + Math.max(intervalMs, spreadIntervalMs);
      return Math.max(0, Math.ceil(pollAt - clock.getMonotonicTime()));
    },
  };
}
