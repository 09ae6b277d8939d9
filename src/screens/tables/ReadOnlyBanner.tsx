import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';

export function ReadOnlyBanner({ reason }: { reason: string }): ReactElement {
  return <Banner icon="lock-closed-outline" tone="neutral" title="Read-only" message={reason} />;
}
