import { MONO_GLYPH_WIDTH_RATIO } from '../../theme/typography';
import type { Diagram } from './diagram';
import { clamp, expandRect, getCenter, intersects, type Rect } from './geometry';
import { getCellCount, truncateToCells } from './monoText';
import { getCardEmphasis } from './tiles';

/** Sizes in viewport points. */
export const LABEL_FONT_SIZE = 10;
const LABEL_HEIGHT = 18;
const LABEL_PADDING = 6;
const LABEL_SPACING = 22;
const MAX_LABEL_CELL_COUNT = 22;

export interface OverviewLabel extends Rect {
  tableId: string;
  text: string;
}

/** Where cards are too small for their names, labels the most linked tables that fit without crowding, as a map does. */
export function placeOverviewLabels(diagram: Diagram, scale: number, selectedId: string | undefined): OverviewLabel[] {
  const candidates = diagram.cards
    .filter((card) => getCardEmphasis(card, selectedId) !== 'dimmed')
    .sort(
      (a, b) =>
        Number(b.table.id === selectedId) - Number(a.table.id === selectedId) ||
        b.neighborIds.size - a.neighborIds.size,
    );
  const labels: OverviewLabel[] = [];
  for (const card of candidates) {
    const text = truncateToCells(card.table.label, MAX_LABEL_CELL_COUNT);
    const width = (getCellCount(text) * LABEL_FONT_SIZE * MONO_GLYPH_WIDTH_RATIO + 2 * LABEL_PADDING) / scale;
    const height = LABEL_HEIGHT / scale;
    const center = getCenter(card);
    const rect = {
      x: clamp(center.x - width / 2, 0, diagram.size.width - width),
      y: center.y - height / 2,
      width,
      height,
    };
    const reservedRect = expandRect(rect, LABEL_SPACING / scale);
    if (!labels.some((label) => intersects(label, reservedRect)))
      labels.push({ ...rect, tableId: card.table.id, text });
  }
  return labels;
}
