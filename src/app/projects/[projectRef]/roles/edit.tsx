import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { ProGuard } from '../../../../screens/paywall/ProGuard';
import { RoleFormScreen } from '../../../../screens/roles/RoleFormScreen';

const paramsSchema = z.object({ roleName: z.string().optional() });

export default function RoleFormRoute(): ReactElement {
  return (
    <ProGuard>
      <RoleFormScreen {...useRouteParams(paramsSchema)} />
    </ProGuard>
  );
}
