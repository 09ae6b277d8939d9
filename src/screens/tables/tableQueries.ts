import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { fetchTableDefinition } from '../../api/tableCatalog';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import type { TableDefinition } from '../../sql/rows/tableDefinition';
import type { TableName } from '../../sql/statement';

const DEFINITION_STALE_TIME_MS = 5 * 60_000;

export function getCatalogKey({ schemaName, tableName }: TableName, ...key: QueryKey): QueryKey {
  return ['catalog', 'table', schemaName, tableName, ...key];
}

/** Cells are positional, so a row is valid only for the column list that it was read with. */
export function getColumnSignature(table: TableDefinition): string {
  return JSON.stringify(table.columns.map(({ name, baseType }) => [name, baseType]));
}

export function getRowsKey(table: TableDefinition, ...key: QueryKey): QueryKey {
  return ['rows', table.schemaName, table.tableName, getColumnSignature(table), ...key];
}

export function useTableDefinition(tableName: TableName): UseQueryResult<TableDefinition | null> {
  return useProjectQuery(
    getCatalogKey(tableName, 'definition'),
    (client, signal) => fetchTableDefinition(client, tableName, signal),
    { staleTime: DEFINITION_STALE_TIME_MS },
  );
}

/** Refetches the rows and the definition, since a read also fails when another client has altered the table. */
export function useTableRefresh(tableName: TableName): () => Promise<unknown> {
  const { getQueryKey } = useProject();
  const queryClient = useQueryClient();
  const keys = [getCatalogKey(tableName), ['rows', tableName.schemaName, tableName.tableName]];
  return () => Promise.all(keys.map((key) => queryClient.invalidateQueries({ queryKey: getQueryKey(key) })));
}
