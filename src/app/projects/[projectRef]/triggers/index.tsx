import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { TriggersScreen } from '../../../../screens/databaseObjects/TriggersScreen';

const paramsSchema = z.object({ schemaName: z.string().default('public') });

export default function TriggersRoute(): ReactElement {
  return <TriggersScreen {...useRouteParams(paramsSchema)} />;
}
