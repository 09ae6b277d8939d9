import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { EditRoutineScreen } from '../../../../screens/databaseObjects/EditRoutineScreen';

const paramsSchema = z.object({ oid: z.coerce.number().int() });

export default function EditRoutineRoute(): ReactElement {
  return <EditRoutineScreen {...useRouteParams(paramsSchema)} />;
}
