import { z } from 'zod';

import type { LocalDatabase } from '../services/stores';

const preferencesSchema = z.object({
  activeCredentialId: z.string().nullable().default(null),
  appearance: z.enum(['system', 'dark', 'light']).default('system'),
  confirmDestructive: z.boolean().default(true),
  lastProjectRef: z.string().nullable().default(null),
  logSource: z.string().default('api'),
  readOnlyProjectRefs: z.array(z.string()).default([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

export async function readPreferences(database: LocalDatabase): Promise<Preferences> {
  const rows = await database.query<{ key: string; value: string }>('select key, value from preferences');
  return preferencesSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])));
}

export async function writePreference(database: LocalDatabase, key: keyof Preferences, value: unknown): Promise<void> {
  await database.query('insert or replace into preferences (key, value) values (?, ?)', [key, JSON.stringify(value)]);
}
