import { QueryClient } from '@tanstack/react-query';

import { createMemoryDatabase, MemoryStore } from '../../../test/fakes/stores';
import { queryKeys } from '../../state/queryClient';
import { readCredentials, readToken } from '../credentials';
import { readDailyRequestTotals } from '../dailyRequestTotals';
import { readLockConfig } from '../lockConfig';
import { migrateDatabase } from '../migrations';
import { readPreferences } from '../preferences';
import { attachProjectCache } from '../projectCache';
import { createProjectKeyCache } from '../projectKeys';
import { listHistoryEntries } from '../queryHistory';
import { readSqlDraft } from '../sqlDrafts';
import { listSqlSnippets } from '../sqlSnippets';
import { PROJECT_CACHE, SECURE_RECORDS, SQLITE_DUMP } from './formatVersion1';

describe('secure store version 1', () => {
  const secureStore = new MemoryStore();
  const services = { secureStore };
  Object.entries(SECURE_RECORDS).forEach(([key, data]) =>
    secureStore.items.set(key, JSON.stringify({ version: 1, data })),
  );

  it('opens its token', async () => {
    const [credential] = await readCredentials(services);

    expect([credential.nickname, await readToken(services, credential)]).toEqual(['Work', 'stored-token']);
  });

  it('opens its project keys', async () => {
    expect(await createProjectKeyCache(services, 'c1', 'ref1').read()).toEqual({
      privileged: 'stored-service-key',
      public: null,
    });
  });

  it('opens its lock', async () => {
    expect(await readLockConfig(services)).toMatchObject(SECURE_RECORDS.lock);
  });
});

describe('SQLite version 1', () => {
  const scope = { credentialId: 'c1', ref: 'ref1' };

  it.each([
    ['preferences', readPreferences, { confirmDestructive: false, readOnlyProjectRefs: ['ref1'] }],
    ['snippets', listSqlSnippets, [{ title: 'One', sql: 'select 1' }]],
    ['history', listHistoryEntries, [{ sql: 'select 2', durationMs: 12, rowCount: 1 }]],
    ['draft', readSqlDraft, 'select 3'],
    ['request totals', readDailyRequestTotals, { '2027-01-10': 42 }],
  ])('opens its %s', async (_, readData, expected) => {
    const database = await createMemoryDatabase();
    await database.executeScript(SQLITE_DUMP);

    await migrateDatabase(database);

    expect({ data: await readData(database, scope) }).toMatchObject({ data: expected });
  });
});

it('refuses a database from a newer release', async () => {
  const database = await createMemoryDatabase();
  await database.executeScript('pragma user_version = 99');

  await expect(migrateDatabase(database)).rejects.toThrow('version 99 is newer');
});

it('opens project cache version 1', async () => {
  const storage = new MemoryStore();
  await storage.setItem('project-cache', JSON.stringify(PROJECT_CACHE));
  const queryClient = new QueryClient();

  await attachProjectCache(queryClient, storage);

  expect(queryClient.getQueryData(queryKeys.projectList('c1'))).toMatchObject([
    { name: 'shop', wireStatus: 'INACTIVE' },
  ]);
});
