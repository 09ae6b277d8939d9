export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}

export type BillingErrorKind = 'cancelled' | 'pending' | 'failed' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly kind: BillingErrorKind) {
    super(`Billing request ended with kind "${kind}"`);
  }
}

/** Each method rejects with a BillingError when the store gives no entitlement. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  subscribe(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** The localized price with its period, such as "€4.99 a month". */
  getPriceLabel?(): Promise<string>;
}

const rejectAsUnavailable = (): Promise<never> => Promise.reject(new BillingError('unavailable'));

/** Reports the store as unavailable and never grants Pro. See "Attach billing" in docs/release.md. */
export const storeBilling: Billing = {
  getEntitlement: rejectAsUnavailable,
  subscribe: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
