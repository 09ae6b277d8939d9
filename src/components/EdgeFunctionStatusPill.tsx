import type { ReactElement } from 'react';

import { formatEnumValue } from '../format/text';
import { Pill } from './Pill';

export function EdgeFunctionStatusPill({ status }: { status: string }): ReactElement {
  if (status === 'ACTIVE') return <Pill label="Active" tone="success" icon="checkmark-circle" />;
  return (
    <Pill label={formatEnumValue(status)} tone={status === 'THROTTLED' ? 'warning' : 'neutral'} icon="alert-circle" />
  );
}
