import { useServices } from '../services/ServicesContext';
import { checkIdentity } from '../state/identityCheck';

/** Returns the check that precedes revealing a secret. `reason` is shown to the user, such as "Reveal the anon key". */
export function useIdentityCheck(): (reason: string) => Promise<boolean> {
  const services = useServices();
  return (reason) => checkIdentity(services, reason);
}
