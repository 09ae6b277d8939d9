import { useEffect } from 'react';

import type { StorageEntry } from '../../../api/storage';
import { matchesSearch } from '../../../format/text';
import { getBaseName } from '../objectKey';
import type { DirectoryQuery } from '../storageQueries';

// About 10,000 entries. Listing costs egress, so the user asks for each further page.
const MAX_AUTOMATIC_PAGE_COUNT = 11;

/**
 * Returns the loaded entries whose name contains `searchText`, and loads further pages while there is a search.
 * The platform's own search matches only the start of a name.
 */
export function useDirectorySearch(query: DirectoryQuery, searchText: string): StorageEntry[] {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pageCount = data?.pageCount ?? 0;
  const isSearching = searchText.trim() !== '';
  const shouldFetch = isSearching && hasNextPage && !isFetching && !isError && pageCount < MAX_AUTOMATIC_PAGE_COUNT;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage, pageCount]);

  const entries = data?.entries ?? [];
  return isSearching ? entries.filter(({ key }) => matchesSearch(searchText, getBaseName(key))) : entries;
}
