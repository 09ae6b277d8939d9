import type { UseQueryResult } from '@tanstack/react-query';

import { fetchAuthConfig, type AuthConfig } from '../../api/authConfig';
import { useProjectQuery } from '../../hooks/useProjectQuery';

export const AUTH_CONFIG_KEY = ['providers'];

export function useAuthConfig(): UseQueryResult<AuthConfig> {
  return useProjectQuery(AUTH_CONFIG_KEY, fetchAuthConfig);
}
