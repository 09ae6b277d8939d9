import { getSecureRecords } from '../persistence/secureRecords';
import type { AppServices } from '../services/appServices';
import { initializeLock } from './autoLock';
import { deleteCredentials, getCredentials } from './credentials';
import { loadPreferences } from './preferences';
import { getQueryClient } from './queryClient';

/** Returns the app to its first-launch state. The lock is deleted last, so that an interrupted run exposes nothing. */
export async function eraseLocalData(services: AppServices): Promise<void> {
  const credentialIds = getCredentials(services).map(({ id }) => id);
  await deleteCredentials(services, credentialIds);
  getQueryClient(services).clear();
  await services.database.query('delete from preferences');
  await loadPreferences(services);

  await getSecureRecords(services).deleteByPrefix('');
  await initializeLock(services);
}
