import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogEntry } from '../../api/logs';
import { Text } from '../../components/Text';
import { formatQuantity } from '../../format/counts';
import { LOG_LEVELS } from '../../sql/logs/logSources';
import { createStyles, opacity, space } from '../../theme';
import { formatClockTime } from './logText';
import { computeHistogram } from './logView';

const BUCKET_COUNT = 40;
const CHART_HEIGHT = 36;

/** `entries` is newest first and not empty. */
export function LogHistogram({ entries, caption }: { entries: readonly LogEntry[]; caption?: string }): ReactElement {
  const styles = useStyles();
  const buckets = computeHistogram(entries, BUCKET_COUNT);
  const maxCount = Math.max(...buckets.map(({ info, warn, error }) => info + warn + error));
  const startTime = formatClockTime(entries.at(-1)?.timestampMs ?? 0);
  const endTime = formatClockTime(entries[0]?.timestampMs ?? 0);

  return (
    <View style={styles.container}>
      {caption !== undefined && (
        <Text variant="label" color="onSurfaceMuted">
          {caption}
        </Text>
      )}
      <View
        accessible
        role="img"
        aria-label={`Histogram of ${formatQuantity(entries.length, 'entry', 'entries')} from ${startTime} to ${endTime}`}
        style={styles.chart}
      >
        {buckets.map((counts, index) => (
          <View key={index} style={styles.bar}>
            {LOG_LEVELS.filter((level) => counts[level] > 0).map((level) => (
              <View
                key={level}
                style={[styles.segment, styles[level], { flexBasis: (CHART_HEIGHT * counts[level]) / maxCount }]}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant,
  },
  chart: { height: CHART_HEIGHT, flexDirection: 'row', gap: space.xxs },
  bar: { flex: 1, flexDirection: 'column-reverse', gap: StyleSheet.hairlineWidth },
  // The minimum keeps one error visible among hundreds of other entries.
  segment: { minHeight: space.xs, flexShrink: 1, borderRadius: space.xxs },
  info: { backgroundColor: colors.onSurfaceMuted, opacity: opacity.disabled },
  warn: { backgroundColor: colors.warning },
  error: { backgroundColor: colors.error },
}));
