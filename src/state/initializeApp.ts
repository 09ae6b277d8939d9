import { getDatabaseVersion, migrateDatabase } from '../persistence/migrations';
import { attachProjectCache } from '../persistence/projectCache';
import { getSecureRecords } from '../persistence/secureRecords';
import type { AppServices } from '../services/appServices';
import { initializeLock } from './autoLock';
import { loadCredentials } from './credentials';
import { loadEntitlement } from './entitlement';
import { loadPreferences } from './preferences';
import { getQueryClient } from './queryClient';

/** Loads everything that the first screen depends on. */
export async function initializeApp(services: AppServices): Promise<void> {
  // The iOS keychain survives an uninstall and the database does not, so a new database means a new installation.
  if ((await getDatabaseVersion(services.database)) === 0) await getSecureRecords(services).deleteByPrefix('');

  await migrateDatabase(services.database);
  await loadPreferences(services);
  await Promise.all([
    initializeLock(services),
    loadCredentials(services),
    loadEntitlement(services),
    attachProjectCache(getQueryClient(services), services.cacheStore),
  ]);
}
