import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { createStyles, size, space } from '../../theme';
import { Touchable } from '../Touchable';
import { HeaderCell, ValueCell } from './GridCells';
import type { ColumnLayout, GridValue } from './gridLayout';

export interface GridViewport {
  pinnedLayout: ColumnLayout;
  visibleLayouts: ColumnLayout[];
  scrollX: Animated.Value;
}

interface GridRowProps {
  viewport: GridViewport;
  /** Absent for the header row. */
  values?: readonly GridValue[];
  onPressCell?: (columnIndex: number) => void;
}

export function GridRow({ viewport, values, onPressCell }: GridRowProps): ReactElement {
  const styles = useStyles();
  const { pinnedLayout, visibleLayouts, scrollX } = viewport;

  function renderCell({ column, index, left, width }: ColumnLayout): ReactElement {
    const style = [styles.cell, { left, width }];
    const content = values ? (
      <ValueCell column={column} value={values[index] ?? null} />
    ) : (
      <HeaderCell column={column} />
    );
    return onPressCell ? (
      <Touchable key={index} onPress={() => onPressCell(index)} style={style}>
        {content}
      </Touchable>
    ) : (
      <View key={index} style={style}>
        {content}
      </View>
    );
  }

  return (
    <View testID={values ? 'grid-row' : 'grid-header'} style={[styles.row, !values && styles.headerRow]}>
      <Animated.View
        style={[
          styles.pinned,
          !values && styles.pinnedHeader,
          { width: pinnedLayout.width, transform: [{ translateX: scrollX }] },
        ]}
      >
        {renderCell(pinnedLayout)}
      </Animated.View>
      {visibleLayouts.map(renderCell)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { height: size.gridRow, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.outlineVariant },
  headerRow: { height: size.button, backgroundColor: colors.surface },
  pinned: { flex: 1, zIndex: 1, backgroundColor: colors.codeSurface },
  pinnedHeader: { backgroundColor: colors.surface },
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant,
  },
}));
