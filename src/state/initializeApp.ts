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

  // The upload queue does not survive the process, so every picked file's copy is an orphan by now.
  services.filePicker.deleteAllCopies();

  await migrateDatabase(services.database);
  await loadPreferences(services);
  await Promise.all([
    initializeLock(services),
    loadCredentials(services),
    loadEntitlement(services),
    attachProjectCache(getQueryClient(services), services.cacheStore),
  ]);
}
