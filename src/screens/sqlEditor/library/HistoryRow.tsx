import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedSpans } from '../../../components/HighlightedSpans';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatQuantity } from '../../../format/counts';
import { formatAge, formatDuration } from '../../../format/dates';
import type { HistoryEntry } from '../../../persistence/queryHistory';
import { space } from '../../../theme';
import { getSqlPreview } from './sqlPreview';

const PREVIEW_LINE_COUNT = 3;

interface HistoryRowProps {
  entry: HistoryEntry;
  nowMs: number;
  onPress: () => void;
}

export function HistoryRow({ entry, nowMs, onPress }: HistoryRowProps): ReactElement {
  const { sql, isRedacted, ranAt, rowCount, durationMs, error } = entry;
  const facts = [
    formatAge(Date.parse(ranAt), nowMs),
    rowCount !== null && formatQuantity(rowCount, 'row'),
    formatDuration(durationMs),
  ];

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text variant="monoCode" numberOfLines={PREVIEW_LINE_COUNT}>
        <HighlightedSpans spans={getSqlPreview(sql)} />
      </Text>
      {error !== null && (
        <Text variant="label" color="error">
          {error}
        </Text>
      )}
      <View style={styles.facts}>
        <Icon
          name={error === null ? 'checkmark-circle' : 'close-circle'}
          size="inline"
          color={error === null ? 'success' : 'error'}
        />
        <Text variant="monoSmall" color="onSurfaceMuted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {isRedacted && <Pill icon="eye-off" label="Redacted" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, padding: space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
