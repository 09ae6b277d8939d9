import initSqlJs from 'sql.js';

import type { KeyValueStore, LocalDatabase } from '../../src/services/stores';

export class MemoryStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  getItem = async (key: string) => this.items.get(key) ?? null;

  setItem = async (key: string, value: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Key "${key}" is not valid in the secure store`);
    this.items.set(key, value);
  };

  removeItem = async (key: string) => void this.items.delete(key);
}

export async function createMemoryDatabase() {
  const sqlite = new (await initSqlJs()).Database();
  const database: LocalDatabase = {
    executeScript: async (sql) => void sqlite.exec(sql),
    async query(sql, parameters = []) {
      const [result] = sqlite.exec(sql, parameters);
      return (result?.values ?? []).map(
        (row) => Object.fromEntries(row.map((value, index) => [result.columns[index], value])) as never,
      );
    },
  };
  return { ...database, readFileText: () => Buffer.from(sqlite.export()).toString('utf8') };
}
