import type { Client } from 'pg';
import { StorageError } from './StorageError';

const VALID_KEY = /^[A-Za-z0-9_/!.*'() &$=@;:+,?-]+$/;

export interface BucketRow {
  id: string;
  public: boolean;
  file_size_limit: number | null;
  allowed_mime_types: string[] | null;
}

interface ObjectRow {
  id: string;
  name: string;
  bucket_id: string;
  version: string | null;
  created_at: string;
  updated_at: string;
  metadata: { size?: number; mimetype?: string; eTag?: string; cacheControl?: string } | null;
  user_metadata: unknown;
}

export function assertValidKey(key: string): void {
  if (!VALID_KEY.test(key)) throw new StorageError('InvalidKey', `Invalid key: ${key}`);
}

export async function listBuckets(client: Client): Promise<BucketRow[]> {
  const { rows } = await client.query<{ bucket: BucketRow }>(
    'select to_json(buckets) as bucket from storage.buckets order by name',
  );
  return rows.map(({ bucket }) => bucket);
}

export async function requireBucket(client: Client, bucketId: string): Promise<BucketRow> {
  const bucket = (await listBuckets(client)).find(({ id }) => id === bucketId);
  if (!bucket) throw new StorageError('NoSuchBucket');
  return bucket;
}

export async function requireObject(client: Client, bucketId: string, key: string): Promise<ObjectRow> {
  const { rows } = await client.query<{ object: ObjectRow }>(
    'select to_json(objects) as object from storage.objects where bucket_id = $1 and name = $2',
    [bucketId, key],
  );
  if (!rows[0]) throw new StorageError('NoSuchKey');
  return rows[0].object;
}

/** A row that was inserted by SQL has no bytes. */
export async function readContent(client: Client, objectId: string): Promise<Buffer> {
  const { rows } = await client.query<{ content: Buffer }>(
    'select content from storage.object_contents where object_id = $1',
    [objectId],
  );
  if (!rows[0]) throw new StorageError('NoSuchKey');
  return rows[0].content;
}

export async function moveObject(client: Client, bucketId: string, sourceKey: string, key: string): Promise<void> {
  assertValidKey(key);
  const { id } = await requireObject(client, bucketId, sourceKey);
  await client
    .query('update storage.objects set name = $2 where id = $1', [id, key])
    .catch((error: { code?: string }) => {
      throw error.code === '23505' ? new StorageError('KeyAlreadyExists') : error;
    });
}

/** Returns the deleted rows; a missing key is skipped. */
export async function deleteObjects(client: Client, bucketId: string, keys: string[]): Promise<ObjectRow[]> {
  await client.query('set storage.allow_delete_query = true');
  const { rows } = await client.query<{ object: ObjectRow }>(
    'delete from storage.objects where bucket_id = $1 and name = any ($2) returning to_json(objects) as object',
    [bucketId, keys],
  );
  return rows.map(({ object }) => object);
}
