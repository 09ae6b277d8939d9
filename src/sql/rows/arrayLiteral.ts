export type ArrayElement = string | null;

/** A quoted or a bare element with the separator after it. Whitespace is the ASCII set that PostgreSQL skips. */
const ELEMENT = /[ \t-\r]*(?:"([^"\\]*(?:\\[^][^"\\]*)*)"[ \t-\r]*|([^"\\{},]+))([,}])/y;

/** Returns null unless `text` is a one-dimensional array literal with default bounds. */
export function parseArrayLiteral(text: string): ArrayElement[] | null {
  const literal = text.trim();
  if (/^\{[ \t-\r]*\}$/.test(literal)) return [];
  if (!literal.startsWith('{')) return null;

  const elements: ArrayElement[] = [];
  ELEMENT.lastIndex = 1;
  for (let match = ELEMENT.exec(literal); match; match = ELEMENT.exec(literal)) {
    const [, quoted, bare = '', separator] = match;
    const bareValue = bare.replace(/[ \t-\r]+$/, '');
    if (quoted !== undefined) elements.push(quoted.replace(/\\([^])/g, '$1'));
    else if (bareValue === '') return null;
    else elements.push(bareValue.toUpperCase() === 'NULL' ? null : bareValue);
    if (separator === '}') return ELEMENT.lastIndex === literal.length ? elements : null;
  }
  return null;
}

/** Quotes exactly where PostgreSQL does, so that an unchanged array keeps its text. */
export function serializeArrayLiteral(elements: readonly ArrayElement[]): string {
  const texts = elements.map((element) => {
    if (element === null) return 'NULL';
    return /^$|^null$|["\\{}, \t-\r]/i.test(element) ? `"${element.replace(/["\\]/g, '\\$&')}"` : element;
  });
  return `{${texts.join(',')}}`;
}
