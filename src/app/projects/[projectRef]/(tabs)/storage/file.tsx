import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../../navigation/useRouteParams';
import { BucketLoader } from '../../../../../screens/storage/BucketLoader';
import { FileScreen } from '../../../../../screens/storage/file/FileScreen';

const paramsSchema = z.object({ bucketId: z.string(), objectKey: z.string(), unconfirmedKey: z.string().optional() });

export default function FileRoute(): ReactElement {
  const { bucketId, objectKey, unconfirmedKey } = useRouteParams(paramsSchema);
  return (
    <BucketLoader bucketId={bucketId}>
      {(bucket) => (
        <FileScreen
          key={`${bucketId}/${objectKey}`}
          bucket={bucket}
          objectKey={objectKey}
          unconfirmedKey={unconfirmedKey}
        />
      )}
    </BucketLoader>
  );
}
