import type { Client } from 'pg';
import { z } from 'zod';

const MAX_PAGE_SIZE = 1000;

export const listRequestSchema = z.object({
  prefix: z.string().default(''),
  limit: z.int().min(1).default(MAX_PAGE_SIZE),
  cursor: z.string().optional(),
  with_delimiter: z.boolean().default(false),
  sortBy: z
    .object({ column: z.enum(['name', 'created_at', 'updated_at']), order: z.enum(['asc', 'desc']).default('asc') })
    .default({ column: 'name', order: 'asc' }),
});

type ListRequest = z.infer<typeof listRequestSchema>;

interface Entry {
  /** Null for a directory. */
  id: string | null;
  name: string;
  sort_value: string;
}

// Parameters of the queries below: $1 bucket, $2 prefix, $3 with_delimiter, $4 limit, $5 and $6 the cursor's name and value.
const UNDER_PREFIX = `bucket_id = $1 and name collate "C" >= $2 and name collate "C" < $2 || chr(1114111)`;
const DELIMITER_OFFSET = `strpos(substr(name, length($2) + 1), '/')`;
const IS_IN_SUBDIRECTORY = `($3 and ${DELIMITER_OFFSET} > 0)`;
const ENTRY_NAME = `(case when ${IS_IN_SUBDIRECTORY} then left(name, length($2) + ${DELIMITER_OFFSET}) else name end) collate "C"`;

/** Seeks the index once per entry, as the platform does, so that a page costs the same in a directory of any size. */
function buildNameOrderQuery(order: 'asc' | 'desc'): string {
  const isAfterPrevious =
    order === 'asc'
      ? `name collate "C" > previous.entry_name || case when $3 and previous.entry_name like '%/' and previous.entry_name <> $2 then chr(1114111) else '' end`
      : `name collate "C" < previous.entry_name`;
  const firstBound = order === 'asc' ? `''` : 'chr(1114111)';
  return `
    with recursive previous_entries(entry_name, is_cursor) as (
      select coalesce($5, ${firstBound}) collate "C", true
      union all
      select next.entry_name, false from previous_entries previous, lateral (
        select ${ENTRY_NAME} as entry_name from storage.objects
        where ${UNDER_PREFIX} and ${isAfterPrevious}
        order by name collate "C" ${order} limit 1
      ) next
    )
    select entry_name, $6::text as sort_value from previous_entries where not is_cursor limit $4`;
}

function buildTimeOrderQuery(column: 'created_at' | 'updated_at', order: 'asc' | 'desc'): string {
  return `
    select * from (
      select ${ENTRY_NAME} as entry_name, min(${column}) as sort_value
      from storage.objects where ${UNDER_PREFIX} group by 1
    ) entries
    where $5::text is null or (sort_value, entry_name) ${order === 'asc' ? '>' : '<'} ($6::timestamptz, $5)
    order by sort_value ${order}, entry_name ${order} limit $4`;
}

/** The response body of list v2. */
export async function listObjects(client: Client, bucketId: string, request: ListRequest): Promise<object> {
  const { prefix, cursor, with_delimiter: hasDelimiter, sortBy } = request;
  const limit = Math.min(request.limit, MAX_PAGE_SIZE);
  const cursorValues: unknown[] = cursor ? JSON.parse(Buffer.from(cursor, 'base64').toString()) : [null, null];
  const pageQuery =
    sortBy.column === 'name' ? buildNameOrderQuery(sortBy.order) : buildTimeOrderQuery(sortBy.column, sortBy.order);

  const { rows } = await client.query<Entry>(
    `select entry_name as name, sort_value, object.*
     from (${pageQuery}) page
     left join lateral (
       select id, to_json(created_at) as created_at, to_json(updated_at) as updated_at, metadata
       from storage.objects
       where bucket_id = $1 and name collate "C" = entry_name and not ${IS_IN_SUBDIRECTORY} limit 1
     ) object on true
     order by sort_value ${sortBy.order}, entry_name ${sortBy.order}`,
    [bucketId, prefix, hasDelimiter, limit + 1, ...cursorValues],
  );

  const entries = rows.slice(0, limit);
  const lastEntry = rows.length > limit ? entries.at(-1) : undefined;
  return {
    hasNext: lastEntry !== undefined,
    nextCursor: lastEntry && Buffer.from(JSON.stringify([lastEntry.name, lastEntry.sort_value])).toString('base64'),
    folders: entries.filter(({ id }) => id === null).map(({ name }) => ({ id: null, name })),
    objects: entries.filter(({ id }) => id !== null).map((entry) => ({ ...entry, sort_value: undefined })),
  };
}
