const STRAIGHT_QUOTES: Record<string, string> = { '‘': "'", '’': "'", '‚': "'", '“': '"', '”': '"', '„': '"' };

/**
 * Undoes the substitution that the iOS keyboard made in the keystroke that turned `previousText` into `text`: a curly
 * quote for a straight one, or an em dash for two hyphens. Stored and pasted text keeps its punctuation.
 */
export function undoSmartPunctuation(previousText: string, text: string): string {
  let index = 0;
  while (index < text.length && text[index] === previousText[index]) index += 1;
  const character = text.charAt(index);
  const followingText = text.slice(index + 1);
  const replacedText = previousText.slice(index);
  const isDeletion = replacedText.endsWith(character + followingText);
  if (isDeletion || !replacedText.endsWith(followingText)) return text;

  const original = character === '—' && previousText[index] === '-' ? '--' : STRAIGHT_QUOTES[character];
  return original === undefined ? text : `${text.slice(0, index)}${original}${followingText}`;
}
