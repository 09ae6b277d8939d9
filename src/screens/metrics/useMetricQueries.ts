import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isApiError } from '../../api/apiError';
import type { ProjectClient } from '../../api/projectClient';
import { UserFacingError } from '../../api/userFacingError';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { useServices } from '../../services/ServicesContext';
import { useIsOffline } from '../../state/connection';
import { appendSample, type History } from './metricReadings';

type FetchData<Data> = (client: ProjectClient, signal: AbortSignal) => Promise<Data>;

/** A query that is fetched again `getIntervalMs` after each result, while the screen is visible and online. */
export function usePolledQuery<Data>(
  key: QueryKey,
  fetchData: FetchData<Data[]>,
  getIntervalMs: (data: Data[]) => number,
): UseQueryResult<Data[]> {
  const { clock } = useServices();
  const isOffline = useIsOffline();
  const isActive = useIsScreenVisible() && !isOffline;
  const query = useProjectQuery(key, fetchData, {
    enabled: isActive,
    staleTime: ({ state }) => getIntervalMs(state.data ?? []),
  });
  const { data = [], dataUpdatedAt, error, errorUpdatedAt, refetch } = query;
  const intervalMs = getIntervalMs(data);
  // Another request would only repeat these errors; Retry and pull-to-refresh still send one.
  // A rate limit's banner sends one when its countdown ends.
  const isRefused =
    error instanceof UserFacingError ||
    isApiError(error, 'forbidden', 'unauthorized', 'payment_required', 'rate_limited');
  const shouldPoll = isActive && !isRefused;

  useEffect(() => {
    if (shouldPoll) return clock.schedule(() => void refetch({ cancelRefetch: false }), intervalMs);
  }, [clock, shouldPoll, intervalMs, refetch, dataUpdatedAt, errorUpdatedAt]);

  return query;
}

/** Polls `fetchSample` and keeps the recent samples. */
export function useSampleHistory<Sample>(
  name: string,
  fetchSample: FetchData<Sample>,
  getIntervalMs: (history: History<Sample>) => number,
): UseQueryResult<History<Sample>> {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const key = ['metrics', name];
  const queryKey = useProject().getQueryKey(key);

  return usePolledQuery(
    key,
    async (client, signal) => {
      const sample = await fetchSample(client, signal);
      return appendSample(queryClient.getQueryData<History<Sample>>(queryKey) ?? [], sample, clock.now());
    },
    getIntervalMs,
  );
}
