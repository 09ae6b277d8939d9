import { z } from 'zod';

import { memoizeByServices } from '../services/memoizeByServices';

const FORMAT_VERSION = 1;
// The secure store cannot list its keys, so this record does.
const INDEX_KEY = 'index';

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** Versioned JSON records in the secure store. Keys match `/^[\w.-]+$/`. */
export interface SecureRecords {
  read<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null>;
  write(key: string, data: unknown): Promise<void>;
  deleteByPrefix(keyPrefix: string): Promise<void>;
}

export const getSecureRecords = memoizeByServices(({ secureStore }): SecureRecords => {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations one at a time, because each write reads and replaces the index. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readRecord<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
    const text = await secureStore.getItem(key);
    return text === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  }

  function writeRecord(key: string, data: unknown): Promise<void> {
    return secureStore.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  }

  async function readIndex(): Promise<string[]> {
    return (await readRecord(INDEX_KEY, z.array(z.string()))) ?? [];
  }

  return {
    read: (key, schema) => enqueueOperation(() => readRecord(key, schema)),
    write: (key, data) =>
      enqueueOperation(async () => {
        const keys = await readIndex();
        if (!keys.includes(key)) await writeRecord(INDEX_KEY, [...keys, key]);
        await writeRecord(key, data);
      }),
    deleteByPrefix: (keyPrefix) =>
      enqueueOperation(async () => {
        const keys = await readIndex();
        for (const key of keys) if (key.startsWith(keyPrefix)) await secureStore.removeItem(key);
        const remainingKeys = keys.filter((key) => !key.startsWith(keyPrefix));
        await (remainingKeys.length > 0 ? writeRecord(INDEX_KEY, remainingKeys) : secureStore.removeItem(INDEX_KEY));
      }),
  };
});
