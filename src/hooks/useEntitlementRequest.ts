import { useMutation } from '@tanstack/react-query';

import type { BannerProps } from '../components/Banner';
import { BillingError, type BillingErrorKind } from '../services/billing';
import { useServices } from '../services/ServicesContext';
import { getIsPro, requestEntitlement } from '../state/entitlement';
import { runSystemPrompt } from '../state/lockStatus';

type PurchaseMethod = 'subscribe' | 'restore';

const ERROR_NOTICES: Record<BillingErrorKind, BannerProps> = {
  cancelled: {
    icon: 'close-circle-outline',
    tone: 'neutral',
    title: 'Purchase cancelled',
    message: 'You were not charged.',
  },
  pending: {
    icon: 'time-outline',
    title: 'Purchase pending',
    message: 'Pro unlocks once the store approves it. Use Restore to check.',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: 'Purchase failed',
    message: 'Try again, or use Restore if you were charged.',
  },
  unavailable: {
    icon: 'storefront-outline',
    title: 'Store unavailable',
    message: 'Subscriptions cannot be bought or restored right now.',
  },
};

const NOTHING_TO_RESTORE: BannerProps = {
  icon: 'information-circle-outline',
  tone: 'neutral',
  title: 'Nothing to restore',
  message: 'This store account has no active subscription.',
};

const RESTORE_FAILED: BannerProps = {
  icon: 'alert-circle-outline',
  tone: 'error',
  title: "Couldn't restore",
  message: 'Check your connection and try again.',
};

interface EntitlementRequest {
  request: (method: PurchaseMethod) => void;
  pendingMethod: PurchaseMethod | undefined;
  /** Why the last request did not unlock Pro. */
  notice: BannerProps | null;
}

export function useEntitlementRequest(): EntitlementRequest {
  const services = useServices();
  const {
    mutate,
    isPending,
    variables,
    data: hasUnlockedPro,
    error,
  } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn(method: PurchaseMethod) {
      await runSystemPrompt(services, () => requestEntitlement(services, method));
      return getIsPro(services);
    },
  });

  function getNotice(): BannerProps | null {
    if (hasUnlockedPro || isPending || variables === undefined) return null;
    const errorKind = error instanceof BillingError ? error.kind : 'failed';
    if (variables === 'subscribe' || errorKind === 'unavailable' || errorKind === 'pending') {
      return ERROR_NOTICES[errorKind];
    }
    if (errorKind === 'cancelled') return null;
    return error ? RESTORE_FAILED : NOTHING_TO_RESTORE;
  }

  return {
    request: (method) => isPending || mutate(method),
    pendingMethod: isPending ? variables : undefined,
    notice: getNotice(),
  };
}
