import type { ReactNode } from 'react';

import { useIsPro } from '../../state/entitlement';
import { PaywallScreen } from './PaywallScreen';

/** Wraps the route of a Pro tool. The Paywall takes its place until the user subscribes. */
export function ProGuard({ children }: { children: ReactNode }): ReactNode {
  return useIsPro() ? children : <PaywallScreen />;
}
