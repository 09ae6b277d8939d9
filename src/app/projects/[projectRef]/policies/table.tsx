import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { TablePoliciesScreen } from '../../../../screens/policies/TablePoliciesScreen';

const paramsSchema = z.object({ schemaName: z.string(), tableName: z.string() });

export default function TablePoliciesRoute(): ReactElement {
  return <TablePoliciesScreen {...useRouteParams(paramsSchema)} />;
}
