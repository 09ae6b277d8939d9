import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '../../components/Text';
import { iconSize, space } from '../../theme';
import type { ColumnMark } from './cardContent';
import { ColumnMarkIcon, MARK_SIZE } from './ColumnMarkIcon';

const MARK_LABELS: [ColumnMark, string][] = [
  ['primaryKey', 'Primary key'],
  ['foreignKey', 'Foreign key'],
  ['unique', 'Unique'],
];

export function DiagramLegend(): ReactElement {
  return (
    <View style={styles.legend}>
      {MARK_LABELS.map(([mark, label]) => (
        <View key={mark} style={styles.entry}>
          <Svg aria-hidden width={iconSize.small} height={iconSize.small} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
            <ColumnMarkIcon mark={mark} x={0} centerY={MARK_SIZE / 2} />
          </Svg>
          <Text variant="label" color="onSurfaceMuted">
            {label}
          </Text>
        </View>
      ))}
      <View style={styles.entry}>
        <Text variant="monoSmall" color="onSurfaceVariant">
          ?
        </Text>
        <Text variant="label" color="onSurfaceMuted">
          Nullable
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
