import type { ReactElement } from 'react';

import { isApiError } from '../../api/apiError';
import type { LogEntry, LogPage } from '../../api/logs';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { GridSkeleton } from '../../components/Skeleton';
import { formatCount, formatQuantity } from '../../format/counts';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import type { LogFilter, LogSource } from '../../sql/logs/logSources';
import { AllowanceBanner } from './AllowanceBanner';
import { EMPTY_BUFFER } from './logBuffer';
import { LogList } from './LogList';
import { SOURCE_LABELS, type LookBackRange } from './logText';
import { filterBuffer, type LevelCounts } from './logView';
import { useLogReader } from './useLogReader';

/** Longer than the usual debounce, because each search uses one of ten requests a minute. */
const SEARCH_DELAY_MS = 800;

interface LookBackLogsProps {
  source: LogSource;
  filter: LogFilter;
  range: LookBackRange;
  renderChips: (levelCounts: Partial<LevelCounts>) => ReactElement;
  onFilterClear: () => void;
  onEntryPress: (entry: LogEntry) => void;
}

/** Returns only the counts that `page` determines: none when it is cut off, and no level that the server excluded. */
function getKnownCounts(page: LogPage | undefined, level: LogFilter['level']): Partial<LevelCounts> {
  if (!page || page.isFull) return {};
  if (level) return { [level]: page.entries.length };
  return filterBuffer({ ...EMPTY_BUFFER, entries: page.entries }, { level, searchText: '' }).levelCounts;
}

export function LookBackLogs(props: LookBackLogsProps): ReactElement {
  const { source, filter, range, renderChips, onFilterClear, onEntryPress } = props;
  const reader = useLogReader();
  const { level } = filter;
  const searchText = useDebouncedValue(filter.searchText.trim(), SEARCH_DELAY_MS);
  const key = ['logs', 'lookBack', source, range.durationMs, level, searchText];
  const request = { source, filter: { level, searchText }, getStartMs: (nowMs: number) => nowMs - range.durationMs };

  const pageQuery = useProjectQuery(key, (client, signal) => reader.fetchPage(client, request, signal), {
    // Scanned bytes are billed, so the window is read again only on request.
    refetchOnWindowFocus: false,
    structuralSharing: false,
  });

  const empty =
    level || searchText ? (
      <NoMatchState noun="entries" onClear={onFilterClear} />
    ) : (
      <EmptyState
        icon="time-outline"
        title="No entries"
        message={`${SOURCE_LABELS[source]} logged nothing in the ${range.label.toLowerCase()}.`}
      />
    );

  const renderPage = ({ entries, isFull }: LogPage): ReactElement => (
    <LogList
      key={key.join('/')}
      entries={entries}
      items={entries}
      caption={
        isFull
          ? `${range.label} · newest ${formatCount(entries.length)}. Filter to go further back.`
          : `${range.label} · ${formatQuantity(entries.length, 'entry', 'entries')}`
      }
      searchText={searchText}
      empty={empty}
      onEntryPress={onEntryPress}
      onRefresh={pageQuery.refetch}
    />
  );

  return (
    <>
      {renderChips(getKnownCounts(pageQuery.data, level))}
      {isApiError(pageQuery.error, 'payment_required') ? (
        <>
          <AllowanceBanner onRetry={pageQuery.refetch} />
          {pageQuery.data && renderPage(pageQuery.data)}
        </>
      ) : (
        <QueryView query={pageQuery} skeleton={<GridSkeleton />}>
          {renderPage}
        </QueryView>
      )}
    </>
  );
}
