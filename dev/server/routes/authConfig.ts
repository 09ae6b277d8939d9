import { createHmac } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import type { ProjectEnv, StandInContext } from '../context';
import { parseRequestBody } from '../requestBody';
import type { AuthConfig } from '../seed/authConfig';
import { getAuthConfig } from '../state';

const SECRET_KEY = /_(secret|pass)$/;

const patchSchema = z
  .object({
    site_url: z.string().regex(/^[^,]+$/),
    smtp_port: z.string(),
    smtp_admin_email: z.email().nullable(),
    smtp_max_frequency: z.int().min(0).max(32_767),
    mailer_otp_exp: z.int32().min(0),
    mailer_otp_length: z.int().min(6).max(10),
    password_min_length: z.int().min(6).max(32_767),
    rate_limit_email_sent: z.int32().min(1),
  })
  .partial()
  .catchall(z.union([z.string(), z.number(), z.boolean(), z.null()]));

/** As on the platform, a secret is returned as its HMAC-SHA256 keyed by the project ref. */
function serializeConfig(config: AuthConfig, projectRef: string): AuthConfig {
  const computeDigest = (secret: string): string => createHmac('sha256', projectRef).update(secret).digest('hex');
  return Object.fromEntries(
    Object.entries(config).map(([key, value]) => [
      key,
      SECRET_KEY.test(key) && value ? computeDigest(String(value)) : value,
    ]),
  );
}

/** Apple's and Google's client ids are written as one list and read back as the first id and the rest. */
function splitClientIds(patch: AuthConfig): AuthConfig {
  const entries = ['apple', 'google'].flatMap((providerId) => {
    const clientIds = patch[`external_${providerId}_client_id`];
    if (typeof clientIds !== 'string') return [];
    const [firstId, ...additionalIds] = clientIds.split(',');
    return [
      [`external_${providerId}_client_id`, firstId],
      [`external_${providerId}_additional_client_ids`, additionalIds.join(',') || null],
    ];
  });
  return { ...patch, ...Object.fromEntries(entries) };
}

/** Mounted at /v1/projects/:ref. */
export function createAuthConfigRouter({ state }: StandInContext): Hono<ProjectEnv> {
  const router = new Hono<ProjectEnv>();

  router.get('/config/auth', (c) => c.json(serializeConfig(getAuthConfig(state, c.var.project), c.var.project.ref)));

  router.patch('/config/auth', async (c) => {
    const { project } = c.var;
    const patch = await parseRequestBody(c, patchSchema);
    state.authConfigChanges[project.ref] = { ...state.authConfigChanges[project.ref], ...splitClientIds(patch) };
    return c.json(serializeConfig(getAuthConfig(state, project), project.ref));
  });

  return router;
}
