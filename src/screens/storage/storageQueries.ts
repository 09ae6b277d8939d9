import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchBuckets, type Bucket, type ListOptions, type ListPage, type StorageEntry } from '../../api/storage';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { fetchDirectoryPage } from './directoryListing';

/** The prefix of every query that a write to an object makes stale. */
export const OBJECTS_QUERY_KEY: QueryKey = ['storage', 'objects'];

export function useBuckets(): UseQueryResult<Bucket[]> {
  return useProjectQuery(['storage', 'buckets'], fetchBuckets);
}

export type DirectoryQuery = UseInfiniteQueryResult<{ entries: StorageEntry[]; pageCount: number }>;

function mergePages({ pages }: { pages: ListPage[] }): NonNullable<DirectoryQuery['data']> {
  // An object that changes between two pages of a date sort is listed in both.
  const entriesByKey = new Map(pages.flatMap((page) => page.entries).map((entry) => [entry.key, entry]));
  return { entries: [...entriesByKey.values()], pageCount: pages.length };
}

export function useDirectory(bucketId: string, prefix: string, sortBy?: ListOptions['sortBy']): DirectoryQuery {
  const { client, getQueryKey } = useProject();
  return useInfiniteQuery({
    queryKey: getQueryKey([...OBJECTS_QUERY_KEY, 'directory', bucketId, prefix, sortBy]),
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchDirectoryPage(client, { bucketId, prefix, sortBy, cursor, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
}
