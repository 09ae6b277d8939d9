import type { ReactElement } from 'react';

import type { Bucket } from '../../api/storage';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { goBack, Screen } from '../../components/Screen';
import { useBuckets } from './storageQueries';

interface BucketLoaderProps {
  bucketId: string;
  children: (bucket: Bucket) => ReactElement;
}

/** Renders a bucket's screen once its visibility and limits are known. Only a deep link has to wait for them. */
export function BucketLoader({ bucketId, children }: BucketLoaderProps): ReactElement {
  const bucketsQuery = useBuckets();
  const bucket = bucketsQuery.data?.find(({ id }) => id === bucketId);
  if (bucket) return children(bucket);

  return (
    <Screen title={bucketId}>
      <QueryView query={bucketsQuery}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title="Bucket not found"
            message="It may have been deleted."
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
