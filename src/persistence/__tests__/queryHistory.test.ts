import { createMemoryDatabase } from '../../../test/fakes/stores';
import { migrateDatabase } from '../migrations';
import { addHistoryEntry, listHistoryEntries } from '../queryHistory';

const SCOPE = { credentialId: 'work', ref: 'shop' };

function createEntry(id: string) {
  return {
    id,
    sql: 'select 1',
    isRedacted: false,
    ranAt: '2027-01-11T00:00:00Z',
    durationMs: 1,
    rowCount: 1,
    error: null,
  };
}

async function createDatabase() {
  const database = await createMemoryDatabase();
  await migrateDatabase(database);
  return database;
}

describe('query history', () => {
  it('keeps the newest 100 entries, newest first', async () => {
    const database = await createDatabase();
    const ids = Array.from({ length: 105 }, (_value, index) => String(index));

    for (const id of ids) await addHistoryEntry(database, SCOPE, createEntry(id));

    expect((await listHistoryEntries(database, SCOPE)).map(({ id }) => id)).toEqual(ids.slice(5).reverse());
  });

  it.each([{ ref: 'other' }, { credentialId: 'other' }])(
    'neither lists nor prunes the entries of %j',
    async (difference) => {
      const database = await createDatabase();
      const otherScope = { ...SCOPE, ...difference };
      await addHistoryEntry(database, otherScope, createEntry('other'));

      for (let index = 0; index < 101; index += 1) await addHistoryEntry(database, SCOPE, createEntry(String(index)));

      expect(await listHistoryEntries(database, otherScope)).toEqual([createEntry('other')]);
    },
  );
});
