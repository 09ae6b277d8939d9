const MAX_PREVIEW_LENGTH = 200;

/** The start of `sql` on one line, for a list row. */
export function getSqlPreview(sql: string): string {
  return sql.trimStart().slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ').trimEnd();
}
