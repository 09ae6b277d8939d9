import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList } from './VirtualList';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { createStyles, radius, space } from '../theme';
import { RowSeparator, SectionTitle } from './Group';

export interface ListSection<Item> {
  key: string;
  title?: string;
  items: readonly Item[];
}

type ListEntry<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function flattenSections<Item>(sections: ListSection<Item>[], getKey: (item: Item) => string): ListEntry<Item>[] {
  return sections.flatMap(({ key, title, items }): ListEntry<Item>[] => {
    const rows = items.map((item, index) => ({
      type: 'row' as const,
      key: `${key}/${getKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title !== undefined && rows.length > 0 ? [{ type: 'title', key, title }, ...rows] : rows;
  });
}

interface GroupedListProps<Item> {
  sections: ListSection<Item>[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so a row component must not keep per-item state. */
  renderItem: (item: Item) => ReactElement;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when no section has items. */
  empty?: ReactElement;
  hasIcons?: boolean;
  extraBottomPadding?: number;
}

/** A virtualized list drawn as one card per section, with pull-to-refresh and the page margin. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderItem,
  onRefresh,
  onEndReached,
  header,
  footer,
  empty,
  hasIcons = true,
  extraBottomPadding = 0,
}: GroupedListProps<Item>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + extraBottomPadding;
  const entries = flattenSections(sections, getKey);
  const refreshControl = useRefreshControl(onRefresh);

  function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
    if (entry.type === 'title') {
      return (
        <View style={styles.title}>
          <SectionTitle>{entry.title}</SectionTitle>
        </View>
      );
    }
    return (
      <View style={entry.isLast && styles.sectionEnd}>
        <View style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
          {!entry.isFirst && <RowSeparator isInset={hasIcons} />}
          {renderItem(entry.item)}
        </View>
      </View>
    );
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<View>{footer}</View>}
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: entries.length === 0 ? 1 : 0,
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
        paddingBottom,
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: space.md, paddingBottom: space.lg },
  title: { paddingBottom: space.sm },
  sectionEnd: { paddingBottom: space.lg },
  row: {
    overflow: 'hidden',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
