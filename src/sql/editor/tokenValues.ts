import type { Token } from '../tokenizer';

const ESCAPE_SEQUENCE = /\\(?:x([\da-fA-F]{1,2})|u([\da-fA-F]{4})|U0000([\da-fA-F]{4})|([0-7]{1,3})|([^]))|''|'[^']*'/g;
const CONTROL_CHARACTERS: Record<string, string> = { b: '\b', f: '\f', n: '\n', r: '\r', t: '\t' };

export function isStringToken(token: Token | undefined): boolean {
  return token?.type === 'string' || token?.type === 'dollar_string';
}

export function isNameToken(token: Token | undefined): boolean {
  return token?.type === 'word' || token?.type === 'quoted_identifier';
}

/** Length of the opening delimiter of a dollar-quoted string. */
export function getDollarTagLength(token: Token): number {
  return token.text.indexOf('$', 1) + 1;
}

function getContent({ text, isUnterminated }: Token, openingLength: number, closingLength: number): string {
  return text.slice(openingLength, isUnterminated ? undefined : -closingLength);
}

function decodeEscapeString(content: string): string {
  return content.replace(ESCAPE_SEQUENCE, (match, hexByte, shortCode, longCode, octalByte, character) => {
    const hexCode = hexByte ?? shortCode ?? longCode;
    if (hexCode !== undefined) return String.fromCharCode(parseInt(hexCode, 16));
    if (octalByte !== undefined) return String.fromCharCode(parseInt(octalByte, 8));
    if (character !== undefined) return CONTROL_CHARACTERS[character] ?? character;
    // Any other quoted match is the gap between two parts of a continued string.
    return match === "''" ? "'" : '';
  });
}

/** The value of a string token. Escapes are decoded far enough to read ASCII keywords. */
export function getStringValue(token: Token): string {
  if (token.type === 'dollar_string') return getContent(token, getDollarTagLength(token), getDollarTagLength(token));
  if (token.text.startsWith("'")) return getContent(token, 1, 1).replaceAll("''", "'");
  return decodeEscapeString(getContent(token, 2, 1));
}

/** The catalog name that a word or quoted identifier denotes. PostgreSQL folds ASCII letters only. */
export function getIdentifierName(token: Token): string {
  return token.type === 'quoted_identifier'
    ? getContent(token, 1, 1).replaceAll('""', '"')
    : token.text.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
}
