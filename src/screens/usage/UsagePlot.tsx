import type { ReactElement } from 'react';
import { BarChart, LineChart } from 'react-native-gifted-charts';

import { space, useTheme } from '../../theme';
import type { UsagePoint } from './usageSeries';

const BAR_WIDTH_RATIO = 0.7;
const AREA_OPACITY = 0.15;
/** Keeps the highest value and the line's thickness inside the plot. */
const HEADROOM_RATIO = 1.08;

interface UsagePlotProps {
  points: UsagePoint[];
  shape: 'bars' | 'line';
  width: number;
  height: number;
}

/** Draws each day at the center of its column, on a scale that starts at zero. An unknown day is a gap. */
export function UsagePlot({ points, shape, width, height }: UsagePlotProps): ReactElement {
  const { colors } = useTheme();
  const columnWidth = width / points.length;
  const sharedProps = {
    width,
    height,
    maxValue: HEADROOM_RATIO * Math.max(1, ...points.map(({ value }) => value ?? 0)),
    endSpacing: 0,
    disableScroll: true,
    hideRules: true,
    hideYAxisText: true,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    yAxisExtraHeight: 0,
    xAxisLabelsHeight: 0,
    xAxisColor: colors.outlineVariant,
  };

  if (shape === 'bars') {
    const barWidth = columnWidth * BAR_WIDTH_RATIO;
    return (
      <BarChart
        {...sharedProps}
        // The minimum height draws a known zero as a stub, so that it differs from a gap.
        data={points.map(({ value }) => ({
          value: value ?? 0,
          frontColor: value === null ? 'transparent' : colors.accent,
        }))}
        minHeight={space.xxs}
        barWidth={barWidth}
        barBorderRadius={space.xxs}
        spacing={columnWidth - barWidth}
        initialSpacing={(columnWidth - barWidth) / 2}
        disablePress
      />
    );
  }

  const isKnown = (index: number): boolean => typeof points[index]?.value === 'number';
  return (
    <LineChart
      {...sharedProps}
      // A day between two gaps has no line, so it is drawn as a dot.
      data={points.map(({ value }, index) => ({
        value: value ?? undefined,
        hideDataPoint: value === null || isKnown(index - 1) || isKnown(index + 1),
      }))}
      interpolateMissingValues={false}
      extrapolateMissingValues={false}
      spacing={columnWidth}
      initialSpacing={columnWidth / 2}
      areaChart
      color={colors.accent}
      dataPointsColor={colors.accent}
      startFillColor={colors.accent}
      endFillColor={colors.accent}
      startOpacity={AREA_OPACITY}
      endOpacity={AREA_OPACITY}
    />
  );
}
