import { PROJECT_REFS } from '../../../../dev/server/seed/projectRefs';
import type { StandIn } from '../../../../dev/server/standIn';

/** Reads and writes the shop's storage tables, bypassing the app and the storage routes. */
export function createStorageFixture(standIn: StandIn, bucketId: string) {
  const executeSql = (sql: string, parameters: unknown[] = []) =>
    standIn.executeAdminSql(PROJECT_REFS.storefront, sql, [bucketId, ...parameters]);

  return {
    createBucket: () => executeSql('insert into storage.buckets (id, name) values ($1, $1)'),
    /** Each object holds `content`, and is a second newer than the one before it. */
    insertObjects: (keys: string[], content: string | Buffer = 'original') =>
      executeSql(
        `with objects as (
           insert into storage.objects (bucket_id, name, metadata, updated_at)
           select $1, key, jsonb_build_object('size', octet_length($3::bytea), 'mimetype', 'text/plain'),
             now() + ordinality * interval '1 second'
           from unnest($2::text[]) with ordinality as key returning id
         )
         insert into storage.object_contents select id, $3 from objects`,
        [keys, Buffer.from(content)],
      ),
    listKeys: async () =>
      (await executeSql('select name from storage.objects where bucket_id = $1 order by name collate "C"')).map(
        ({ name }) => name,
      ),
    readContents: async () =>
      Object.fromEntries(
        (
          await executeSql(
            'select name, content from storage.objects join storage.object_contents on object_id = id where bucket_id = $1',
          )
        ).map(({ name, content }) => [name, content.toString()]),
      ),
  };
}

export type StorageFixture = ReturnType<typeof createStorageFixture>;

/** `img/`, 3 becomes `img/00000.txt`, `img/00001.txt` and `img/00002.txt`. */
export function createNumberedKeys(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}${String(index).padStart(5, '0')}.txt`);
}

export function getUploadRequests(standIn: StandIn) {
  return standIn.requests.filter(({ headers }) => headers['content-type']?.startsWith('multipart/'));
}
