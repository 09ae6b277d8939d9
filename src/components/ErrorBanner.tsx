import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { isApiError } from '../api/apiError';
import { useCountdown } from '../hooks/useCountdown';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import { Banner } from './Banner';
import { describeError } from './errorDescription';

interface ErrorBannerProps {
  error: Error;
  /** For reads only. Adds Retry, and is called automatically when a rate limit ends. */
  onRetry?: () => unknown;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement {
  const retryAt = isApiError(error, 'rate_limited') ? error.details.retryAt : undefined;
  if (retryAt !== undefined) return <RateLimitBanner key={retryAt} retryAt={retryAt} onEnd={onRetry} />;
  return (
    <Banner tone="error" {...describeError(error)} action={onRetry && { label: 'Retry', onPress: () => onRetry() }} />
  );
}

function RateLimitBanner({ retryAt, onEnd }: { retryAt: number; onEnd?: () => unknown }): ReactElement {
  const secondCount = useCountdown(retryAt);
  const hasEnded = secondCount === 0;
  const isVisible = useIsScreenVisible();
  const handleEnd = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    if (hasEnded && isVisible) handleEnd();
  }, [hasEnded, isVisible]);

  return (
    <Banner
      icon="hourglass-outline"
      title={hasEnded ? 'Rate limited, retry now' : `Rate limited, retry in ${secondCount} s`}
    />
  );
}
