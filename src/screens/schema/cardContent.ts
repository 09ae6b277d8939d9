import { MONO_GLYPH_WIDTH_RATIO } from '../../theme/typography';
import { clamp } from './geometry';
import type { Column, Table } from './schemaGraph';

/** Sizes in diagram units, which are points at scale 1. */
export const CARD = {
  headerHeight: 34,
  rowHeight: 24,
  bottomPadding: 2,
  sidePadding: 10,
  radius: 12,
  markWidth: 16,
  titleFontSize: 13,
  rowFontSize: 11.5,
} as const;

export const ROW_GLYPH_WIDTH = CARD.rowFontSize * MONO_GLYPH_WIDTH_RATIO;
export const TITLE_GLYPH_WIDTH = CARD.titleFontSize * MONO_GLYPH_WIDTH_RATIO;

/** Fits the row `created_at timestamptz`. */
const MIN_CARD_WIDTH = 188;
/** Two cards of this width still fit a phone side by side, at a readable scale. */
const MAX_CARD_WIDTH = 216;
/** The share of rows that fit the card width untruncated. One long name must not widen every card. */
const FITTING_ROW_SHARE = 0.95;
const MAX_UNFOLDED_COLUMN_COUNT = 8;
const MIN_FOLDED_COLUMN_COUNT = 4;

export type ColumnMark = 'primaryKey' | 'foreignKey' | 'unique';

export interface CardContent {
  columns: Column[];
  /** The row that expands or folds a long card, or null. */
  footerLabel: string | null;
  height: number;
}

export function getColumnMarks({ isPrimaryKey, isForeignKey, isUnique }: Column): ColumnMark[] {
  const marks: (ColumnMark | false)[] = [
    isPrimaryKey && 'primaryKey',
    isForeignKey && 'foreignKey',
    isUnique && 'unique',
  ];
  return marks.filter((mark) => mark !== false);
}

export function formatColumnType({ typeName, isNullable }: Column): string {
  return isNullable ? `${typeName}?` : typeName;
}

/** Every column at which a link ends stays visible when a card is folded. */
function getFoldedColumns({ columns, isExternal }: Table): Column[] {
  const isLinked = (column: Column): boolean => column.isForeignKey || column.isReferenced;
  if (isExternal) return columns.filter(isLinked);
  if (columns.length <= MAX_UNFOLDED_COLUMN_COUNT) return columns;

  const isKey = (column: Column): boolean => isLinked(column) || column.isPrimaryKey || column.isUnique;
  const fillerCount = Math.max(0, MIN_FOLDED_COLUMN_COUNT - columns.filter(isKey).length);
  const fillers = columns.filter((column) => !isKey(column)).slice(0, fillerCount);
  const folded = columns.filter((column) => isKey(column) || fillers.includes(column));
  // The footer takes a row itself, so hiding a single column saves nothing.
  return folded.length >= columns.length - 1 ? columns : folded;
}

export function isFoldedAway(table: Table, columnName: string): boolean {
  return !getFoldedColumns(table).some(({ name }) => name === columnName);
}

export function getCardContent(table: Table, isExpanded: boolean): CardContent {
  const foldedColumns = getFoldedColumns(table);
  const hiddenCount = table.isExternal ? 0 : table.columns.length - foldedColumns.length;
  const columns = isExpanded && hiddenCount > 0 ? table.columns : foldedColumns;
  const toggleLabel = isExpanded ? 'Show fewer' : `+ ${hiddenCount} more columns`;
  const footerLabel = hiddenCount > 0 ? toggleLabel : null;
  const rowCount = Math.max(1, columns.length + (footerLabel ? 1 : 0));
  return { columns, footerLabel, height: CARD.headerHeight + rowCount * CARD.rowHeight + CARD.bottomPadding };
}

/** All cards of a diagram are equally wide, so that they form columns. */
export function getCardWidth(tables: Table[]): number {
  const getPercentile = (lengths: number[]): number =>
    lengths.sort((a, b) => a - b)[Math.floor(lengths.length * FITTING_ROW_SHARE)] ?? 0;
  const titleLength = getPercentile(tables.map(({ label }) => label.length));
  const rowLength = getPercentile(
    tables.flatMap(getFoldedColumns).map((column) => column.name.length + 1 + formatColumnType(column).length),
  );
  const contentWidth = Math.max(titleLength * TITLE_GLYPH_WIDTH, CARD.markWidth + rowLength * ROW_GLYPH_WIDTH);
  return clamp(Math.ceil(contentWidth) + 2 * CARD.sidePadding, MIN_CARD_WIDTH, MAX_CARD_WIDTH);
}

/** The distance from the top of a card to the middle of row `rowIndex`. */
export function getRowCenterY(rowIndex: number): number {
  return CARD.headerHeight + (rowIndex + 0.5) * CARD.rowHeight;
}
