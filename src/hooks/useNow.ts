import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

/** Epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = 30_000): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => clock.schedule(() => setNowMs(clock.now()), intervalMs), [clock, intervalMs, nowMs]);
  return nowMs;
}
