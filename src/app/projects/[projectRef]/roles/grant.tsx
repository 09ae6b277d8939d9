import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { ProGuard } from '../../../../screens/paywall/ProGuard';
import { GrantFormScreen } from '../../../../screens/roles/GrantFormScreen';
import { OBJECT_TYPES } from '../../../../sql/roles/grants';

const paramsSchema = z.object({
  roleName: z.string(),
  type: z.enum(OBJECT_TYPES).default('table'),
  schemaName: z.string().default('public'),
  objectLabel: z.string().optional(),
});

export default function GrantFormRoute(): ReactElement {
  return (
    <ProGuard>
      <GrantFormScreen {...useRouteParams(paramsSchema)} />
    </ProGuard>
  );
}
