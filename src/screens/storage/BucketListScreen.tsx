import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Bucket } from '../../api/storage';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { matchesSearch } from '../../format/text';
import { useProject } from '../../hooks/useProject';
import { WorkspaceScreen } from '../../navigation/WorkspaceScreen';
import { describeLimits } from './bucketLabels';
import { DeletionStatus } from './deletion/DeletionStatus';
import { useBuckets } from './storageQueries';
import { buildDirectoryRoute } from './storageRoutes';
import { UploadPanel } from './upload/UploadPanel';
import { useProjectUploads } from './upload/uploadStore';

export function BucketListScreen(): ReactElement {
  const { ref } = useProject();
  const [searchText, setSearchText] = useState('');
  const bucketsQuery = useBuckets();
  const uploads = useProjectUploads(ref);

  function renderBuckets(buckets: Bucket[]): ReactElement {
    const items = buckets.filter((bucket) => matchesSearch(searchText, bucket.id));
    return (
      <GroupedList
        sections={[{ key: 'buckets', title: `Buckets · ${items.length}`, items }]}
        getKey={(bucket) => bucket.id}
        renderItem={(bucket) => <BucketRow bucket={bucket} />}
        onRefresh={bucketsQuery.refetch}
        header={uploads.length > 0 && <UploadPanel uploads={uploads} />}
        empty={
          buckets.length > 0 ? (
            <NoMatchState noun="buckets" onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon="file-tray-stacked-outline"
              title="No buckets yet"
              message="Buckets that you create in the Supabase dashboard show up here."
              action={{ label: 'Refresh', onPress: () => bucketsQuery.refetch() }}
            />
          )
        }
      />
    );
  }

  return (
    <WorkspaceScreen title="Storage">
      <Toolbar>
        <SearchField label="Search buckets" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <DeletionStatus />
      <QueryView query={bucketsQuery}>{renderBuckets}</QueryView>
    </WorkspaceScreen>
  );
}

function BucketRow({ bucket }: { bucket: Bucket }): ReactElement {
  const { ref } = useProject();
  const { id, isPublic } = bucket;

  return (
    <ListRow
      isTitleMono
      icon="file-tray-full-outline"
      title={id}
      metadata={describeLimits(bucket)}
      trailing={
        isPublic ? <Pill label="Public" tone="warning" icon="globe" /> : <Pill label="Private" icon="lock-closed" />
      }
      onPress={() => router.push(buildDirectoryRoute(ref, id))}
    />
  );
}
