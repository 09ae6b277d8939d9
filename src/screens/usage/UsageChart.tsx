import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, space } from '../../theme';
import { UsagePlot } from './UsagePlot';
import { formatDay, type UsagePoint } from './usageSeries';

export const CHART_HEIGHT = 80;
/** gifted-charts adds a margin below the axis to the height that it is given. */
const PLOT_HEIGHT = CHART_HEIGHT - space.sm;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface UsageChartProps {
  label: string;
  /** Not empty. */
  points: UsagePoint[];
  shape: 'bars' | 'line';
  selectedDay: string | null;
  describePoint: (point: UsagePoint) => string;
  onSelect: (day: string | null) => void;
}

/** A plot with its dates. Each day has a column of equal width, which a touch or a screen reader's swipe selects. */
export function UsageChart({
  label,
  points,
  shape,
  selectedDay,
  describePoint,
  onSelect,
}: UsageChartProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const columnWidth = width / points.length;
  const selectedIndex = points.findIndex(({ day }) => day === selectedDay);
  const currentIndex = selectedIndex === -1 ? points.length - 1 : selectedIndex;
  const currentPoint = points[currentIndex];
  const labelledPoints = [points[0], points[Math.floor((points.length - 1) / 2)], points.at(-1)];

  function selectIndex(index: number): void {
    onSelect(points[Math.min(Math.max(index, 0), points.length - 1)]?.day ?? null);
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor(nativeEvent.locationX / columnWidth));
  }

  return (
    <View style={styles.container}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={currentIndex}
        aria-valuetext={currentPoint && describePoint(currentPoint)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedDay}
        onResponderMove={selectTouchedDay}
        // The scroll view took the touch, so it was not meant for the chart.
        onResponderTerminate={() => onSelect(null)}
        style={styles.touchArea}
      >
        <View aria-hidden style={styles.plot}>
          {selectedIndex !== -1 && (
            <View style={[styles.selection, { left: selectedIndex * columnWidth, width: columnWidth }]} />
          )}
          {width > 0 && <UsagePlot points={points} shape={shape} width={width} height={PLOT_HEIGHT} />}
        </View>
      </View>
      <View aria-hidden style={styles.dates}>
        {labelledPoints.map((point, index) => (
          <Text key={index} variant="monoSmall" color="onSurfaceMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {point && formatDay(point.day)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: space.xs },
  touchArea: { height: CHART_HEIGHT },
  // Without pointer events, `locationX` is always relative to the touch area.
  plot: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'none' },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.tile / 2,
    backgroundColor: colors.outline,
  },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
}));
