import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { isApiError } from '../../api/apiError';
import { MINUTE_MS } from '../../format/dates';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { useServices } from '../../services/ServicesContext';
import type { LogSource } from '../../sql/logs/logSources';
import { clearBuffer, EMPTY_BUFFER, getPollStartMs, mergePage, type LogBuffer } from './logBuffer';
import { useLogReader } from './useLogReader';

/** Returning to a stream that was polled more recently than this waits for its next poll. */
const STALE_TIME_MS = 5000;
/** Exceeds the first window, so that cleared entries are out of it by the time their buffer is discarded. */
const UNUSED_BUFFER_LIFETIME_MS = 10 * MINUTE_MS;

export interface LogStream {
  buffer: LogBuffer;
  error: Error | null;
  /** True after an error that another poll would only repeat. */
  isHalted: boolean;
  poll: () => Promise<unknown>;
  clear: () => LogBuffer;
}

/** Polls `source` while `isActive`. The buffer is a query of its own, so a late response cannot reach another one. */
export function useLogStream(source: LogSource, isActive: boolean): LogStream {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const reader = useLogReader();
  const key = ['logs', 'live', source];
  const queryKey = useProject().getQueryKey(key);
  const getBuffer = (): LogBuffer => queryClient.getQueryData(queryKey) ?? EMPTY_BUFFER;

  const { data, error, errorUpdateCount, refetch } = useProjectQuery(
    key,
    async (client, signal) => {
      const getStartMs = (nowMs: number): number => getPollStartMs(getBuffer(), nowMs);
      const page = await reader.fetchPage(client, { source, getStartMs }, signal);
      return mergePage(getBuffer(), page);
    },
    {
      enabled: (query) => isActive && !isApiError(query.state.error, 'payment_required'),
      // With data present, react-query keeps the last error during the next poll, so its banner does not flicker.
      initialData: EMPTY_BUFFER,
      initialDataUpdatedAt: 0,
      staleTime: STALE_TIME_MS,
      gcTime: UNUSED_BUFFER_LIFETIME_MS,
      structuralSharing: false,
    },
  );

  const isHalted = isApiError(error, 'payment_required', 'forbidden', 'unauthorized');
  const poll = (): Promise<unknown> => refetch({ cancelRefetch: false });
  const handlePollDue = useEffectEvent(poll);

  useEffect(() => {
    if (!isActive || isHalted) return;
    // The delay is read again when it ends, because another request may have used the budget meanwhile.
    function pollWhenDue(): void {
      const delayMs = reader.getPollDelayMs();
      if (delayMs > 0) cancelPoll = clock.schedule(pollWhenDue, delayMs);
      else void handlePollDue();
    }
    let cancelPoll = clock.schedule(pollWhenDue, reader.getPollDelayMs());
    return () => cancelPoll();
  }, [clock, reader, isActive, isHalted, source, data, errorUpdateCount]);

  function clear(): LogBuffer {
    const clearedBuffer = clearBuffer(getBuffer());
    queryClient.setQueryData(queryKey, clearedBuffer);
    return clearedBuffer;
  }

  return { buffer: data ?? EMPTY_BUFFER, error, isHalted, poll, clear };
}
