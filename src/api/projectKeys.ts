import { z } from 'zod';

import { ApiError, isApiError } from './apiError';
import type { ManagementClient } from './managementClient';

const MASK_CHARACTER = '·';

export type KeyRole = 'privileged' | 'public';
export type ProjectKeys = Record<KeyRole, string | null>;

export interface ProjectKeyCache {
  read(): Promise<ProjectKeys | null>;
  write(keys: ProjectKeys): Promise<void>;
}

const apiKeySchema = z.object({
  id: z.string().nullish(),
  name: z.string(),
  type: z.string().nullish(),
  api_key: z.string().nullish(),
  secret_jwt_template: z.object({ role: z.string().nullish() }).nullish(),
});

export type ApiKey = z.infer<typeof apiKeySchema>;

export function fetchApiKeys(
  management: ManagementClient,
  projectRef: string,
  options: { reveal: boolean },
): Promise<ApiKey[]> {
  return management.request({ path: `/v1/projects/${projectRef}/api-keys`, query: options }, z.array(apiKeySchema));
}

/** Prefers the `sb_` keys to the legacy JWTs, and ignores masked values. */
export function selectProjectKeys(apiKeys: ApiKey[]): ProjectKeys {
  const usableKeys = apiKeys.filter((key) => key.api_key && !key.api_key.includes(MASK_CHARACTER));
  const findLegacyKey = (name: string): ApiKey | undefined =>
    usableKeys.find((key) => (key.type ?? 'legacy') === 'legacy' && key.name === name);
  const secretKey = usableKeys.find((key) => key.type === 'secret' && key.secret_jwt_template?.role === 'service_role');
  const publishableKey = usableKeys.find((key) => key.type === 'publishable');

  return {
    privileged: (secretKey ?? findLegacyKey('service_role'))?.api_key ?? null,
    public: (publishableKey ?? findLegacyKey('anon'))?.api_key ?? null,
  };
}

/** The gateway derives a JWT from an `sb_` key; a legacy key is that JWT and must also be the bearer token. */
export function buildKeyHeaders(key: string): Record<string, string> {
  return key.startsWith('sb_') ? { apikey: key } : { apikey: key, Authorization: `Bearer ${key}` };
}

export interface ProjectKeyProvider {
  /** Returns the cached key, and fetches the keys when there is none. */
  getKey(role: KeyRole): Promise<string>;
  refetchKey(role: KeyRole): Promise<string>;
}

export function createProjectKeyProvider(
  management: ManagementClient,
  projectRef: string,
  cache: ProjectKeyCache,
): ProjectKeyProvider {
  let keys: ProjectKeys | null = null;
  let revealError: ApiError | null = null;
  let pendingFetch: Promise<ProjectKeys> | null = null;

  async function fetchKeys(): Promise<ProjectKeys> {
    revealError = null;
    // A scoped token may list keys without being allowed to reveal them, and the plain list has the public key.
    const apiKeys = await fetchApiKeys(management, projectRef, { reveal: true }).catch((error: unknown) => {
      if (!isApiError(error, 'forbidden')) throw error;
      revealError = error;
      return fetchApiKeys(management, projectRef, { reveal: false });
    });
    const fetchedKeys = selectProjectKeys(apiKeys);
    keys = fetchedKeys;
    await cache.write(fetchedKeys);
    return fetchedKeys;
  }

  async function refetchKey(role: KeyRole): Promise<string> {
    pendingFetch ??= fetchKeys().finally(() => (pendingFetch = null));
    const key = (await pendingFetch)[role];
    if (key === null) throw revealError ?? new ApiError('key_unavailable', `Project has no ${role} API key`);
    return key;
  }

  async function getKey(role: KeyRole): Promise<string> {
    const knownKeys = keys ?? (await cache.read());
    keys ??= knownKeys;
    return keys?.[role] ?? refetchKey(role);
  }

  return { getKey, refetchKey };
}
