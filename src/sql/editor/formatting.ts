import { formatDialect, postgresql } from 'sql-formatter';

import { tokenizeSql } from '../tokenizer';

const OPERATOR_CHARACTER = /^[-+*/<>=~!@#%^&|`?:]$/;

/** PostgreSQL ends an operator before a trailing `+` or `-`, unless it has a character that no SQL operator has. */
function splitOperator(characters: string): string[] {
  return /[~!@#%^&|`?]/.test(characters) ? [characters] : (characters.match(/.*[^+-]|[+-]/g) ?? []);
}

/** The texts that determine what the SQL means: its tokens, whole operators, and the line breaks that join strings. */
function getSignificantTexts(sql: string): string[] {
  const texts: string[] = [];
  let operator = '';
  tokenizeSql(sql).forEach(({ type, text }, index, tokens) => {
    if (type === 'symbol' && OPERATOR_CHARACTER.test(text)) {
      operator += text;
      return;
    }
    texts.push(...splitOperator(operator));
    operator = '';
    const isBetweenStrings = tokens[index - 1]?.type === 'string' && tokens[index + 1]?.type === 'string';
    if (type === 'whitespace' && isBetweenStrings) texts.push(/[\n\r]/.test(text) ? '\n' : ' ');
    else if (type !== 'whitespace' && type !== 'comment') texts.push(text);
  });
  return [...texts, ...splitOperator(operator)];
}

/** Returns null when the formatter cannot parse `sql`, or when its output differs in more than layout. */
export function formatSql(sql: string): string | null {
  try {
    const formattedSql = formatDialect(sql, { dialect: postgresql });
    const isEquivalent = JSON.stringify(getSignificantTexts(formattedSql)) === JSON.stringify(getSignificantTexts(sql));
    return isEquivalent ? formattedSql : null;
  } catch {
    return null;
  }
}
