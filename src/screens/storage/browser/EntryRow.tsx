import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Bucket, StorageEntry } from '../../../api/storage';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { formatBytes } from '../../../format/bytes';
import { formatDate } from '../../../format/dates';
import { useProject } from '../../../hooks/useProject';
import { getDisplayName } from '../objectKey';
import { buildDirectoryRoute, buildFileRoute } from '../storageRoutes';
import { ObjectTile } from './ObjectTile';

interface EntryRowProps {
  bucket: Bucket;
  entry: StorageEntry;
  nowMs: number;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (entry: StorageEntry) => void;
}

function describeEntry(entry: StorageEntry, nowMs: number): string {
  if (entry.type === 'directory') return 'folder';
  const size = formatBytes(entry.byteCount);
  return entry.updatedAt === null ? size : `${size} · ${formatDate(Date.parse(entry.updatedAt), nowMs)}`;
}

export function EntryRow({ bucket, entry, nowMs, isSelected, onToggle }: EntryRowProps): ReactElement {
  const { ref } = useProject();
  const isSelecting = isSelected !== undefined;
  const buildRoute = entry.type === 'directory' ? buildDirectoryRoute : buildFileRoute;

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => (isSelecting ? onToggle(entry) : router.push(buildRoute(ref, bucket.id, entry.key)))}
      onLongPress={() => onToggle(entry)}
    >
      <ListRow
        isTitleMono
        title={getDisplayName(entry.key)}
        metadata={describeEntry(entry, nowMs)}
        leading={
          entry.type === 'directory' ? <IconTile icon="folder" /> : <ObjectTile bucket={bucket} object={entry} />
        }
        hasChevron={!isSelecting}
        trailing={
          isSelecting && (
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size="large"
              color={isSelected ? 'accent' : 'onSurfaceMuted'}
            />
          )
        }
      />
    </Touchable>
  );
}
