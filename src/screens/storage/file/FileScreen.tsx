import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { fetchObject, isUrlSafePath, type Bucket, type StorageObject } from '../../../api/storage';
import { Banner } from '../../../components/Banner';
import { DetailRow } from '../../../components/DetailRow';
import { EmptyState } from '../../../components/EmptyState';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { goBack, Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { ProLabel } from '../../../components/ToolTile';
import { formatBytes } from '../../../format/bytes';
import { formatQuantity } from '../../../format/counts';
import { formatDateTime } from '../../../format/dates';
import { useIsWriteDisabled } from '../../../hooks/useIsWriteDisabled';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { useProAction } from '../../../navigation/proAction';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { describeVisibility } from '../bucketLabels';
import { BucketLoader } from '../BucketLoader';
import { DeletionStatus } from '../deletion/DeletionStatus';
import { useDeletion } from '../deletion/useDeletion';
import { getDisplayName } from '../objectKey';
import { OBJECTS_QUERY_KEY } from '../storageQueries';
import { FilePreview } from './FilePreview';
import { LinkSheet } from './LinkSheet';
import { MoveSheet } from './MoveSheet';
import { RenameSheet } from './RenameSheet';
import { useFileParamsSetter } from './useRelocation';

interface FileScreenProps {
  bucketId: string;
  objectKey: string;
  /** The destination of a move whose outcome is unknown. */
  unconfirmedKey?: string;
}

/** Loads the object and its bucket at the same time. */
export function FileScreen({ bucketId, ...props }: FileScreenProps): ReactElement {
  const address = { bucketId, key: props.objectKey };
  const objectQuery = useProjectQuery([...OBJECTS_QUERY_KEY, 'object', address], (client, signal) =>
    fetchObject(client, address, signal),
  );

  return (
    <BucketLoader bucketId={bucketId}>
      {(bucket) => <FileView {...props} bucket={bucket} objectQuery={objectQuery} />}
    </BucketLoader>
  );
}

interface FileViewProps extends Omit<FileScreenProps, 'bucketId'> {
  bucket: Bucket;
  objectQuery: UseQueryResult<StorageObject | null>;
}

function FileView({ bucket, objectQuery, objectKey, unconfirmedKey }: FileViewProps): ReactElement {
  const setParams = useFileParamsSetter();

  function renderObject(object: StorageObject | null): ReactElement {
    if (!object && unconfirmedKey !== undefined) {
      return (
        <EmptyState
          icon="folder-open-outline"
          title="No longer here"
          message={`Your change probably went through, so it should now be at ${unconfirmedKey}.`}
          action={{
            label: 'Open it there',
            onPress: () => setParams({ objectKey: unconfirmedKey, unconfirmedKey: undefined }),
          }}
        />
      );
    }
    if (!object) {
      return (
        <EmptyState
          icon="help-circle-outline"
          title="File not found"
          message="It may have been deleted, renamed or moved."
          action={{ label: 'Go back', onPress: goBack }}
        />
      );
    }
    return (
      <ScrollBody onRefresh={objectQuery.refetch}>
        {isUrlSafePath(objectKey) ? (
          <FilePreview key={object.updatedAt} bucket={bucket} object={object} />
        ) : (
          <Banner
            icon="unlink-outline"
            title="No preview or link"
            message='A web address cannot hold a path with ".", ".." or an empty folder name. Move or rename the file first.'
          />
        )}
        <FileActions bucket={bucket} object={object} />
        <FileDetails object={object} />
      </ScrollBody>
    );
  }

  return (
    <Screen title={getDisplayName(objectKey)} subtitle={describeVisibility(bucket, bucket.id)}>
      <DeletionStatus />
      <QueryView query={objectQuery}>{renderObject}</QueryView>
    </Screen>
  );
}

function FileActions({ bucket, object }: { bucket: Bucket; object: StorageObject }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'link' | 'rename' | 'move' | null>(null);
  const runProAction = useProAction();
  const isWriteDisabled = useIsWriteDisabled();
  const deletion = useDeletion();
  const closeScreen = useCloseScreen();
  const source = { bucketId: bucket.id, key: object.key };
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Group hasIcons>
        <ListRow
          icon="link-outline"
          title="Copy or share a link"
          isDisabled={!isUrlSafePath(object.key)}
          onPress={() => setOpenSheet('link')}
        />
        <ListRow
          icon="pencil-outline"
          title="Rename"
          trailing={<ProLabel />}
          isDisabled={isWriteDisabled}
          onPress={() => runProAction(() => setOpenSheet('rename'))}
        />
        <ListRow
          icon="folder-open-outline"
          title="Move"
          trailing={<ProLabel />}
          isDisabled={isWriteDisabled}
          onPress={() => runProAction(() => setOpenSheet('move'))}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete"
          trailing={<ProLabel />}
          hasChevron={false}
          isDisabled={deletion.isDisabled}
          onPress={() => deletion.start({ bucketId: bucket.id, entries: [object] }, closeScreen)}
        />
      </Group>
      {openSheet === 'link' && <LinkSheet bucket={bucket} objectKey={object.key} onClose={closeSheet} />}
      {openSheet === 'rename' && <RenameSheet source={source} onClose={closeSheet} />}
      {openSheet === 'move' && <MoveSheet source={source} onClose={closeSheet} />}
    </>
  );
}

function FileDetails({ object }: { object: StorageObject }): ReactElement {
  const { key, byteCount, mimeType, createdAt, updatedAt, cacheControl, eTag } = object;
  return (
    <Group title="Details">
      <DetailRow isCopyable label="Path" value={key} />
      <DetailRow label="Size" value={`${formatBytes(byteCount)} (${formatQuantity(byteCount, 'byte')})`} />
      <DetailRow label="Type" value={mimeType} />
      {createdAt !== null && <DetailRow label="Created" value={formatDateTime(Date.parse(createdAt))} />}
      {updatedAt !== null && <DetailRow label="Modified" value={formatDateTime(Date.parse(updatedAt))} />}
      {cacheControl !== null && <DetailRow label="Cache control" value={cacheControl} />}
      {eTag !== null && <DetailRow label="ETag" value={eTag} />}
    </Group>
  );
}
