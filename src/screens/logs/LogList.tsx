import { useEffect, type ReactElement, type Ref } from 'react';

import { VirtualList, type VirtualListRef } from '../../components/VirtualList';
import type { LogEntry } from '../../api/logs';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { size, space } from '../../theme';
import { LogHistogram } from './LogHistogram';
import { GapRow, LogRow } from './LogRow';
import { isLogEntry, type LogItem } from './logView';

interface LogListProps {
  entries: readonly LogEntry[];
  /** `entries` with their gap markers. */
  items: readonly LogItem[];
  caption?: string;
  searchText: string;
  empty: ReactElement;
  onEntryPress: (entry: LogEntry) => void;
  onRefresh: () => unknown;
  onScrolledAwayChange?: (isScrolledAway: boolean) => void;
  ref?: Ref<VirtualListRef<LogItem>>;
}

export function LogList({
  entries,
  items,
  caption,
  searchText,
  empty,
  onEntryPress,
  onRefresh,
  onScrolledAwayChange,
  ref,
}: LogListProps): ReactElement {
  const paddingBottom = useBottomInset() + size.touchTarget;
  const refreshControl = useRefreshControl(onRefresh);

  useEffect(() => () => onScrolledAwayChange?.(false), [onScrolledAwayChange]);

  return (
    <>
      {entries.length > 0 && <LogHistogram entries={entries} caption={caption} />}
      <VirtualList
        ref={ref}
        testID="log-list"
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (isLogEntry(item) ? 'entry' : 'gap')}
        renderItem={({ item }) =>
          isLogEntry(item) ? <LogRow entry={item} searchText={searchText} onPress={onEntryPress} /> : <GapRow />
        }
        ListEmptyComponent={empty}
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => onScrolledAwayChange?.(nativeEvent.contentOffset.y > space.sm)}
        // The view is frozen while scrolled away, which also covers late entries and eviction; anchoring covers neither.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}
