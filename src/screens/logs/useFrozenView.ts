import { useState } from 'react';

import type { LogSource } from '../../sql/logs/logSources';
import type { LogBuffer } from './logBuffer';

interface Snapshot {
  source: LogSource;
  buffer: LogBuffer;
}

/**
 * Returns `liveBuffer`, or while `isFrozen` the buffer as it was when it froze, and a function that replaces that snapshot.
 * A source that has not loaded yet is not frozen, so that a paused screen still shows its first page.
 */
export function useFrozenView(
  source: LogSource,
  liveBuffer: LogBuffer,
  isFrozen: boolean,
): [LogBuffer, (buffer: LogBuffer) => void] {
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  const frozenBuffer = isFrozen && snapshot?.source === source ? snapshot.buffer : null;

  function freezeBuffer(buffer: LogBuffer): void {
    if (buffer.polledAtMs !== null) setSnapshot({ source, buffer });
  }

  if (!isFrozen && snapshot) setSnapshot(null);
  if (isFrozen && !frozenBuffer) freezeBuffer(liveBuffer);

  return [frozenBuffer ?? liveBuffer, freezeBuffer];
}
