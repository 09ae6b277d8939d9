import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqliteValue = string | number | null;

export interface LocalDatabase {
  /** Runs any number of statements, without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  query<Row>(sql: string, parameters?: SqliteValue[]): Promise<Row[]>;
}

const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const expoSecureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export function createExpoDatabase(fileName: string): LocalDatabase {
  let connection: Promise<SQLiteDatabase> | undefined;
  const getConnection = (): Promise<SQLiteDatabase> => (connection ??= openDatabaseAsync(fileName));
  return {
    executeScript: async (sql) => (await getConnection()).execAsync(sql),
    query: async (sql, parameters = []) => (await getConnection()).getAllAsync(sql, parameters),
  };
}
