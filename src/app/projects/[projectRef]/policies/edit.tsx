import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { PolicyFormScreen } from '../../../../screens/policies/PolicyFormScreen';

const paramsSchema = z.object({ schemaName: z.string(), tableName: z.string(), policyName: z.string().optional() });

export default function PolicyFormRoute(): ReactElement {
  return <PolicyFormScreen {...useRouteParams(paramsSchema)} />;
}
