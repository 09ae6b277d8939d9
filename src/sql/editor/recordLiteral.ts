function readQuotedField(literal: string, start: number): { value: string; end: number } {
  // PostgreSQL doubles both quotes and backslashes inside a quoted field.
  let quoteIndex = literal.indexOf('"', start + 1);
  while (quoteIndex !== -1 && literal[quoteIndex + 1] === '"') quoteIndex = literal.indexOf('"', quoteIndex + 2);
  if (quoteIndex === -1) throw new Error(`Record literal has an unterminated field at offset ${start}`);
  return { value: literal.slice(start + 1, quoteIndex).replace(/(["\\])\1/g, '$1'), end: quoteIndex + 1 };
}

/** Parses PostgreSQL's text form of a row, such as `(1,,"a b")`. An empty unquoted field is NULL. */
export function parseRecordLiteral(literal: string): (string | null)[] {
  const values: (string | null)[] = [];
  for (let start = 1; start < literal.length;) {
    if (literal[start] === '"') {
      const { value, end } = readQuotedField(literal, start);
      values.push(value);
      start = end + 1;
    } else {
      const commaIndex = literal.indexOf(',', start);
      const end = commaIndex === -1 ? literal.length - 1 : commaIndex;
      values.push(end === start ? null : literal.slice(start, end));
      start = end + 1;
    }
  }
  return values;
}
