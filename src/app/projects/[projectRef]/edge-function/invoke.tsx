import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { InvokeScreen } from '../../../../screens/edgeFunctions/InvokeScreen';
import { ProGuard } from '../../../../screens/paywall/ProGuard';

const paramsSchema = z.object({ slug: z.string().regex(/^[\w-]+$/) });

export default function InvokeRoute(): ReactElement {
  const { slug } = useRouteParams(paramsSchema);
  return (
    <ProGuard>
      <InvokeScreen key={slug} slug={slug} />
    </ProGuard>
  );
}
