import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path, type FontProps } from 'react-native-svg';

import { fontFamily, useTheme } from '../../theme';
import { CARD } from './cardContent';
import type { Diagram } from './diagram';
import { expandRect, intersects, type Rect } from './geometry';
import type { OverviewLabel } from './overviewLabels';
import { OverviewLayer } from './OverviewLayer';
import type { Selection } from './schemaGraph';
import { TableCard } from './TableCard';
import {
  collectLinkPaths,
  getDetailLevel,
  getTileRect,
  TILE_OVERLAP,
  TILE_PITCH,
  type DetailLevel,
  type LinkPaths,
} from './tiles';

const TILE_LENGTH = TILE_PITCH + TILE_OVERLAP;
/** Line widths in viewport points, and opacities, of the links that are not highlighted. */
const LINK_STYLES: Record<DetailLevel, { width: number; opacity: number }> = {
  columns: { width: 1.2, opacity: 0.7 },
  names: { width: 1, opacity: 0.55 },
  blocks: { width: 0.5, opacity: 0.45 },
};
const DIMMED_LINK_OPACITY = 0.3;
const SELECTED_LINK_WIDTH_FACTOR = 1.4;
const DOT_SPACING = 24;
const DOT_SIZE = 1.5;
/** Svg hands its style to the text inside it. */
const TEXT_STYLE: ViewStyle & FontProps = { fontVariantLigatures: 'none' };

interface DiagramTileProps {
  diagram: Diagram;
  labels: OverviewLabel[];
  selection: Selection | null;
  columnIndex: number;
  rowIndex: number;
  rasterScale: number;
}

/** The dots keep their diagram positions, and thin out by halves as the scale falls. */
function buildDotsPath({ x, y, width, height }: Rect, scale: number): string {
  const spacing = DOT_SPACING / 2 ** Math.round(Math.log2(scale));
  const size = DOT_SIZE / scale;
  let path = '';
  for (let dotY = Math.floor(y / spacing) * spacing; dotY < y + height; dotY += spacing) {
    for (let dotX = Math.floor(x / spacing) * spacing; dotX < x + width; dotX += spacing) {
      path += `M${dotX} ${dotY}h${size.toFixed(2)}`;
    }
  }
  return path;
}

/** One square of the diagram on an SVG surface of its own, drawn at `rasterScale` and positioned in diagram units. */
export function DiagramTile({
  diagram,
  labels,
  selection,
  columnIndex,
  rowIndex,
  rasterScale,
}: DiagramTileProps): ReactElement {
  const { colors } = useTheme();
  const rect = getTileRect(columnIndex, rowIndex, rasterScale);
  // Strokes reach a little beyond their shapes.
  const clipRect = expandRect(rect, TILE_OVERLAP / rasterScale);
  const cards = diagram.cards.filter((card) => intersects(card, clipRect));
  const linkPaths = collectLinkPaths(diagram, clipRect, selection?.tableId);
  const detailLevel = getDetailLevel(rasterScale);
  const linkWidth = LINK_STYLES[detailLevel].width / Math.min(rasterScale, 1);
  const transform = [{ translateX: rect.x }, { translateY: rect.y }, { scale: 1 / rasterScale }];

  return (
    <View style={[styles.tile, { backgroundColor: colors.background, transform }]}>
      <Svg
        width={TILE_LENGTH}
        height={TILE_LENGTH}
        viewBox={`${rect.x} ${rect.y} ${rect.width} ${rect.height}`}
        style={TEXT_STYLE}
      >
        <G fontFamily={fontFamily.mono} fontSize={CARD.rowFontSize}>
          <Path d={buildDotsPath(rect, rasterScale)} stroke={colors.outline} strokeWidth={DOT_SIZE / rasterScale} />
          <Links
            paths={linkPaths.other}
            color={selection ? colors.onSurfaceMuted : colors.accent}
            opacity={selection ? DIMMED_LINK_OPACITY : LINK_STYLES[detailLevel].opacity}
            width={linkWidth}
          />
          <Links
            paths={linkPaths.selected}
            color={colors.accent}
            opacity={1}
            width={linkWidth * SELECTED_LINK_WIDTH_FACTOR}
          />
          {detailLevel === 'blocks' ? (
            <OverviewLayer
              cards={cards}
              labels={labels.filter((label) => intersects(label, clipRect))}
              scale={rasterScale}
              selectedId={selection?.tableId}
            />
          ) : (
            cards.map((card) => (
              <TableCard
                key={card.table.id}
                card={card}
                scale={rasterScale}
                clipRect={clipRect}
                selection={selection}
              />
            ))
          )}
        </G>
      </Svg>
    </View>
  );
}

interface LinksProps {
  paths: LinkPaths;
  color: string;
  opacity: number;
  width: number;
}

function Links({ paths: { lines, arrows }, color, opacity, width }: LinksProps): ReactElement {
  return (
    <>
      {lines !== '' && <Path d={lines} fill="none" stroke={color} strokeOpacity={opacity} strokeWidth={width} />}
      {arrows !== '' && <Path d={arrows} fill={color} fillOpacity={opacity} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: 0, top: 0, width: TILE_LENGTH, height: TILE_LENGTH, transformOrigin: 'left top' },
});
