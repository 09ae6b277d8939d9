import { getRequestPath, type ExchangeRequest, type HeaderEntry } from '../../api/exchange';
import type { RestEndpoint } from '../../api/restEndpoints';
import { getRequestParts, type ExplorerValues } from './explorerForm';
import { formatColumnName, getOperator } from './restFilters';

const KEY_PLACEHOLDERS = { public: 'YOUR_PUBLIC_KEY', privileged: 'YOUR_SECRET_KEY' };
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Commas stay readable: the server decodes a parameter before it parses it, so %2C would mean the same. */
function encodeComponent(text: string): string {
  return encodeURIComponent(text.replace(LONE_SURROGATE, '\uFFFD')).replaceAll('%2C', ',');
}

function buildQueryString(endpoint: RestEndpoint, values: ExplorerValues): string {
  const { hasColumns, hasFilters, hasOrder, hasLimit } = getRequestParts(endpoint, values);
  const { columnNames, filters, order } = values;
  const limit = values.limit.trim();
  const parameters: [name: string, value: string][] = [];

  if (hasColumns && columnNames.length > 0) parameters.push(['select', columnNames.map(formatColumnName).join(',')]);
  for (const { columnName, operatorName, value } of hasFilters ? filters : []) {
    parameters.push([formatColumnName(columnName), getOperator(operatorName).formatOperand(value)]);
  }
  if (hasOrder && order) parameters.push(['order', `${formatColumnName(order.columnName)}.${order.direction}`]);
  if (hasLimit && limit !== '') parameters.push(['limit', limit]);

  const pairs = parameters.map(([name, value]) => `${encodeComponent(name)}=${encodeComponent(value)}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

export function buildRestRequest(endpoint: RestEndpoint, values: ExplorerValues): ExchangeRequest {
  const { method, keyRole, returnsRows } = values;
  const { isTableWrite, hasBody } = getRequestParts(endpoint, values);
  const pathPrefix = endpoint.kind === 'function' ? '/rpc/' : '/';

  const headers: HeaderEntry[] = [[method === 'GET' ? 'Accept-Profile' : 'Content-Profile', endpoint.schemaName]];
  if (hasBody) headers.push(['Content-Type', 'application/json']);
  if (isTableWrite) headers.push(['Prefer', `return=${returnsRows ? 'representation' : 'minimal'}, count=exact`]);

  return {
    service: 'rest',
    method,
    keyRole,
    path: pathPrefix + encodeURIComponent(endpoint.name) + buildQueryString(endpoint, values),
    headers,
    body: hasBody ? values.body.trim() || '{}' : undefined,
  };
}

function quoteShellWord(text: string): string {
  return `'${text.replaceAll("'", `'\\''`)}'`;
}

/** For a POSIX shell. A legacy key must also be the bearer token, and an `sb_` key may be. */
export function buildCurlCommand(hostUrl: string, request: ExchangeRequest): string {
  const placeholder = KEY_PLACEHOLDERS[request.keyRole];
  const headers = [['apikey', placeholder], ['Authorization', `Bearer ${placeholder}`], ...request.headers];
  return [
    `curl --request ${request.method} ${quoteShellWord(hostUrl + getRequestPath(request))}`,
    ...headers.map(([name, value]) => `--header ${quoteShellWord(`${name}: ${value}`)}`),
    ...(request.body === undefined ? [] : [`--data-raw ${quoteShellWord(request.body)}`]),
  ].join(' \\\n  ');
}
