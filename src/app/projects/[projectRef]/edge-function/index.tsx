import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { EdgeFunctionScreen } from '../../../../screens/edgeFunctions/EdgeFunctionScreen';

const paramsSchema = z.object({ slug: z.string().regex(/^[\w-]+$/) });

export default function EdgeFunctionRoute(): ReactElement {
  const { slug } = useRouteParams(paramsSchema);
  return <EdgeFunctionScreen key={slug} slug={slug} />;
}
