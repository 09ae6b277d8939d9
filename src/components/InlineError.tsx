import type { ReactElement } from 'react';

import { isApiError } from '../api/apiError';
import { useIsOffline } from '../state/connection';
import { ErrorBanner } from './ErrorBanner';

/** The failure of one read among several on a screen. ConnectionBanner reports a rejected token and being offline. */
export function InlineError({
  query,
}: {
  query: { error: Error | null; refetch: () => unknown };
}): ReactElement | null {
  const isOffline = useIsOffline();
  if (!query.error || isOffline || isApiError(query.error, 'unauthorized')) return null;
  return <ErrorBanner error={query.error} onRetry={query.refetch} />;
}
