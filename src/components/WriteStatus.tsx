import type { ReactElement } from 'react';

import { hasUnknownOutcome, isApiError } from '../api/apiError';
import type { WriteState } from '../hooks/useWrite';
import { Banner } from './Banner';
import { ErrorBanner } from './ErrorBanner';
import { describeError } from './errorDescription';

interface WriteStatusProps {
  write: Pick<WriteState, 'error' | 'isBlockedByReadOnly'>;
  /** Such as "Couldn't save". */
  failureTitle: string;
}

/** Says why a write failed or is switched off. It belongs directly above the button that starts the write. */
export function WriteStatus({ write, failureTitle }: WriteStatusProps): ReactElement | null {
  const { error, isBlockedByReadOnly } = write;
  if (!error) {
    return isBlockedByReadOnly ? (
      <Banner
        icon="lock-closed-outline"
        tone="neutral"
        title="Read-only mode"
        message="Turn it off in the project menu to make changes."
      />
    ) : null;
  }
  if (isApiError(error, 'rate_limited')) return <ErrorBanner error={error} />;

  const { icon, title, detail } = describeError(error);
  if (hasUnknownOutcome(error)) {
    return (
      <Banner
        icon="help-circle-outline"
        title="This may have gone through"
        message={`${title}. Check the result before you try again.`}
        detail={detail}
      />
    );
  }
  return <Banner icon={icon} tone="error" title={failureTitle} message={title} detail={detail} />;
}
