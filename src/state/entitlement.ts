import { z } from 'zod';

import { DAY_MS, HOUR_MS } from '../format/dates';
import { getSecureRecords } from '../persistence/secureRecords';
import type { AppServices } from '../services/appServices';
import type { Entitlement } from '../services/billing';
import { defineStore } from './defineStore';

const RECORD_KEY = 'entitlement';
const OFFLINE_GRACE_MS = 7 * DAY_MS;
const CLOCK_TOLERANCE_MS = HOUR_MS;
const REFRESH_INTERVAL_MS = HOUR_MS;

const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.string().nullable(),
  lastCheckedAt: z.string(),
});

const { getStore, useSelector } = defineStore<{ entitlement: Entitlement | null; isPro: boolean }>({
  entitlement: null,
  isPro: false,
});

/** A check that lies in the future means that the clock was turned back, which must not extend the grace period. */
function isEntitlementHonored(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement?.isPro) return false;
  const ageMs = nowMs - Date.parse(entitlement.lastCheckedAt);
  return ageMs >= -CLOCK_TOLERANCE_MS && ageMs <= OFFLINE_GRACE_MS;
}

function applyEntitlement(services: AppServices, entitlement: Entitlement | null): void {
  getStore(services).setState({ entitlement, isPro: isEntitlementHonored(entitlement, services.clock.now()) });
}

export function useEntitlement(): Entitlement | null {
  return useSelector((state) => state.entitlement);
}

export function useIsPro(): boolean {
  return useSelector((state) => state.isPro);
}

export function getIsPro(services: AppServices): boolean {
  return isEntitlementHonored(getStore(services).getState().entitlement, services.clock.now());
}

export async function loadEntitlement(services: AppServices): Promise<void> {
  applyEntitlement(services, await getSecureRecords(services).read(RECORD_KEY, entitlementSchema));
}

/** Calls the store and caches its answer. Rejects with the store's BillingError. */
export async function requestEntitlement(
  services: AppServices,
  method: 'getEntitlement' | 'subscribe' | 'restore',
): Promise<Entitlement> {
  const entitlement = await services.billing[method]();
  applyEntitlement(services, entitlement);
  await getSecureRecords(services).write(RECORD_KEY, entitlement);
  return entitlement;
}

/** Checks the store now, hourly and on each return to the foreground. Returns its stop function. */
export function startEntitlementMonitor(services: AppServices): () => void {
  let cancelRefresh = (): void => undefined;

  function refreshEntitlement(): void {
    applyEntitlement(services, getStore(services).getState().entitlement);
    // While the store is unreachable, the cached entitlement applies.
    requestEntitlement(services, 'getEntitlement').catch(() => undefined);
    cancelRefresh();
    cancelRefresh = services.clock.schedule(refreshEntitlement, REFRESH_INTERVAL_MS);
  }

  refreshEntitlement();
  const unsubscribe = services.lifecycle.subscribe((status) => {
    if (status === 'active') refreshEntitlement();
  });
  return () => {
    cancelRefresh();
    unsubscribe();
  };
}
