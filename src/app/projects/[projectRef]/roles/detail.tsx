import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { ProGuard } from '../../../../screens/paywall/ProGuard';
import { RoleDetailScreen } from '../../../../screens/roles/RoleDetailScreen';

const paramsSchema = z.object({ roleName: z.string() });

export default function RoleDetailRoute(): ReactElement {
  return (
    <ProGuard>
      <RoleDetailScreen {...useRouteParams(paramsSchema)} />
    </ProGuard>
  );
}
