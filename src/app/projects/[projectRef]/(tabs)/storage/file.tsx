import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../../navigation/useRouteParams';
import { FileScreen } from '../../../../../screens/storage/file/FileScreen';

const paramsSchema = z.object({ bucketId: z.string(), objectKey: z.string(), unconfirmedKey: z.string().optional() });

export default function FileRoute(): ReactElement {
  const params = useRouteParams(paramsSchema);
  return <FileScreen key={`${params.bucketId}/${params.objectKey}`} {...params} />;
}
