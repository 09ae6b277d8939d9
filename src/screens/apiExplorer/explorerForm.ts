import { z } from 'zod';

import type { RestEndpoint } from '../../api/restEndpoints';
import { findJsonError } from '../../format/json';
import { filterSchema } from './restFilters';

export const TABLE_METHODS = ['GET', 'POST', 'PATCH', 'DELETE'] as const;

/** JSON text by pg_type.typcategory. Other types are written as strings. */
const TEMPLATE_VALUES: Record<string, string> = { A: '[]', B: 'false', N: '0', U: 'null' };

const fieldsSchema = z.object({
  method: z.enum(TABLE_METHODS),
  keyRole: z.enum(['public', 'privileged']),
  /** Empty selects every column. */
  columnNames: z.array(z.string()),
  filters: z.array(filterSchema),
  order: z.object({ columnName: z.string(), direction: z.enum(['asc', 'desc']) }).nullable(),
  limit: z.string(),
  body: z.string(),
  returnsRows: z.boolean(),
});

export type ExplorerValues = z.infer<typeof fieldsSchema>;

export function getDefaultValues(endpoint: RestEndpoint): ExplorerValues {
  return {
    method: endpoint.kind === 'function' ? 'POST' : 'GET',
    keyRole: 'public',
    columnNames: [],
    filters: [],
    order: null,
    limit: '20',
    body: '',
    returnsRows: true,
  };
}

/** The parts of the form that apply. The others are hidden, and left out of the request. */
export function getRequestParts(
  endpoint: RestEndpoint,
  { method, returnsRows }: Pick<ExplorerValues, 'method' | 'returnsRows'>,
): Record<'isTableWrite' | 'hasColumns' | 'hasFilters' | 'hasOrder' | 'hasLimit' | 'hasBody', boolean> {
  const isTableWrite = endpoint.kind !== 'function' && method !== 'GET';
  const hasRows = endpoint.columnNames.length > 0;
  const hasLimit = endpoint.returnsSet && !isTableWrite;
  return {
    isTableWrite,
    hasColumns: hasRows && (!isTableWrite || returnsRows),
    hasFilters: hasRows && endpoint.returnsSet && !(isTableWrite && method === 'POST'),
    hasOrder: hasRows && hasLimit,
    hasLimit,
    hasBody: method === 'POST' || method === 'PATCH',
  };
}

/** A body with the required columns or arguments of `endpoint`, if it has any. */
export function buildBodyTemplate({ inputs }: RestEndpoint): string | undefined {
  const members = inputs.map(([name, category]) => `${JSON.stringify(name)}: ${TEMPLATE_VALUES[category] ?? '""'}`);
  return members.length > 0 ? `{${members.join(', ')}}` : undefined;
}

function findFilterError({ method, filters }: ExplorerValues, hasFilters: boolean): string | null {
  if (method !== 'PATCH' && method !== 'DELETE') return null;
  if (!hasFilters || filters.length === 0) return `Add a filter. Without one, ${method} would apply to every row.`;
  // PostgREST takes a parameter name with a dot for an embedded resource, and leaves its filter out of a write.
  const dottedName = filters.find(({ columnName }) => columnName.includes('.'))?.columnName;
  return dottedName ? `The API can't filter a ${method} by ${dottedName}, because the name has a dot.` : null;
}

function findBodyError(endpoint: RestEndpoint, { method, body }: ExplorerValues): string | null {
  const isFunction = endpoint.kind === 'function';
  if (isFunction && body.trim() === '') return null;
  const jsonError = findJsonError(body);
  if (jsonError !== null) return jsonError;

  const acceptsArray = !isFunction && method === 'POST';
  const firstCharacter = body.trimStart().charAt(0);
  if (firstCharacter === '{' || (acceptsArray && firstCharacter === '[')) return null;
  return acceptsArray ? 'Enter an object in { }, or a list of them in [ ].' : 'Enter one object in { }.';
}

export function createExplorerSchema(endpoint: RestEndpoint): z.ZodType<ExplorerValues, ExplorerValues> {
  return fieldsSchema.superRefine((values, context) => {
    const { hasBody, hasFilters, hasLimit } = getRequestParts(endpoint, values);
    const messages = {
      filters: findFilterError(values, hasFilters),
      body: hasBody ? findBodyError(endpoint, values) : null,
      limit: hasLimit && !/^\d{0,9}$/.test(values.limit.trim()) ? 'Use digits only.' : null,
    };
    for (const [fieldName, message] of Object.entries(messages)) {
      if (message !== null) context.addIssue({ code: 'custom', path: [fieldName], message });
    }
  });
}
