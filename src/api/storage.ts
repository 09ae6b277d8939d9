import { z } from 'zod';

import type { Uploader, UploadRequest } from '../services/fileTransfer';
import { ApiError, isApiError } from './apiError';
import type { ProjectClient } from './projectClient';
import { parseResponseBody } from './responses';
import { UserFacingError } from './userFacingError';

export const MAX_LIST_PAGE_SIZE = 1000;

const MUTATION_TIMEOUT_MS = 60_000;
const CACHE_LIFETIME_SECONDS = '3600';
const TOKEN_PARAMETER = '?token=';
/** Storage's refusal of list v2 in a project that lacks its migration. The response has no error code. */
const LIST_UNAVAILABLE_MESSAGE = 'This feature is not available for your tenant';
// The phone's HTTP stack would otherwise keep the response on disk.
const NO_STORE_HEADERS = { 'Cache-Control': 'no-store' };

export interface ObjectAddress {
  bucketId: string;
  key: string;
}

const bucketSchema = z
  .object({
    id: z.string(),
    public: z.boolean().nullish(),
    file_size_limit: z.number().nullish(),
    allowed_mime_types: z.array(z.string()).nullish(),
  })
  .transform((bucket) => ({
    id: bucket.id,
    isPublic: bucket.public === true,
    maxByteCount: bucket.file_size_limit ?? null,
    /** Empty when every type is allowed. */
    allowedMimeTypes: bucket.allowed_mime_types ?? [],
  }));

export type Bucket = z.infer<typeof bucketSchema>;

const objectSchema = z
  .object({
    name: z.string(),
    created_at: z.string().nullish(),
    updated_at: z.string().nullish(),
    metadata: z
      .object({
        size: z.number().nullish(),
        mimetype: z.string().nullish(),
        eTag: z.string().nullish(),
        cacheControl: z.string().nullish(),
      })
      .nullish(),
  })
  .transform(({ name, created_at, updated_at, metadata }) => ({
    type: 'object' as const,
    key: name,
    byteCount: metadata?.size ?? 0,
    mimeType: metadata?.mimetype ?? 'application/octet-stream',
    eTag: metadata?.eTag ?? null,
    cacheControl: metadata?.cacheControl ?? null,
    createdAt: created_at ?? null,
    updatedAt: updated_at ?? null,
  }));

const directorySchema = z
  .object({ name: z.string() })
  .transform(({ name }) => ({ type: 'directory' as const, key: name }));

export type StorageObject = z.infer<typeof objectSchema>;
/** The key of a directory ends with a slash. */
export type StorageEntry = StorageObject | z.infer<typeof directorySchema>;

const listResponseSchema = z.object({
  folders: z.array(directorySchema),
  objects: z.array(objectSchema),
  hasNext: z.boolean(),
  nextCursor: z.string().nullish(),
});

/** False when a URL parser or a gateway could normalize `path` into the address of another object. */
export function isUrlSafePath(path: string): boolean {
  return path.split('/').every((segment) => segment !== '' && segment !== '.' && segment !== '..');
}

function encodePath(...parts: string[]): string {
  const path = parts.join('/');
  // Percent-encoding is no remedy: URL parsers also resolve "%2E%2E".
  if (!isUrlSafePath(path))
    throw new UserFacingError('A path with ".", ".." or an empty folder name has no web address.');
  return path.split('/').map(encodeURIComponent).join('/');
}

function buildStorageUrl(client: ProjectClient, path: string): string {
  return `${client.host.url}/storage/v1${path}`;
}

export function isDuplicateKeyError(error: unknown): boolean {
  return isApiError(error) && error.details.status === 409;
}

export function fetchBuckets(client: ProjectClient, signal?: AbortSignal): Promise<Bucket[]> {
  const query = { sortColumn: 'name', sortOrder: 'asc' };
  return client.host.request({ service: 'storage', path: '/bucket', query, signal }, z.array(bucketSchema));
}

export async function fetchProjectSizeLimit(client: ProjectClient, signal?: AbortSignal): Promise<number> {
  const request = { path: `${client.path}/config/storage`, signal };
  return (await client.management.request(request, z.object({ fileSizeLimit: z.number() }))).fileSizeLimit;
}

export interface ListOptions {
  bucketId: string;
  prefix: string;
  limit: number;
  cursor?: string;
  isRecursive?: boolean;
  sortBy?: { column: 'name' | 'updated_at'; order: 'asc' | 'desc' };
  signal?: AbortSignal;
}

export interface ListPage {
  /** Directories, then objects. */
  entries: StorageEntry[];
  nextCursor?: string;
}

function rethrowListError(error: unknown): never {
  if (!isApiError(error, 'rejected') || error.message !== LIST_UNAVAILABLE_MESSAGE) throw error;
  throw new UserFacingError(
    "This project's Storage version is too old to list files here. Use the Supabase dashboard until it is upgraded.",
    error,
  );
}

/** Uses list v2, because v1 merges `img/` with `IMG/` and returns names from which the key cannot be recovered. */
export async function fetchListPage(client: ProjectClient, options: ListOptions): Promise<ListPage> {
  const { bucketId, prefix, limit, cursor, isRecursive, sortBy = { column: 'name', order: 'asc' }, signal } = options;
  const body = { prefix, limit, cursor, sortBy, with_delimiter: !isRecursive };
  const { folders, objects, hasNext, nextCursor } = await client.host
    .request(
      { service: 'storage', method: 'POST', path: `/object/list-v2/${encodePath(bucketId)}`, body, signal },
      listResponseSchema,
    )
    .catch(rethrowListError);
  return {
    // Deletion acts on these keys, so the prefix match does not depend on the server's collation.
    entries: [...folders, ...objects].filter(({ key }) => key.startsWith(prefix)),
    nextCursor: hasNext ? (nextCursor ?? undefined) : undefined,
  };
}

/** Sends the key in the request body, so it also finds an object that has no URL. */
export async function fetchObject(
  client: ProjectClient,
  { bucketId, key }: ObjectAddress,
  signal?: AbortSignal,
): Promise<StorageObject | null> {
  // A key sorts before every other key that starts with it.
  const [entry] = (await fetchListPage(client, { bucketId, prefix: key, limit: 1, isRecursive: true, signal })).entries;
  return entry?.type === 'object' && entry.key === key ? entry : null;
}

const uploadIdSchema = z
  .object({ metadata: z.object({ rowdeckUploadId: z.string() }).optional().catch(undefined) })
  .transform(({ metadata }) => ({ uploadId: metadata?.rowdeckUploadId }));

/** Returns null for a free key. `uploadId` is present when `uploadObject` stored the object. */
export async function fetchObjectOrigin(
  client: ProjectClient,
  { bucketId, key }: ObjectAddress,
  signal?: AbortSignal,
): Promise<{ uploadId?: string } | null> {
  const path = `/object/info/authenticated/${encodePath(bucketId, key)}`;
  try {
    return await client.host.request({ service: 'storage', path, headers: NO_STORE_HEADERS, signal }, uploadIdSchema);
  } catch (error) {
    if (isApiError(error, 'not_found')) return null;
    throw error;
  }
}

interface UploadOptions extends ObjectAddress, Pick<UploadRequest, 'file' | 'signal' | 'onProgress'> {
  /** Stored in the object's user metadata, where a retry recognizes it. */
  uploadId: string;
  shouldReplace: boolean;
}

export async function uploadObject(client: ProjectClient, uploader: Uploader, options: UploadOptions): Promise<void> {
  const { bucketId, key, uploadId, shouldReplace, file, signal, onProgress } = options;
  const url = buildStorageUrl(client, `/object/${encodePath(bucketId, key)}`);
  const fields = { cacheControl: CACHE_LIFETIME_SECONDS, metadata: JSON.stringify({ rowdeckUploadId: uploadId }) };

  const response = await client.host.sendWithKey({ service: 'storage' }, async (keyHeaders) => {
    const headers = { ...keyHeaders, 'x-upsert': String(shouldReplace) };
    const result = await uploader
      .uploadFile({ url, file, fields, headers, signal, onProgress })
      .catch((error: Error) => {
        throw new ApiError(signal.aborted ? 'aborted' : 'network', error.message);
      });
    return { status: result.status, headers: new Headers(result.headers), text: result.body };
  });
  // A captive portal also answers 200.
  parseResponseBody(client.host.checkResponse(response), z.object({ Key: z.string() }));
}

export async function createEmptyObject(client: ProjectClient, { bucketId, key }: ObjectAddress): Promise<void> {
  const path = `/object/${encodePath(bucketId, key)}`;
  const headers = { 'Content-Type': 'application/octet-stream' };
  await client.host.request(
    { service: 'storage', method: 'POST', path, headers, rawBody: '' },
    z.object({ Key: z.string() }),
  );
}

/** Rejects with a duplicate key error instead of replacing the destination. */
export async function moveObject(client: ProjectClient, source: ObjectAddress, destinationKey: string): Promise<void> {
  const body = { bucketId: source.bucketId, sourceKey: source.key, destinationKey };
  await client.host.request(
    { service: 'storage', method: 'POST', path: '/object/move', body, timeoutMs: MUTATION_TIMEOUT_MS },
    z.object({ message: z.string() }),
  );
}

/** Deletes up to 1,000 exact keys. Despite its name, the `prefixes` field matches no prefix. */
export async function deleteObjects(client: ProjectClient, bucketId: string, keys: string[]): Promise<void> {
  const path = `/object/${encodePath(bucketId)}`;
  await client.host.request(
    { service: 'storage', method: 'DELETE', path, body: { prefixes: keys }, timeoutMs: MUTATION_TIMEOUT_MS },
    z.array(z.unknown()),
  );
}

export function buildPublicUrl(client: ProjectClient, { bucketId, key }: ObjectAddress): string {
  return buildStorageUrl(client, `/object/public/${encodePath(bucketId, key)}`);
}

export async function createSignedUrl(
  client: ProjectClient,
  { bucketId, key }: ObjectAddress,
  lifetimeSeconds: number,
  signal?: AbortSignal,
): Promise<string> {
  const path = `/object/sign/${encodePath(bucketId, key)}`;
  const { signedURL } = await client.host.request(
    { service: 'storage', method: 'POST', path, body: { expiresIn: lifetimeSeconds }, signal },
    z.object({ signedURL: z.string().includes(TOKEN_PARAMETER) }),
  );
  // The platform returns the key without percent-encoding, so only the token is usable.
  return buildStorageUrl(client, path) + signedURL.slice(signedURL.lastIndexOf(TOKEN_PARAMETER));
}

/** Decodes the first `byteCount` bytes as UTF-8. */
export async function fetchObjectText(
  client: ProjectClient,
  { bucketId, key }: ObjectAddress,
  byteCount: number,
  signal?: AbortSignal,
): Promise<string> {
  const path = `/object/authenticated/${encodePath(bucketId, key)}`;
  const headers = { ...NO_STORE_HEADERS, Range: `bytes=0-${byteCount - 1}` };
  return (await client.host.send({ service: 'storage', path, headers, signal })).text;
}
