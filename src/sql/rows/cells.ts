/** The start of a value that the query cut. It is not a string, so no statement can write it back. */
export interface Preview {
  preview: string;
  byteCount: number;
}

/** PostgreSQL's text form of a value, null for SQL NULL, or a preview. */
export type Cell = string | null | Preview;

/** One cell for each of `TableDefinition.columns`, in that order. */
export type Row = Cell[];

/** Pairs, because a column can be named `__proto__`. */
export type ColumnValues = [columnName: string, value: string][];

/** Values above this size are never loaded into a form. */
export const MAX_VALUE_BYTE_COUNT = 1024 * 1024;

export function isPreview(cell: Cell | undefined): cell is Preview {
  return typeof cell === 'object' && cell !== null;
}

/** For display only: a preview ends in an ellipsis. */
export function getDisplayValue(cell: Cell | undefined): string | null {
  return isPreview(cell) ? `${cell.preview}…` : (cell ?? null);
}
