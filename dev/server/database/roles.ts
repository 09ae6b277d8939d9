import { createHmac } from 'node:crypto';
import type { Client } from 'pg';
import type { StandInMode } from '../state';
import { getServerAddress } from './connection';

export interface RoleNames {
  /** Corresponds to the platform's `postgres`: owns the project's objects and is not a superuser. */
  owner: string;
  /** Corresponds to `supabase_read_only_user`. */
  readOnly: string;
  /** Corresponds to `supabase_auth_admin` and `supabase_storage_admin`: owns the auth and storage tables. */
  serviceAdmin: string;
}

/** The `supabase_` prefix makes the app treat a role as managed. */
export function getRoleNames(mode: StandInMode): RoleNames {
  return {
    owner: `rowdeck_${mode}_owner`,
    readOnly: `supabase_rowdeck_${mode}_read_only`,
    serviceAdmin: `supabase_rowdeck_${mode}_service_admin`,
  };
}

/** Derived from the superuser's password, so that all processes agree on it without storing it. */
export function getRolePassword(roleName: string): string {
  return createHmac('sha256', `rowdeck:${getServerAddress().password}`).update(roleName).digest('hex');
}

async function createRoleIfAbsent(client: Client, roleName: string, options: string): Promise<void> {
  const { rowCount } = await client.query('select from pg_roles where rolname = $1', [roleName]);
  if (rowCount === 0) await client.query(`create role ${roleName} ${options}`);
}

/** The caller holds the setup lock. */
export async function createRoles(client: Client, roleNames: RoleNames): Promise<void> {
  const { owner, readOnly, serviceAdmin } = roleNames;
  await createRoleIfAbsent(client, 'anon', 'nologin noinherit');
  await createRoleIfAbsent(client, 'authenticated', 'nologin noinherit');
  await createRoleIfAbsent(client, 'service_role', 'nologin noinherit bypassrls');
  await createRoleIfAbsent(client, owner, 'login createdb createrole bypassrls');
  await createRoleIfAbsent(client, readOnly, 'login bypassrls in role pg_read_all_data, pg_monitor');
  await createRoleIfAbsent(client, serviceAdmin, `login in role ${owner}`);
  await client.query(`grant anon, authenticated, service_role to ${owner} with admin option`);
  await client.query(`grant pg_monitor, pg_read_all_data, pg_signal_backend to ${owner}`);
  for (const roleName of [owner, readOnly, serviceAdmin]) {
    await client.query(`alter role ${roleName} password '${getRolePassword(roleName)}'`);
  }
}
