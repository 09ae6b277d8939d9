import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { AppServices } from './services/appServices';
import { ServicesContext } from './services/ServicesContext';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
