import { z } from 'zod';

import { buildEndpointListQuery } from '../sql/apiExplorer/endpointListQuery';
import type { ProjectClient } from './projectClient';

const endpointSchema = z.object({
  id: z.string(),
  kind: z.enum(['table', 'view', 'function']),
  name: z.string(),
  /** A function's argument list. */
  signature: z.string().nullable(),
  hasRowSecurity: z.boolean(),
  returnsSet: z.boolean(),
  columnNames: z.array(z.string()),
  inputs: z.array(z.tuple([z.string(), z.string()])),
});

export type RestEndpoint = z.infer<typeof endpointSchema> & { schemaName: string };

/** One request, whatever the number of tables. Tables and views come before functions. */
export async function fetchRestEndpoints(
  client: ProjectClient,
  schemaName: string,
  signal?: AbortSignal,
): Promise<RestEndpoint[]> {
  const rows = await client.readSql(buildEndpointListQuery(schemaName), endpointSchema, { signal });
  return rows
    .map((row) => ({ ...row, schemaName }))
    .sort((first, second) => Number(first.kind === 'function') - Number(second.kind === 'function'));
}
