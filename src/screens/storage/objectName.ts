import { transliterate } from 'transliteration';

import { findNameError, INVALID_NAME_CHARACTER, MAX_NAME_LENGTH, splitExtension } from './objectKey';

const FALLBACK_STEM = 'file';

function convertToKeyCharacters(text: string): string {
  return (
    transliterate(text.normalize('NFKC'))
      .replace(/[[{<]/g, '(')
      .replace(/[\]}>]/g, ')')
      .replace(/["`]/g, "'")
      // "Invoice #12" reads the same without the sign.
      .replace(/(^|\s)#(?=\d)/g, '$1')
      .replace(/\s+/g, ' ')
      .replace(INVALID_NAME_CHARACTER, '_')
      .trim()
  );
}

/** Returns a name that the platform accepts, with the extension and as much of `fileName` as it can keep. */
export function sanitizeObjectName(fileName: string): string {
  if (findNameError(fileName) === null) return fileName;

  const { stem, extension } = splitExtension(fileName);
  const keyExtension = convertToKeyCharacters(extension).replace(/^\.$| /g, '');
  const keyStem = convertToKeyCharacters(stem).slice(0, MAX_NAME_LENGTH - keyExtension.length);
  const name = /[A-Za-z0-9]/.test(keyStem) ? `${keyStem}${keyExtension}` : `${FALLBACK_STEM}${keyExtension}`;
  // Only the placeholder's name and an overlong extension can still be invalid.
  return findNameError(name) === null ? name : `${FALLBACK_STEM}${name}`.slice(0, MAX_NAME_LENGTH);
}
