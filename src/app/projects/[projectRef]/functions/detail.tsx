import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { RoutineScreen } from '../../../../screens/databaseObjects/RoutineScreen';

const paramsSchema = z.object({ oid: z.coerce.number().int() });

export default function RoutineRoute(): ReactElement {
  return <RoutineScreen {...useRouteParams(paramsSchema)} />;
}
