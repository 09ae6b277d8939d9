import { randomUUID } from 'node:crypto';
import type { PlatformEvents } from '../../context';

export interface LogRecord {
  id: string;
  timestampMs: number;
  /** Queries return the record from this time on. The default is `timestampMs`. */
  ingestedAtMs?: number;
  source: string;
  message: string;
  attributes: Record<string, string>;
}

type ServedRequest = Omit<PlatformEvents['request'][0], 'projectRef'>;
type RecordContent = Pick<LogRecord, 'source' | 'message' | 'attributes'>;

const CLIENT_ADDRESS = '203.0.113.24';
const USER_AGENT = 'supabase-js/2.58.0';

function describeInService({ method, path, status }: ServedRequest): RecordContent | null {
  const [, service, servicePath = ''] = /^\/(\w+)\/v1(.*)/.exec(path) ?? [];
  const level = status >= 500 ? 'error' : 'info';
  const message = `${method} | ${status} | ${path}`;

  switch (service) {
    case 'auth': {
      const attributes = { level, method, msg: 'request completed', path: servicePath, status: String(status) };
      return { source: 'auth_logs', message: JSON.stringify({ component: 'api', ...attributes }), attributes };
    }
    case 'storage': {
      const attributes = { level, 'req.method': method, 'req.url': servicePath, 'res.statusCode': String(status) };
      return { source: 'storage_logs', message, attributes };
    }
    case 'functions': {
      const attributes = { 'request.method': method, 'request.pathname': path, 'response.status_code': String(status) };
      return { source: 'function_edge_logs', message, attributes };
    }
    default:
      return null;
  }
}

/** A request is logged by the gateway, and again by the service that answered it. */
export function createRequestRecords(
  request: ServedRequest,
  timestampMs: number,
  id: string = randomUUID(),
): LogRecord[] {
  const { method, path, status } = request;
  const gatewayRecord = {
    id,
    timestampMs,
    source: 'edge_logs',
    message: `${method} | ${status} | ${CLIENT_ADDRESS} | ${path} | ${USER_AGENT}`,
    attributes: {
      'request.method': method,
      'request.path': path,
      'request.headers.cf_connecting_ip': CLIENT_ADDRESS,
      'request.headers.user_agent': USER_AGENT,
      'response.status_code': String(status),
    },
  };
  const serviceContent = describeInService(request);
  return serviceContent ? [gatewayRecord, { id: `${id}-service`, timestampMs, ...serviceContent }] : [gatewayRecord];
}

export function createPostgresRecord(
  { query, severity, code, message }: Omit<PlatformEvents['sqlError'][0], 'projectRef'>,
  timestampMs: number,
  id: string = randomUUID(),
): LogRecord {
  const attributes = {
    'parsed.error_severity': severity,
    'parsed.sql_state_code': code,
    'parsed.user_name': 'postgres',
    'parsed.query': query,
  };
  return { id, timestampMs, source: 'postgres_logs', message, attributes };
}
