import { z } from 'zod';

import { findHeader, type ExchangeRequest, type ExchangeResponse } from '../../api/exchange';
import type { RestEndpoint } from '../../api/restEndpoints';
import { findJsonError } from '../../format/json';
import { buildGrantHint } from '../../sql/apiExplorer/grantHint';

const INSUFFICIENT_PRIVILEGE = '42501';
const ROLE_NAMES = { public: 'anon', privileged: 'service_role' } as const;
const WRITE_PRIVILEGES = { POST: 'insert', PUT: 'update', PATCH: 'update', DELETE: 'delete' } as const;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export interface RestExplanation {
  title: string;
  message: string;
  sql?: string;
  /** The screen on which the cause can be changed. */
  destination?: 'policies' | 'roles';
}

const STALE_CACHE_MESSAGE = 'If it was just created, the API needs a moment to notice it.';
const EXPLANATIONS_BY_CODE: Record<string, RestExplanation> = {
  PGRST106: {
    title: 'Schema not exposed',
    message: "Add it to the exposed schemas in the project's Data API settings.",
  },
  PGRST202: { title: 'No function takes these arguments', message: `Check their names. ${STALE_CACHE_MESSAGE}` },
  PGRST204: { title: 'Unknown column in the body', message: `Check its spelling. ${STALE_CACHE_MESSAGE}` },
  PGRST205: { title: "The API doesn't know this table", message: STALE_CACHE_MESSAGE },
};

function explainEmptyResult(endpoint: RestEndpoint, { method, keyRole }: ExchangeRequest): RestExplanation {
  const isWrite = endpoint.kind !== 'function' && method !== 'GET';
  const title = isWrite ? 'No rows changed' : 'No rows';
  if (keyRole === 'public' && endpoint.hasRowSecurity) {
    return {
      title: `${title}: row level security is on`,
      message: 'The public key reaches only rows that a policy allows for anon. The secret key reaches them all.',
      destination: 'policies',
    };
  }
  if (keyRole === 'public' && endpoint.kind !== 'table') {
    return { title, message: `Nothing matches, or row level security hides the rows behind this ${endpoint.kind}.` };
  }
  return { title, message: 'Nothing matches this request. Row level security is not the cause.' };
}

function explainRefusal(endpoint: RestEndpoint, request: ExchangeRequest, errorMessage: string): RestExplanation {
  const { method, keyRole, path, headers } = request;
  const roleName = ROLE_NAMES[keyRole];
  if (errorMessage.includes('row-level security')) {
    return {
      title: 'Row level security refused this',
      message: `No policy lets ${roleName} write this row, or read it back.`,
      destination: endpoint.kind === 'table' ? 'policies' : undefined,
    };
  }

  const deniedObject = /^permission denied for (.+)$/s.exec(errorMessage)?.[1];
  const isEndpointDenied = endpoint.kind !== 'function' && deniedObject === `${endpoint.kind} ${endpoint.name}`;
  // A write reads the table when it has a filter or returns its rows.
  const readsRows = path.includes('?') || headers.some(([, value]) => value.includes('return=representation'));
  const readPrivileges = method === 'GET' || readsRows ? (['select'] as const) : [];
  const writePrivileges = method === 'GET' ? [] : [WRITE_PRIVILEGES[method]];
  const tableName = { schemaName: endpoint.schemaName, tableName: endpoint.name };
  const isUnprotected = isEndpointDenied && keyRole === 'public' && !endpoint.hasRowSecurity;
  const advice = isUnprotected
    ? 'It has no row level security, so a grant can open every row to anyone.'
    : 'Policies apply only after a grant.';
  return {
    title: 'Missing grant',
    message: `The ${roleName} role lacks a privilege on ${deniedObject ?? 'something this request uses'}. ${advice}`,
    sql: isEndpointDenied ? buildGrantHint([...readPrivileges, ...writePrivileges], tableName, roleName) : undefined,
    destination: 'roles',
  };
}

export function explainRestResponse(
  endpoint: RestEndpoint,
  request: ExchangeRequest,
  response: ExchangeResponse,
): RestExplanation | null {
  const { status, body } = response;
  if (status < 300) {
    const isEmptySet = endpoint.returnsSet && (body.trim() === '[]' || findHeader(response, 'content-range') === '*/0');
    return isEmptySet ? explainEmptyResult(endpoint, request) : null;
  }

  const error = findJsonError(body) === null ? errorBodySchema.safeParse(JSON.parse(body)).data : undefined;
  if (error?.code === INSUFFICIENT_PRIVILEGE) return explainRefusal(endpoint, request, error.message);
  return EXPLANATIONS_BY_CODE[error?.code ?? ''] ?? null;
}
