import type { ImageProps } from 'expo-image';

import { buildPublicUrl, createSignedUrl, type Bucket, type StorageObject } from '../../api/storage';
import { MINUTE_MS, SECOND_MS } from '../../format/dates';
import { useProjectQuery } from '../../hooks/useProjectQuery';

const SIGNED_URL_LIFETIME_MS = 10 * MINUTE_MS;

interface PreviewImage {
  /** Absent until the URL is known. */
  imageProps?: { source: { uri: string }; cachePolicy: ImageProps['cachePolicy'] };
  error: Error | null;
  refetch: () => unknown;
}

/** A private image loads through a signed URL, so the image loader never holds the project key, and stays in memory. */
export function usePreviewImage(bucket: Bucket, { key, updatedAt }: StorageObject): PreviewImage {
  const address = { bucketId: bucket.id, key };
  const { data, error, refetch } = useProjectQuery(
    ['storage', 'previewUrl', address, bucket.isPublic, updatedAt],
    async (client, signal) =>
      bucket.isPublic
        ? // Without the nonce, caches would serve the previous image after a replacement.
          `${buildPublicUrl(client, address)}?cacheNonce=${Date.parse(updatedAt ?? '')}`
        : createSignedUrl(client, address, SIGNED_URL_LIFETIME_MS / SECOND_MS, signal),
    { staleTime: SIGNED_URL_LIFETIME_MS / 2, refetchOnWindowFocus: false },
  );

  const cachePolicy = bucket.isPublic ? 'memory-disk' : 'memory';
  return { imageProps: data === undefined ? undefined : { source: { uri: data }, cachePolicy }, error, refetch };
}
