import type { z } from 'zod';

import { isApiError, type ApiError } from './apiError';
import { sendHttpRequest, type HttpRequest, type HttpResponse, type Transport } from './http';
import { createResponseError, isSuccessful, parseResponseBody } from './responses';

export interface ManagementClient {
  /** Resolves with a 2xx response and rejects with an ApiError otherwise. */
  send(request: HttpRequest): Promise<HttpResponse>;
  /** Like `send`, and validates the JSON body. */
  request<Data>(request: HttpRequest, schema: z.ZodType<Data>): Promise<Data>;
}

interface ManagementListeners {
  onReachabilityChange?: (isReachable: boolean) => void;
  onUnauthorized?: () => void;
}

export function createManagementClient(
  transport: Transport,
  token: string,
  listeners: ManagementListeners = {},
): ManagementClient {
  const rateLimitErrorsByPath = new Map<string, ApiError>();

  async function sendWithToken(request: HttpRequest): Promise<HttpResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    try {
      const response = await sendHttpRequest(transport, transport.platform.managementUrl, { ...request, headers });
      listeners.onReachabilityChange?.(true);
      return response;
    } catch (error) {
      if (isApiError(error, 'network')) listeners.onReachabilityChange?.(false);
      throw error;
    }
  }

  async function send(request: HttpRequest): Promise<HttpResponse> {
    const rateLimitError = rateLimitErrorsByPath.get(request.path);
    if (transport.clock.getMonotonicTime() < (rateLimitError?.details.retryAt ?? -Infinity)) throw rateLimitError;

    const response = await sendWithToken(request);
    if (isSuccessful(response)) return response;

    const error = createResponseError(response, transport.clock);
    if (error.kind === 'rate_limited') rateLimitErrorsByPath.set(request.path, error);
    if (error.kind === 'unauthorized') listeners.onUnauthorized?.();
    throw error;
  }

  return { send, request: async (request, schema) => parseResponseBody(await send(request), schema) };
}
