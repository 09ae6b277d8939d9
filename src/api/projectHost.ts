import type { z } from 'zod';

import { ApiError } from './apiError';
import { sendHttpRequest, type HttpRequest, type HttpResponse, type Transport } from './http';
import { buildKeyHeaders, type KeyRole, type ProjectKeyProvider } from './projectKeys';
import { createResponseError, isSuccessful, parseResponseBody } from './responses';
import { isStaleKeyError, type ProjectService } from './staleKey';

interface KeyChoice {
  service: ProjectService;
  /** Defaults to `privileged`. */
  keyRole?: KeyRole;
}

/** `path` is relative to `/{service}/v1`. */
export type ServiceRequest = HttpRequest & KeyChoice;

export interface ProjectHost {
  url: string;
  /** Calls `sendRequest` with the key headers, and once more only if the key was stale and a new one exists. */
  sendWithKey<Result extends HttpResponse>(
    choice: KeyChoice,
    sendRequest: (keyHeaders: Record<string, string>) => Promise<Result>,
  ): Promise<Result>;
  /** Returns a 2xx `response` and throws the ApiError of any other. */
  checkResponse(response: HttpResponse): HttpResponse;
  /** Resolves with a 2xx response and rejects with an ApiError otherwise. */
  send(request: ServiceRequest): Promise<HttpResponse>;
  /** Like `send`, and validates the JSON body. */
  request<Data>(request: ServiceRequest, schema: z.ZodType<Data>): Promise<Data>;
}

export function createProjectHost(
  transport: Transport,
  projectRef: string,
  keyProvider: ProjectKeyProvider,
): ProjectHost {
  const url = transport.platform.getProjectUrl(projectRef);

  const sendWithKey: ProjectHost['sendWithKey'] = async ({ service, keyRole = 'privileged' }, sendRequest) => {
    const key = await keyProvider.getKey(keyRole);
    const response = await sendRequest(buildKeyHeaders(key));
    if (isSuccessful(response)) return response;
    if (!isStaleKeyError(service, createResponseError(response, transport.clock), response.headers)) return response;

    if (service === 'functions') {
      // A function's own 401 can be identical to the gateway's, so it is never called twice. The next call has the new key.
      await keyProvider.refetchKey(keyRole).catch(() => undefined);
      return response;
    }
    const currentKey = await keyProvider.refetchKey(keyRole);
    return currentKey === key ? response : sendRequest(buildKeyHeaders(currentKey));
  };

  function sendUnchecked(request: ServiceRequest): Promise<HttpResponse> {
    return sendWithKey(request, (keyHeaders) =>
      sendHttpRequest(transport, `${url}/${request.service}/v1`, {
        ...request,
        headers: { ...keyHeaders, ...request.headers },
      }),
    );
  }

  function checkResponse(response: HttpResponse): HttpResponse {
    if (isSuccessful(response)) return response;
    const error = createResponseError(response, transport.clock);
    // This host never sees the token, so its 401 and 403 concern the project key.
    const isKeyError = error.kind === 'unauthorized' || error.kind === 'forbidden';
    throw isKeyError ? new ApiError('key_unavailable', error.message, error.details) : error;
  }

  const send = async (request: ServiceRequest): Promise<HttpResponse> => checkResponse(await sendUnchecked(request));

  return {
    url,
    sendWithKey,
    checkResponse,
    send,
    request: async (request, schema) => parseResponseBody(await send(request), schema),
  };
}
