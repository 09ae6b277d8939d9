import type { PlatformAddresses } from '../src/services/platformAddresses';

export function getStandInAddresses(standInUrl: string): PlatformAddresses {
  return { managementUrl: standInUrl, getProjectUrl: (projectRef) => `${standInUrl}/hosts/${projectRef}` };
}
