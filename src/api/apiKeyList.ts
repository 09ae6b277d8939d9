import { z } from 'zod';

import { isApiError } from './apiError';
import type { ProjectClient } from './projectClient';
import { fetchApiKeys, type ApiKey } from './projectKeys';
import { UserFacingError } from './userFacingError';

const KEY_VALUE = /^[\x21-\x7e]+$/;

/** Describes a key without its value, so that it may be cached. */
export interface ApiKeySummary {
  id: string;
  name: string;
  type: string;
  isPublic: boolean;
  isDisabled: boolean;
}

function getKeyId({ id, type, name }: ApiKey): string {
  return id ?? `${type}/${name}`;
}

export async function fetchApiKeySummaries({ management, ref, path }: ProjectClient): Promise<ApiKeySummary[]> {
  const [apiKeys, legacyStatus] = await Promise.all([
    fetchApiKeys(management, ref, { reveal: false }),
    // The platform has announced the removal of this endpoint, and the list is useful without it.
    management.request({ path: `${path}/api-keys/legacy` }, z.object({ enabled: z.boolean() })).catch(() => null),
  ]);

  return apiKeys.map((apiKey) => {
    const type = apiKey.type ?? 'legacy';
    return {
      id: getKeyId(apiKey),
      name: apiKey.name,
      type,
      isPublic: type === 'publishable' || (type === 'legacy' && apiKey.name === 'anon'),
      isDisabled: type === 'legacy' && legacyStatus?.enabled === false,
    };
  });
}

export async function fetchApiKeyValue({ management, ref }: ProjectClient, key: ApiKeySummary): Promise<string> {
  const apiKeys = await fetchApiKeys(management, ref, { reveal: true }).catch((error: unknown) => {
    // A token that may not reveal keys still gets the public ones in the plain list.
    if (key.isPublic && isApiError(error, 'forbidden')) return fetchApiKeys(management, ref, { reveal: false });
    throw error;
  });

  const apiKey = apiKeys.find((candidate) => getKeyId(candidate) === key.id);
  if (!apiKey) throw new UserFacingError('This key no longer exists. Pull down to refresh.');
  // A masked value is null, or padded with a character outside ASCII.
  if (!apiKey.api_key || !KEY_VALUE.test(apiKey.api_key)) {
    throw new UserFacingError('The platform did not reveal this key.');
  }
  return apiKey.api_key;
}
