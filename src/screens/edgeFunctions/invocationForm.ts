import { z } from 'zod';

import type { ExchangeRequest, HeaderEntry } from '../../api/exchange';
import { findJsonError } from '../../format/json';

export const INVOCATION_METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] as const;

const INVALID_NAME_CHARACTER = /[^\w!#$%&'*+.^`|~-]/u;
// Android's HTTP client refuses a header value outside printable ASCII.
const INVALID_VALUE_CHARACTER = /[^\t\x20-\x7e]/u;
const TRANSPORT_HEADER_NAMES = new Set([
  'accept-encoding',
  'connection',
  'content-length',
  'expect',
  'host',
  'keep-alive',
  'te',
  'trailer',
  'transfer-encoding',
  'upgrade',
]);

const fieldsSchema = z.object({
  method: z.enum(INVOCATION_METHODS),
  keyRole: z.enum(['public', 'privileged']),
  body: z.string(),
  headers: z.array(z.object({ name: z.string(), value: z.string() })),
});

export type InvocationValues = z.infer<typeof fieldsSchema>;

function describeCharacter(character: string): string {
  if (/[\r\n]/.test(character)) return 'a line break';
  if (character === ' ') return 'a space';
  return /\s/.test(character) ? 'an invisible space' : `"${character}"`;
}

function findNameError(name: string, earlierNames: string[]): string | null {
  const lowerCaseName = name.toLowerCase();
  const invalidCharacter = INVALID_NAME_CHARACTER.exec(name)?.[0];
  if (name === '') return 'Enter a name for this header.';
  if (invalidCharacter) return `A header name can't contain ${describeCharacter(invalidCharacter)}.`;
  if (lowerCaseName === 'apikey') return 'The apikey header comes from the Key field.';
  if (TRANSPORT_HEADER_NAMES.has(lowerCaseName)) return `The phone sets ${name} itself.`;
  return earlierNames.includes(lowerCaseName) ? `${name} is already in the list.` : null;
}

function findValueError(value: string): string | null {
  const invalidCharacter = INVALID_VALUE_CHARACTER.exec(value)?.[0];
  return invalidCharacter ? `A header value can't contain ${describeCharacter(invalidCharacter)}.` : null;
}

function trimHeaders({ headers }: InvocationValues): HeaderEntry[] {
  return headers.map(({ name, value }) => [name.trim(), value.trim()]);
}

function getBody({ method, body }: InvocationValues): string | undefined {
  return method === 'GET' || body.trim() === '' ? undefined : body;
}

export const invocationSchema = fieldsSchema.superRefine((values, context) => {
  const addIssue = (path: (string | number)[], message: string | null): void => {
    if (message !== null) context.addIssue({ code: 'custom', path, message });
  };

  const body = getBody(values);
  if (body !== undefined) addIssue(['body'], findJsonError(body));

  const earlierNames: string[] = [];
  trimHeaders(values).forEach(([name, value], index) => {
    if (name === '' && value === '') return;
    addIssue(['headers', index, 'name'], findNameError(name, earlierNames));
    addIssue(['headers', index, 'value'], findValueError(value));
    earlierNames.push(name.toLowerCase());
  });
});

export function buildInvocationRequest(slug: string, values: InvocationValues): ExchangeRequest {
  const body = getBody(values);
  const headers = trimHeaders(values).filter(([name]) => name !== '');
  const needsContentType = body !== undefined && !headers.some(([name]) => name.toLowerCase() === 'content-type');

  return {
    service: 'functions',
    method: values.method,
    path: `/${encodeURIComponent(slug)}`,
    keyRole: values.keyRole,
    headers: needsContentType ? [['Content-Type', 'application/json'], ...headers] : headers,
    body,
  };
}
