import type { Backend } from '../../api/databaseActivity';
import type { PillProps } from '../../components/Pill';
import { formatQuantity } from '../../format/counts';

export function countBlockedBackends(backend: Backend, backends: Backend[]): number {
  return backends.filter(({ blockingPids }) => blockingPids.includes(backend.pid)).length;
}

export function getBackendStatus(backend: Backend, backends: Backend[]): PillProps {
  const blockedCount = countBlockedBackends(backend, backends);
  if (backend.blockingPids.length > 0) return { label: `Blocked by ${backend.blockingPids[0]}`, tone: 'warning' };
  if (blockedCount > 0) return { label: `Blocking ${formatQuantity(blockedCount, 'query', 'queries')}`, tone: 'error' };
  return backend.state === 'active' ? { label: 'Running', tone: 'success' } : { label: 'Idle in transaction' };
}

/** Puts the backends that block the most first, and otherwise keeps the order. */
export function sortByBlockedCount(backends: Backend[]): Backend[] {
  return [...backends].sort((a, b) => countBlockedBackends(b, backends) - countBlockedBackends(a, backends));
}
