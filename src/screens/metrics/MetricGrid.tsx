import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fetchDatabaseSample, fetchDiskUsage, fetchHostSample } from '../../api/metrics';
import { InlineError } from '../../components/InlineError';
import { MINUTE_MS, SECOND_MS } from '../../format/dates';
import { space } from '../../theme';
import { getCacheHitReading, getCapacityReading, getConnectionReading, getCpuReading } from './metricReadings';
import { MetricTile } from './MetricTile';
import { useSampleHistory } from './useMetricQueries';

const HOST_INTERVAL_MS = MINUTE_MS;
/** CPU utilization is the difference between two scrapes, so the second one comes sooner. */
const SECOND_SCRAPE_DELAY_MS = 15 * SECOND_MS;
const DATABASE_INTERVAL_MS = 10 * SECOND_MS;

export function MetricGrid(): ReactElement {
  const hostQuery = useSampleHistory('host', fetchHostSample, (history) =>
    history.length === 1 ? SECOND_SCRAPE_DELAY_MS : HOST_INTERVAL_MS,
  );
  const databaseQuery = useSampleHistory('database', fetchDatabaseSample, () => DATABASE_INTERVAL_MS);
  const diskQuery = useSampleHistory('disk', fetchDiskUsage, () => HOST_INTERVAL_MS);
  const hostHistory = hostQuery.data ?? [];
  const databaseHistory = databaseQuery.data ?? [];
  const memoryReading = getCapacityReading(hostHistory.flatMap(({ sample }) => sample.memory ?? []));
  const diskReading = getCapacityReading((diskQuery.data ?? []).map(({ sample }) => sample));

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <MetricTile name="cpu" title="CPU" query={hostQuery} reading={getCpuReading(hostHistory)} />
        <MetricTile name="memory" title="Memory" query={hostQuery} reading={memoryReading} />
      </View>
      <InlineError query={hostQuery} />
      <View style={styles.row}>
        <MetricTile
          name="connections"
          title="Connections"
          query={databaseQuery}
          reading={getConnectionReading(databaseHistory)}
        />
        <MetricTile
          name="cacheHitRate"
          title="Cache hit rate"
          query={databaseQuery}
          reading={getCacheHitReading(databaseHistory)}
        />
      </View>
      <InlineError query={databaseQuery} />
      <View style={styles.row}>
        <MetricTile name="disk" title="Disk" query={diskQuery} reading={diskReading} />
      </View>
      <InlineError query={diskQuery} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
});
