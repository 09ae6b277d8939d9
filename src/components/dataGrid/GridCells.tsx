import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamily, MAX_COMPACT_FONT_SCALE, space } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MAX_CELL_CHARACTER_COUNT, type GridColumn, type GridValue } from './gridLayout';

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

export function HeaderCell({ column }: { column: GridColumn }): ReactElement {
  return (
    <View style={column.isNumeric && styles.numericHeader}>
      <View style={styles.headerName}>
        {column.isPrimaryKey && <Icon name="key" size="small" color="warning" />}
        <Text variant="monoSmallStrong" {...SINGLE_LINE} style={styles.shrinkable}>
          {column.name}
        </Text>
        {column.sortDirection && (
          <Icon name={column.sortDirection === 'ascending' ? 'arrow-up' : 'arrow-down'} size="small" color="accent" />
        )}
      </View>
      {column.typeLabel !== undefined && (
        <Text variant="monoSmall" color="onSurfaceMuted" {...SINGLE_LINE}>
          {column.typeLabel}
        </Text>
      )}
    </View>
  );
}

/** NULL and the empty string are muted and italic, so that neither looks like the text `NULL` or `empty`. */
export function ValueCell({ column, value }: { column: GridColumn; value: GridValue }): ReactElement {
  const alignmentStyle = column.isNumeric && styles.numericValue;
  if (value === null || value === '') {
    return (
      <Text variant="monoSmall" color="onSurfaceMuted" {...SINGLE_LINE} style={[styles.placeholder, alignmentStyle]}>
        {value === null ? 'NULL' : 'empty'}
      </Text>
    );
  }

  // A stretched column fits more than MAX_CELL_CHARACTER_COUNT characters.
  const preview = value.slice(0, 8 * MAX_CELL_CHARACTER_COUNT).replace(/\r?\n/g, '↵');
  return (
    <Text variant="monoSmall" color={column.isLink ? 'accent' : 'onSurface'} {...SINGLE_LINE} style={alignmentStyle}>
      {column.isLink ? `${preview} ↗` : preview}
    </Text>
  );
}

const styles = StyleSheet.create({
  headerName: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  numericHeader: { alignItems: 'flex-end' },
  numericValue: { textAlign: 'right' },
  shrinkable: { flexShrink: 1 },
  placeholder: { fontFamily: fontFamily.monoItalic },
});
