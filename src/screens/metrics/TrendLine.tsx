import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';

import { getTint, useTheme, type ColorName } from '../../theme';

export const TREND_HEIGHT = 32;

const VIEW_BOX_WIDTH = 100;
const STROKE_WIDTH = 1.5;

interface TrendLineProps {
  label: string;
  /** From 0 to 1, oldest first. */
  fractions: number[];
  /** Drawn as a dashed line. */
  threshold: number;
  color: ColorName;
}

export function TrendLine({ label, fractions, threshold, color }: TrendLineProps): ReactElement {
  const { colors } = useTheme();
  const getY = (fraction: number): number => STROKE_WIDTH + (1 - fraction) * (TREND_HEIGHT - 2 * STROKE_WIDTH);
  // A single sample is drawn as a level across the whole width.
  const drawnFractions = fractions.length === 1 ? [...fractions, ...fractions] : fractions;
  const points = drawnFractions
    .map((fraction, index) => `${(VIEW_BOX_WIDTH * index) / (drawnFractions.length - 1)},${getY(fraction)}`)
    .join(' ');

  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <Svg
        width="100%"
        height={TREND_HEIGHT}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${TREND_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Line
          x2={VIEW_BOX_WIDTH}
          y1={getY(threshold)}
          y2={getY(threshold)}
          stroke={colors.outline}
          strokeDasharray="3 3"
          vectorEffect="non-scaling-stroke"
        />
        {fractions.length > 0 && (
          <>
            <Polygon
              points={`0,${TREND_HEIGHT} ${points} ${VIEW_BOX_WIDTH},${TREND_HEIGHT}`}
              fill={getTint(colors[color])}
            />
            <Polyline
              points={points}
              fill="none"
              stroke={colors[color]}
              strokeWidth={STROKE_WIDTH}
              vectorEffect="non-scaling-stroke"
            />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { height: TREND_HEIGHT } });
