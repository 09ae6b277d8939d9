import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '../services/ServicesContext';
import { IconButton } from './IconButton';

const FEEDBACK_DURATION_MS = 1500;

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { clipboard, haptics, clock } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (isCopied) return clock.schedule(() => setIsCopied(false), FEEDBACK_DURATION_MS);
  }, [isCopied, clock]);

  async function copyText(): Promise<void> {
    await clipboard.writeText(text);
    haptics.play('selection');
    setIsCopied(true);
  }

  return (
    <IconButton
      isPlain
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      color={isCopied ? 'success' : undefined}
      label={isCopied ? 'Copied' : label}
      onPress={copyText}
    />
  );
}
