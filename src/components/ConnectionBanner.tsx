import type { ReactElement } from 'react';

import { useServices } from '../services/ServicesContext';
import { useIsOffline } from '../state/connection';
import { probePlatform } from '../state/connectionMonitor';
import { setTokenPromptOpen, useSessionState } from '../state/session';
import { Banner } from './Banner';
import { Toolbar } from './Toolbar';

export function ConnectionBanner(): ReactElement | null {
  const services = useServices();
  const isOffline = useIsOffline();
  const isTokenRejected = useSessionState((state) => state.isTokenRejected);
  if (!isOffline && !isTokenRejected) return null;

  return (
    <Toolbar>
      {isOffline ? (
        <Banner
          icon="cloud-offline-outline"
          title="Offline"
          message="Changes are off until you reconnect."
          action={{ label: 'Retry', onPress: () => probePlatform(services) }}
        />
      ) : (
        <Banner
          icon="key-outline"
          tone="error"
          title="Token rejected"
          message="It may have expired or been revoked."
          action={{ label: 'Replace', onPress: () => setTokenPromptOpen(services, true) }}
        />
      )}
    </Toolbar>
  );
}
