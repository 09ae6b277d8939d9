import { router } from 'expo-router';

import type { AppServices } from '../services/appServices';
import { useServices } from '../services/ServicesContext';
import { defineStore } from '../state/defineStore';
import { getIsPro } from '../state/entitlement';

const { getStore } = defineStore<{ pendingAction: (() => void) | null }>({ pendingAction: null });

/** Returns a function that runs `action` for a subscriber, and otherwise opens the Paywall and runs it after subscribing. */
export function useProAction(): (action: () => void) => void {
  const services = useServices();
  return (action) => {
    if (getIsPro(services)) return action();
    getStore(services).setState({ pendingAction: action });
    // Unlike push, navigate opens one Paywall for a double tap.
    router.navigate('/paywall');
  };
}

/** Removes and returns the action that opened the Paywall. */
export function takePendingProAction(services: AppServices): (() => void) | null {
  const store = getStore(services);
  const { pendingAction } = store.getState();
  store.setState({ pendingAction: null });
  return pendingAction;
}
