import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

/** Whole seconds until the monotonic time `deadline`, down to 0. Remount the caller to start a new countdown. */
export function useCountdown(deadline: number): number {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getMonotonicTime());
  const remainingMs = Math.max(0, deadline - time);

  useEffect(() => {
    if (remainingMs > 0) return clock.schedule(() => setTime(clock.getMonotonicTime()), (remainingMs % 1000) + 1);
  }, [clock, remainingMs]);

  return Math.ceil(remainingMs / 1000);
}
