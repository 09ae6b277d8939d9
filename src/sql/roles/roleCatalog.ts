import { z } from 'zod';

import type { SqlStatement } from '../statement';

export const roleSchema = z.object({
  name: z.string(),
  isCurrentUser: z.boolean(),
  isSuperuser: z.boolean(),
  canLogin: z.boolean(),
  canCreateDatabases: z.boolean(),
  canCreateRoles: z.boolean(),
  bypassesRowSecurity: z.boolean(),
  canReplicate: z.boolean(),
  inheritsPrivileges: z.boolean(),
  /** -1 for no limit. */
  connectionLimit: z.number(),
  memberOf: z.array(z.string()),
});

export type Role = z.infer<typeof roleSchema>;

export const API_ROLE_NAMES = ['anon', 'authenticated', 'service_role'];

const MANAGED_ROLE_PATTERN = /^(pg_|supabase_|pgsodium_|(authenticator|dashboard_user|pgbouncer|pgtle_admin)$)/;

/** True for the roles that the platform depends on, including the one that the app itself runs as. */
export function isManagedRole({ name, isCurrentUser, isSuperuser }: Role): boolean {
  return isCurrentUser || isSuperuser || API_ROLE_NAMES.includes(name) || MANAGED_ROLE_PATTERN.test(name);
}

export function buildRoleListQuery(): SqlStatement {
  return {
    query: `
      select role.rolname as name,
        role.rolname = current_user as "isCurrentUser",
        role.rolsuper as "isSuperuser",
        role.rolcanlogin as "canLogin",
        role.rolcreatedb as "canCreateDatabases",
        role.rolcreaterole as "canCreateRoles",
        role.rolbypassrls as "bypassesRowSecurity",
        role.rolreplication as "canReplicate",
        role.rolinherit as "inheritsPrivileges",
        role.rolconnlimit as "connectionLimit",
        array(
          select distinct pg_get_userbyid(roleid)::text from pg_catalog.pg_auth_members where member = role.oid order by 1
        ) as "memberOf"
      from pg_catalog.pg_roles role
      order by role.rolname`,
  };
}
