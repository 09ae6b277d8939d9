import type { ReactElement } from 'react';
import { z } from 'zod';

import { useRouteParams } from '../../../../navigation/useRouteParams';
import { NewRoutineScreen } from '../../../../screens/databaseObjects/NewRoutineScreen';

const paramsSchema = z.object({ schemaName: z.string(), templateId: z.string() });

export default function NewRoutineRoute(): ReactElement {
  return <NewRoutineScreen {...useRouteParams(paramsSchema)} />;
}
