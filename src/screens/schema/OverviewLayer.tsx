import { Fragment, type ReactElement } from 'react';
import { Path, Rect as SvgRect, Text as SvgText } from 'react-native-svg';

import { fontFamily, useTheme } from '../../theme';
import type { DiagramCard } from './diagram';
import { getCenter } from './geometry';
import { getBaselineY } from './monoText';
import { LABEL_FONT_SIZE, type OverviewLabel } from './overviewLabels';
import { getCardEmphasis } from './tiles';

interface OverviewLayerProps {
  cards: DiagramCard[];
  labels: OverviewLabel[];
  scale: number;
  selectedId: string | undefined;
}

function joinBlockPaths(cards: DiagramCard[]): string {
  return cards.map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}Z`).join('');
}

/** Draws any number of `cards` as two paths, under the labels of the most linked ones. */
export function OverviewLayer({ cards, labels, scale, selectedId }: OverviewLayerProps): ReactElement {
  const { colors } = useTheme();
  const relatedCards =
    selectedId === undefined ? [] : cards.filter((card) => getCardEmphasis(card, selectedId) !== 'dimmed');
  const fontSize = LABEL_FONT_SIZE / scale;

  return (
    <>
      <Path d={joinBlockPaths(cards)} fill={colors.surfaceVariant} stroke={colors.outline} strokeWidth={0.5 / scale} />
      {relatedCards.length > 0 && <Path d={joinBlockPaths(relatedCards)} fill={colors.accent} />}
      {labels.map(({ tableId, text, ...rect }) => (
        <Fragment key={tableId}>
          <SvgRect
            {...rect}
            rx={rect.height / 2}
            fill={tableId === selectedId ? colors.primary : colors.surface}
            stroke={colors.outline}
            strokeWidth={1 / scale}
          />
          <SvgText
            x={getCenter(rect).x}
            y={getBaselineY(getCenter(rect).y, fontSize)}
            textAnchor="middle"
            fontFamily={fontFamily.monoMedium}
            fontSize={fontSize}
            fill={tableId === selectedId ? colors.onPrimary : colors.onSurface}
          >
            {text}
          </SvgText>
        </Fragment>
      ))}
    </>
  );
}
