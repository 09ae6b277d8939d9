import { createHash } from 'node:crypto';
import { Hono } from 'hono';
import type { ProjectEnv } from '../context';

const VISIBLE_CHARACTER_COUNT = 5;

function serializeLegacyKey(name: string, apiKey: string): object {
  return { id: name, name, type: 'legacy', api_key: apiKey, description: `Legacy ${name} API key` };
}

function serializeKey(type: 'publishable' | 'secret', apiKey: string, isMasked: boolean): object {
  const hash = createHash('sha256').update(apiKey).digest('hex');
  const prefix = apiKey.slice(0, `sb_${type}_`.length + VISIBLE_CHARACTER_COUNT);
  return {
    id: hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5'),
    name: 'default',
    type,
    api_key: isMasked ? prefix.padEnd(apiKey.length, '·') : apiKey,
    prefix,
    hash,
    description: null,
    secret_jwt_template: type === 'secret' ? { role: 'service_role' } : null,
  };
}

/** Mounted at /v1/projects/:ref. */
export function createApiKeysRouter(): Hono<ProjectEnv> {
  const router = new Hono<ProjectEnv>();

  router.get('/api-keys', (c) => {
    const { anon, serviceRole, publishable, secret } = c.var.project.keys;
    return c.json([
      serializeLegacyKey('anon', anon),
      serializeLegacyKey('service_role', serviceRole),
      ...(publishable ? [serializeKey('publishable', publishable, false)] : []),
      ...(secret ? [serializeKey('secret', secret, c.req.query('reveal') !== 'true')] : []),
    ]);
  });

  router.get('/api-keys/legacy', (c) => c.json({ enabled: c.var.project.keys.isLegacyEnabled }));

  return router;
}
