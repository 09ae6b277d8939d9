import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import { useLockStatus } from '../state/lockStatus';

/** True while this screen is focused, the app is in the foreground and the lock does not cover it. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices();
  const status = useSyncExternalStore(lifecycle.subscribe, lifecycle.getStatus);
  const isLocked = useLockStatus((state) => state.isLocked);
  return useIsFocused() && status === 'active' && !isLocked;
}
