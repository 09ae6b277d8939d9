import type { AppServices } from '../services/appServices';
import { defineStore } from './defineStore';

interface ConnectionState {
  isDeviceConnected: boolean;
  /** False from a Management API request that got no response until the next one that does. */
  isPlatformReachable: boolean;
}

const { getStore, useSelector } = defineStore<ConnectionState>({ isDeviceConnected: true, isPlatformReachable: true });

export const getConnectionStore = getStore;

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isDeviceConnected || !state.isPlatformReachable;
}

export function getIsOffline(services: AppServices): boolean {
  return selectIsOffline(getStore(services).getState());
}

export function useIsOffline(): boolean {
  return useSelector(selectIsOffline);
}
