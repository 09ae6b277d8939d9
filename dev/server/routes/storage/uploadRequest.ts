import type { HonoRequest } from 'hono';
import type { NewObject } from '../../seed/storage/insertObject';
import { PROJECT_FILE_SIZE_LIMIT } from '../storageConfig';
import type { BucketRow } from './objectStore';
import { StorageError } from './StorageError';

type UploadBody = Pick<NewObject, 'content' | 'mimeType' | 'cacheControl' | 'userMetadata'>;

async function readMultipartBody(request: HonoRequest): Promise<UploadBody> {
  const fields = new Map<string, string>();
  // The platform streams the file part, and so never sees a field that follows it.
  for (const [name, value] of Object.entries(await request.parseBody())) {
    if (typeof value === 'string') {
      fields.set(name, value);
      continue;
    }
    return {
      content: Buffer.from(await value.arrayBuffer()),
      mimeType: fields.get('contentType') ?? value.type,
      cacheControl: fields.has('cacheControl') ? `max-age=${fields.get('cacheControl')}` : 'no-cache',
      userMetadata: JSON.parse(fields.get('metadata') ?? '{}'),
    };
  }
  throw new StorageError('InvalidRequest', 'No content provided');
}

export async function readUploadBody(request: HonoRequest): Promise<UploadBody> {
  const mimeType = request.header('content-type') ?? 'application/octet-stream';
  if (mimeType.startsWith('multipart/form-data')) return readMultipartBody(request);
  const content = Buffer.from(await request.arrayBuffer());
  return { content, mimeType, cacheControl: request.header('cache-control') ?? 'no-cache' };
}

export function assertBucketAccepts(bucket: BucketRow, key: string, { content, mimeType }: UploadBody): void {
  const isPlaceholder = key.endsWith('.emptyFolderPlaceholder');
  const sizeLimit = isPlaceholder ? 0 : Math.min(bucket.file_size_limit ?? Infinity, PROJECT_FILE_SIZE_LIMIT);
  if (content.length > sizeLimit) throw new StorageError('EntityTooLarge');

  const [type, subtype] = mimeType.split(/[/;]/);
  const allowedTypes = bucket.allowed_mime_types ?? [];
  const isAllowed = allowedTypes.includes(`${type}/${subtype}`) || allowedTypes.includes(`${type}/*`);
  if (!isPlaceholder && allowedTypes.length > 0 && !isAllowed) {
    throw new StorageError('InvalidMimeType', `mime type ${mimeType} is not supported`);
  }
}
