import { useEffect, useId, useRef } from 'react';

import { useServices } from '../../services/ServicesContext';

// A closed screen stays on the display for the length of its exit transition.
const RELEASE_DELAY_MS = 600;

/** Blocks screenshots while the caller is mounted. The returned function resolves with whether the block is in force. */
export function useScreenCaptureBlock(): () => Promise<boolean> {
  const { screenCapture, clock } = useServices();
  const ownerId = useId();
  const mountCountRef = useRef(0);
  const isBlockedRef = useRef(Promise.resolve(false));

  useEffect(() => {
    // The delayed release of an earlier run of this effect must not end this one's block.
    mountCountRef.current += 1;
    const key = `${ownerId}/${mountCountRef.current}`;
    isBlockedRef.current = screenCapture.prevent(key).then(
      () => true,
      () => false,
    );
    return () => void clock.schedule(() => void screenCapture.allow(key), RELEASE_DELAY_MS);
  }, [screenCapture, clock, ownerId]);

  return () => isBlockedRef.current;
}
