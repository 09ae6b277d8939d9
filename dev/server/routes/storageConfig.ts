import { Hono } from 'hono';
import type { ProjectEnv } from '../context';

export const PROJECT_FILE_SIZE_LIMIT = 52_428_800;

/** Mounted at /v1/projects/:ref. */
export function createStorageConfigRouter(): Hono<ProjectEnv> {
  return new Hono<ProjectEnv>().get('/config/storage', (c) =>
    c.json({
      fileSizeLimit: PROJECT_FILE_SIZE_LIMIT,
      features: {
        imageTransformation: { enabled: false },
        s3Protocol: { enabled: false },
        purgeCache: { enabled: false },
        icebergCatalog: { enabled: false, maxNamespaces: 0, maxTables: 0, maxCatalogs: 0 },
        vectorBuckets: { enabled: false, maxBuckets: 0, maxIndexes: 0 },
      },
      capabilities: { list_v2: true, iceberg_catalog: false, object_versioning: false },
      external: { upstreamTarget: 'main' },
      migrationVersion: null,
    }),
  );
}
