import type { ReactElement } from 'react';

import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface DialogProps {
  title: string;
  subtitle?: string;
  message: string;
  action: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

/** A two-way question, open while mounted. Destructive writes use the typed confirmation of useWrite instead. */
export function Dialog({
  title,
  subtitle,
  message,
  action,
  cancelLabel = 'Cancel',
  onCancel,
}: DialogProps): ReactElement {
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onCancel}
      footer={<ButtonRow secondary={{ label: cancelLabel, onPress: onCancel }} primary={action} />}
    >
      <Text variant="detail" color="onSurfaceVariant">
        {message}
      </Text>
    </Sheet>
  );
}
