import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { fetchMeterBytes, fetchMeterUnits, fetchRequestCounts, type MeterId } from '../../api/usage';
import { MINUTE_MS } from '../../format/dates';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { readDailyRequestTotals, saveDailyRequestTotals } from '../../persistence/dailyRequestTotals';
import { useServices } from '../../services/ServicesContext';
import type { SqlStatement } from '../../sql/statement';
import { queryKeys } from '../../state/queryClient';
import {
  buildSeries,
  getDayBefore,
  getFinishedDayTotals,
  MAX_DAY_COUNT,
  omitDays,
  type UsagePoint,
} from './usageSeries';

const STALE_TIME_MS = 5 * MINUTE_MS;

/** The platform reports 7 days. Earlier days come from the totals that this phone has stored. */
export function useRequestSeries(): UseQueryResult<UsagePoint[]> {
  const { clock, database } = useServices();
  const project = useProject();

  return useProjectQuery(
    ['usage', 'requests'],
    async (client, signal) => {
      const nowMs = clock.now();
      const today = getDayBefore(nowMs, 0);
      const reportedTotals = await fetchRequestCounts(client, signal);
      // Today is not stored: unless it is read again within 7 days, its partial total would pass for the whole day.
      const finishedTotals = getFinishedDayTotals(reportedTotals, nowMs);
      await saveDailyRequestTotals(database, project, finishedTotals, getDayBefore(nowMs, 2 * MAX_DAY_COUNT));
      const storedTotals = await readDailyRequestTotals(database, project);
      return buildSeries({ ...storedTotals, [today]: reportedTotals[today] ?? 0 }, nowMs);
    },
    { enabled: useIsScreenVisible(), staleTime: STALE_TIME_MS },
  );
}

export function useMeterSeries(meterId: MeterId): UseQueryResult<UsagePoint[]> {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const { credentialId, orgId: organizationSlug, createdAt } = useProject();

  return useProjectQuery(
    ['usage', 'meter', meterId],
    async (client, signal) => {
      const units = await queryClient.fetchQuery({
        queryKey: queryKeys.account(credentialId, ['meterUnits']),
        queryFn: () => fetchMeterUnits(client.management),
        staleTime: Infinity,
      });
      const endMs = clock.now();
      const startMs = Date.parse(getDayBefore(endMs, MAX_DAY_COUNT - 1));
      const request = { organizationSlug, meterId, unit: units[meterId], startMs, endMs };
      const values = await fetchMeterBytes(client, request, signal);
      // An empty bucket is reported as 0: for a size it has no sample, and before the project existed it has no meaning.
      const isUnknown = (day: string, value: number): boolean =>
        value === 0 && (meterId !== 'egress' || day < createdAt.slice(0, day.length));
      return buildSeries(omitDays(values, isUnknown), endMs);
    },
    { enabled: useIsScreenVisible(), staleTime: STALE_TIME_MS },
  );
}

/** Measures a size in the database, for when its meter has no history. */
export function useCurrentSize(meterId: MeterId, statement: SqlStatement, isEnabled: boolean): number | undefined {
  const rowsQuery = useProjectQuery(
    ['usage', 'currentSize', meterId],
    (client, signal) => client.readSql(statement, z.object({ byteCount: z.number() }), { signal }),
    { enabled: useIsScreenVisible() && isEnabled, staleTime: STALE_TIME_MS },
  );
  return isEnabled ? rowsQuery.data?.[0]?.byteCount : undefined;
}
