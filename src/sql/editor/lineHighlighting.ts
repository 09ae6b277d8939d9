import { getHighlightKind, type HighlightSpan } from '../highlighting';
import { getTokenEnd, type Token } from '../tokenizer';

export interface HighlightedLine {
  /** Their texts concatenate to the line, with its line feed. */
  spans: HighlightSpan[];
  /** Index in `spans` of the token that has the error, or -1. */
  errorSpanIndex: number;
}

/** The token at `errorOffset`, or the last one before it when that offset is in whitespace or at the end. */
export function findErrorToken(tokens: Token[], errorOffset: number): Token | undefined {
  return tokens.findLast(({ type, start }) => start <= errorOffset && type !== 'whitespace' && type !== 'comment');
}

/** Groups highlighted spans by line, so that an edit re-renders only the lines that it changes. */
export function highlightLines(tokens: Token[], errorOffset: number | null): HighlightedLine[] {
  const errorToken = errorOffset === null ? undefined : findErrorToken(tokens, errorOffset);
  let line: HighlightedLine = { spans: [], errorSpanIndex: -1 };
  const lines = [line];

  tokens.forEach((token, tokenIndex) => {
    const kind = getHighlightKind(token, tokens[tokenIndex + 1]);
    for (let start = token.start; start < getTokenEnd(token);) {
      const lineFeedIndex = token.text.indexOf('\n', start - token.start);
      const text = token.text.slice(start - token.start, lineFeedIndex === -1 ? undefined : lineFeedIndex + 1);
      const previousSpan = line.errorSpanIndex === line.spans.length - 1 ? undefined : line.spans.at(-1);

      if (token === errorToken) line.errorSpanIndex = line.spans.push({ kind, text }) - 1;
      else if (previousSpan && (previousSpan.kind === kind || token.type === 'whitespace')) previousSpan.text += text;
      else line.spans.push({ kind, text });

      if (lineFeedIndex !== -1) {
        line = { spans: [], errorSpanIndex: -1 };
        lines.push(line);
      }
      start += text.length;
    }
  });
  return lines;
}
