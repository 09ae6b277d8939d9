import { useMutation } from '@tanstack/react-query';

import type { BannerProps } from '../components/Banner';
import { BillingError, type BillingErrorKind } from '../services/billing';
import { useServices } from '../services/ServicesContext';
import { requestEntitlement } from '../state/entitlement';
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
    message: 'Pro unlocks as soon as the store approves it.',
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

interface EntitlementRequest {
  request: (method: PurchaseMethod) => void;
  pendingMethod: PurchaseMethod | undefined;
  /** Why the last request did not unlock Pro. */
  notice: BannerProps | null;
}

export function useEntitlementRequest(): EntitlementRequest {
  const services = useServices();
  const { mutate, isPending, variables, data, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (method: PurchaseMethod) => runSystemPrompt(services, () => requestEntitlement(services, method)),
  });

  function getNotice(): BannerProps | null {
    if (error) return ERROR_NOTICES[error instanceof BillingError ? error.kind : 'failed'];
    if (data?.isPro === false) return variables === 'restore' ? NOTHING_TO_RESTORE : ERROR_NOTICES.failed;
    return null;
  }

  return {
    request: (method) => isPending || mutate(method),
    pendingMethod: isPending ? variables : undefined,
    notice: getNotice(),
  };
}
