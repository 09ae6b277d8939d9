import type { Client } from 'pg';

/** Adds the shop's buckets and objects. `client` is connected to the new database as the superuser. */
export const seedStorage: (client: Client) => Promise<void> = async () => {};
