import { useState, type ReactElement } from 'react';

import { usePendingConfirmation, type PendingConfirmation } from '../state/confirmation';
import { ButtonRow } from './ButtonRow';
import { CodeBox } from './CodeBox';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const GENERIC_PHRASE = 'confirm';

/** Shows the confirmation that `requestConfirmation` is waiting for. Mounted once, at the root. */
export function ConfirmationSheet(): ReactElement | null {
  const confirmation = usePendingConfirmation();
  if (!confirmation) return null;
  const { title, projectName, subject, message, sql, settle } = confirmation;

  return (
    <Sheet
      title={title}
      subtitle={[projectName, subject].filter(Boolean).join(' · ')}
      icon="warning-outline"
      tone="error"
      onClose={() => settle(false)}
      footer={<ConfirmationForm confirmation={confirmation} />}
    >
      <Text variant="detail" color="onSurfaceVariant">
        {message}
      </Text>
      {sql !== undefined && <CodeBox code={sql} />}
    </Sheet>
  );
}

function ConfirmationForm({ confirmation }: { confirmation: PendingConfirmation }): ReactElement {
  const { objectName, actionLabel, settle } = confirmation;
  const [text, setText] = useState('');
  const phrase = text.trim();
  const isMatch = phrase.toLowerCase() === GENERIC_PHRASE || (phrase !== '' && phrase === objectName);

  return (
    <>
      <TextField
        isCode
        value={text}
        onChangeText={setText}
        label="Type to confirm"
        labelContent={
          <Text variant="label" color="onSurfaceMuted" numberOfLines={3}>
            Type{' '}
            {objectName !== undefined && (
              <>
                <Text variant="monoSmallStrong">{objectName}</Text> or{' '}
              </>
            )}
            <Text variant="monoSmallStrong">{GENERIC_PHRASE}</Text>
          </Text>
        }
      />
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: () => settle(false) }}
        primary={{ label: actionLabel, variant: 'destructive', isDisabled: !isMatch, onPress: () => settle(true) }}
      />
    </>
  );
}
