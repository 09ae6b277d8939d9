import { unparse } from 'papaparse';

type ExportRow = readonly (string | null)[];

/** Text that a spreadsheet would evaluate. A plain negative number is data, and stays exact. */
const FORMULA_PATTERN = /^(?!-\d+(?:\.\d+)?(?:e[+-]?\d+)?$)(?:[\t\r]|\s*[=+\-@＝＋－＠])/i;
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** NULL is an empty field and the empty string is `""`, as in PostgreSQL's COPY. */
export function serializeCsv(columnNames: readonly string[], rows: readonly ExportRow[]): string {
  // A locale whose list separator is a semicolon would otherwise start a new cell, and a formula, inside a value.
  const needsQuotes = (value: unknown): boolean => value === '' || /[;\t]/.test(String(value));
  return BYTE_ORDER_MARK + unparse([columnNames, ...rows], { escapeFormulae: FORMULA_PATTERN, quotes: needsQuotes });
}

/** `a, a` becomes `a, a_2`. A generated name never collides with another of `names`. */
function deduplicateNames(names: readonly string[]): string[] {
  const usedNames = new Set(names);
  return names.map((name, index) => {
    if (names.indexOf(name) === index) return name;
    let suffix = 2;
    while (usedNames.has(`${name}_${suffix}`)) suffix += 1;
    usedNames.add(`${name}_${suffix}`);
    return `${name}_${suffix}`;
  });
}

/** An array of objects whose values are strings or null. It is built as text, since objects reorder integer-like keys. */
export function serializeJson(columnNames: readonly string[], rows: readonly ExportRow[]): string {
  const keys = deduplicateNames(columnNames).map((name) => JSON.stringify(name));
  const objects = rows.map(
    (row) => `\n  {${keys.map((key, index) => `${key}: ${JSON.stringify(row[index] ?? null)}`).join(', ')}}`,
  );
  return `[${objects.join(',')}\n]\n`;
}

/** `baseName` may be a table name, which can hold path separators and any other character. */
export function buildExportFileName(baseName: string, extension: string): string {
  return `${baseName.replace(/[^\p{L}\p{N}_-]+/gu, '_') || 'export'}.${extension}`;
}
