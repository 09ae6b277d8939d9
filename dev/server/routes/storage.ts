import { Hono, type Context } from 'hono';
import type { Client } from 'pg';
import { z } from 'zod';
import type { ProjectHostEnv, StandInContext } from '../context';
import { signJwt, verifyJwt } from '../jwt';
import { insertObject } from '../seed/storage/insertObject';
import { listObjects, listRequestSchema } from './storage/objectListing';
import {
  assertValidKey,
  deleteObjects,
  listBuckets,
  moveObject,
  readContent,
  requireBucket,
  requireObject,
} from './storage/objectStore';
import { parseStorageBody, sendStorageError, StorageError } from './storage/StorageError';
import { assertBucketAccepts, readUploadBody } from './storage/uploadRequest';

const OBJECT_PATH = ':bucketId/:key{.+}';
const MAX_DELETION_KEY_COUNT = 1000;

const moveSchema = z.object({ bucketId: z.string(), sourceKey: z.string(), destinationKey: z.string() });
const deletionSchema = z.object({ prefixes: z.array(z.string()).min(1).max(MAX_DELETION_KEY_COUNT) });

type StorageContext = Context<ProjectHostEnv>;

async function sendObject(c: StorageContext, client: Client, bucketId: string, key: string): Promise<Response> {
  const { id, metadata } = await requireObject(client, bucketId, key);
  const content = new Uint8Array(await readContent(client, id));
  c.header('Content-Type', metadata?.mimetype);
  // An uploaded page must not run scripts on the stand-in's origin.
  c.header('Content-Security-Policy', 'sandbox');

  const range = /^bytes=(\d+)-(\d+)$/.exec(c.req.header('range') ?? '');
  if (!range) return c.body(content);
  const start = Number(range[1]);
  const end = Math.min(Number(range[2]), content.length - 1);
  if (start > end) return c.body(null, 416);
  return c.body(content.slice(start, end + 1), 206, { 'Content-Range': `bytes ${start}-${end}/${content.length}` });
}

/** Mounted at /storage/v1 of a project host. */
export function createStorageRouter(context: StandInContext): Hono<ProjectHostEnv> {
  const router = new Hono<ProjectHostEnv>();
  const withClient = (c: StorageContext, action: (client: Client) => Promise<Response>): Promise<Response> =>
    context.databases.withClient(c.var.project, 'admin', action);

  router.onError((error, c) => {
    if (error instanceof StorageError) return sendStorageError(c, error);
    throw error;
  });

  router.get(`/object/public/${OBJECT_PATH}`, (c) =>
    withClient(c, async (client) => {
      const { bucketId, key } = c.req.param();
      if (!(await requireBucket(client, bucketId)).public) throw new StorageError('NoSuchBucket');
      return sendObject(c, client, bucketId, key);
    }),
  );

  router.get(`/object/sign/${OBJECT_PATH}`, (c) => {
    const { bucketId, key } = c.req.param();
    const claims = verifyJwt(c.req.query('token') ?? '', c.var.project.keys.jwtSecret);
    const isValid = claims?.url === `${bucketId}/${key}` && Number(claims.exp) * 1000 > context.now();
    if (!isValid) throw new StorageError('InvalidJWT');
    return withClient(c, (client) => sendObject(c, client, bucketId, key));
  });

  // The app sends only the privileged key, so the routes below do not evaluate policies.
  router.use((c, next) => {
    if (c.var.keyRole !== 'service_role') throw new StorageError('AccessDenied');
    return next();
  });

  router.get('/bucket', (c) => withClient(c, async (client) => c.json(await listBuckets(client))));

  router.post('/object/list-v2/:bucketId', async (c) => {
    const request = await parseStorageBody(c, listRequestSchema);
    return withClient(c, async (client) => c.json(await listObjects(client, c.req.param('bucketId'), request)));
  });

  router.on('GET', [`/object/info/authenticated/${OBJECT_PATH}`, `/object/info/${OBJECT_PATH}`], (c) =>
    withClient(c, async (client) => {
      const { bucketId, key } = c.req.param();
      const { id, name, metadata, user_metadata, created_at } = await requireObject(client, bucketId, key);
      const { size, mimetype: content_type, eTag: etag } = metadata ?? {};
      return c.json({ id, name, bucket_id: bucketId, size, content_type, etag, metadata: user_metadata, created_at });
    }),
  );

  router.on('GET', [`/object/authenticated/${OBJECT_PATH}`, `/object/${OBJECT_PATH}`], (c) =>
    withClient(c, (client) => sendObject(c, client, c.req.param('bucketId'), c.req.param('key'))),
  );

  router.post(`/object/sign/${OBJECT_PATH}`, async (c) => {
    const { bucketId, key } = c.req.param();
    const { expiresIn } = await parseStorageBody(c, z.object({ expiresIn: z.int().min(1) }));
    return withClient(c, async (client) => {
      await requireObject(client, bucketId, key);
      const url = `${bucketId}/${key}`;
      const exp = Math.floor(context.now() / 1000) + expiresIn;
      const token = signJwt({ role: 'anon', url, exp }, c.var.project.keys.jwtSecret);
      // Like the platform, this encodes nothing in the path but the question mark.
      return c.json({ signedURL: `/object/sign/${url.replaceAll('?', '%3F')}?token=${token}` });
    });
  });

  router.post('/object/move', async (c) => {
    const { bucketId, sourceKey, destinationKey } = await parseStorageBody(c, moveSchema);
    return withClient(c, async (client) => {
      await moveObject(client, bucketId, sourceKey, destinationKey);
      return c.json({ message: 'Successfully moved' });
    });
  });

  router.post(`/object/${OBJECT_PATH}`, async (c) => {
    const { bucketId, key } = c.req.param();
    assertValidKey(key);
    const body = await readUploadBody(c.req);
    return withClient(c, async (client) => {
      assertBucketAccepts(await requireBucket(client, bucketId), key, body);
      const object = { ...body, bucketId, key, time: new Date(context.now()) };
      const id = await insertObject(client, object, c.req.header('x-upsert') === 'true');
      if (id === null) throw new StorageError('KeyAlreadyExists');
      return c.json({ Id: id, Key: `${bucketId}/${key}` });
    });
  });

  router.delete('/object/:bucketId', async (c) => {
    const { prefixes: keys } = await parseStorageBody(c, deletionSchema);
    return withClient(c, async (client) => c.json(await deleteObjects(client, c.req.param('bucketId'), keys)));
  });

  return router;
}
