import { parse } from 'lossless-json';

const INDENT = '  ';
/** A string, an empty container, a structural character, or a number or keyword. */
const JSON_TOKEN = /"[^"\\]*(?:\\.[^"\\]*)*"|\{\s*\}|\[\s*\]|[{}[\],:]|[^\s"{}[\],:]+/g;
const CURLY_QUOTE = /[“”„‟«»‘’]/;

function isValidJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/**
 * Indents valid JSON and returns any other `text` unchanged. It changes whitespace only: parsing into objects would
 * reorder integer-like keys and drop duplicate keys.
 */
export function formatJson(text: string): string {
  if (!isValidJson(text)) return text;

  let depth = 0;
  const formatToken = (token: string): string => {
    if (token === '{' || token === '[') return `${token}\n${INDENT.repeat(++depth)}`;
    if (token === '}' || token === ']') return `\n${INDENT.repeat(--depth)}${token}`;
    if (token === ',') return `,\n${INDENT.repeat(depth)}`;
    if (token === ':') return ': ';
    return token.startsWith('"') ? token : token.replace(/\s/g, '');
  };
  return (text.match(JSON_TOKEN) ?? []).map(formatToken).join('');
}

/** The messages of JSON.parse differ between engines, and Hermes gives no offset. */
function findErrorOffset(text: string): number {
  try {
    parse(text, null, { onDuplicateKey: () => undefined });
  } catch (error) {
    const offset = /at position (\d+)$/.exec(error instanceof Error ? error.message : '')?.[1];
    if (offset !== undefined) return Number(offset);
  }
  return text.length;
}

/** Returns null for valid JSON, and otherwise a message for the user that names the cause. */
export function findJsonError(text: string): string | null {
  if (isValidJson(text)) return null;
  if (text.trim() === '') return 'Enter JSON, such as {}.';

  const offset = findErrorOffset(text);
  const precedingText = text.slice(0, offset);
  const character = text.charAt(offset);
  const location = `line ${precedingText.split('\n').length}`;

  const curlyQuote = CURLY_QUOTE.exec(character === '' ? text : character)?.[0];
  if (curlyQuote) return `JSON needs straight quotes ("), but there is a curly quote (${curlyQuote}).`;
  if (character === '') return 'The JSON ends too early. A closing quote or bracket is missing.';
  if (character === "'") return `JSON needs double quotes ("), but ${location} has a single quote (').`;
  if (/[}\]]/.test(character) && precedingText.trimEnd().endsWith(',')) {
    return `Remove the comma before ${character} on ${location}.`;
  }
  return `This is not valid JSON. Check ${location}, at: ${text.slice(offset, offset + 20).split('\n')[0]}`;
}
