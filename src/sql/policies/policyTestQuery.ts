import { z } from 'zod';

import { buildContainsPattern, quoteLiteral, quoteQualifiedName } from '../quoting';
import type { SqlStatement, TableName } from '../statement';

export const MAX_TESTED_ROW_COUNT = 50;
export const MAX_COUNTED_ROW_COUNT = 10_000;
const MAX_VALUE_LENGTH = 200;

export const policyTestResultSchema = z.object({
  columnNames: z.array(z.string()),
  rows: z.array(z.array(z.string().nullable())),
  /** At most MAX_COUNTED_ROW_COUNT + 1. */
  rowCount: z.number(),
});

export type PolicyTestResult = z.infer<typeof policyTestResultSchema>;

/** The claims of an access token that the user would get by signing in with a password. */
function buildUserClaims(userId: string): string {
  return `(
    select json_build_object('sub', id, 'role', 'authenticated', 'aud', aud, 'email', coalesce(email, ''),
      'phone', coalesce(phone, ''), 'aal', 'aal1', 'is_anonymous', is_anonymous,
      'app_metadata', raw_app_meta_data, 'user_metadata', raw_user_meta_data)::text
    from auth.users where id = ${quoteLiteral(userId)}
  )`;
}

/** Reads `table` as the user `userId`, or as `anon` when it is null. The transaction is read-only and never commits. */
export function buildPolicyTestQuery({ schemaName, tableName }: TableName, userId: string | null): SqlStatement {
  const table = quoteQualifiedName(schemaName, tableName);
  const claims = userId === null ? quoteLiteral('{"role":"anon"}') : buildUserClaims(userId);
  return {
    query: `
      begin read only;
      set local statement_timeout = '20s';
      set local extra_float_digits = 3;
      select set_config('request.jwt.claims', ${claims}, true);
      set local role ${userId === null ? 'anon' : 'authenticated'};
      select
        array(
          select attname::text from pg_catalog.pg_attribute
          where attrelid = ${quoteLiteral(table)}::regclass and attnum > 0 and not attisdropped order by attnum
        ) as "columnNames",
        (
          select coalesce(json_agg(array(
            select case when length(value) > ${MAX_VALUE_LENGTH} then left(value, ${MAX_VALUE_LENGTH}) || '…' else value end
            from json_each_text(sample.row_json) with ordinality order by ordinality
          )), '[]')
          from (select to_json(source.*) as row_json from ${table} source limit ${MAX_TESTED_ROW_COUNT}) sample
        ) as rows,
        (select count(*) from (select from ${table} limit ${MAX_COUNTED_ROW_COUNT + 1}) counted) as "rowCount";
      rollback;`,
  };
}

export const testUserSchema = z.object({ id: z.string(), label: z.string() });

export type TestUser = z.infer<typeof testUserSchema>;

export function buildTestUserSearchQuery(searchText: string): SqlStatement {
  return {
    query: `
      select id, coalesce(nullif(email, ''), nullif(phone, ''), 'Anonymous user') as label
      from auth.users
      where deleted_at is null and (email ilike $1 or phone ilike $1 or id::text ilike $1)
      order by created_at desc nulls last
      limit 50`,
    parameters: [buildContainsPattern(searchText.trim())],
  };
}
