import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Toolbar } from '../../components/Toolbar';

/** Explains a 402 from the logs endpoint. */
export function AllowanceBanner({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <Toolbar>
      <Banner
        icon="card-outline"
        tone="error"
        title="Log allowance used up"
        message="Logs have stopped. Check the organization's usage and billing."
        action={{ label: 'Retry', onPress: () => onRetry() }}
      />
    </Toolbar>
  );
}
