import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { describeError } from '../../components/errorDescription';
import { Toolbar } from '../../components/Toolbar';

interface EditorNoticesProps {
  /** Why the last Run sent nothing. */
  runRefusal: Error | null;
  formatRefusal: string | null;
  hasSecret: boolean;
}

export function EditorNotices({ runRefusal, formatRefusal, hasSecret }: EditorNoticesProps): ReactElement | null {
  if (runRefusal === null && formatRefusal === null && !hasSecret) return null;
  return (
    <Toolbar>
      {runRefusal && (
        <Banner icon="hand-left-outline" tone="error" title="Not run" message={describeError(runRefusal).title} />
      )}
      {formatRefusal !== null && <Banner icon="color-wand-outline" title="Not formatted" message={formatRefusal} />}
      {hasSecret && (
        <Banner
          icon="eye-off-outline"
          tone="neutral"
          title="This SQL holds a secret"
          message="It is not kept as a draft, and History hides the value."
        />
      )}
    </Toolbar>
  );
}
