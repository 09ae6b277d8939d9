import { BillingError, type Billing, type BillingErrorKind, type Entitlement } from '../src/services/billing';
import type { Clock } from '../src/services/clock';
import type { KeyValueStore } from '../src/services/stores';

const SUBSCRIPTION_KEY = 'fake-billing.isPro';

export interface FakeBilling extends Billing {
  setIsPro(isPro: boolean): Promise<void>;
  /** While set, every store request rejects with this kind. */
  failureKind: BillingErrorKind | null;
}

/** A store whose Subscribe grants Pro at no cost. `accountStore` keeps the subscription across restarts. */
export function createFakeBilling(clock: Clock, accountStore: KeyValueStore): FakeBilling {
  async function getEntitlement(): Promise<Entitlement> {
    if (billing.failureKind) throw new BillingError(billing.failureKind);
    const isPro = (await accountStore.getItem(SUBSCRIPTION_KEY)) === 'true';
    return {
      isPro,
      productId: isPro ? 'rowdeck.pro.monthly' : null,
      expiresAt: null,
      lastCheckedAt: new Date(clock.now()).toISOString(),
    };
  }

  const billing: FakeBilling = {
    failureKind: null,
    setIsPro: (isPro) => accountStore.setItem(SUBSCRIPTION_KEY, String(isPro)),
    getEntitlement,
    restore: getEntitlement,
    async subscribe() {
      if (!billing.failureKind) await billing.setIsPro(true);
      return getEntitlement();
    },
  };
  return billing;
}
