import { router, useIsFocused, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Bucket } from '../../../api/storage';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen, type ScreenProps } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Toolbar } from '../../../components/Toolbar';
import { WriteStatus } from '../../../components/WriteStatus';
import { formatCount } from '../../../format/counts';
import { useBackButton } from '../../../hooks/useBackButton';
import { useIsWriteDisabled } from '../../../hooks/useIsWriteDisabled';
import { useProject } from '../../../hooks/useProject';
import { useIsPro } from '../../../state/entitlement';
import { Breadcrumbs } from '../Breadcrumbs';
import { describeVisibility } from '../bucketLabels';
import { DeletionStatus } from '../deletion/DeletionStatus';
import { useDeletion } from '../deletion/useDeletion';
import { getDisplayName } from '../objectKey';
import { useDirectory } from '../storageQueries';
import { buildDirectoryRoute } from '../storageRoutes';
import { UploadPanel } from '../upload/UploadPanel';
import { useProjectUploads } from '../upload/uploadStore';
import { useUploadPicker } from '../upload/useUploadPicker';
import { DirectoryMenu } from './DirectoryMenu';
import { EntryList } from './EntryList';
import { SORT_OPTIONS, type SortName } from './sortOptions';
import { useDirectorySearch } from './useDirectorySearch';
import { useSelection } from './useSelection';

/** Returns to the ancestor's screen if the stack has one, which a deep link does not provide. */
function useOpenAncestor(bucketId: string): (prefix: string) => void {
  const { ref } = useProject();
  const navigation = useNavigation();
  return (prefix) => {
    const routes = navigation.getState()?.routes ?? [];
    const index = routes.findLastIndex(({ params }) => {
      const location: { bucketId?: string; prefix?: string } = params ?? {};
      return location.bucketId === bucketId && (location.prefix ?? '') === prefix;
    });
    if (index === -1) router.replace(buildDirectoryRoute(ref, bucketId, prefix));
    else router.dismiss(routes.length - 1 - index);
  };
}

export function FileBrowserScreen({ bucket, prefix }: { bucket: Bucket; prefix: string }): ReactElement {
  const project = useProject();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const isWriteDisabled = useIsWriteDisabled();
  const openAncestor = useOpenAncestor(bucket.id);
  const [sortName, setSortName] = useState<SortName>('nameAscending');
  /** Null while the search field is hidden. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDirectory(bucket.id, prefix, SORT_OPTIONS[sortName].sortBy);
  const entries = useDirectorySearch(query, searchText ?? '');
  const selection = useSelection();
  const deletion = useDeletion();
  const uploads = useProjectUploads(project.ref);
  const picker = useUploadPicker(bucket, prefix);

  const isSelecting = selection.keys !== null;
  const isSearching = Boolean(searchText?.trim());
  const isEmpty = query.data?.entries.length === 0;
  useBackButton(selection.end, isSelecting && isFocused);

  function getSelectionHeader(): Omit<ScreenProps, 'children'> {
    const selectedEntries = (query.data?.entries ?? []).filter(({ key }) => selection.keys?.has(key));
    const areAllSelected = entries.length > 0 && entries.every(({ key }) => selection.keys?.has(key));
    return {
      title: `${formatCount(selectedEntries.length)} selected`,
      onBack: selection.end,
      actions: (
        <>
          <IconButton
            icon={areAllSelected ? 'remove-circle-outline' : 'checkmark-done'}
            label={areAllSelected ? 'Deselect all' : 'Select all'}
            onPress={() => selection.replace(areAllSelected ? [] : entries)}
          />
          <IconButton
            icon="trash-outline"
            color="error"
            label="Delete selected"
            isDisabled={selectedEntries.length === 0 || deletion.isDisabled}
            onPress={() => deletion.start({ bucketId: bucket.id, entries: selectedEntries }, selection.end)}
          />
        </>
      ),
    };
  }

  function getBrowsingHeader(): Omit<ScreenProps, 'children'> {
    return {
      title: prefix === '' ? bucket.id : getDisplayName(prefix),
      actions: (
        <>
          <IconButton
            icon={searchText === null ? 'search' : 'close'}
            label={searchText === null ? 'Search' : 'Close search'}
            onPress={() => setSearchText(searchText === null ? '' : null)}
          />
          <DirectoryMenu
            bucket={bucket}
            prefix={prefix}
            sortName={sortName}
            onSortChange={setSortName}
            onSelect={() => selection.replace([])}
          />
        </>
      ),
    };
  }

  function renderEmptyState(): ReactElement {
    if (isSearching && query.hasNextPage) {
      const searchedCount = formatCount(query.data?.entries.length ?? 0);
      return <EmptyState icon="search-outline" title="No match so far" message={`Searched ${searchedCount} names.`} />;
    }
    if (isSearching) return <NoMatchState noun="files" onClear={() => setSearchText('')} />;
    return (
      <EmptyState
        icon="folder-open-outline"
        title="No files yet"
        message={`Files you or your users upload to this ${prefix === '' ? 'bucket' : 'folder'} show up here.`}
        action={{ label: 'Upload a file', isDisabled: isWriteDisabled, onPress: picker.open }}
      />
    );
  }

  return (
    <Screen
      {...(isSelecting ? getSelectionHeader() : getBrowsingHeader())}
      subtitle={describeVisibility(bucket, prefix === '' ? project.name : bucket.id)}
    >
      {prefix !== '' && <Breadcrumbs bucketId={bucket.id} prefix={prefix} onSelect={openAncestor} />}
      {searchText !== null && (
        <Toolbar>
          <SearchField autoFocus label="Search this folder" value={searchText} onChangeText={setSearchText} />
        </Toolbar>
      )}
      {(picker.error !== null || project.isReadOnly) && (
        <Toolbar>
          <WriteStatus
            write={{ error: picker.error, isBlockedByReadOnly: project.isReadOnly }}
            failureTitle="Couldn't upload"
          />
        </Toolbar>
      )}
      <DeletionStatus />
      <QueryView query={query}>
        {() => (
          <EntryList
            // A new key scrolls to the top, where new uploads and the start of a new order are.
            key={`${sortName}/${picker.pickCount}`}
            bucket={bucket}
            query={query}
            entries={entries}
            isSearching={isSearching}
            selection={selection}
            header={uploads.length > 0 && <UploadPanel uploads={uploads} directoryPath={`${bucket.id}/${prefix}`} />}
            empty={renderEmptyState()}
          />
        )}
      </QueryView>
      {query.data && !isEmpty && !isSelecting && (
        <FloatingButton
          icon="cloud-upload-outline"
          label={isPro ? 'Upload' : 'Upload · PRO'}
          accessibilityLabel="Upload"
          isLoading={picker.isPending}
          isDisabled={isWriteDisabled}
          onPress={picker.open}
        />
      )}
    </Screen>
  );
}
