import { useState } from 'react';

// The formatter blocks the JavaScript thread for about 25 ms per kB.
const MAX_FORMATTED_LENGTH = 100_000;

interface Formatting {
  /** Why the current text was left as it is, in the user's words. */
  refusal: string | null;
  formatText: () => Promise<void>;
}

export function useFormatting(text: string, onFormatted: (text: string) => void): Formatting {
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const isTooLong = text.length > MAX_FORMATTED_LENGTH;
  const message = isTooLong
    ? 'Format works on up to 100 kB.'
    : 'It has syntax that the formatter would change or cannot read.';

  async function formatText(): Promise<void> {
    const { formatSql } = await import('../../../sql/editor/formatting');
    const formattedText = isTooLong ? null : formatSql(text);
    if (formattedText === null) setRefusedText(text);
    else onFormatted(formattedText);
  }
  return { refusal: refusedText === text ? message : null, formatText };
}
