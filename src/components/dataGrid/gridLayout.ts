import { space } from '../../theme/tokens';
import { MONO_GLYPH_WIDTH_RATIO, typography } from '../../theme/typography';

/** PostgreSQL's text form of a value; null is SQL NULL. */
export type GridValue = string | null;

export interface GridColumn {
  name: string;
  typeLabel?: string;
  isPrimaryKey?: boolean;
  isNumeric?: boolean;
  /** Draws values as links, for foreign keys. */
  isLink?: boolean;
  sortDirection?: 'ascending' | 'descending';
}

export interface ColumnLayout {
  column: GridColumn;
  index: number;
  left: number;
  width: number;
}

export const MAX_CELL_CHARACTER_COUNT = 32;
const MIN_CELL_CHARACTER_COUNT = 4;
const MAX_PINNED_CHARACTER_COUNT = 13;
const MARKER_CHARACTER_COUNT = 2;
const SAMPLED_ROW_COUNT = 50;

function getCharacterCount(column: GridColumn, values: GridValue[]): number {
  return Math.max(
    MIN_CELL_CHARACTER_COUNT,
    column.name.length + [column.isPrimaryKey, column.sortDirection].filter(Boolean).length * MARKER_CHARACTER_COUNT,
    column.typeLabel?.length ?? 0,
    ...values.map((value) => (value?.length ?? 0) + (column.isLink ? MARKER_CHARACTER_COUNT : 0)),
  );
}

/** Sizes each column to its content, and stretches the columns when together they are narrower than `minWidth`. */
export function computeColumnLayouts(
  columns: readonly GridColumn[],
  rows: readonly (readonly GridValue[])[],
  { fontScale, minWidth }: { fontScale: number; minWidth: number },
): ColumnLayout[] {
  const glyphWidth = typography.monoSmall.fontSize * MONO_GLYPH_WIDTH_RATIO * fontScale;
  const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT);
  const contentWidths = columns.map((column, index) => {
    const characterCount = getCharacterCount(
      column,
      sampledRows.map((row) => row[index] ?? null),
    );
    const maxCount = index === 0 && columns.length > 1 ? MAX_PINNED_CHARACTER_COUNT : MAX_CELL_CHARACTER_COUNT;
    return Math.ceil(Math.min(characterCount, maxCount) * glyphWidth) + 2 * space.md + space.xs;
  });
  const stretchFactor = Math.max(1, minWidth / contentWidths.reduce((sum, width) => sum + width, 0));

  let right = 0;
  return columns.map((column, index) => {
    const left = right;
    const width = (contentWidths[index] ?? 0) * stretchFactor;
    right += width;
    return { column, index, left, width };
  });
}

/** The scrolling columns that intersect `[left, right]`. The pinned first column is not among them. */
export function getColumnsInRange(layouts: ColumnLayout[], left: number, right: number): ColumnLayout[] {
  return layouts.filter((layout) => layout.index > 0 && layout.left + layout.width >= left && layout.left <= right);
}
