import { focusManager } from '@tanstack/react-query';

import { PERSISTED_KEY_ROOT } from '../persistence/projectCache';
import type { AppServices } from '../services/appServices';
import { getConnectionStore, getIsOffline, selectIsOffline } from './connection';
import { getQueryClient } from './queryClient';
import { getSession } from './session';

const PROBE_INTERVAL_MS = 5000;

/** Sends one Management API request. Its client records whether the platform answered. */
export async function probePlatform(services: AppServices): Promise<void> {
  await getSession(services)
    ?.management.send({ path: '/v1/projects' })
    .catch(() => undefined);
}

/** Tracks connectivity, probes while the platform is unreachable, and refetches after a reconnect. Returns its stop function. */
export function startConnectionMonitor(services: AppServices): () => void {
  const store = getConnectionStore(services);
  const queryClient = getQueryClient(services);
  let cancelProbe = (): void => undefined;

  function scheduleProbe(): void {
    cancelProbe();
    if (!getIsOffline(services)) return;
    cancelProbe = services.clock.schedule(() => {
      if (services.lifecycle.getStatus() === 'active') void probePlatform(services);
      scheduleProbe();
    }, PROBE_INTERVAL_MS);
  }

  const unsubscribeFunctions = [
    services.connectivity.subscribe((isDeviceConnected) => {
      store.setState({ isDeviceConnected });
      if (isDeviceConnected && getIsOffline(services)) void probePlatform(services);
    }),
    store.subscribe((state, previousState) => {
      if (selectIsOffline(state) === selectIsOffline(previousState)) return;
      scheduleProbe();
      if (selectIsOffline(state)) return;
      void queryClient.refetchQueries({
        type: 'active',
        predicate: (query) => query.state.status === 'error' || query.queryKey[0] === PERSISTED_KEY_ROOT,
      });
    }),
    // react-query refetches stale queries when the app returns to the foreground.
    services.lifecycle.subscribe((status) => {
      if (status !== 'inactive') focusManager.setFocused(status === 'active');
    }),
  ];
  scheduleProbe();

  return () => {
    cancelProbe();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
