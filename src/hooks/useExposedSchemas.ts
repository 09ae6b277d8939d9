import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { useProjectQuery } from './useProjectQuery';

// The response can also hold the project's JWT secret, which this schema strips.
const dataApiConfigSchema = z.object({ db_schema: z.string().nullable() });

/** The schemas that the project's REST API serves. */
export function useExposedSchemas(): UseQueryResult<string[]> {
  return useProjectQuery(['dataApi', 'exposedSchemas'], async ({ management, path }, signal) => {
    const config = await management.request({ path: `${path}/postgrest`, signal }, dataApiConfigSchema);
    return (config.db_schema ?? '')
      .split(',')
      .map((schemaName) => schemaName.trim())
      .filter(Boolean);
  });
}
