import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { goBack } from '../../components/Screen';

export function MissingSecretState(): ReactElement {
  return (
    <EmptyState
      icon="help-circle-outline"
      title="Secret not found"
      message="It may have been deleted."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
