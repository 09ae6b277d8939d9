import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { isManagedSchema } from '../sql/managedSchemas';
import { buildSchemaListQuery } from '../sql/schemaListQuery';
import { useProjectQuery } from './useProjectQuery';

/** The project's own schemas, then the managed ones. */
export function useSchemaNames(): UseQueryResult<string[]> {
  return useProjectQuery(['catalog', 'schemas'], async (client, signal) => {
    const rows = await client.readSql(buildSchemaListQuery(), z.object({ name: z.string() }), { signal });
    return rows.map(({ name }) => name).sort((a, b) => Number(isManagedSchema(a)) - Number(isManagedSchema(b)));
  });
}
