import { createHash } from 'node:crypto';
import type { Client } from 'pg';

export interface NewObject {
  bucketId: string;
  key: string;
  content: Buffer;
  mimeType: string;
  cacheControl: string;
  userMetadata?: unknown;
  time: Date;
}

/** Stores the row and its bytes in one statement. Returns the object's id, or null when the key is taken. */
export async function insertObject(client: Client, object: NewObject, shouldReplace = false): Promise<string | null> {
  const { bucketId, key, content, mimeType, cacheControl, userMetadata = {}, time } = object;
  const metadata = {
    eTag: `"${createHash('md5').update(content).digest('hex')}"`,
    size: content.length,
    contentLength: content.length,
    mimetype: mimeType,
    cacheControl,
    lastModified: time.toISOString(),
    httpStatusCode: 200,
  };
  const { rows } = await client.query<{ object_id: string }>(
    `with object as (
       insert into storage.objects (bucket_id, name, metadata, user_metadata, version, created_at, updated_at)
       values ($1, $2, $3, $4, gen_random_uuid(), $5, $5)
       on conflict (bucket_id, name) do update
         set (metadata, user_metadata, version, updated_at) =
           (excluded.metadata, excluded.user_metadata, excluded.version, excluded.updated_at)
         where $6
       returning id
     )
     insert into storage.object_contents select id, $7 from object
     on conflict (object_id) do update set content = excluded.content
     returning object_id`,
    [bucketId, key, JSON.stringify(metadata), JSON.stringify(userMetadata), time, shouldReplace, content],
  );
  return rows[0]?.object_id ?? null;
}
