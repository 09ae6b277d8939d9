import { useState, type ReactElement, type ReactNode } from 'react';

import { fetchBackends, type Backend } from '../../api/databaseActivity';
import { Group } from '../../components/Group';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { formatDuration, SECOND_MS } from '../../format/dates';
import { BackendSheet } from './BackendSheet';
import { getBackendStatus, sortByBlockedCount } from './backendStatus';
import { StatementRow, StatementRowSkeleton } from './StatementRow';
import { usePolledQuery } from './useMetricQueries';

const POLL_INTERVAL_MS = 5 * SECOND_MS;
const MAX_ROW_COUNT = 30;

export function RunningQueries(): ReactElement {
  const query = usePolledQuery(['metrics', 'backends'], fetchBackends, () => POLL_INTERVAL_MS);
  // The sheet keeps the backend as it was selected, so that a poll cannot change what its buttons stop.
  const [selectedBackend, setSelectedBackend] = useState<Backend | null>(null);
  const backends = query.data ?? [];

  function renderRows(): ReactNode {
    if (!query.data) return query.isLoading ? <StatementRowSkeleton /> : <ListRow title="Unavailable" />;
    if (backends.length === 0) {
      return (
        <ListRow icon="checkmark" title="Nothing is running" description="Slow and blocked queries show up here." />
      );
    }
    return sortByBlockedCount(backends)
      .slice(0, MAX_ROW_COUNT)
      .map((backend) => (
        <StatementRow
          key={backend.pid}
          sql={backend.query}
          pill={getBackendStatus(backend, backends)}
          metadata={`${formatDuration(backend.durationMs)} · pid ${backend.pid} · ${backend.roleName}`}
          onPress={() => setSelectedBackend(backend)}
        />
      ));
  }

  return (
    <>
      <Group
        title={backends.length > 0 ? `Running queries · ${backends.length}` : 'Running queries'}
        footer={
          backends.length > MAX_ROW_COUNT
            ? `Showing ${MAX_ROW_COUNT}: those that block others, then the oldest.`
            : undefined
        }
      >
        {renderRows()}
      </Group>
      <InlineError query={query} />
      {selectedBackend && <BackendSheet backend={selectedBackend} onClose={() => setSelectedBackend(null)} />}
    </>
  );
}
