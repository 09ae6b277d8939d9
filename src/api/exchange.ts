import { sendHttpRequest, type HttpMethod, type HttpResponse, type Transport } from './http';
import type { ProjectClient } from './projectClient';
import type { KeyRole } from './projectKeys';

export const MAX_BODY_BYTE_COUNT = 1024 * 1024;
const HIDDEN_KEY_TEXT = '[secret key hidden]';
// Edge functions may run for 150 s before the platform answers 504.
const TIMEOUTS_MS = { rest: 60_000, functions: 160_000 };

export type HeaderEntry = [name: string, value: string];

/** A request that the user composed. */
export interface ExchangeRequest {
  service: 'rest' | 'functions';
  method: HttpMethod;
  /** Relative to `/{service}/v1`, with its query string, and already percent-encoded. */
  path: string;
  keyRole: KeyRole;
  /** Without the key headers. A later entry replaces an earlier one of the same name in any letter case. */
  headers: HeaderEntry[];
  body?: string;
}

export interface ExchangeResponse {
  status: number;
  headers: HeaderEntry[];
  body: string;
  byteCount: number;
  isTruncated: boolean;
  durationMs: number;
}

type LimitedBody = Pick<ExchangeResponse, 'body' | 'byteCount' | 'isTruncated'>;

export function getRequestPath({ service, path }: ExchangeRequest): string {
  return `/${service}/v1${path}`;
}

export function findHeader({ headers }: ExchangeResponse, lowerCaseName: string): string | undefined {
  return headers.find(([name]) => name === lowerCaseName)?.[1];
}

/** Stops the download after MAX_BODY_BYTE_COUNT, so that a huge or endless body never fills memory. */
async function readLimitedBody(response: Response): Promise<LimitedBody> {
  const result = { body: '', byteCount: 0, isTruncated: false };
  const reader = response.body?.getReader();
  if (!reader) return result;

  const decoder = new TextDecoder();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const bytes = chunk.value.subarray(0, MAX_BODY_BYTE_COUNT - result.byteCount);
    result.body += decoder.decode(bytes, { stream: true });
    result.byteCount += bytes.length;
    if (bytes.length < chunk.value.length) {
      await reader.cancel();
      return { ...result, isTruncated: true };
    }
  }
  return { ...result, body: result.body + decoder.decode() };
}

/** fetch joins the values of names that differ only by letter case, so every name is lowered first. */
function mergeHeaders(headers: HeaderEntry[]): Record<string, string> {
  return Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), value]));
}

interface Attempt extends HttpResponse {
  response: ExchangeResponse;
}

async function sendAttempt(
  transport: Transport,
  hostUrl: string,
  request: ExchangeRequest,
  keyHeaders: Record<string, string>,
  signal?: AbortSignal,
): Promise<Attempt> {
  const startTime = transport.clock.getMonotonicTime();
  let limitedBody: LimitedBody = { body: '', byteCount: 0, isTruncated: false };
  const httpResponse = await sendHttpRequest(transport, hostUrl, {
    method: request.method,
    path: getRequestPath(request),
    headers: mergeHeaders([...Object.entries(keyHeaders), ...request.headers]),
    rawBody: request.body,
    signal,
    timeoutMs: TIMEOUTS_MS[request.service],
    async readBody(response) {
      limitedBody = await readLimitedBody(response);
      return limitedBody.body;
    },
  });

  // A function that echoes its request would otherwise reveal the privileged key without an identity check.
  const secretKey = request.keyRole === 'privileged' ? keyHeaders.apikey : undefined;
  const hideKey = (text: string): string => (secretKey ? text.replaceAll(secretKey, HIDDEN_KEY_TEXT) : text);
  const headers: HeaderEntry[] = [];
  httpResponse.headers.forEach((value, name) => headers.push([name.toLowerCase(), hideKey(value)]));

  const durationMs = transport.clock.getMonotonicTime() - startTime;
  const { status } = httpResponse;
  return {
    ...httpResponse,
    response: { ...limitedBody, status, headers, body: hideKey(limitedBody.body), durationMs },
  };
}

/** Resolves for any HTTP status. */
export async function sendExchange(
  transport: Transport,
  { host }: ProjectClient,
  request: ExchangeRequest,
  signal?: AbortSignal,
): Promise<ExchangeResponse> {
  const { response } = await host.sendWithKey(request, (keyHeaders) =>
    sendAttempt(transport, host.url, request, keyHeaders, signal),
  );
  return response;
}
