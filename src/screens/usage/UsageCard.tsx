import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { InlineError } from '../../components/InlineError';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { space, typography } from '../../theme';
import { CHART_HEIGHT, UsageChart } from './UsageChart';
import { formatDay, summarizeSeries, type UsagePoint } from './usageSeries';

interface UsageCardProps {
  title: string;
  kind: 'counter' | 'gauge';
  shape: 'bars' | 'line';
  query: { data: UsagePoint[] | undefined; error: Error | null; refetch: () => unknown };
  dayCount: number;
  formatValue: (value: number) => string;
  /** Formats the value of the touched day. The default is `formatValue`. */
  formatDayValue?: (value: number) => string;
  /** Shown when the query has no history. */
  currentValue?: number;
  gapExplanation?: string;
}

export function UsageCard(props: UsageCardProps): ReactElement {
  const { title, kind, shape, query, dayCount, formatValue, formatDayValue = formatValue, currentValue } = props;
  const [selectedDay, setSelectedDay] = useState<string | null>(null);
  const points = query.data?.slice(-dayCount) ?? [];
  const summary = summarizeSeries(points, kind, formatValue);
  const isLoading = !query.data && !query.error;
  const knownDayCount = points.filter(({ value }) => value !== null).length;
  const selectedPoint = points.find(({ day }) => day === selectedDay);

  const fallback =
    currentValue === undefined
      ? { figure: 'Unavailable', caption: '' }
      : { figure: formatValue(currentValue), caption: 'now' };
  const { figure, caption } = summary ?? fallback;
  const describePoint = ({ day, value }: UsagePoint): string =>
    `${formatDay(day)} · ${value === null ? 'no data' : formatDayValue(value)}`;

  return (
    <Card isPadded>
      <View>
        <Text role="heading" variant="label" color="onSurfaceMuted">
          {title}
        </Text>
        {isLoading ? (
          <SkeletonBlock width="35%" height={typography.monoFigure.lineHeight} />
        ) : (
          <View style={styles.figures}>
            <Text variant="monoFigure" color={summary || currentValue !== undefined ? 'onSurface' : 'onSurfaceMuted'}>
              {figure}
            </Text>
            <Text variant="monoSmall" color={selectedPoint ? 'onSurface' : 'onSurfaceMuted'}>
              {selectedPoint ? describePoint(selectedPoint) : caption}
            </Text>
          </View>
        )}
      </View>
      {isLoading && <SkeletonBlock height={CHART_HEIGHT + space.xxl} />}
      {summary && (
        <UsageChart
          label={`${title} by day`}
          points={points}
          shape={shape}
          selectedDay={selectedDay}
          describePoint={describePoint}
          onSelect={setSelectedDay}
        />
      )}
      {query.data && knownDayCount < dayCount && (
        <Text variant="label" color="onSurfaceMuted">
          {summary ? `Data for ${knownDayCount} of ${dayCount} days.` : 'The platform has no history for these days.'}{' '}
          {props.gapExplanation}
        </Text>
      )}
      <InlineError query={query} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
