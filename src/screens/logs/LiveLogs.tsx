import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VirtualListRef } from '../../components/VirtualList';
import { isApiError } from '../../api/apiError';
import type { LogEntry } from '../../api/logs';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { GridSkeleton } from '../../components/Skeleton';
import { Toolbar } from '../../components/Toolbar';
import { formatCount } from '../../format/counts';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { LogFilter, LogSource } from '../../sql/logs/logSources';
import { AllowanceBanner } from './AllowanceBanner';
import { BUFFER_CAPACITY, type LogBuffer } from './logBuffer';
import { LogList } from './LogList';
import { SOURCE_LABELS } from './logText';
import { countNewEntries, insertGaps, type LogItem } from './logView';
import type { LogStream } from './useLogStream';

interface LiveLogsProps {
  source: LogSource;
  filter: LogFilter;
  stream: LogStream;
  /** The stream's buffer, or its snapshot while the view is frozen. */
  shownBuffer: LogBuffer;
  /** The entries of `shownBuffer` that match `filter`. */
  entries: LogEntry[];
  isStreaming: boolean;
  isIdle: boolean;
  isPaused: boolean;
  isScrolledAway: boolean;
  onScrolledAwayChange: (isScrolledAway: boolean) => void;
  onResume: () => void;
  onFilterClear: () => void;
  onEntryPress: (entry: LogEntry) => void;
}

export function LiveLogs(props: LiveLogsProps): ReactElement {
  const { source, filter, stream, shownBuffer, entries, isStreaming, isIdle, isPaused, isScrolledAway } = props;
  const listRef = useRef<VirtualListRef<LogItem>>(null);
  const bottomInset = useBottomInset();
  const isAllowanceUsedUp = isApiError(stream.error, 'payment_required');
  const newEntryCount = countNewEntries(stream.buffer, shownBuffer, filter);
  const newEntryLabel = `${formatCount(newEntryCount)}${newEntryCount >= BUFFER_CAPACITY ? '+' : ''} new`;
  const hasUnclearedEntries = shownBuffer.entries.some(({ id }) => !shownBuffer.clearedIds.has(id));

  const query = {
    data: shownBuffer.polledAtMs === null && !isAllowanceUsedUp ? undefined : entries,
    error: isAllowanceUsedUp || isIdle ? null : stream.error,
    // The rate limit banner retries by itself, which must not restart a stopped stream.
    refetch: () => isStreaming && stream.poll(),
  };

  function showNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    props.onScrolledAwayChange(false);
    props.onResume();
  }

  const empty = hasUnclearedEntries ? (
    <NoMatchState noun="entries" onClear={props.onFilterClear} />
  ) : (
    <EmptyState
      icon="pulse-outline"
      title="No entries yet"
      message={`New ${SOURCE_LABELS[source]} entries show up here. Look back to find earlier ones.`}
    />
  );

  return (
    <>
      {isAllowanceUsedUp && <AllowanceBanner onRetry={stream.poll} />}
      {isIdle && !isAllowanceUsedUp && (
        <Toolbar>
          <Banner
            icon="moon-outline"
            tone="neutral"
            title="Live stopped"
            message="There was no touch for 10 minutes."
            action={{ label: 'Resume', onPress: props.onResume }}
          />
        </Toolbar>
      )}
      <QueryView query={query} skeleton={<GridSkeleton />}>
        {() => (
          <LogList
            // Another source or filter starts at its newest entry.
            key={`${source}/${filter.level}/${filter.searchText}`}
            ref={listRef}
            entries={entries}
            items={entries.length > 0 ? insertGaps(entries, shownBuffer.gaps) : entries}
            searchText={filter.searchText}
            empty={empty}
            onEntryPress={props.onEntryPress}
            onRefresh={stream.poll}
            onScrolledAwayChange={props.onScrolledAwayChange}
          />
        )}
      </QueryView>
      {(newEntryCount > 0 || (isScrolledAway && !isPaused)) && (
        <View style={[styles.pillContainer, { bottom: bottomInset }]}>
          <Button isCompact icon="arrow-up" label={newEntryCount > 0 ? newEntryLabel : 'Newest'} onPress={showNewest} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pillContainer: { position: 'absolute', alignSelf: 'center' } });
