import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Pill, type PillProps } from '../../components/Pill';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../state/connection';
import { MAX_COMPACT_FONT_SCALE, space, typography } from '../../theme';
import {
  formatPercentage,
  getMetricStatus,
  isLowerWorse,
  THRESHOLDS,
  type MetricName,
  type MetricReading,
  type MetricStatus,
} from './metricReadings';
import { TREND_HEIGHT, TrendLine } from './TrendLine';

const STATUS_COLORS = { normal: 'accent', warning: 'warning', critical: 'error' } as const;

interface MetricTileProps {
  name: MetricName;
  title: string;
  query: { isPending: boolean; isError: boolean };
  reading: MetricReading | null;
}

function getStatusPill(name: MetricName, status: MetricStatus): PillProps | null {
  if (status === 'critical') return { label: 'Critical', tone: 'error' };
  return status === 'warning' ? { label: isLowerWorse(name) ? 'Low' : 'High', tone: 'warning' } : null;
}

export function MetricTile({ name, title, query, reading }: MetricTileProps): ReactElement {
  const isOffline = useIsOffline();
  const fraction = reading?.trend.at(-1);
  const status = fraction === undefined ? 'normal' : getMetricStatus(name, fraction);
  const pill = reading && (query.isError || isOffline) ? { label: 'Stale' } : getStatusPill(name, status);
  const { warning } = THRESHOLDS[name];

  function renderReading(): ReactElement {
    if (reading) {
      return (
        <>
          <View style={styles.figures}>
            <Text variant="monoFigure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {reading.figure}
            </Text>
            {pill && <Pill {...pill} />}
          </View>
          <Text variant="monoSmall" color="onSurfaceMuted">
            {reading.caption}
          </Text>
          <View style={styles.trend}>
            <TrendLine
              label={`${title} trend. Needs attention ${isLowerWorse(name) ? 'below' : 'from'} ${formatPercentage(warning)}.`}
              fractions={reading.trend}
              threshold={warning}
              color={STATUS_COLORS[status]}
            />
          </View>
        </>
      );
    }
    return query.isPending && !isOffline ? (
      <View role="progressbar" aria-label={`Loading ${title}`} style={styles.skeleton}>
        <SkeletonBlock width="50%" height={typography.monoFigure.lineHeight} />
        <SkeletonBlock height={TREND_HEIGHT + space.lg} />
      </View>
    ) : (
      <Text color="onSurfaceMuted">Unavailable</Text>
    );
  }

  return (
    <Card style={styles.tile}>
      <Text role="heading" variant="label" color="onSurfaceMuted">
        {title}
      </Text>
      {renderReading()}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: space.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  trend: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: space.sm },
  skeleton: { gap: space.sm, paddingTop: space.xxs },
});
