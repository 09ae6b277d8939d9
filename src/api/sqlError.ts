import type { SqlErrorFields } from './apiError';

const ERROR_HEADER = /(?:ERROR|FATAL):\s+([0-9A-Z]{5}): /;
const SECTION_START = /\n(?=LINE \d+: |(?:DETAIL|HINT|QUERY|CONTEXT): )/;
const POSITION_SECTION = /^(LINE (\d+): )(.*)\n( *)\^/;

function parsePosition(sections: string[]): SqlErrorFields['position'] {
  const match = sections.map((section) => POSITION_SECTION.exec(section)).find(Boolean);
  if (!match) return undefined;
  const [, prefix = '', lineNumber, excerpt = '', indentation = ''] = match;
  return { lineNumber: Number(lineNumber), excerpt, caretOffset: indentation.length - prefix.length };
}

/** Extracts PostgreSQL's fields from the query endpoint's error text. Returns null when it has no SQLSTATE. */
export function parseSqlError(errorText: string): SqlErrorFields | null {
  const header = ERROR_HEADER.exec(errorText);
  if (!header?.[1]) return null;

  const [message = '', ...sections] = errorText.slice(header.index + header[0].length).split(SECTION_START);
  const findSection = (label: string): string | undefined =>
    sections
      .find((section) => section.startsWith(label))
      ?.slice(label.length)
      .trim();

  return {
    sqlState: header[1],
    message: message.trim(),
    detail: findSection('DETAIL:'),
    hint: findSection('HINT:'),
    context: findSection('CONTEXT:'),
    position: parsePosition(sections),
  };
}
