import { useEffect, type ReactElement } from 'react';

import { goBack } from '../../components/Screen';
import { takePendingProAction } from '../../navigation/proAction';
import { useServices } from '../../services/ServicesContext';
import { useIsPro } from '../../state/entitlement';
import { PaywallScreen } from './PaywallScreen';

/** The Paywall as a route of its own. After subscribing it closes and runs the action that opened it. */
export function ActionPaywallScreen(): ReactElement {
  const services = useServices();
  const isPro = useIsPro();

  // An action that the user abandoned must not run after a later purchase.
  useEffect(() => () => void takePendingProAction(services), [services]);

  useEffect(() => {
    if (!isPro) return;
    goBack();
    takePendingProAction(services)?.();
  }, [services, isPro]);

  return <PaywallScreen />;
}
