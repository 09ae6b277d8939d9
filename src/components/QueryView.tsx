import type { ReactElement, ReactNode } from 'react';

import { isApiError } from '../api/apiError';
import { useIsOffline } from '../state/connection';
import { EmptyState } from './EmptyState';
import { ErrorBanner } from './ErrorBanner';
import { ListSkeleton } from './Skeleton';
import { Toolbar } from './Toolbar';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline and error states of `query`. Content that was loaded stays on screen under an error. */
export function QueryView<Data>({ query, skeleton = <ListSkeleton />, children }: QueryViewProps<Data>): ReactElement {
  const { data, error, refetch } = query;
  const isOffline = useIsOffline();
  // ConnectionBanner reports these two, with their actions.
  const isConnectionError = isApiError(error, 'unauthorized') || (isOffline && isApiError(error, 'network'));

  function renderBody(): ReactNode {
    if (data !== undefined) return children(data);
    if (isOffline)
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Not available offline"
          message="This loads as soon as you reconnect."
        />
      );
    if (error)
      return (
        <EmptyState
          icon="file-tray-outline"
          title="Couldn't load this"
          message="It appears here once the problem above is solved."
        />
      );
    return skeleton;
  }

  return (
    <>
      {error && !isConnectionError && (
        <Toolbar>
          <ErrorBanner error={error} onRetry={refetch} />
        </Toolbar>
      )}
      {renderBody()}
    </>
  );
}
