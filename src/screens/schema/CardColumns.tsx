import type { ReactElement } from 'react';
import { Path, Rect as SvgRect, Text as SvgText } from 'react-native-svg';

import { fontFamily, getTint, useTheme } from '../../theme';
import {
  CARD,
  formatColumnType,
  getColumnMarks,
  getRowCenterY,
  ROW_GLYPH_WIDTH,
  TITLE_GLYPH_WIDTH,
} from './cardContent';
import { ColumnMarkIcon, MARK_SIZE } from './ColumnMarkIcon';
import type { DiagramCard } from './diagram';
import type { Rect } from './geometry';
import { fitColumnRow, getBaselineY, getCellCount, truncateToCells } from './monoText';
import type { Column, TableKind } from './schemaGraph';

const KIND_TAGS: Record<TableKind, string> = {
  table: '',
  'partitioned table': 'partitioned',
  view: 'view',
  'materialized view': 'mat. view',
  'foreign table': 'foreign',
};
const TAG_FONT_SIZE = 9;
const TAG_GLYPH_WIDTH = (ROW_GLYPH_WIDTH * TAG_FONT_SIZE) / CARD.rowFontSize;
const NAME_X = CARD.sidePadding + CARD.markWidth;

interface CardColumnsProps {
  card: DiagramCard;
  /** Rows outside this part of the diagram are left out. */
  clipRect: Rect;
  highlightedColumnName: string | undefined;
}

/** The header and rows of a card, relative to its top left corner. */
export function CardColumns({ card, clipRect, highlightedColumnName }: CardColumnsProps): ReactElement {
  const { colors } = useTheme();
  const isInClipRect = (centerY: number): boolean =>
    Math.abs(card.y + centerY - clipRect.y - clipRect.height / 2) < (clipRect.height + CARD.headerHeight) / 2;

  return (
    <>
      {isInClipRect(CARD.headerHeight / 2) && <CardHeader card={card} />}
      {card.columns.map(
        (column, rowIndex) =>
          isInClipRect(getRowCenterY(rowIndex)) && (
            <ColumnRow
              key={column.name}
              column={column}
              centerY={getRowCenterY(rowIndex)}
              width={card.width}
              isHighlighted={column.name === highlightedColumnName}
            />
          ),
      )}
      {card.footerLabel !== null && (
        <SvgText x={NAME_X} y={getBaselineY(getRowCenterY(card.columns.length), CARD.rowFontSize)} fill={colors.accent}>
          {card.footerLabel}
        </SvgText>
      )}
    </>
  );
}

function CardHeader({ card: { table, width } }: { card: DiagramCard }): ReactElement {
  const { colors } = useTheme();
  const { radius, headerHeight, sidePadding, titleFontSize } = CARD;
  const innerWidth = width - 2 * sidePadding;
  const title = truncateToCells(table.label, Math.floor(innerWidth / TITLE_GLYPH_WIDTH));
  const tagCellCount = Math.floor((innerWidth - getCellCount(title) * TITLE_GLYPH_WIDTH) / TAG_GLYPH_WIDTH) - 1;
  // The name comes first. The panel and the details sheet always state the kind.
  const tag = tagCellCount >= KIND_TAGS.view.length ? truncateToCells(KIND_TAGS[table.kind], tagCellCount) : '';
  const arc = `a${radius} ${radius} 0 0 1 ${radius}`;

  return (
    <>
      {!table.isExternal && (
        <Path
          d={`M0 ${headerHeight}V${radius}${arc} ${-radius}H${width - radius}${arc} ${radius}V${headerHeight}Z`}
          fill={colors.surfaceVariant}
        />
      )}
      <SvgText
        x={sidePadding}
        y={getBaselineY(headerHeight / 2, titleFontSize)}
        fontFamily={fontFamily.monoMedium}
        fontSize={titleFontSize}
        fill={colors.onSurface}
      >
        {title}
      </SvgText>
      {tag !== '' && (
        <SvgText
          x={width - sidePadding}
          y={getBaselineY(headerHeight / 2, titleFontSize)}
          textAnchor="end"
          fontSize={TAG_FONT_SIZE}
          fill={colors.onSurfaceMuted}
        >
          {tag}
        </SvgText>
      )}
    </>
  );
}

interface ColumnRowProps {
  column: Column;
  centerY: number;
  width: number;
  isHighlighted: boolean;
}

/** The first mark stands before the name, and any others after it. */
function ColumnRow({ column, centerY, width, isHighlighted }: ColumnRowProps): ReactElement {
  const { colors } = useTheme();
  const marks = getColumnMarks(column);
  const textWidth = width - NAME_X - CARD.sidePadding - Math.max(0, marks.length - 1) * MARK_SIZE;
  const { name, type } = fitColumnRow(column.name, formatColumnType(column), Math.floor(textWidth / ROW_GLYPH_WIDTH));
  const nameEndX = NAME_X + (getCellCount(name) + 0.5) * ROW_GLYPH_WIDTH;
  const baselineY = getBaselineY(centerY, CARD.rowFontSize);

  return (
    <>
      {isHighlighted && (
        <SvgRect y={centerY - CARD.rowHeight / 2} width={width} height={CARD.rowHeight} fill={getTint(colors.accent)} />
      )}
      {marks.map((mark, index) => (
        <ColumnMarkIcon
          key={mark}
          mark={mark}
          x={index === 0 ? CARD.sidePadding - 1 : nameEndX + (index - 1) * MARK_SIZE}
          centerY={centerY}
        />
      ))}
      <SvgText x={NAME_X} y={baselineY} fill={colors.onSurface}>
        {name}
      </SvgText>
      <SvgText x={width - CARD.sidePadding} y={baselineY} textAnchor="end" fill={colors.onSurfaceMuted}>
        {type}
      </SvgText>
    </>
  );
}
