import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';

import { fetchVaultSecrets, type VaultSecret } from '../../api/vault';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { buildProjectRoute } from '../../navigation/routes';

export const VAULT_QUERY_KEY = ['vault'];

export const vaultRoutes = {
  detail: (projectRef: string, secretId: string): Href => buildProjectRoute(projectRef, 'secrets/detail', { secretId }),
  /** Adds a secret when `secretId` is absent. */
  form: (projectRef: string, secretId?: string): Href => buildProjectRoute(projectRef, 'secrets/form', { secretId }),
};

/** Names and dates only. The data is null when Vault is not installed. */
export function useVaultSecrets(): UseQueryResult<VaultSecret[] | null> {
  return useProjectQuery(VAULT_QUERY_KEY, fetchVaultSecrets);
}

export function getSecretTitle({ id, name }: VaultSecret): string {
  return name || `Unnamed ${id.slice(0, 8)}`;
}
