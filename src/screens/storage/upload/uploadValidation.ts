import type { Bucket } from '../../../api/storage';
import { formatBytes } from '../../../format/bytes';
import type { PickedFile } from '../../../services/fileTransfer';

const MAX_UPLOAD_BYTE_COUNT = 50 * 1024 * 1024;

/** `Text/Plain; charset=utf-8` becomes `text/plain`. */
function normalizeMimeType(mimeType: string): string {
  return mimeType.replace(/;.*/, '').trim().toLowerCase();
}

function isMimeTypeAllowed(mimeType: string, allowedMimeTypes: string[]): boolean {
  const exactType = normalizeMimeType(mimeType);
  const wildcardType = exactType.replace(/\/.*/, '/*');
  return (
    allowedMimeTypes.length === 0 ||
    allowedMimeTypes.map(normalizeMimeType).some((allowed) => allowed === exactType || allowed === wildcardType)
  );
}

/** Says, in users' words, why `bucket` cannot take `file` under any name. Returns null when it can. */
export function findUploadError(file: PickedFile, bucket: Bucket, projectMaxByteCount = Infinity): string | null {
  const [limit] = [
    { byteCount: MAX_UPLOAD_BYTE_COUNT, subject: 'Uploads are' },
    { byteCount: projectMaxByteCount, subject: 'This project is' },
    { byteCount: bucket.maxByteCount ?? Infinity, subject: 'This bucket is' },
  ].sort((a, b) => a.byteCount - b.byteCount);

  if (limit && file.byteCount > limit.byteCount) {
    const excess = formatBytes(file.byteCount - limit.byteCount);
    return `Too large by ${excess}. ${limit.subject} limited to ${formatBytes(limit.byteCount)} a file.`;
  }
  if (!isMimeTypeAllowed(file.mimeType, bucket.allowedMimeTypes)) {
    return `This bucket takes ${bucket.allowedMimeTypes.join(', ')}, not ${file.mimeType}.`;
  }
  return null;
}
