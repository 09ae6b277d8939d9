import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { VirtualList } from '../VirtualList';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { computeColumnLayouts, getColumnsInRange, type GridColumn, type GridValue } from './gridLayout';
import { GridRow } from './GridRow';

/** Horizontal scrolling re-renders once per this distance, and this much is mounted beyond each edge. */
const SCROLL_STEP = 200;

interface DataGridProps {
  /** The first column is pinned. */
  columns: readonly GridColumn[];
  rows: readonly (readonly GridValue[])[];
  /** A change of this value returns to the first row and keeps the horizontal position. */
  pageKey?: string;
  onPressCell?: (rowIndex: number, columnIndex: number) => void;
  onPressHeader?: (columnIndex: number) => void;
  onRefresh?: () => unknown;
  extraBottomPadding?: number;
}

/** A grid with a sticky header and a pinned first column, virtualized in both directions. */
export function DataGrid({
  columns,
  rows,
  pageKey,
  onPressCell,
  onPressHeader,
  onRefresh,
  extraBottomPadding = 0,
}: DataGridProps): ReactElement | null {
  const window = useWindowDimensions();
  const paddingBottom = useBottomInset() + extraBottomPadding;
  const refreshControl = useRefreshControl(onRefresh);
  const [viewportWidth, setViewportWidth] = useState(window.width);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [scrollStepIndex, setScrollStepIndex] = useState(0);

  const fontScale = Math.min(window.fontScale, MAX_COMPACT_FONT_SCALE);
  const layouts = computeColumnLayouts(columns, rows, { fontScale, minWidth: viewportWidth });
  const pinnedLayout = layouts[0];
  if (!pinnedLayout) return null;

  const contentWidth = layouts.reduce((sum, layout) => sum + layout.width, 0);
  const rangeLeft = Math.min(scrollStepIndex * SCROLL_STEP, contentWidth - viewportWidth) - SCROLL_STEP;
  const visibleLayouts = getColumnsInRange(layouts, rangeLeft, rangeLeft + viewportWidth + 3 * SCROLL_STEP);
  const viewport = { pinnedLayout, visibleLayouts, scrollX };

  const handleScroll = Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }) => setScrollStepIndex(Math.floor(nativeEvent.contentOffset.x / SCROLL_STEP)),
  });

  return (
    <Animated.ScrollView
      horizontal
      testID="data-grid"
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={handleScroll}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.grid}
    >
      <View style={{ width: contentWidth }}>
        <GridRow viewport={viewport} onPressCell={onPressHeader} />
        {/* The list's own spinner is centered in the whole grid, which can be off screen. */}
        {refreshControl?.props.refreshing && <ProgressBar indeterminate aria-label="Refreshing" />}
        <VirtualList
          key={pageKey}
          data={rows}
          renderItem={({ item, index }) => (
            <GridRow
              viewport={viewport}
              values={item}
              onPressCell={onPressCell && ((columnIndex) => onPressCell(index, columnIndex))}
            />
          )}
          refreshControl={refreshControl}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
