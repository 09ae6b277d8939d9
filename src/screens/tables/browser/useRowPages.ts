import { keepPreviousData, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { fetchRowCount, fetchRowPage, type RowCount, type RowPage } from '../../../api/tableRows';
import { useProject } from '../../../hooks/useProject';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { FIRST_PAGE, type PagePosition, type RowSelection } from '../../../sql/rows/rowPageQuery';
import type { TableDefinition } from '../../../sql/rows/tableDefinition';
import { getRowsKey } from '../tableQueries';
import { reconcileTotal } from './pageLabels';

/** A move that is not possible from the current page is undefined. */
export interface PageMoves {
  first?: () => void;
  previous?: () => void;
  next?: () => void;
  last?: () => void;
}

interface RowPages {
  pageQuery: UseQueryResult<RowPage>;
  total: RowCount | undefined;
  moves: PageMoves;
  /** Identifies the requested page. */
  pageKey: string;
}

/** The count is requested only after rows are on screen, and not at all when one page holds every row. */
function useTotal(
  table: TableDefinition,
  { filters, searchText }: RowSelection,
  page: RowPage | undefined,
): RowCount | undefined {
  const isOnlyPage = page?.position.pageIndex === 0 && page.followingPosition === null;
  const { data } = useProjectQuery(
    getRowsKey(table, 'count', filters, searchText),
    (client, signal) => fetchRowCount(client, table, { filters, searchText }, signal),
    { enabled: page !== undefined && !isOnlyPage },
  );
  return page ? reconcileTotal(page, data) : data;
}

/** Pages through `selection`, prefetching the following page. Another `selection` starts at the first page. */
export function useRowPages(table: TableDefinition, selection: RowSelection): RowPages {
  const { client, getQueryKey } = useProject();
  const queryClient = useQueryClient();
  const selectionKey = JSON.stringify(selection);
  // The positions visited from one end of the table. Going back reuses them, and with them the cached pages.
  const [history, setHistory] = useState({ selectionKey, positions: [FIRST_PAGE] });
  if (history.selectionKey !== selectionKey) setHistory({ selectionKey, positions: [FIRST_PAGE] });

  const { positions } = history;
  const position = positions.at(-1) ?? FIRST_PAGE;
  const getPageKey = (pagePosition: PagePosition): QueryKey => getRowsKey(table, 'page', selection, pagePosition);
  const pageQuery = useProjectQuery(
    getPageKey(position),
    (_client, signal) => fetchRowPage(client, table, selection, position, signal),
    { placeholderData: keepPreviousData },
  );
  const page = pageQuery.isPlaceholderData ? undefined : pageQuery.data;
  const followingPosition = page?.followingPosition;

  const prefetchPage = useEffectEvent((pagePosition: PagePosition) =>
    queryClient.prefetchQuery({
      queryKey: getQueryKey(getPageKey(pagePosition)),
      queryFn: ({ signal }) => fetchRowPage(client, table, selection, pagePosition, signal),
    }),
  );
  useEffect(() => {
    if (followingPosition) void prefetchPage(followingPosition);
  }, [followingPosition]);

  const moveTo = (targetPositions: PagePosition[]) => () => setHistory({ selectionKey, positions: targetPositions });
  const advance = followingPosition ? moveTo([...positions, followingPosition]) : undefined;
  const retreat = positions.length > 1 ? moveTo(positions.slice(0, -1)) : undefined;
  const [previous, next] = position.isFromEnd ? [advance, retreat] : [retreat, advance];
  const moves = {
    previous,
    next,
    first: previous || position.isFromEnd ? moveTo([FIRST_PAGE]) : undefined,
    last: next && moveTo([{ ...FIRST_PAGE, isFromEnd: true }]),
  };

  const total = useTotal(table, selection, page);
  return { pageQuery, total, moves, pageKey: `${selectionKey} ${position.isFromEnd} ${position.pageIndex}` };
}
