import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { isApiError } from '../api/apiError';
import { PERSISTED_KEY_ROOT } from '../persistence/projectCache';
import { memoizeByServices } from '../services/memoizeByServices';

const STALE_TIME_MS = 30_000;

// The second element of every query key is the credential id, so that one token never reads another's cache.
export const queryKeys = {
  projectList: (credentialId: string): QueryKey => [PERSISTED_KEY_ROOT, credentialId, 'projects'],
  organizationList: (credentialId: string): QueryKey => [PERSISTED_KEY_ROOT, credentialId, 'organizations'],
  account: (credentialId: string, key: QueryKey): QueryKey => ['account', credentialId, ...key],
  project: (credentialId: string, projectRef: string, key: QueryKey): QueryKey => [
    'project',
    credentialId,
    projectRef,
    ...key,
  ],
};

export function matchCredentialQueries(credentialId: string): {
  predicate: (query: { queryKey: QueryKey }) => boolean;
} {
  return { predicate: ({ queryKey }) => queryKey[1] === credentialId };
}

export const getQueryClient = memoizeByServices((): QueryClient => {
  const queryClient: QueryClient = new QueryClient({
    // A failure is shown at once with Retry, and the connection monitor refetches after a reconnect.
    defaultOptions: { queries: { staleTime: STALE_TIME_MS, retry: false, networkMode: 'always' } },
    queryCache: new QueryCache({
      onError(error, { queryKey }) {
        if (queryKey[0] === 'project' && isApiError(error, 'project_paused')) {
          void queryClient.invalidateQueries({ queryKey: [PERSISTED_KEY_ROOT] });
        }
      },
    }),
  });
  return queryClient;
});
