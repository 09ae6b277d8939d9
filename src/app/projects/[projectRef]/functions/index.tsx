import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { RoutinesScreen } from '../../../../screens/databaseObjects/RoutinesScreen';

const paramsSchema = z.object({ schemaName: z.string().default('public') });

export default function RoutinesRoute(): ReactElement {
  return <RoutinesScreen {...useRouteParams(paramsSchema)} />;
}
