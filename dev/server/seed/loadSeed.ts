import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Client } from 'pg';
import type { RoleNames } from '../database/roles';
import { seedStorage } from './storage';

export const SEED_NAMES = ['shop', 'recipes', 'empty'] as const;
export type SeedName = (typeof SEED_NAMES)[number];

const COMMON_SCRIPT_NAMES = ['platform', 'storageContents'];

const SEEDS: Record<SeedName, { scriptNames: string[]; userCount: number }> = {
  shop: { scriptNames: ['random', 'users', 'shopSchema', 'shopData', 'shopLogic'], userCount: 2318 },
  recipes: { scriptNames: ['random', 'users', 'recipes'], userCount: 24 },
  empty: { scriptNames: [], userCount: 0 },
};

/** Fills a new database. `client` is connected to it as the superuser. */
export async function loadSeed(client: Client, seedName: SeedName, roleNames: RoleNames): Promise<void> {
  const { scriptNames, userCount } = SEEDS[seedName];
  for (const scriptName of [...COMMON_SCRIPT_NAMES, ...scriptNames]) {
    const script = readFileSync(path.join(__dirname, 'sql', `${scriptName}.sql`), 'utf8')
      .replaceAll(':owner_role', roleNames.owner)
      .replaceAll(':service_admin_role', roleNames.serviceAdmin)
      .replaceAll(':user_count', String(userCount));
    await client.query(script);
  }
  if (seedName === 'shop') await seedStorage(client);
  await client.query('vacuum analyze');
}
