import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import type { DirectoryQuery } from './storageQueries';

/** Ends a listing that has more pages. It shows progress while one loads. */
export function NextPageButton({ query, label }: { query: DirectoryQuery; label: string }): ReactElement | null {
  const { hasNextPage, isFetching, fetchNextPage } = query;
  if (!hasNextPage) return null;
  return <Button isCompact variant="link" label={label} isLoading={isFetching} onPress={() => fetchNextPage()} />;
}
