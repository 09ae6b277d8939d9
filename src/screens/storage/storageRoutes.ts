import type { Href } from 'expo-router';

import { buildProjectRoute } from '../../navigation/routes';

export function buildDirectoryRoute(projectRef: string, bucketId: string, prefix = ''): Href {
  return buildProjectRoute(projectRef, 'storage/browse', { bucketId, prefix: prefix || undefined });
}

export function buildFileRoute(projectRef: string, bucketId: string, objectKey: string): Href {
  return buildProjectRoute(projectRef, 'storage/file', { bucketId, objectKey });
}
