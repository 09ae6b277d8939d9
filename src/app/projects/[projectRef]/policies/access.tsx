import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { PolicyTestScreen } from '../../../../screens/policies/PolicyTestScreen';

const paramsSchema = z.object({ schemaName: z.string(), tableName: z.string() });

export default function PolicyTestRoute(): ReactElement {
  return <PolicyTestScreen {...useRouteParams(paramsSchema)} />;
}
