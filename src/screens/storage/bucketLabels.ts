import type { Bucket } from '../../api/storage';
import { formatBytes } from '../../format/bytes';

/** `max 5.0 MB · image/*`. */
export function describeLimits({ maxByteCount, allowedMimeTypes }: Bucket): string {
  const limits = [maxByteCount !== null && `max ${formatBytes(maxByteCount)}`, allowedMimeTypes.join(', ')];
  return limits.filter(Boolean).join(' · ') || 'no bucket limits';
}

/** Visibility comes first, because a narrow header truncates the end. */
export function describeVisibility({ isPublic }: Bucket, contextName: string): string {
  return `${isPublic ? 'public' : 'private'} · ${contextName}`;
}
