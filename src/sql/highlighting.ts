import { SQL_KEYWORDS } from './keywords';
import { tokenizeSql, type Token } from './tokenizer';

export type HighlightKind = 'plain' | 'keyword' | 'function' | 'string' | 'number' | 'comment';

export interface HighlightSpan {
  kind: HighlightKind;
  text: string;
}

export function getHighlightKind(token: Token, nextToken: Token | undefined): HighlightKind {
  switch (token.type) {
    case 'word':
      if (SQL_KEYWORDS.has(token.text.toLowerCase())) return 'keyword';
      return nextToken?.text === '(' ? 'function' : 'plain';
    case 'string':
    case 'dollar_string':
      return 'string';
    case 'number':
    case 'parameter':
      return 'number';
    case 'comment':
      return 'comment';
    default:
      return 'plain';
  }
}

/** Returns spans whose texts concatenate to `sql`. Whitespace joins the previous span, which halves the span count. */
export function highlightSql(sql: string): HighlightSpan[] {
  const spans: HighlightSpan[] = [];
  tokenizeSql(sql).forEach((token, index, tokens) => {
    const kind = getHighlightKind(token, tokens[index + 1]);
    const previousSpan = spans.at(-1);
    if (previousSpan && (previousSpan.kind === kind || token.type === 'whitespace')) previousSpan.text += token.text;
    else spans.push({ kind, text: token.text });
  });
  return spans;
}
