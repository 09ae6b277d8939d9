import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogEntry } from '../../api/logs';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { MonitorScreen } from '../../navigation/MonitorScreen';
import type { LogFilter, LogSource } from '../../sql/logs/logSources';
import { useIsOffline } from '../../state/connection';
import { LiveLogs } from './LiveLogs';
import { LogDetailSheet } from './LogDetailSheet';
import { LogFilterChips } from './LogFilterChips';
import { LOOK_BACK_RANGES, type LookBackRange } from './logText';
import { filterBuffer, type LevelCounts } from './logView';
import { LookBackLogs } from './LookBackLogs';
import { StreamButton, type StreamStatus } from './StreamButton';
import { useFrozenView } from './useFrozenView';
import { useIdleTimeout } from './useIdleTimeout';
import { useLogSource } from './useLogSource';
import { useLogStream } from './useLogStream';

const NO_FILTER: LogFilter = { level: null, searchText: '' };

const RANGE_OPTIONS = [
  { value: 0, label: 'Live', description: 'Follow new entries as they arrive' },
  ...LOOK_BACK_RANGES.map(({ durationMs, label }) => ({ value: durationMs, label })),
];

export function LogsScreen({ linkedSource }: { linkedSource?: LogSource }): ReactElement {
  const [source, setSource] = useLogSource(linkedSource);
  const [filter, setFilter] = useState(NO_FILTER);
  const [range, setRange] = useState<LookBackRange>();
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const [selectedEntry, setSelectedEntry] = useState<LogEntry | null>(null);

  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const idleTimeout = useIdleTimeout(isVisible && !range);
  const isStreaming = isVisible && !range && !idleTimeout.isIdle && !isOffline;
  const stream = useLogStream(source, isStreaming);
  const [shownBuffer, setShownBuffer] = useFrozenView(source, stream.buffer, isPaused || isScrolledAway);
  const liveView = filterBuffer(shownBuffer, filter);

  function getStatus(): StreamStatus {
    if (idleTimeout.isIdle || stream.isHalted || isOffline) return 'stopped';
    return isPaused ? 'paused' : 'live';
  }

  function resumeLive(): void {
    setRange(undefined);
    setIsPaused(false);
    idleTimeout.resume();
  }

  function handleStreamPress(): void {
    if (!range && getStatus() === 'live') return setIsPaused(true);
    resumeLive();
    if (stream.isHalted) void stream.poll();
  }

  function clearEntries(): void {
    setShownBuffer(stream.clear());
    // An emptied list returns to its top without a reliable scroll event, which would leave the view frozen.
    setIsScrolledAway(false);
  }

  function selectRange(durationMs: number): void {
    resumeLive();
    setRange(LOOK_BACK_RANGES.find((candidate) => candidate.durationMs === durationMs));
  }

  function changeSource(newSource: LogSource): void {
    idleTimeout.resume();
    setSource(newSource);
  }

  function changeSearchText(searchText: string): void {
    idleTimeout.recordActivity();
    setFilter({ ...filter, searchText });
  }

  function observeTouch(): boolean {
    idleTimeout.recordActivity();
    return false;
  }

  const renderChips = (levelCounts: Partial<LevelCounts>): ReactElement => (
    <LogFilterChips
      source={source}
      level={filter.level}
      levelCounts={levelCounts}
      onSourceChange={changeSource}
      onLevelChange={(level) => setFilter({ ...filter, level })}
    />
  );
  const bodyProps = {
    source,
    filter,
    onFilterClear: () => setFilter(NO_FILTER),
    onEntryPress: setSelectedEntry,
  };

  return (
    <View testID="logs-screen" onStartShouldSetResponderCapture={observeTouch} style={styles.screen}>
      <MonitorScreen
        section="logs"
        actions={
          <>
            <IconButton icon="time-outline" label="Look back" onPress={() => setIsRangeSheetOpen(true)} />
            {!range && <IconButton icon="trash-outline" label="Clear logs" onPress={clearEntries} />}
          </>
        }
      >
        <Toolbar>
          <SearchField
            label="Search logs"
            value={filter.searchText}
            onChangeText={changeSearchText}
            accessory={<StreamButton status={getStatus()} range={range} onPress={handleStreamPress} />}
          />
        </Toolbar>
        {range ? (
          <LookBackLogs {...bodyProps} range={range} renderChips={renderChips} />
        ) : (
          <>
            {renderChips(shownBuffer.polledAtMs === null ? {} : liveView.levelCounts)}
            <LiveLogs
              {...bodyProps}
              stream={stream}
              shownBuffer={shownBuffer}
              entries={liveView.entries}
              isStreaming={isStreaming}
              isIdle={idleTimeout.isIdle}
              isPaused={isPaused}
              isScrolledAway={isScrolledAway}
              onScrolledAwayChange={setIsScrolledAway}
              onResume={resumeLive}
            />
          </>
        )}
      </MonitorScreen>
      {isRangeSheetOpen && (
        <OptionSheet
          title="Look back"
          options={RANGE_OPTIONS}
          value={range?.durationMs ?? 0}
          onChange={selectRange}
          onClose={() => setIsRangeSheetOpen(false)}
        />
      )}
      {selectedEntry && <LogDetailSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
