import type { ReactElement } from 'react';
import { G, Rect as SvgRect, Text as SvgText } from 'react-native-svg';

import { fontFamily, MONO_GLYPH_WIDTH_RATIO, opacity, useTheme } from '../../theme';
import { CardColumns } from './CardColumns';
import { CARD } from './cardContent';
import type { DiagramCard } from './diagram';
import { clamp, type Rect } from './geometry';
import { getBaselineY, wrapName } from './monoText';
import type { Selection } from './schemaGraph';
import { getCardEmphasis, getDetailLevel } from './tiles';

/** The range of a name's font size, in viewport points, on a card that shows nothing else. */
const MIN_NAME_FONT_SIZE = 7;
const MAX_NAME_FONT_SIZE = 12;
/** A name shrinks within that range until this many characters fit on a line. */
const NAME_LINE_CELL_COUNT = 11;
const NAME_LINE_HEIGHT_RATIO = 1.25;

interface TableCardProps {
  card: DiagramCard;
  scale: number;
  clipRect: Rect;
  selection: Selection | null;
}

export function TableCard({ card, scale, clipRect, selection }: TableCardProps): ReactElement {
  const { colors } = useTheme();
  const { table, x, y, width, height } = card;
  const emphasis = getCardEmphasis(card, selection?.tableId);
  const isSelected = emphasis === 'selected';
  // `opacity` on a group would draw it through an offscreen bitmap.
  const contentOpacity = emphasis === 'dimmed' ? opacity.disabled : 1;
  const outline = { width, height, rx: CARD.radius };
  const restingStroke = table.isExternal ? colors.onSurfaceMuted : colors.outline;

  return (
    <G
      testID={`card-${table.label}`}
      transform={`translate(${x} ${y})`}
      fillOpacity={contentOpacity}
      strokeOpacity={contentOpacity}
    >
      <SvgRect {...outline} fill={colors.surface} />
      {getDetailLevel(scale) === 'columns' ? (
        <CardColumns
          card={card}
          clipRect={clipRect}
          highlightedColumnName={isSelected ? selection?.columnName : undefined}
        />
      ) : (
        <CardName card={card} scale={scale} />
      )}
      <SvgRect
        {...outline}
        fill="none"
        stroke={isSelected ? colors.accent : restingStroke}
        strokeWidth={(isSelected ? 1.5 : 1) / Math.min(scale, 1)}
        strokeDasharray={table.isExternal ? [4, 4] : undefined}
      />
    </G>
  );
}

function CardName({ card: { table, width, height }, scale }: { card: DiagramCard; scale: number }): ReactElement {
  const { colors } = useTheme();
  const innerWidth = width - CARD.sidePadding;
  const preferredFontSize = innerWidth / (NAME_LINE_CELL_COUNT + 0.5) / MONO_GLYPH_WIDTH_RATIO;
  const fontSize = clamp(preferredFontSize, MIN_NAME_FONT_SIZE / scale, MAX_NAME_FONT_SIZE / scale);
  const lineHeight = fontSize * NAME_LINE_HEIGHT_RATIO;
  const cellCount = Math.floor(innerWidth / (fontSize * MONO_GLYPH_WIDTH_RATIO));
  const lines = wrapName(table.label, cellCount, Math.floor(height / lineHeight));

  return (
    <>
      {lines.map((line, index) => (
        <SvgText
          key={index}
          x={width / 2}
          y={getBaselineY(height / 2 + (index - (lines.length - 1) / 2) * lineHeight, fontSize)}
          textAnchor="middle"
          fontFamily={fontFamily.monoMedium}
          fontSize={fontSize}
          fill={colors.onSurface}
        >
          {line}
        </SvgText>
      ))}
    </>
  );
}
