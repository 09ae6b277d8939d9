import type { ReactElement } from 'react';

import { useServices } from '../services/ServicesContext';
import { dismissOldestDetachedFailure, useOldestDetachedFailure } from '../state/detachedFailure';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { WriteStatus } from './WriteStatus';

/** Reports a write that failed after the user left it, which would otherwise pass for a success. */
export function DetachedFailureSheet(): ReactElement | null {
  const services = useServices();
  const failure = useOldestDetachedFailure();
  if (!failure) return null;

  const dismiss = (): void => dismissOldestDetachedFailure(services);
  return (
    <Sheet
      title="Your earlier change"
      subtitle={failure.projectName}
      onClose={dismiss}
      footer={<Button variant="secondary" label="Dismiss" onPress={dismiss} />}
    >
      <WriteStatus write={{ error: failure.error, isBlockedByReadOnly: false }} failureTitle="Couldn't finish it" />
    </Sheet>
  );
}
