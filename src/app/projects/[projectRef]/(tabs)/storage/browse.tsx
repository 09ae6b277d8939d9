import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../../navigation/useRouteParams';
import { FileBrowserScreen } from '../../../../../screens/storage/browser/FileBrowserScreen';
import { BucketLoader } from '../../../../../screens/storage/BucketLoader';

// Without its final slash, the prefix `img` would also match `img2/`.
const paramsSchema = z.object({ bucketId: z.string(), prefix: z.string().endsWith('/').optional() });

export default function FileBrowserRoute(): ReactElement {
  const { bucketId, prefix = '' } = useRouteParams(paramsSchema);
  return (
    <BucketLoader bucketId={bucketId}>
      {(bucket) => <FileBrowserScreen key={`${bucketId}/${prefix}`} bucket={bucket} prefix={prefix} />}
    </BucketLoader>
  );
}
