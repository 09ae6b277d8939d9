import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Toolbar } from '../../../components/Toolbar';
import { WriteStatus } from '../../../components/WriteStatus';
import { matchesSearch } from '../../../format/text';
import { useNow } from '../../../hooks/useNow';
import { useProject } from '../../../hooks/useProject';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { useWrite } from '../../../hooks/useWrite';
import {
  clearHistory,
  listHistoryEntries,
  MAX_HISTORY_ENTRY_COUNT,
  type HistoryEntry,
} from '../../../persistence/queryHistory';
import { useServices } from '../../../services/ServicesContext';
import { HISTORY_QUERY_KEY } from '../execution/useSqlRunner';
import { HistoryRow } from './HistoryRow';

function ClearHistoryButton(): ReactElement {
  const { database } = useServices();
  const project = useProject();
  const clearing = useWrite({
    isAllowedWhenReadOnly: true,
    invalidates: [HISTORY_QUERY_KEY],
    getConfirmation: () => ({
      level: 'if_enabled',
      title: 'Clear history?',
      message: "This project's history is removed from this phone. The database does not change.",
      actionLabel: 'Clear',
    }),
    execute: () => clearHistory(database, project),
  });

  return (
    <>
      <WriteStatus write={clearing} failureTitle="Couldn't clear" />
      <Button
        isCompact
        variant="link"
        label="Clear history"
        isDisabled={clearing.isDisabled}
        onPress={() => clearing.run()}
      />
    </>
  );
}

function HistoryList({ onLoad }: { onLoad: (sql: string) => void }): ReactElement {
  const { database } = useServices();
  const project = useProject();
  const nowMs = useNow();
  const [searchText, setSearchText] = useState('');
  const historyQuery = useProjectQuery(HISTORY_QUERY_KEY, () => listHistoryEntries(database, project));

  function renderEntries(entries: HistoryEntry[]): ReactElement {
    if (entries.length === 0) {
      const message = `The last ${MAX_HISTORY_ENTRY_COUNT} queries that you run show up here.`;
      return <EmptyState icon="time-outline" title="No history yet" message={message} />;
    }
    const items = entries.filter(({ sql, error }) => matchesSearch(searchText, sql, error));
    return (
      <>
        <Toolbar>
          <SearchField label="Search history" value={searchText} onChangeText={setSearchText} />
        </Toolbar>
        <GroupedList
          sections={[{ key: 'history', items }]}
          getKey={(entry) => entry.id}
          hasIcons={false}
          renderItem={(entry) => <HistoryRow entry={entry} nowMs={nowMs} onPress={() => onLoad(entry.sql)} />}
          onRefresh={historyQuery.refetch}
          footer={items.length === entries.length && <ClearHistoryButton />}
          empty={<NoMatchState noun="queries" onClear={() => setSearchText('')} />}
        />
      </>
    );
  }

  return <QueryView query={historyQuery}>{renderEntries}</QueryView>;
}

export function HistorySheet({
  onLoad,
  onClose,
}: {
  onLoad: (sql: string) => void;
  onClose: () => void;
}): ReactElement {
  const { name } = useProject();
  return (
    <Sheet isTall title="History" subtitle={name} onClose={onClose}>
      <HistoryList onLoad={onLoad} />
    </Sheet>
  );
}
