import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ObjectAddress } from '../../../api/storage';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { WriteStatus } from '../../../components/WriteStatus';
import { useProject } from '../../../hooks/useProject';
import { Breadcrumbs } from '../Breadcrumbs';
import { NextPageButton } from '../NextPageButton';
import { getBaseName, getDisplayName, getParentPrefix } from '../objectKey';
import { useDirectory } from '../storageQueries';
import { useRelocation } from './useRelocation';

/** Picks a directory of the same bucket and moves `source` into it. */
export function MoveSheet({ source, onClose }: { source: ObjectAddress; onClose: () => void }): ReactElement {
  const project = useProject();
  const write = useRelocation(source, onClose);
  const [prefix, setPrefix] = useState(getParentPrefix(source.key));
  const query = useDirectory(source.bucketId, prefix);
  const destinationKey = `${prefix}${getBaseName(source.key)}`;

  function openDirectory(directoryPrefix: string): void {
    write.clearError();
    setPrefix(directoryPrefix);
  }

  return (
    <Sheet
      isTall
      title={`Move ${getBaseName(source.key)}`}
      subtitle={project.name}
      onClose={onClose}
      footer={
        <>
          <WriteStatus write={write} failureTitle="Couldn't move" />
          <ButtonRow
            secondary={{ label: 'Cancel', onPress: onClose }}
            primary={{
              label: 'Move here',
              isLoading: write.isPending,
              isDisabled: write.isDisabled || destinationKey === source.key,
              onPress: () => write.run(destinationKey),
            }}
          />
        </>
      }
    >
      <Breadcrumbs bucketId={source.bucketId} prefix={prefix} onSelect={openDirectory} />
      <View style={styles.list}>
        <QueryView query={query}>
          {({ entries }) => (
            <GroupedList
              sections={[{ key: prefix, items: entries.filter(({ type }) => type === 'directory') }]}
              getKey={({ key }) => key}
              renderItem={({ key }) => (
                <ListRow isTitleMono icon="folder" title={getDisplayName(key)} onPress={() => openDirectory(key)} />
              )}
              footer={<NextPageButton query={query} label="Look for more folders" />}
              empty={
                <EmptyState
                  icon="folder-open-outline"
                  title={query.hasNextPage ? 'No folders so far' : 'No folders here'}
                  message="Tap a name in the path above to go up."
                />
              }
            />
          )}
        </QueryView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
