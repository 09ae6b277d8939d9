import { z } from 'zod';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../format/dates';
import { getSecureRecords } from '../persistence/secureRecords';
import type { AppServices } from '../services/appServices';
import type { Entitlement } from '../services/billing';
import { getConnectionStore, selectIsOffline } from './connection';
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

interface EntitlementState {
  entitlement: Entitlement | null;
  isPro: boolean;
  /** The number of answered Subscribe and Restore requests. */
  purchaseCount: number;
}

const { getStore, useSelector } = defineStore<EntitlementState>({ entitlement: null, isPro: false, purchaseCount: 0 });

/** `expiresAt` counts as of the last check only: while the store is unreachable, the subscription has probably renewed. */
function wasProAtLastCheck({ isPro, expiresAt, lastCheckedAt }: Entitlement): boolean {
  return isPro && (expiresAt === null || Date.parse(expiresAt) > Date.parse(lastCheckedAt));
}

function isEntitlementHonored(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement || !wasProAtLastCheck(entitlement)) return false;
  // A check that lies in the future means that the clock was turned back, which must not extend the grace period.
  const ageMs = nowMs - Date.parse(entitlement.lastCheckedAt);
  return ageMs >= -CLOCK_TOLERANCE_MS && ageMs <= OFFLINE_GRACE_MS;
}

/** The next check is due when the subscription or the grace period ends, and within the refresh interval. */
function getRefreshDelayMs(entitlement: Entitlement | null, nowMs: number): number {
  const endTimesMs = entitlement
    ? [Date.parse(entitlement.expiresAt ?? ''), Date.parse(entitlement.lastCheckedAt) + OFFLINE_GRACE_MS]
    : [];
  const delaysMs = endTimesMs.filter((timeMs) => timeMs >= nowMs).map((timeMs) => timeMs - nowMs + SECOND_MS);
  return Math.min(REFRESH_INTERVAL_MS, ...delaysMs);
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

/** True for a subscriber who has lost Pro only because the store has not answered within the grace period. */
export function useHasGraceEnded(): boolean {
  return useSelector(({ entitlement, isPro }) => !isPro && entitlement !== null && wasProAtLastCheck(entitlement));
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
  const store = getStore(services);
  const { purchaseCount } = store.getState();
  const entitlement = await services.billing[method]();

  if (method !== 'getEntitlement') store.setState({ purchaseCount: purchaseCount + 1 });
  // Closing the store's purchase sheet starts a check, whose answer may predate the purchase and arrive after it.
  else if (purchaseCount !== store.getState().purchaseCount) return entitlement;

  applyEntitlement(services, entitlement);
  await getSecureRecords(services).write(RECORD_KEY, entitlement);
  return entitlement;
}

/** Checks the store now, periodically, after a reconnect and on each return to the foreground. Returns its stop function. */
export function startEntitlementMonitor(services: AppServices): () => void {
  const store = getStore(services);
  let cancelRefresh = (): void => undefined;

  function scheduleRefresh({ entitlement }: EntitlementState): void {
    cancelRefresh();
    cancelRefresh = services.clock.schedule(refreshEntitlement, getRefreshDelayMs(entitlement, services.clock.now()));
  }

  function refreshEntitlement(): void {
    applyEntitlement(services, store.getState().entitlement);
    // While the store is unreachable, the cached entitlement applies.
    requestEntitlement(services, 'getEntitlement').catch(() => undefined);
  }

  const unsubscribeFunctions = [
    store.subscribe(scheduleRefresh),
    services.lifecycle.subscribe((status) => {
      if (status === 'active') refreshEntitlement();
    }),
    getConnectionStore(services).subscribe((state, previousState) => {
      if (selectIsOffline(previousState) && !selectIsOffline(state)) refreshEntitlement();
    }),
  ];
  refreshEntitlement();

  return () => {
    cancelRefresh();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
