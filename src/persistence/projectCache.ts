import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStore } from '../services/stores';

const FORMAT_VERSION = '1';

/** First key element of the only queries that are written to disk: the project and organization lists. */
export const PERSISTED_KEY_ROOT = 'persisted';

const isPersistedKey = (queryKey: QueryKey): boolean => queryKey[0] === PERSISTED_KEY_ROOT;

/** A list whose last refetch failed is stored as its last success, so that going offline does not empty the cache. */
function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, fetchStatus: 'idle' },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the stored lists into `queryClient`, and stores them again whenever one changes. */
export async function attachProjectCache(queryClient: QueryClient, storage: KeyValueStore): Promise<void> {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'project-cache',
    throttleTime: 0,
    serialize: serializeWithoutErrors,
  });
  const options = { queryClient, persister, buster: FORMAT_VERSION };

  queryClient.setQueryDefaults([PERSISTED_KEY_ROOT], { gcTime: Infinity });
  // An unreadable cache is removed by the library, and the lists are fetched again.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  await queryClient.invalidateQueries({ queryKey: [PERSISTED_KEY_ROOT], refetchType: 'none' });

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!isPersistedKey(query.queryKey) || (type !== 'updated' && type !== 'removed')) return;
    void persistQueryClientSave({
      ...options,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) => isPersistedKey(queryKey) && state.data !== undefined,
      },
    });
  });
}
