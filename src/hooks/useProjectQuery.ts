import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { ProjectClient } from '../api/projectClient';
import { useProject } from './useProject';

/**
 * A query of the open project. The first element of `key` names what a write invalidates: `catalog` for anything read
 * from pg_catalog, `rows` for table data, and otherwise the area, such as `users` or `storage`.
 */
export function useProjectQuery<Data>(
  key: QueryKey,
  fetchData: (client: ProjectClient, signal: AbortSignal) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { client, getQueryKey } = useProject();
  return useQuery({ ...options, queryKey: getQueryKey(key), queryFn: ({ signal }) => fetchData(client, signal) });
}
