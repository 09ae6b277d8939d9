import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import type { Column, TableDefinition } from '../../../sql/rows/tableDefinition';
import { space } from '../../../theme';
import { describeColumnType } from './fieldText';

interface ColumnLabelProps {
  table: TableDefinition;
  column: Column;
  isEdited?: boolean;
}

export function ColumnLabel({ table, column, isEdited }: ColumnLabelProps): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="monoSmall" color="onSurfaceMuted" numberOfLines={2} style={styles.text}>
        <Text variant="monoSmallStrong">{column.name}</Text> {describeColumnType(table, column)}
      </Text>
      {isEdited && <Pill label="Edited" tone="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the pill, so that the first keystroke does not move the field.
  line: { minHeight: space.xxl - space.xxs, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
