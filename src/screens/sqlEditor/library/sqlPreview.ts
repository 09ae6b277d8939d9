import { highlightSql, type HighlightSpan } from '../../../sql/highlighting';

const MAX_PREVIEW_LENGTH = 300;

/** The start of `sql` without line breaks, for a list row. It is highlighted first, because a line break ends a comment. */
export function getSqlPreview(sql: string): HighlightSpan[] {
  const spans = highlightSql(sql.trim().slice(0, MAX_PREVIEW_LENGTH));
  return spans.map(({ kind, text }) => ({ kind, text: text.replace(/\s+/g, ' ') }));
}
