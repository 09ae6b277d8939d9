import { FakeClock } from '../../../test/fakes/clock';
import { createFakePhone, type FakePhone } from '../../../test/fakes/phone';
import { CREDENTIAL_TABLES } from '../../persistence/migrations';
import { createProjectKeyCache } from '../../persistence/projectKeys';
import type { AppServices } from '../../services/appServices';
import { addCredential, deleteCredentials, getCredentials, replaceToken } from '../credentials';
import { eraseLocalData } from '../eraseLocalData';
import { initializeApp } from '../initializeApp';
import { getLockConfig, setLockMode } from '../lockConfig';
import { getPreferences, setPreference } from '../preferences';
import { getQueryClient, queryKeys } from '../queryClient';
import { getSession } from '../session';

let phone: FakePhone;
let services: AppServices;
let keptId: string;
let deletedId: string;

/** Stores a value that starts with `marker` in every location that belongs to a token. */
async function addCredentialWithData(marker: string) {
  const project = {
    ref: 'abc',
    name: `${marker}-project`,
    organization_slug: 'o',
    region: 'r',
    status: '',
    created_at: '',
  };
  services.fetch = async () => Response.json([project]);
  await addCredential(services, `${marker}-nickname`, `${marker}-token`);
  const { credentialId } = getSession(services)!;

  await createProjectKeyCache(services, credentialId, 'abc').write({ privileged: `${marker}-key`, public: null });
  await insertRows(credentialId, marker);
  return credentialId;
}

async function insertRows(credentialId: string, marker: string) {
  for (const tableName of CREDENTIAL_TABLES) {
    const columns = await phone.database.query<{ name: string }>(`pragma table_info(${tableName})`);
    const values = columns.map(({ name }) => (name === 'credential_id' ? credentialId : `${marker}-${tableName}`));
    await phone.database.query(`insert into ${tableName} values (${values.map(() => '?').join()})`, values);
  }
}

async function readStoredText() {
  // The project cache is written in the background, without any timer.
  await new Promise(setImmediate);
  return JSON.stringify([[...phone.secureStore.items], [...phone.cacheStore.items], phone.database.readFileText()]);
}

beforeEach(async () => {
  phone = await createFakePhone('http://127.0.0.1', new FakeClock());
  services = { ...phone };
  await initializeApp(services);
  keptId = await addCredentialWithData('kept');
  deletedId = await addCredentialWithData('deleted');
});

describe('deleting a token', () => {
  it('leaves nothing of it in any store', async () => {
    await deleteCredentials(services, [deletedId]);

    expect(await readStoredText()).not.toMatch(new RegExp(`deleted-|${deletedId}`));
  });

  it.each(['token', 'key', 'project', ...CREDENTIAL_TABLES])("keeps another token's %s", async (location) => {
    await deleteCredentials(services, [deletedId]);

    expect(await readStoredText()).toContain(`kept-${location}`);
  });

  it('switches to the remaining token when it was the active one', async () => {
    await deleteCredentials(services, [deletedId]);

    expect(getSession(services)?.credentialId).toBe(keptId);
  });

  it('keeps the session when it was not the active one', async () => {
    const session = getSession(services);

    await deleteCredentials(services, [keptId]);

    expect(getSession(services)).toBe(session);
  });

  it('removes rows that were written after it, at the next launch', async () => {
    await deleteCredentials(services, [deletedId]);
    await insertRows(deletedId, 'late');

    await initializeApp({ ...phone });

    expect(await readStoredText()).not.toContain('late-');
  });
});

describe('replacing a token', () => {
  it('deletes the project data that the old token read', async () => {
    const queryKey = queryKeys.project(keptId, 'abc', ['rows']);
    getQueryClient(services).setQueryData(queryKey, ['row']);

    await replaceToken(services, getCredentials(services)[0], 'new-token');

    expect(getQueryClient(services).getQueryData(queryKey)).toBeUndefined();
  });
});

describe('erasing all local data', () => {
  beforeEach(() => setLockMode(services, 'pin', '1234'));

  it('leaves nothing of any token or of the lock in any store', async () => {
    await eraseLocalData(services);

    expect(await readStoredText()).not.toMatch(/kept-|deleted-|pinHash/);
  });

  it('restores the default settings', async () => {
    await setPreference(services, 'confirmDestructive', false);

    await eraseLocalData(services);

    expect(getPreferences(services).confirmDestructive).toBe(true);
  });

  it('keeps the lock when a token cannot be deleted', async () => {
    const { removeItem } = phone.secureStore;
    phone.secureStore.removeItem = (key) =>
      key.endsWith('.token') ? Promise.reject(new Error('Keychain is unavailable')) : removeItem(key);
    await expect(eraseLocalData(services)).rejects.toThrow('Keychain is unavailable');

    const restartedServices = { ...phone };
    await initializeApp(restartedServices);

    expect(getCredentials(restartedServices)).toHaveLength(2);
    expect(getLockConfig(restartedServices).mode).toBe('pin');
  });
});
