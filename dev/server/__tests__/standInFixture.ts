import { startStandIn, type StandIn, type StandInOptions } from '../standIn';

interface RequestOptions {
  method?: string;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

const openStandIns: StandIn[] = [];

afterEach(() => Promise.all(openStandIns.splice(0).map((standIn) => standIn.close())));

/** Starts a stand-in that is closed after the current test. */
export async function openStandIn(options?: StandInOptions) {
  const standIn = await startStandIn(options);
  openStandIns.push(standIn);
  return standIn;
}

/** Sends the access token unless `headers` is given. A request with a body defaults to POST. */
export async function sendRequest(standIn: StandIn, path: string, options: RequestOptions = {}) {
  const { body, method = body ? 'POST' : 'GET', headers = { Authorization: `Bearer ${standIn.token}` } } = options;
  const response = await fetch(standIn.url + path, {
    method,
    headers,
    body: JSON.stringify(body),
    signal: options.signal,
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
}

export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  while (!(await condition())) await new Promise(setImmediate);
}
