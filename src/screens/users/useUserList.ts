import { keepPreviousData, useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { fetchUserCount, fetchUserPage, type UserPage, type UserSummary } from '../../api/users';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import type { UserCursor, UserFilter, UserSort } from '../../sql/users/userListQuery';

export interface UserListQuery {
  data: UserSummary[] | undefined;
  error: Error | null;
  /** Repeats the request that failed. */
  refetch: () => unknown;
  /** Reloads from the first page. */
  refresh: () => Promise<unknown>;
  loadNextPage: () => void;
  hasNextPage: boolean;
  /** True while `data` belongs to the previous filter or sort. */
  isOutdated: boolean;
  totalCount: number | undefined;
}

/** A user whose sort value changes between two page requests can be on both pages. */
function mergePages({ pages }: InfiniteData<UserPage>): UserSummary[] {
  return [...new Map(pages.flatMap((page) => page.users).map((user) => [user.id, user])).values()];
}

export function useUserList(filter: UserFilter, sort: UserSort): UserListQuery {
  const { client, getQueryKey } = useProject();
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(['users', 'list', filter, sort]);
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchNextPageError, isPlaceholderData } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam, signal }) => fetchUserPage(client, { filter, sort, cursor: pageParam }, signal),
      initialPageParam: null as UserCursor | null,
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
      select: mergePages,
    });
  // A count scans the table again, so it follows the rows and is skipped once all of them are loaded.
  const countQuery = useProjectQuery(
    ['users', 'count', filter],
    (_, signal) => fetchUserCount(client, filter, signal),
    { enabled: hasNextPage && !isPlaceholderData },
  );

  function refresh(): Promise<unknown> {
    // Refetching takes one request for each loaded page.
    queryClient.setQueryData<InfiniteData<UserPage>>(
      queryKey,
      (loaded) => loaded && { pages: loaded.pages.slice(0, 1), pageParams: loaded.pageParams.slice(0, 1) },
    );
    if (hasNextPage) void countQuery.refetch();
    return refetch();
  }

  return {
    data,
    error,
    refetch: isFetchNextPageError ? fetchNextPage : refresh,
    refresh,
    loadNextPage() {
      if (hasNextPage && !error && !isPlaceholderData) void fetchNextPage({ cancelRefetch: false });
    },
    hasNextPage,
    isOutdated: isPlaceholderData,
    totalCount: hasNextPage ? countQuery.data : data?.length,
  };
}
