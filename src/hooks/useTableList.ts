import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { buildTableListQuery } from '../sql/tableListQuery';
import { useProjectQuery } from './useProjectQuery';

const tableSummarySchema = z.object({
  name: z.string(),
  /** pg_class.relkind: table, partitioned table, view, materialized view or foreign table. */
  kind: z.enum(['r', 'p', 'v', 'm', 'f']),
  hasRowSecurity: z.boolean(),
  hasPrimaryKey: z.boolean(),
  estimatedRowCount: z.number().nullable(),
  byteCount: z.number().nullable(),
});

export type TableSummary = z.infer<typeof tableSummarySchema>;

export function useTableList(schemaName: string): UseQueryResult<TableSummary[]> {
  return useProjectQuery(['catalog', 'tables', schemaName], (client, signal) =>
    client.readSql(buildTableListQuery(schemaName), tableSummarySchema, { signal }),
  );
}
