import { useEffect, useRef, useState } from 'react';

import { MINUTE_MS } from '../../format/dates';
import { useServices } from '../../services/ServicesContext';

const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

export interface IdleTimeout {
  isIdle: boolean;
  /** Postpones the timeout. It does not end an idle state. */
  recordActivity: () => void;
  resume: () => void;
}

/** Becomes idle after IDLE_TIMEOUT_MS without activity while `isEnabled`. Disabling it ends the idle state. */
export function useIdleTimeout(isEnabled: boolean): IdleTimeout {
  const { clock } = useServices();
  const [isIdle, setIsIdle] = useState(false);
  const lastActivityAtRef = useRef(0);
  if (isIdle && !isEnabled) setIsIdle(false);

  useEffect(() => {
    if (!isEnabled || isIdle) return;
    function checkActivity(): void {
      const remainingMs = lastActivityAtRef.current + IDLE_TIMEOUT_MS - clock.getMonotonicTime();
      if (remainingMs > 0) cancelCheck = clock.schedule(checkActivity, remainingMs);
      else setIsIdle(true);
    }
    lastActivityAtRef.current = clock.getMonotonicTime();
    let cancelCheck = clock.schedule(checkActivity, IDLE_TIMEOUT_MS);
    return () => cancelCheck();
  }, [clock, isEnabled, isIdle]);

  return {
    isIdle,
    recordActivity() {
      lastActivityAtRef.current = clock.getMonotonicTime();
    },
    resume: () => setIsIdle(false),
  };
}
