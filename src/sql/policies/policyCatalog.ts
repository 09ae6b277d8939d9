import { z } from 'zod';

import type { SqlStatement } from '../statement';

export const POLICY_COMMANDS = ['SELECT', 'INSERT', 'UPDATE', 'DELETE', 'ALL'] as const;

const policySchema = z.object({
  name: z.string(),
  command: z.enum(POLICY_COMMANDS),
  isPermissive: z.boolean(),
  /** Empty for PUBLIC. */
  roles: z.array(z.string()),
  // PostgreSQL prints a line break before some expressions, such as CASE.
  using: z.string().trim().nullable(),
  check: z.string().trim().nullable(),
  comment: z.string().nullable(),
});

export const securedTableSchema = z.object({
  name: z.string(),
  hasRowSecurity: z.boolean(),
  isOwned: z.boolean(),
  /** True when `anon` or `authenticated` holds a privilege on the table or one of its columns. */
  hasApiGrant: z.boolean(),
  policies: z.array(policySchema),
});

export type Policy = z.infer<typeof policySchema>;
export type PolicyCommand = Policy['command'];
export type SecuredTable = z.infer<typeof securedTableSchema>;

/** Every table of `schemaName` with its policies. `isOwned` is relative to `current_user`. */
export function buildPolicyCatalogQuery(schemaName: string): SqlStatement {
  return {
    query: `
      select class.relname as name,
        class.relrowsecurity as "hasRowSecurity",
        pg_has_role(class.relowner, 'USAGE') as "isOwned",
        exists (
          select from unnest(array['anon', 'authenticated']::regrole[]) api_role
          where has_any_column_privilege(api_role::oid, class.oid, 'SELECT, INSERT, UPDATE')
            or has_table_privilege(api_role::oid, class.oid, 'DELETE')
        ) as "hasApiGrant",
        (
          select coalesce(json_agg(json_build_object(
            'name', policy.polname,
            'command', case policy.polcmd
              when 'r' then 'SELECT' when 'a' then 'INSERT' when 'w' then 'UPDATE' when 'd' then 'DELETE' else 'ALL' end,
            'isPermissive', policy.polpermissive,
            'roles', array(select pg_get_userbyid(role_oid) from unnest(policy.polroles) role_oid where role_oid <> 0),
            'using', pg_get_expr(policy.polqual, policy.polrelid, true),
            'check', pg_get_expr(policy.polwithcheck, policy.polrelid, true),
            'comment', obj_description(policy.oid, 'pg_policy')
          ) order by policy.polname), '[]')
          from pg_catalog.pg_policy policy
          where policy.polrelid = class.oid
        ) as policies
      from pg_catalog.pg_class class
      join pg_catalog.pg_namespace namespace on namespace.oid = class.relnamespace
      where namespace.nspname = $1 and class.relkind in ('r', 'p')
      order by class.relname`,
    parameters: [schemaName],
  };
}
