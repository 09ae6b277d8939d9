import type { Batch } from './batch';

interface SourcePosition {
  /** Offset in the user's SQL. */
  offset: number;
  /** True when PostgreSQL points at text that the app added at `offset`. */
  isInInsertion: boolean;
}

/** The endpoint applies PostgreSQL's position, which counts code points, to UTF-16 lines. This reverses both steps. */
function getQueryOffset(query: string, lineNumber: number, caretOffset: number): number {
  const precedingLines = query.split('\n', lineNumber - 1);
  const codePointCount = precedingLines.reduce((sum, line) => sum + line.length + 1, caretOffset);
  let offset = 0;
  for (let index = 0; index < codePointCount; index += 1) offset += (query.codePointAt(offset) ?? 0) > 0xffff ? 2 : 1;
  return offset;
}

/** Maps the `LINE n:` position of an error in `batch.query` to the user's SQL. */
export function findSourcePosition(
  { query, insertions }: Batch,
  { lineNumber, caretOffset }: { lineNumber: number; caretOffset: number },
): SourcePosition {
  // The endpoint reports line 0 for a position at the end of its input.
  const queryOffset = lineNumber === 0 ? query.length : getQueryOffset(query, lineNumber, caretOffset);
  let offset = Math.min(queryOffset, query.length);
  for (const insertion of insertions) {
    if (offset < insertion.offset) break;
    if (offset < insertion.offset + insertion.text.length) return { offset: insertion.offset, isInInsertion: true };
    offset -= insertion.text.length;
  }
  return { offset, isInInsertion: false };
}
