import type { ReactElement } from 'react';

import type { Bucket, StorageEntry } from '../../../api/storage';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { GroupedList } from '../../../components/GroupedList';
import { formatQuantity } from '../../../format/counts';
import { useNow } from '../../../hooks/useNow';
import { NextPageButton } from '../NextPageButton';
import type { DirectoryQuery } from '../storageQueries';
import { EntryRow } from './EntryRow';
import type { Selection } from './useSelection';

interface EntryListProps {
  bucket: Bucket;
  query: DirectoryQuery;
  /** The loaded entries that match the search. */
  entries: StorageEntry[];
  isSearching: boolean;
  selection: Selection;
  header: ReactElement | false;
  empty: ReactElement;
}

function getTitle(entries: StorageEntry[], hasNextPage: boolean): string {
  const directoryCount = entries.filter(({ type }) => type === 'directory').length;
  const objectCount = entries.length - directoryCount;
  const quantities = [
    directoryCount > 0 && formatQuantity(directoryCount, 'folder'),
    objectCount > 0 && formatQuantity(objectCount, 'file'),
  ];
  return `${quantities.filter(Boolean).join(' · ')}${hasNextPage ? ' so far' : ''}`;
}

export function EntryList(props: EntryListProps): ReactElement {
  const { bucket, query, entries, isSearching, selection, header, empty } = props;
  const { hasNextPage, isFetching, fetchNextPage, refetch } = query;
  const nowMs = useNow();

  return (
    <GroupedList
      sections={[{ key: 'entries', title: getTitle(entries, hasNextPage), items: entries }]}
      getKey={(entry) => entry.key}
      renderItem={(entry) => (
        <EntryRow
          bucket={bucket}
          entry={entry}
          nowMs={nowMs}
          isSelected={selection.keys?.has(entry.key)}
          onToggle={selection.toggle}
        />
      )}
      onRefresh={refetch}
      onEndReached={() => hasNextPage && !isFetching && !isSearching && fetchNextPage()}
      header={header}
      footer={<NextPageButton query={query} label={isSearching ? 'Search more files' : 'Load more'} />}
      empty={empty}
      extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
    />
  );
}
