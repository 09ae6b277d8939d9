import { BillingError, type Billing, type BillingErrorKind, type Entitlement } from '../src/services/billing';
import type { Clock } from '../src/services/clock';
import type { KeyValueStore } from '../src/services/stores';

const SUBSCRIPTION_KEY = 'fake-billing.isPro';
/** Sets `failureKind` from outside the app, for the browser preview. */
const FAILURE_KEY = 'fake-billing.failureKind';

export interface FakeBilling extends Billing {
  setIsPro(isPro: boolean): Promise<void>;
  /** While set, every store request rejects with this kind. */
  failureKind: BillingErrorKind | null;
  /** Reported with every entitlement. */
  expiresAt: string | null;
}

/** A store whose Subscribe grants Pro at no cost. `accountStore` keeps the subscription across restarts. */
export function createFakeBilling(clock: Clock, accountStore: KeyValueStore): FakeBilling {
  async function assertStoreSucceeds(): Promise<void> {
    const failureKind = billing.failureKind ?? (await accountStore.getItem(FAILURE_KEY));
    if (failureKind) throw new BillingError(failureKind as BillingErrorKind);
  }

  async function getEntitlement(): Promise<Entitlement> {
    await assertStoreSucceeds();
    const isPro = (await accountStore.getItem(SUBSCRIPTION_KEY)) === 'true';
    return {
      isPro,
      productId: isPro ? 'rowdeck.pro.monthly' : null,
      expiresAt: billing.expiresAt,
      lastCheckedAt: new Date(clock.now()).toISOString(),
    };
  }

  const billing: FakeBilling = {
    failureKind: null,
    expiresAt: null,
    setIsPro: (isPro) => accountStore.setItem(SUBSCRIPTION_KEY, String(isPro)),
    getEntitlement,
    restore: getEntitlement,
    async subscribe() {
      await assertStoreSucceeds();
      await billing.setIsPro(true);
      return getEntitlement();
    },
  };
  return billing;
}
