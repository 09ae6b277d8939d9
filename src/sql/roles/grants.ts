import { z } from 'zod';

import { quoteIdentifier, quoteQualifiedName } from '../quoting';
import type { SqlStatement } from '../statement';

export const OBJECT_TYPES = ['schema', 'table', 'sequence', 'routine'] as const;

export type ObjectType = (typeof OBJECT_TYPES)[number];

export const PRIVILEGES_BY_TYPE: Record<ObjectType, string[]> = {
  schema: ['USAGE', 'CREATE'],
  table: ['SELECT', 'INSERT', 'UPDATE', 'DELETE', 'TRUNCATE', 'REFERENCES', 'TRIGGER'],
  sequence: ['USAGE', 'SELECT', 'UPDATE'],
  routine: ['EXECUTE'],
};

export const grantObjectSchema = z.object({
  type: z.enum(OBJECT_TYPES),
  schemaName: z.string(),
  name: z.string(),
  /** The argument types of a routine, as PostgreSQL quotes them; otherwise null. */
  argumentTypes: z.string().nullable(),
  /** Privileges granted to the role by name. Those through PUBLIC, a membership or a column are not included. */
  privileges: z.array(z.string()),
});

export type GrantObject = z.infer<typeof grantObjectSchema>;

/** Every object of `schemaName` with the privileges of `roleName`; with a null schema, every object on which it has any. */
export function buildGrantObjectQuery(roleName: string, schemaName: string | null): SqlStatement {
  return {
    query: `
      with object as (
        select 'schema' as type, oid as schema_oid, nspname as name, null::oidvector as argument_oids,
          coalesce(nspacl, acldefault('n', nspowner)) as acl
        from pg_catalog.pg_namespace
        union all
        select case relkind when 'S' then 'sequence' else 'table' end, relnamespace, relname, null,
          coalesce(relacl, acldefault(case relkind when 'S' then 's' else 'r' end::"char", relowner))
        from pg_catalog.pg_class where relkind in ('r', 'p', 'v', 'm', 'f', 'S')
        union all
        select 'routine', pronamespace, proname, proargtypes, coalesce(proacl, acldefault('f', proowner))
        from pg_catalog.pg_proc
      )
      select object.type, namespace.nspname as "schemaName", object.name,
        oidvectortypes(object.argument_oids) as "argumentTypes", coalesce(granted.privileges, '{}') as privileges
      from object
      join pg_catalog.pg_namespace namespace on namespace.oid = object.schema_oid
      cross join lateral (
        select array_agg(distinct privilege_type) as privileges from aclexplode(object.acl)
        where grantee = (select oid from pg_catalog.pg_roles where rolname = $1)
      ) granted
      where namespace.nspname !~ '^pg_' and namespace.nspname <> 'information_schema'
        and case when $2::text is null then granted.privileges is not null else namespace.nspname = $2 end
      order by namespace.nspname, object.name, "argumentTypes"`,
    parameters: [roleName, schemaName],
  };
}

/** `orders`, or `refund(bigint)` for a routine. Unique among the objects of one type in one schema. */
export function getObjectLabel({ name, argumentTypes }: GrantObject): string {
  return argumentTypes === null ? name : `${name}(${argumentTypes})`;
}

function formatObjectReference({ type, schemaName, name, argumentTypes }: GrantObject): string {
  if (type === 'schema') return quoteIdentifier(name);
  return `${quoteQualifiedName(schemaName, name)}${argumentTypes === null ? '' : `(${argumentTypes})`}`;
}

export interface GrantChange {
  roleName: string;
  type: ObjectType;
  schemaName: string;
  /** Null for every object of `type` in the schema. */
  object: GrantObject | null;
  granted: string[];
  revoked: string[];
}

/** `query` is empty when nothing changes. */
export function buildGrantChange({ roleName, type, schemaName, object, granted, revoked }: GrantChange): SqlStatement {
  const target = object
    ? `${type} ${formatObjectReference(object)}`
    : `all ${type}s in schema ${quoteIdentifier(schemaName)}`;
  const formatPrivileges = (privileges: string[]): string => privileges.join(', ').toLowerCase();

  const statements = [];
  if (granted.length > 0)
    statements.push(`grant ${formatPrivileges(granted)}\non ${target}\nto ${quoteIdentifier(roleName)};`);
  if (revoked.length > 0)
    statements.push(`revoke ${formatPrivileges(revoked)}\non ${target}\nfrom ${quoteIdentifier(roleName)};`);
  return { query: statements.join('\n') };
}

/** PostgreSQL only warns about a grant or revoke that it skips, and the query endpoint drops warnings. */
export function findUnchangedObjects(change: GrantChange, currentObjects: GrantObject[]): GrantObject[] {
  return currentObjects
    .filter(
      (object) =>
        object.type === change.type && (!change.object || getObjectLabel(object) === getObjectLabel(change.object)),
    )
    .filter(
      ({ privileges }) =>
        change.granted.some((privilege) => !privileges.includes(privilege)) ||
        change.revoked.some((privilege) => privileges.includes(privilege)),
    );
}
