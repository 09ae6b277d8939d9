import { z } from 'zod';

import type { ProjectClient } from './projectClient';

const SECRET_KEY = /_(secrets?|pass|auth_token|key)$/;

/** The platform's flat settings object, in which each secret is replaced by whether it is set. */
export type AuthConfig = Record<string, unknown>;

export type AuthConfigPatch = Record<string, string | number | boolean | null>;

// The platform returns a secret as a digest. Writing that back would replace the secret, so it stops here.
const authConfigSchema = z
  .looseObject({ external_email_enabled: z.boolean().nullable() })
  .transform((config): AuthConfig =>
    Object.fromEntries(
      Object.entries(config).map(([key, value]) => [key, SECRET_KEY.test(key) ? Boolean(value) : value]),
    ),
  );

export function fetchAuthConfig(client: ProjectClient, signal?: AbortSignal): Promise<AuthConfig> {
  return client.management.request({ path: `${client.path}/config/auth`, signal }, authConfigSchema);
}

/** Changes only the keys of `patch`, and resolves with the whole configuration. */
export function updateAuthConfig(client: ProjectClient, patch: AuthConfigPatch): Promise<AuthConfig> {
  const request = { method: 'PATCH', path: `${client.path}/config/auth`, body: patch } as const;
  return client.management.request(request, authConfigSchema);
}
